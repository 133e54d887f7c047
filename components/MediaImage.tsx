import { useMediaUri } from "@/stores/media"
import { Image, type ImageProps } from "expo-image"
import { StyleSheet } from "react-native"

interface Props extends Pick<ImageProps, "contentFit" | "allowDownscaling"> {
  fileName: string
}

/** Fills its parent with an own or library picture. */
export default function MediaImage({ fileName, ...rest }: Props) {
  const uri = useMediaUri(fileName)
  if (!uri) return null
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      loading="eager"
      style={styles.image}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  // Otherwise a mouse drags the picture itself and no gesture starts.
  image: { position: "absolute", inset: 0, pointerEvents: "none" },
})
