import { BACK } from "@/core/player"
import { exitCorner, playerLayout } from "@/core/playerLayout"
import { EXIT_KEY, switchAction } from "@/core/switchKeys"
import { fingerProps } from "@/device/touch"
import { createPlayer } from "@/stores/player"
import { ON_PHOTO } from "@/utils/theme"
import { useEffect, useState } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useStore } from "zustand"
import useLayoutSize from "../useLayoutSize"
import useSwitchKeys from "../useSwitchKeys"
import ExitCorner from "./ExitCorner"
import ExitProgress from "./ExitProgress"
import Guidance from "./Guidance"
import Stage from "./Stage"
import useExitHold from "./useExitHold"
import usePlayerFingers from "./usePlayerFingers"
import VideoOverlay from "./VideoOverlay"

interface Props {
  sceneId: string
  onExit: () => void
}

/** Plays a scene, and those it links to, by touch and by switch. It must fill the window. */
export default function ScenePlayer({ sceneId, onExit }: Props) {
  const [player] = useState(createPlayer)
  useEffect(() => player.start(sceneId), [player, sceneId])
  const visit = useStore(player.store, (session) => session.visit)
  const videoUri = useStore(player.store, ({ acting }) =>
    acting && acting !== BACK ? player.videoUri(acting) : undefined,
  )

  const windowSize = useWindowDimensions()
  const [screen = windowSize, onLayout] = useLayoutSize()
  const insets = useSafeAreaInsets()
  const layout = visit ? playerLayout(visit, screen, insets) : undefined
  const corner = exitCorner(screen, insets)

  const exitHold = useExitHold(onExit)
  const fingers = usePlayerFingers(player, { layout, corner }, exitHold)
  useSwitchKeys(
    {
      onPress(key) {
        if (key === EXIT_KEY) exitHold.begin(EXIT_KEY)
        const type = switchAction(key, player.settings)
        if (type) player.send({ type })
        // While scanning no other key may act, as Tab and Enter would on a hotspot.
        return player.settings.accessMode !== "touch"
      },
      onRelease: (code = EXIT_KEY) => exitHold.end(code),
    },
    videoUri,
  )

  return (
    <View style={styles.backdrop} onLayout={onLayout}>
      <View
        testID="player-surface"
        aria-hidden={!!videoUri}
        style={styles.surface}
        {...fingerProps(fingers)}
      >
        {visit && layout && (
          <Stage player={player} visit={visit} layout={layout} />
        )}
        <ExitCorner rect={corner} onExit={onExit} />
      </View>
      <Guidance player={player} />
      {videoUri && (
        <VideoOverlay
          uri={videoUri}
          onClose={() => player.send({ type: "finish" })}
        />
      )}
      {exitHold.isHeld && <ExitProgress corner={corner} />}
    </View>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: "hidden", backgroundColor: ON_PHOTO.backdrop },
  surface: { flex: 1, userSelect: "none" },
})
