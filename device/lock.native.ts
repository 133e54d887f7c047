import { BackHandler } from "react-native"
import type * as web from "./lock"

// iOS has only the edge swipe, which the Player's route turns off.
export const lockScreen: typeof web.lockScreen = () => {
  const back = BackHandler.addEventListener("hardwareBackPress", () => true)
  return () => back.remove()
}
