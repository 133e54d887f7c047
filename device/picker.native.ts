import { launchImageLibraryAsync } from "expo-image-picker"
import type * as web from "./picker"

export const pickFile: typeof web.pickFile = async (kind) => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: kind === "photo" ? "images" : "videos",
    quality: 1,
    shouldDownloadFromNetwork: true,
  })
  const asset = assets?.[0]
  if (!asset) return null
  return { uri: asset.uri, name: asset.uri, pixels: asset.width * asset.height }
}
