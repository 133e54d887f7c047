import type { Size } from "@/core/geometry"
import { checkPhoto } from "@/core/intake"
import { imageDimensionsFromStream } from "image-dimensions"
import { readBlob } from "./mediaFiles"

/** An upright photo in memory. */
export interface OpenPhoto extends Size {
  /** Scales to `size`, turns a quarter clockwise if asked, and writes a JPEG with no metadata. */
  saveJpeg(size: Size, turn: boolean): Promise<Size & { uri: string }>
  release(): void
}

export async function openPhoto(uri: string): Promise<OpenPhoto> {
  const blob = await readBlob(uri)
  const header = await imageDimensionsFromStream(blob.stream())
  checkPhoto(blob.size, header && header.width * header.height)
  const bitmap = await createImageBitmap(blob).catch(async (error) => {
    // Only Safari reads HEIC itself.
    if (header?.type !== "heic") throw error
    const { heicTo } = await import("heic-to")
    return heicTo({ blob, type: "bitmap" })
  })
  return {
    width: bitmap.width,
    height: bitmap.height,
    async saveJpeg(size, turn) {
      const [width, height] =
        turn ? [size.height, size.width] : [size.width, size.height]
      const canvas = new OffscreenCanvas(width, height)
      const pen = canvas.getContext("2d")!
      // JPEG has no transparency, and would turn it black.
      pen.fillStyle = "white"
      pen.fillRect(0, 0, width, height)
      if (turn) pen.setTransform(0, 1, -1, 0, width, 0)
      pen.imageSmoothingQuality = "medium"
      pen.drawImage(bitmap, 0, 0, size.width, size.height)
      const jpeg = await canvas.convertToBlob({
        type: "image/jpeg",
        quality: 0.9,
      })
      return { uri: URL.createObjectURL(jpeg), width, height }
    },
    release: () => bitmap.close(),
  }
}
