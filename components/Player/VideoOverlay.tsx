import { setAudioMode } from "@/device/audioMode"
import { ON_PHOTO, SPACE } from "@/utils/theme"
import { useEventListener } from "expo"
import { useVideoPlayer, VideoView } from "expo-video"
import X from "lucide-react-native/icons/x"
import { useEffect } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Button from "../Button"

interface Props {
  uri: string
  onClose: () => void
}

/** Fills its parent with a video, and closes at the end or on an error. */
export default function VideoOverlay({ uri, onClose }: Props) {
  const { top, right } = useSafeAreaInsets()
  const player = useVideoPlayer(uri)
  useEventListener(player, "playToEnd", onClose)
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onClose()
  })
  useEffect(() => {
    player.play()
    // The video player changes the audio mode, and recordings need it back.
    return () => void setAudioMode("playback").catch(() => {})
  }, [player])

  return (
    <View testID="video-overlay" accessibilityViewIsModal style={styles.cover}>
      <VideoView
        player={player}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
        contentFit="contain"
        style={styles.video}
      />
      <Button
        label="Close video"
        icon={X}
        layout="icon"
        onPress={onClose}
        style={[styles.close, { top: top + SPACE.sm, right: right + SPACE.sm }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  cover: { position: "absolute", inset: 0, backgroundColor: ON_PHOTO.backdrop },
  video: { width: "100%", height: "100%", pointerEvents: "none" },
  close: { position: "absolute" },
})
