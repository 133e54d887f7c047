import type { Size } from "./geometry"
import {
  CLIP_LIMIT_MS,
  CLIP_OVERRUN_MS,
  megabytes,
  PHOTO_LIMIT_BYTES,
  PHOTO_LIMIT_PIXELS,
  VIDEO_LIMIT_BYTES,
} from "./limits"
import { Refusal } from "./refusal"
import { clockTime } from "./text"

export const notAPhoto = () =>
  new Refusal(
    "That file is not a photo that can be opened",
    "It may be damaged, or another kind of file. Choose a JPEG, HEIC, PNG, WebP or GIF.",
  )

export function checkPhoto(bytes: number, pixels = 0) {
  if (bytes > PHOTO_LIMIT_BYTES)
    throw new Refusal(
      `Photos must be ${megabytes(PHOTO_LIMIT_BYTES)} MB or smaller`,
      `This one is ${megabytes(bytes)} MB.`,
    )
  if (pixels > PHOTO_LIMIT_PIXELS)
    throw new Refusal(
      `Photos must be ${PHOTO_LIMIT_PIXELS / 1e6} megapixels or smaller`,
      `This one has ${Math.ceil(pixels / 1e6)}.`,
    )
}

/** Never enlarges. */
export function shrunkTo({ width, height }: Size, edge: number): Size {
  const scale = Math.min(1, edge / Math.max(width, height))
  const scaled = (length: number) => Math.max(1, Math.round(length * scale))
  return { width: scaled(width), height: scaled(height) }
}

export function checkVideoSize(bytes: number) {
  if (bytes > VIDEO_LIMIT_BYTES)
    throw new Refusal(
      `Videos must be ${megabytes(VIDEO_LIMIT_BYTES)} MB or smaller`,
      `This one is ${megabytes(bytes)} MB. Trim it, or choose another.`,
    )
}

export function checkVideoLength(durationMs: number | null) {
  if (!durationMs)
    throw new Refusal(
      "That video cannot be played on this device",
      "It may be damaged, or another kind of file. MP4 works everywhere.",
    )
  if (durationMs > CLIP_LIMIT_MS + CLIP_OVERRUN_MS)
    throw new Refusal(
      `Videos must be ${CLIP_LIMIT_MS / 1000} seconds or shorter`,
      `This one lasts ${clockTime(durationMs)}. Trim it, or choose another.`,
    )
}

export const videoExtension = (name: string) =>
  /\.webm$/i.test(name) ? "webm"
  : /\.mov$/i.test(name) ? "mov"
  : "mp4"
