import { useEffect, useState, type ReactNode } from "react"
import { Animated, Platform, StyleSheet } from "react-native"

const BEAT_MS = 400

interface Props {
  /** Starts again from rest whenever this changes. Null keeps it still. */
  beat: number | null
  children: ReactNode
}

/** Swells and shrinks its children. */
export default function Pulse({ beat, children }: Props) {
  const [scale] = useState(() => new Animated.Value(1))
  useEffect(() => {
    if (beat === null) return
    const to = (toValue: number) =>
      Animated.timing(scale, {
        toValue,
        duration: BEAT_MS,
        useNativeDriver: Platform.OS !== "web",
      })
    const pulsing = Animated.loop(Animated.sequence([to(1.08), to(1)]))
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
