import { highlightedStop } from "@/core/player"
import { stopLabel, stopRect, type PlayerLayout } from "@/core/playerLayout"
import type { Player } from "@/stores/player"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"
import Frame from "./Frame"

interface Props {
  player: Player
  layout: PlayerLayout
}

export default function ScanHighlight({ player, layout }: Props) {
  const stop = useStore(player.store, highlightedStop)
  const paused = useStore(player.store, ({ scan }) => scan.paused)
  if (!stop) return null
  return (
    <View
      testID="scan-highlight"
      role="img"
      aria-label={stopLabel(stop)}
      style={[styles.frame, stopRect(stop, layout), paused && styles.paused]}
    >
      <View style={styles.around}>
        <Frame color={player.settings.highlightColor} thickness={8} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { position: "absolute", pointerEvents: "none" },
  // Half outside, so it hides little of a small hotspot and still shows at the screen's edge.
  around: { position: "absolute", inset: -6, pointerEvents: "none" },
  paused: { opacity: 0.3 },
})
