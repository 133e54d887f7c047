import { fellThrough, type Tap } from "@/core/doubleTap"
import { useId } from "react"

interface PressEvent {
  nativeEvent: {
    pageX?: number
    pageY?: number
    pointerType?: string
    detail?: number
  }
}

let latest: Tap | undefined

function isMeant(control: string, event?: PressEvent) {
  const {
    pageX: left,
    pageY: top,
    pointerType,
    detail,
  } = event?.nativeEvent ?? {}
  // Keys and assistive technology press from no place.
  if (!left || !top) return true
  const earlier = latest
  const tap = { left, top, at: performance.now(), target: control }
  // A browser counts a mouse's clicks itself.
  const isSingle = pointerType === "mouse" && detail === 1
  const isStray = !!earlier && !isSingle && fellThrough(earlier, tap)
  latest = isStray ? { ...tap, target: earlier.target } : tap
  return !isStray
}

/** `onPress`, but deaf to a double tap that was aimed at what stood here before. */
export default function useDeliberatePress(onPress: () => void, label = "") {
  const control = useId() + label
  return (event?: PressEvent) => {
    if (isMeant(control, event)) onPress()
  }
}
