import {
  clamp,
  hotspotAt,
  toPhotoPoint,
  toScreenRect,
  touches,
} from "./geometry"
import type {
  PhotoPoint,
  PhotoRect,
  ScreenPoint,
  ScreenRect,
  Size,
} from "./geometry"
import { TOUCH_TARGET } from "./limits"

/** What a drag does: moves `rect`, or stretches a rectangle from a fixed corner. */
export type Grip =
  | { kind: "move"; rect: PhotoRect; from: PhotoPoint }
  | {
      kind: "draw" | "resize"
      anchor: PhotoPoint
      corner: PhotoPoint
      from: PhotoPoint
    }

/** Grows the rectangle about its centre to a fingertip, and keeps it on the photo. */
export function fitRect({ x, y, w, h }: PhotoRect, frame: Size): PhotoRect {
  const width = Math.min(1, Math.max(w, TOUCH_TARGET / frame.width))
  const height = Math.min(1, Math.max(h, TOUCH_TARGET / frame.height))
  return {
    x: clamp(x + (w - width) / 2, 0, 1 - width),
    y: clamp(y + (h - height) / 2, 0, 1 - height),
    w: width,
    h: height,
  }
}

export const shiftRect = (
  { x, y, w, h }: PhotoRect,
  dx: number,
  dy: number,
): PhotoRect => ({
  x: clamp(x + dx, 0, 1 - w),
  y: clamp(y + dy, 0, 1 - h),
  w,
  h,
})

export const cornersOf = ({ x, y, w, h }: PhotoRect): PhotoPoint[] => [
  { x, y },
  { x: x + w, y },
  { x: x + w, y: y + h },
  { x, y: y + h },
]

export function gripAt(
  point: ScreenPoint,
  frame: ScreenRect,
  selected?: PhotoRect,
): Grip {
  const from = toPhotoPoint(point, frame)
  if (selected) {
    const box = toScreenRect(selected, frame)
    // The middle of even the smallest hotspot moves it.
    const middle = {
      left: box.left + box.width / 4,
      top: box.top + box.height / 4,
      width: box.width / 2,
      height: box.height / 2,
    }
    const handles = cornersOf(selected).map((corner) => ({
      ...corner,
      w: 0,
      h: 0,
    }))
    const corner = !touches(middle, point) && hotspotAt(handles, point, frame)
    const anchor = corner && handles[(handles.indexOf(corner) + 2) % 4]
    if (corner && anchor) return { kind: "resize", anchor, corner, from }
    if (touches(box, point)) return { kind: "move", rect: selected, from }
  }
  return { kind: "draw", anchor: from, corner: from, from }
}

export function draggedRect(
  grip: Grip,
  point: ScreenPoint,
  frame: ScreenRect,
): PhotoRect {
  const to = toPhotoPoint(point, frame)
  const [dx, dy] = [to.x - grip.from.x, to.y - grip.from.y]
  if (grip.kind === "move") return shiftRect(grip.rect, dx, dy)
  const [x, w] = span(grip.anchor.x, grip.corner.x + dx)
  const [y, h] = span(grip.anchor.y, grip.corner.y + dy)
  return fitRect({ x, y, w, h }, frame)
}

function span(one: number, other: number) {
  const [a, b] = [clamp(one, 0, 1), clamp(other, 0, 1)]
  return [Math.min(a, b), Math.abs(a - b)] as const
}

/** A place for "Add hotspot" that does not sit exactly on the previous one. */
export const stagedRect = (count: number): PhotoRect => ({
  x: 0.02 + ((count + 2) % 5) * 0.195,
  y: 0.03 + ((Math.floor(count / 5) + 1) % 4) * 0.24,
  w: 0.18,
  h: 0.22,
})
