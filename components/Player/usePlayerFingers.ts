import { touches, type ScreenRect } from "@/core/geometry"
import { takesInput, type Stop, type Visit } from "@/core/player"
import { stopAt, type PlayerLayout } from "@/core/playerLayout"
import type { Finger, FingerListener } from "@/device/touch"
import type { Player } from "@/stores/player"
import { useState } from "react"
import type { ExitHold } from "./useExitHold"

interface Landing {
  visit: Visit
  stop: Stop | undefined
}

interface Areas {
  layout?: PlayerLayout
  corner: ScreenRect
}

/** Each finger acts once and by itself, so one that rests on the screen blocks nothing. */
export default function usePlayerFingers(
  { store, settings, send }: Player,
  { layout, corner }: Areas,
  exitHold: ExitHold,
): FingerListener {
  const [landings] = useState(() => new Map<number, Landing>())
  const inCorner = (finger: Finger) => touches(corner, finger)

  function act(stop: Stop | undefined) {
    send(stop ? { type: "choose", stop } : { type: "wake" })
  }

  function forget({ id }: Finger) {
    landings.delete(id)
    exitHold.end(id)
  }

  return {
    onDown(finger) {
      forget(finger)
      // A hand that rests across the corner must not open the lock.
      if (!finger.isFirst) exitHold.cancel()
      else if (inCorner(finger)) exitHold.begin(finger.id)
      const session = store.getState()
      const { visit } = session
      if (!visit || !layout || !takesInput(session)) return
      const stop = stopAt(finger, visit, layout)
      if (settings.accessMode === "touchAnywhere") send({ type: "select" })
      else if (settings.speakOnRelease) landings.set(finger.id, { visit, stop })
      else act(stop)
    },
    onMove(finger) {
      if (exitHold.isHeld && !inCorner(finger)) exitHold.end(finger.id)
    },
    onUp(finger) {
      const landing = landings.get(finger.id)
      forget(finger)
      if (!layout || landing?.visit !== store.getState().visit) return
      // A finger may slide to its target, or slip off it while lifting.
      act(stopAt(finger, landing.visit, layout) ?? landing.stop)
    },
    onCancel: forget,
  }
}
