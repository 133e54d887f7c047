import { setAudioMode } from "@/device/audioMode"
import { useEventListener } from "expo"
import { useVideoPlayer, VideoView } from "expo-video"
import { useEffect } from "react"
import { StyleSheet } from "react-native"
import type { MovieProps } from "./Movie"

export default function Movie({ uri, onEnd }: MovieProps) {
  const player = useVideoPlayer(uri)
  useEventListener(player, "playToEnd", onEnd)
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onEnd()
  })
  useEventListener(player, "playingChange", ({ isPlaying }) => {
    if (!isPlaying && player.status === "readyToPlay") onEnd()
  })
  useEffect(() => {
    player.play()
    // The video player changes the audio mode, and recordings need it back.
    return () => void setAudioMode("playback").catch(() => {})
  }, [player])

  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      contentFit="contain"
      style={styles.video}
    />
  )
}

const styles = StyleSheet.create({ video: { flex: 1, pointerEvents: "none" } })
