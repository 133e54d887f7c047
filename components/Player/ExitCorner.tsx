import type { ScreenRect } from "@/core/geometry"
import { assistiveProps } from "@/device/touch"
import { CORNER, GLYPH, ON_PHOTO, SPACE } from "@/utils/theme"
import Lock from "lucide-react-native/icons/lock"
import { StyleSheet, View } from "react-native"

interface Props {
  rect: ScreenRect
  onExit: () => void
}

/** Marks the corner to hold. Only a screen reader can press it; a switch must not tab to it. */
export default function ExitCorner({ rect, onExit }: Props) {
  return (
    <View
      role="button"
      aria-label="Exit player"
      tabIndex={-1}
      style={[styles.corner, rect]}
      {...assistiveProps(onExit)}
    >
      <View style={styles.mark}>
        <Lock aria-hidden size={GLYPH.sm} color={ON_PHOTO.light} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  corner: {
    position: "absolute",
    alignItems: "flex-start",
    justifyContent: "flex-end",
    padding: SPACE.lg,
  },
  mark: {
    padding: SPACE.sm,
    borderRadius: CORNER.round,
    backgroundColor: ON_PHOTO.shade,
    opacity: 0.6,
    pointerEvents: "none",
  },
})
