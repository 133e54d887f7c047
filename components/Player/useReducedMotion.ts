import { useEffect, useState } from "react"
import { AccessibilityInfo } from "react-native"

export default function useReducedMotion() {
  const [reduced, setReduced] = useState(false)
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced)
    const watch = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setReduced,
    )
    // Missing in browsers that have no such preference.
    return () => watch?.remove()
  }, [])
  return reduced
}
