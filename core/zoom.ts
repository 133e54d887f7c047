import { clamp, letterbox } from "./geometry"
import type { PhotoPoint, ScreenPoint, ScreenRect, Size } from "./geometry"

export const ZOOM_LIMIT = 6

/** `centre` is the part of the photo in the middle of the canvas. */
export interface Zoom {
  scale: number
  centre: PhotoPoint
}
export const WHOLE_PHOTO: Zoom = { scale: 1, centre: { x: 0.5, y: 0.5 } }

export const allowedScale = (wanted: number) => clamp(wanted, 1, ZOOM_LIMIT)

export function zoomedFrame(
  photo: Size,
  space: Size,
  { scale, centre }: Zoom,
): ScreenRect {
  const fit = letterbox(photo, space)
  const [width, height] = [fit.width * scale, fit.height * scale]
  const place = (length: number, room: number, middle: number) =>
    length <= room ?
      (room - length) / 2
    : clamp(room / 2 - middle * length, room - length, 0)
  return {
    left: place(width, space.width, centre.x),
    top: place(height, space.height, centre.y),
    width,
    height,
  }
}

/** The zoom that puts `held`, a part of the photo, under the fingers at `point`. */
export function zoomHolding(
  photo: Size,
  space: Size,
  wanted: number,
  held: PhotoPoint,
  point: ScreenPoint,
): Zoom {
  const scale = allowedScale(wanted)
  const fit = letterbox(photo, space)
  return {
    scale,
    centre: {
      x: held.x + (space.width / 2 - point.left) / (fit.width * scale),
      y: held.y + (space.height / 2 - point.top) / (fit.height * scale),
    },
  }
}
