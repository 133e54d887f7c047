import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import type * as web from "./photoCodec"

export const openPhoto: typeof web.openPhoto = async (uri) => {
  const loader = ImageManipulator.manipulate(uri)
  // The decoded size is upright; the picker's and the camera's may be swapped.
  const upright = await loader.renderAsync().finally(() => loader.release())
  return {
    width: upright.width,
    height: upright.height,
    async saveJpeg(size, turn) {
      const context = ImageManipulator.manipulate(upright).resize(size)
      if (turn) context.rotate(90)
      const image = await context.renderAsync().finally(() => context.release())
      return image
        .saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })
        .finally(() => image.release())
    },
    release: () => upright.release(),
  }
}
