import type { ScreenRect } from "@/core/geometry"
import { namedActionProps } from "@/device/touch"
import { CORNER, GLYPH, ON_PHOTO, SPACE } from "@/utils/theme"
import Lock from "lucide-react-native/icons/lock"
import { StyleSheet, View } from "react-native"

const LABEL = "Exit player"

interface Props {
  rect: ScreenRect
  onExit: () => void
}

/** Marks the corner to hold. Only assistive technology can skip the hold; a switch must not tab to it. */
export default function ExitCorner({ rect, onExit }: Props) {
  return (
    <View
      role="button"
      aria-label={LABEL}
      tabIndex={-1}
      style={[styles.corner, rect]}
      {...namedActionProps(LABEL, onExit)}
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
