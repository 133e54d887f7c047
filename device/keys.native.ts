import { useKeyEventListener } from "expo-key-event"
import { useEffect, useEffectEvent, useReducer } from "react"
import { AppState, Keyboard } from "react-native"
import type * as web from "./keys"

/** Android's Back and volume keys, which the library passes on as bare numbers. */
const SYSTEM_KEYS = ["4", "24", "25", "164"]

export const useHardwareKeys: typeof web.useHardwareKeys = (
  listener,
  focusKey,
) => {
  const [tabPresses, countTab] = useReducer((count) => count + 1, 0)
  const { startListening, stopListening } = useKeyEventListener(
    ({ key, character, eventType, repeat }) => {
      if (SYSTEM_KEYS.includes(key)) return
      if (key === "Tab" && eventType === "press") countTab()
      listener.onSignal({
        code: key,
        character: character ?? "",
        down: eventType === "press",
        repeat: repeat ?? false,
      })
    },
    {
      listenOnMount: false,
      captureModifiers: true,
      listenToRelease: true,
      preventReload: true,
    },
  )

  // The library takes the focus once, and loses it to text fields, videos and Tab.
  const takeFocus = useEffectEvent(() => {
    stopListening()
    startListening()
    listener.onInterrupted()
  })

  useEffect(() => {
    takeFocus()
    const watches = [
      AppState.addEventListener("change", (state) => {
        if (state === "active") takeFocus()
      }),
      Keyboard.addListener("keyboardDidHide", () => takeFocus()),
    ]
    return () => watches.forEach((watch) => watch.remove())
  }, [focusKey, tabPresses])
}
