import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { AppState } from "react-native"

const TAG = "player"

/** Keeps the screen on, where the system allows. Call the result to let it sleep. */
export function stayAwake() {
  const ask = () => activateKeepAwakeAsync(TAG).catch(() => {})
  let asked = ask()
  // Browsers drop the request whenever the page is hidden.
  const watch = AppState.addEventListener("change", (state) => {
    if (state === "active") asked = ask()
  })
  return () => {
    watch.remove()
    asked.then(() => deactivateKeepAwake(TAG)).catch(() => {})
  }
}
