import { IDLE_KEYBOARD, readKey } from "@/core/switchKeys"
import { useHardwareKeys } from "@/device/keys"
import { useRef } from "react"

interface Listener {
  /** Answers whether the key was used. */
  onPress(key: string): boolean
  /** Without a code when releases may have been missed. */
  onRelease(code?: string): void
}

/** Hears each press of a switch once, by the name that Settings stores. */
export default function useSwitchKeys(listener: Listener, focusKey?: unknown) {
  const keyboard = useRef(IDLE_KEYBOARD)
  useHardwareKeys(
    {
      onSignal(signal) {
        const read = readKey(keyboard.current, signal, performance.now())
        keyboard.current = read.keyboard
        if (!signal.down) listener.onRelease(signal.code)
        return read.pressed !== undefined && listener.onPress(read.pressed)
      },
      onInterrupted() {
        keyboard.current = IDLE_KEYBOARD
        listener.onRelease()
      },
    },
    focusKey,
  )
}
