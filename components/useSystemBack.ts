import { listenForBack } from "@/device/systemBack"
import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"

/** Makes Android's or the browser's Back do what the way back on screen does. */
export default function useSystemBack(onBack?: () => void) {
  const navigation = useNavigation()
  const hasWayBack = !!onBack
  const answer = useEffectEvent(() => {
    // A screen stays mounted under the one that covers it.
    if (!navigation.isFocused()) return false
    onBack?.()
    return true
  })
  useEffect(
    () => (hasWayBack ? listenForBack(() => answer()) : undefined),
    [hasWayBack],
  )
}
