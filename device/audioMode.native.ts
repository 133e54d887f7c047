import { setAudioModeAsync } from "expo-audio"
import type * as web from "./audioMode"

// Always the whole mode: on iOS a field left out resets, and the mute switch wins.
export const setAudioMode: typeof web.setAudioMode = (mode) =>
  setAudioModeAsync({
    allowsRecording: mode === "recording",
    allowsBackgroundRecording: false,
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  })
