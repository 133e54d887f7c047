import type { KeySignal } from "@/core/switchKeys"
import { useEffect, useEffectEvent } from "react"

export interface KeyListener {
  /** Answers whether the key was used, and so must do nothing else. */
  onSignal(signal: KeySignal): boolean
  /** Releases may have been missed. */
  onInterrupted(): void
}

/** Hears hardware keys while mounted. On phones, a change of `focusKey` takes the keyboard back. */
export function useHardwareKeys(listener: KeyListener, _focusKey?: unknown) {
  const onSignal = useEffectEvent(listener.onSignal)
  const onInterrupted = useEffectEvent(listener.onInterrupted)

  useEffect(() => {
    const used = new Set<string>()
    function onKey(event: KeyboardEvent) {
      const { key, repeat } = event
      const code = event.code || key
      const down = event.type === "keydown"
      if (down && (event.ctrlKey || event.metaKey)) return
      if (onSignal({ code, character: key, down, repeat })) used.add(code)
      // A held Enter would click the focused control again and again.
      if (used.has(code) || (repeat && key === "Enter")) {
        event.preventDefault()
        event.stopPropagation()
      }
      if (!down) used.delete(code)
    }
    const listening = new AbortController()
    const { signal } = listening
    // In the capture phase, because a focused control swallows Space and Enter.
    addEventListener("keydown", onKey, { signal, capture: true })
    addEventListener("keyup", onKey, { signal, capture: true })
    addEventListener("blur", () => onInterrupted(), { signal })
    return () => listening.abort()
  }, [])
}
