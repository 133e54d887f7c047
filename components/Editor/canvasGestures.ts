import type { ScreenPoint } from "@/core/geometry"
import { Gesture, PointerType } from "react-native-gesture-handler"

/** A finger that moves less than this has tapped. */
const TAP_SLOP = 8

export interface CanvasHandlers {
  onTap(point: ScreenPoint): void
  onDrag(from: ScreenPoint, to: ScreenPoint): void
  /** `to` is missing when the drag was called off, as by a second finger. */
  onDrop(from: ScreenPoint, to?: ScreenPoint): void
  onPinch(from: ScreenPoint, to: ScreenPoint, factor: number): void
}

/** One gesture for the canvas's whole life; `handle` swaps in each render's handlers. */
export function canvasGestures() {
  let handlers: CanvasHandlers | undefined
  let origin = { left: 0, top: 0 }
  let focus = origin
  let scale = 1
  let pinched = false

  const drag = Gesture.Pan()
    .withTestId("draw")
    .runOnJS(true)
    .minDistance(TAP_SLOP)
    .maxPointers(1)
    // The gesture's own translation leaves out the first points of the move.
    .onBegin(({ x, y }) => {
      origin = { left: x, top: y }
      pinched = false
    })
    .onUpdate(({ x, y }) => handlers?.onDrag(origin, { left: x, top: y }))
    .onEnd(({ x, y }, finished) =>
      handlers?.onDrop(
        origin,
        finished && !pinched ? { left: x, top: y } : undefined,
      ),
    )

  const tap = Gesture.Tap()
    .withTestId("tap")
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .maxDuration(2000)
    .onEnd(({ x, y, pointerType }, finished) => {
      if (finished && !pinched && pointerType !== PointerType.KEY)
        handlers?.onTap({ left: x, top: y })
    })

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart((event) => {
      pinched = true
      focus = { left: event.focalX, top: event.focalY }
      scale = event.scale
    })
    .onUpdate((event) => {
      if (event.numberOfPointers < 2) return
      const to = { left: event.focalX, top: event.focalY }
      handlers?.onPinch(focus, to, event.scale / scale)
      focus = to
      scale = event.scale
    })

  return {
    gesture: Gesture.Simultaneous(pinch, Gesture.Race(drag, tap)),
    handle: (latest: CanvasHandlers) => void (handlers = latest),
  }
}
