import { useKeyEventListener } from "expo-key-event"
import { useEffect, useEffectEvent } from "react"
import { AppState, Keyboard } from "react-native"
import type * as web from "./keys"

export const useHardwareKeys: typeof web.useHardwareKeys = (
  listener,
  focusKey,
) => {
  const { startListening, stopListening } = useKeyEventListener(
    ({ key, character, eventType, repeat }) => {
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

  // The library takes the focus once, and loses it to text fields and videos.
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
  }, [focusKey])
}
