import { ON_PHOTO, SPACE } from "@/utils/theme"
import X from "lucide-react-native/icons/x"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Button from "../Button"
import Movie from "./Movie"

interface Props {
  uri: string
  onClose: () => void
}

/** Fills its parent with a video, and closes at the end or on an error. */
export default function VideoOverlay({ uri, onClose }: Props) {
  const { top, right } = useSafeAreaInsets()
  return (
    <View testID="video-overlay" accessibilityViewIsModal style={styles.cover}>
      <Movie uri={uri} onEnd={onClose} />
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
  close: { position: "absolute" },
})
