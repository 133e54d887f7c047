import type { ScreenRect } from "@/core/geometry"
import type { HotspotFault } from "@/core/hotspotFaults"
import type { Hotspot } from "@/core/scene"
import { cornersOf } from "@/core/shaping"
import { assistiveProps } from "@/device/touch"
import { GLYPH, ON_PHOTO, SPACE } from "@/utils/theme"
import FileX from "lucide-react-native/icons/file-x"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { Platform, StyleSheet, View } from "react-native"
import AppText from "../AppText"
import { ACTION_KINDS, FAULT_WORDS } from "../Hotspot/actionKinds"
import HotspotSymbol from "../Symbol/HotspotSymbol"

const ARROWS: Record<string, [number, number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
}
const FAULT_ICONS = { "missing-media": FileX, "dead-link": TriangleAlert }
const HANDLE = 18

interface Props {
  hotspot: Hotspot
  box: ScreenRect
  fault: HotspotFault | null
  selected: boolean
  outlined: boolean
  onOpen: () => void
  onNudge: (dx: number, dy: number, resize: boolean) => void
}

/** Fingers and the mouse go to the canvas; this answers keys and screen readers. */
export default function HotspotMark({
  hotspot,
  box,
  fault,
  selected,
  outlined,
  onOpen,
  onNudge,
}: Props) {
  const Icon =
    fault ? FAULT_ICONS[fault] : ACTION_KINDS[hotspot.actionType].icon
  const arrowKeys: object | false = Platform.OS === "web" && {
    tabIndex: 0,
    onKeyDown(event: KeyboardEvent) {
      const arrow = ARROWS[event.key]
      if (arrow) onNudge(...arrow, event.shiftKey)
    },
  }
  const shown = outlined || selected
  return (
    <View
      role="button"
      aria-label={
        fault ? `${hotspot.label}. ${FAULT_WORDS[fault]}` : hotspot.label
      }
      style={[
        styles.mark,
        box,
        shown && styles.outline,
        selected && styles.selected,
      ]}
      {...assistiveProps(onOpen)}
      {...arrowKeys}
    >
      <HotspotSymbol hotspot={hotspot} box={box} />
      {(shown || fault) && (
        <View style={[styles.tag, fault && styles.faultTag]}>
          <AppText variant="small" style={styles.ink}>
            {hotspot.order + 1}
          </AppText>
          <Icon
            aria-hidden
            size={GLYPH.sm}
            color={ON_PHOTO.light}
            style={styles.glyph}
          />
          <AppText
            variant="small"
            numberOfLines={1}
            style={[styles.ink, styles.label]}
          >
            {hotspot.label}
          </AppText>
        </View>
      )}
      {selected &&
        cornersOf({ x: 0, y: 0, w: box.width, h: box.height }).map(
          ({ x, y }, at) => (
            <View
              key={at}
              style={[
                styles.handle,
                { left: x - HANDLE / 2 - 2, top: y - HANDLE / 2 - 2 },
              ]}
            />
          ),
        )}
    </View>
  )
}

export const markOutline = {
  borderWidth: 2,
  borderRadius: 4,
  borderColor: ON_PHOTO.light,
  boxShadow: `0 0 0 2px ${ON_PHOTO.dark}`,
}

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
  },
  outline: markOutline,
  selected: { borderColor: ON_PHOTO.selected, zIndex: 1 },
  tag: {
    position: "absolute",
    left: 0,
    top: 0,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.xs,
    paddingVertical: 2,
    borderBottomRightRadius: 4,
    backgroundColor: ON_PHOTO.shade,
  },
  faultTag: { backgroundColor: ON_PHOTO.fault },
  ink: { color: ON_PHOTO.light, userSelect: "none" },
  glyph: { flexShrink: 0 },
  label: { flexShrink: 1 },
  handle: {
    position: "absolute",
    width: HANDLE,
    height: HANDLE,
    borderRadius: HANDLE,
    borderWidth: 2,
    borderColor: ON_PHOTO.dark,
    backgroundColor: ON_PHOTO.selected,
  },
})
