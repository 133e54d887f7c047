import { TOUCH_TARGET } from "./limits"

export interface Size {
  width: number
  height: number
}

/** Points on the screen. */
export interface ScreenPoint {
  left: number
  top: number
}
export interface ScreenRect extends ScreenPoint, Size {}

/** Fractions of the photo, from 0 to 1. */
export interface PhotoPoint {
  x: number
  y: number
}
export interface PhotoRect extends PhotoPoint {
  w: number
  h: number
}

export const clamp = (value: number, low: number, high: number) =>
  Math.min(Math.max(value, low), high)

/** Where the whole photo sits when centred in `space`. */
export function letterbox(photo: Size, space: Size): ScreenRect {
  const scale = Math.min(space.width / photo.width, space.height / photo.height)
  const width = photo.width * scale
  const height = photo.height * scale
  return {
    left: (space.width - width) / 2,
    top: (space.height - height) / 2,
    width,
    height,
  }
}

export const toScreenRect = (rect: PhotoRect, frame: ScreenRect) => ({
  left: frame.left + rect.x * frame.width,
  top: frame.top + rect.y * frame.height,
  width: rect.w * frame.width,
  height: rect.h * frame.height,
})

export const toPhotoPoint = (point: ScreenPoint, frame: ScreenRect) => ({
  x: (point.left - frame.left) / frame.width,
  y: (point.top - frame.top) / frame.height,
})

/** Whether the point is in the rectangle, grown about its centre to at least `reach`. */
export const touches = (rect: ScreenRect, point: ScreenPoint, reach = 0) =>
  Math.abs(point.left - rect.left - rect.width / 2) <=
    Math.max(rect.width, reach) / 2 &&
  Math.abs(point.top - rect.top - rect.height / 2) <=
    Math.max(rect.height, reach) / 2

/**
 * The smallest hotspot under the point. One that this screen shows smaller
 * than a fingertip also answers from just outside, but exact hits win.
 */
export function hotspotAt<Spot extends PhotoRect>(
  hotspots: readonly Spot[],
  point: ScreenPoint,
  frame: ScreenRect,
): Spot | undefined {
  const bySize = [...hotspots].sort((a, b) => a.w * a.h - b.w * b.h)
  const within = (reach: number) =>
    bySize.find((spot) => touches(toScreenRect(spot, frame), point, reach))
  return within(0) ?? within(TOUCH_TARGET)
}
