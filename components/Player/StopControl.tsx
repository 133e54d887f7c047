import type { ScreenRect } from "@/core/geometry"
import { BACK, type Stop } from "@/core/player"
import { stopLabel } from "@/core/playerLayout"
import { assistiveProps } from "@/device/touch"
import type { Player } from "@/stores/player"
import { CORNER, ON_PHOTO } from "@/utils/theme"
import ArrowLeft from "lucide-react-native/icons/arrow-left"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"
import HotspotSymbol from "../Symbol/HotspotSymbol"
import Frame from "./Frame"
import Pulse from "./Pulse"

interface Props {
  player: Player
  stop: Stop
  rect: ScreenRect
  reducedMotion: boolean
}

/** A hotspot or Back, as it is drawn and as assistive technology finds it. */
export default function StopControl(props: Props) {
  const { player, stop, rect, reducedMotion } = props
  const { playerOutlines, highlightColor } = player.settings
  const activation = useStore(player.store, ({ acting, activations }) =>
    acting === stop ? activations : null,
  )
  const side = Math.min(rect.width, rect.height)

  return (
    <View
      role="button"
      aria-label={stopLabel(stop)}
      style={[styles.control, rect]}
      {...assistiveProps(() => player.send({ type: "choose", stop }))}
    >
      {playerOutlines && stop !== BACK && (
        <View testID="hotspot-outline" style={[styles.layer, styles.outline]}>
          <View style={[styles.layer, styles.outline, styles.lightLine]} />
        </View>
      )}
      <Pulse beat={reducedMotion ? null : activation}>
        <View
          style={[styles.layer, styles.centre, stop === BACK && styles.back]}
        >
          {stop === BACK ?
            <ArrowLeft aria-hidden size={side / 2} color={ON_PHOTO.light} />
          : <HotspotSymbol hotspot={stop} box={rect} />}
        </View>
        {activation !== null && (
          <View testID="hotspot-pulse" style={styles.layer}>
            <View
              style={[
                styles.layer,
                styles.glow,
                { backgroundColor: highlightColor },
              ]}
            />
            <Frame color={ON_PHOTO.light} thickness={2} />
          </View>
        )}
      </Pulse>
    </View>
  )
}

const styles = StyleSheet.create({
  control: { position: "absolute" },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  centre: { alignItems: "center", justifyContent: "center" },
  outline: {
    borderWidth: 2,
    borderColor: ON_PHOTO.dark,
    borderRadius: CORNER.card,
  },
  lightLine: { borderColor: ON_PHOTO.light, borderRadius: CORNER.card - 2 },
  glow: { opacity: 0.35, borderRadius: CORNER.card },
  back: {
    backgroundColor: ON_PHOTO.shade,
    borderColor: ON_PHOTO.light,
    borderWidth: 2,
    borderRadius: CORNER.card,
  },
})
