import { useEffect, useState } from "react"
import { Animated, StyleSheet } from "react-native"
import { BEAT, type PulseProps } from "./Pulse.types"

/** Swells and shrinks its children, once. */
export default function Pulse({ beat, children }: PulseProps) {
  const [scale] = useState(() => new Animated.Value(1))
  useEffect(() => {
    if (beat === null) return
    const to = (toValue: number) =>
      Animated.timing(scale, {
        toValue,
        duration: BEAT.ms,
        useNativeDriver: true,
      })
    const pulsing = Animated.sequence([to(BEAT.scale), to(1)])
    pulsing.start()
    return () => {
      pulsing.stop()
      scale.setValue(1)
    }
  }, [beat, scale])

  return (
    <Animated.View style={[styles.fill, { transform: [{ scale }] }]}>
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  fill: { position: "absolute", inset: 0, pointerEvents: "none" },
})
