import { useEffect, useEffectEvent, useState } from "react"
import { AppState } from "react-native"

export const EXIT_HOLD_MS = 3000

/** A finger's id, or a key's name. */
type Holder = number | string

export type ExitHold = ReturnType<typeof useExitHold>

/** Calls `onExit` once one finger or key has held on for three seconds. */
export default function useExitHold(onExit: () => void) {
  const [hold, setHold] = useState<{ holder: Holder }>()
  const exit = useEffectEvent(onExit)

  useEffect(() => {
    if (!hold) return
    const timer = setTimeout(() => exit(), EXIT_HOLD_MS)
    // The release is never reported once the app has left the screen.
    const watch = AppState.addEventListener("change", () => setHold(undefined))
    return () => {
      clearTimeout(timer)
      watch.remove()
    }
  }, [hold])

  return {
    isHeld: !!hold,
    begin: (holder: Holder) => setHold({ holder }),
    cancel: () => setHold(undefined),
    end: (holder: Holder) =>
      setHold((now) => (now?.holder === holder ? undefined : now)),
  }
}
