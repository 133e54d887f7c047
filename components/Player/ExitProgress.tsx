import type { ScreenRect } from "@/core/geometry"
import { CORNER, ON_PHOTO, SPACE } from "@/utils/theme"
import { useEffect, useState } from "react"
import { Animated, Easing, Platform, StyleSheet } from "react-native"
import { EXIT_HOLD_MS } from "./useExitHold"

/** A bar that fills during the hold, below the corner where the finger cannot hide it. */
export default function ExitProgress({ corner }: { corner: ScreenRect }) {
  const [progress] = useState(() => new Animated.Value(0))
  useEffect(() => {
    const filling = Animated.timing(progress, {
      toValue: 1,
      duration: EXIT_HOLD_MS,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== "web",
    })
    filling.start()
    return () => filling.stop()
  }, [progress])

  // Unseen at first, so that a stray touch does not advertise the way out.
  const opacity = progress.interpolate({
    inputRange: [0, 0.1, 0.15, 1],
    outputRange: [0, 0, 1, 1],
  })
  const place = { top: corner.height + SPACE.lg, right: corner.width / 2 }
  return (
    <Animated.View
      role="progressbar"
      aria-label="Keep holding to exit"
      style={[styles.track, place, { opacity }]}
    >
      <Animated.View
        style={[styles.fill, { transform: [{ scaleX: progress }] }]}
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  track: {
    position: "absolute",
    width: 180,
    height: 20,
    padding: 3,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: ON_PHOTO.light,
    backgroundColor: ON_PHOTO.dark,
    pointerEvents: "none",
  },
  fill: {
    flex: 1,
    borderRadius: CORNER.control / 2,
    backgroundColor: ON_PHOTO.light,
    transformOrigin: "left",
  },
})
