import type { ScreenPoint } from "@/core/geometry"
import type { PointerEvent, SyntheticEvent, UIEvent } from "react"

export interface Finger extends ScreenPoint {
  id: number
  /** At touch-down: no other finger is on the screen. */
  isFirst: boolean
}
export type FingerListener = Record<
  "onDown" | "onMove" | "onUp" | "onCancel",
  (finger: Finger) => void
>

// Some screen readers send a touch and a click together, for one activation.
let justLifted = false

const fingerOf = ({
  pointerId,
  isPrimary,
  clientX,
  clientY,
}: PointerEvent) => ({
  id: pointerId,
  isFirst: isPrimary,
  left: clientX,
  top: clientY,
})

const prevent = (event: SyntheticEvent | Event) => {
  if (event.cancelable) event.preventDefault()
}

/** Props that make a full-screen view report every finger, with no delay. */
export const fingerProps = (listener: FingerListener): object => ({
  onPointerDown(event: PointerEvent) {
    listener.onDown(fingerOf(event))
    // Otherwise a video that opens under the mouse would take its release.
    if (event.isTrusted && event.pointerType === "mouse" && event.buttons)
      event.currentTarget.setPointerCapture(event.pointerId)
  },
  onPointerMove: (event: PointerEvent) => listener.onMove(fingerOf(event)),
  onPointerUp(event: PointerEvent) {
    justLifted = true
    setTimeout(() => (justLifted = false))
    listener.onUp(fingerOf(event))
  },
  onPointerCancel: (event: PointerEvent) => listener.onCancel(fingerOf(event)),
  // No click may follow, on whatever the touch has opened. The touched element
  // may be gone by then, and only a listener of its own still hears the lift.
  onTouchStart: ({ target }: SyntheticEvent) =>
    target.addEventListener("touchend", prevent),
  // No control may take the focus, or a later key would press it.
  onMouseDown: prevent,
})

/** Props that let a screen reader or the system's switch scanning press a view. Fingers do not. */
export const assistiveProps = (onActivate: () => void): object => ({
  // A click with no count comes from a key or from assistive technology.
  onClick({ detail }: UIEvent) {
    if (detail === 0 && !justLifted) onActivate()
  },
})

/**
 * Props for an action that takes more than a press, where the platform has such
 * a thing. Browsers offer assistive technology only the press.
 */
export const namedActionProps = (_label: string, onAction: () => void) =>
  assistiveProps(onAction)
