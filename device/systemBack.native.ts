import { BackHandler } from "react-native"
import type * as web from "./systemBack"

export const listenForBack: typeof web.listenForBack = (listener) => {
  const back = BackHandler.addEventListener("hardwareBackPress", listener)
  return () => back.remove()
}
