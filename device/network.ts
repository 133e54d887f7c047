import { addNetworkStateListener } from "expo-network"
import { AppState } from "react-native"

/** Calls back when the network returns or the app comes to the front. */
export function onChanceToSync(listener: () => void) {
  addNetworkStateListener(({ isConnected }) => isConnected && listener())
  AppState.addEventListener(
    "change",
    (state) => state === "active" && listener(),
  )
}
