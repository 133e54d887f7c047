import { emptyTake, type Level } from "@/core/voice"
import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from "expo-audio"
import { Platform } from "react-native"
import { setAudioMode } from "./audioMode"
import { mediaFiles } from "./mediaFiles"
import type * as web from "./microphone"

const { ios, android, web: _browser, ...aac } = RecordingPresets.HIGH_QUALITY
// The native constructor takes the platform's options flattened in.
const OPTIONS = {
  ...aac,
  numberOfChannels: 1,
  isMeteringEnabled: true,
  ...(Platform.OS === "ios" ? ios : android),
}

export const isMicrophoneRefused: typeof web.isMicrophoneRefused = async () => {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync()
  return !granted && !canAskAgain
}

export const openMicrophone: typeof web.openMicrophone = async () => {
  if (!(await requestRecordingPermissionsAsync()).granted) return null
  // eslint-disable-next-line import/namespace -- a native object, not a namespace
  const { AudioRecorder } = AudioModule
  const recorder = new AudioRecorder(OPTIONS)
  async function release() {
    recorder.release()
    await setAudioMode("playback")
  }
  async function abandon(error: unknown): Promise<never> {
    const { uri } = recorder
    await release()
    if (uri) mediaFiles.discardSource(uri)
    throw error
  }
  try {
    await setAudioMode("recording")
    await recorder.prepareToRecordAsync()
    recorder.record()
  } catch (error) {
    return abandon(error)
  }
  const levels: Level[] = []
  function poll() {
    const {
      isRecording,
      durationMillis,
      metering = -Infinity,
    } = recorder.getStatus()
    if (!isRecording) return null
    levels.push({ atMs: durationMillis, db: metering })
    return metering
  }
  return {
    poll,
    async finish() {
      try {
        poll()
        await recorder.stop()
      } catch (error) {
        return abandon(error)
      }
      const { uri } = recorder
      await release()
      if (!uri) throw emptyTake()
      const durationMs = Math.round(levels.at(-1)?.atMs ?? 0)
      return { uri, extension: "m4a", durationMs, levels }
    },
  }
}
