import { decibels, emptyTake, VOICE_HERTZ, type Take } from "@/core/voice"
import toWav from "audiobuffer-to-wav"

export interface OpenMicrophone {
  /** Loudness now, in decibels, or null once the system has taken the microphone away. */
  poll(): number | null
  /** Releases the microphone, whatever else happens. */
  finish(): Promise<Take>
}

const FRAME_MS = 10

/** True only when asking again would not help. */
export const isMicrophoneRefused = () =>
  navigator.permissions.query({ name: "microphone" }).then(
    ({ state }) => state === "denied",
    () => false,
  )

/** Starts recording; null when permission is refused. */
export async function openMicrophone(): Promise<OpenMicrophone | null> {
  // Call processing swallows soft sounds, and turns playback down afterwards.
  const stream = await navigator.mediaDevices
    .getUserMedia({
      audio: {
        echoCancellation: false,
        noiseSuppression: false,
        autoGainControl: true,
      },
    })
    .catch((error: DOMException) => {
      if (error.name === "NotAllowedError") return null
      throw error
    })
  if (!stream) return null
  const context = new AudioContext()
  function release() {
    stream?.getTracks().forEach((track) => track.stop())
    void context.close()
  }
  try {
    const meter = context.createAnalyser()
    context.createMediaStreamSource(stream).connect(meter)
    const samples = new Float32Array(meter.fftSize)
    const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 128_000 })
    const recorded = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data)
    })
    recorder.start()
    return {
      poll() {
        meter.getFloatTimeDomainData(samples)
        const live = stream
          .getTracks()
          .every((track) => track.readyState === "live")
        return live && recorder.state === "recording" ? decibels(samples) : null
      },
      async finish() {
        recorder.stop()
        release()
        return asWav(await recorded)
      },
    }
  } catch (error) {
    release()
    throw error
  }
}

/** Browsers record formats that iPhones cannot play, with no length. WAV has neither fault. */
async function asWav(recorded: Blob): Promise<Take> {
  const decoded = await new OfflineAudioContext(1, 1, VOICE_HERTZ)
    .decodeAudioData(await recorded.arrayBuffer())
    .catch(() => Promise.reject(emptyTake()))
  const mixer = new OfflineAudioContext(1, decoded.length, VOICE_HERTZ)
  const source = new AudioBufferSourceNode(mixer, { buffer: decoded })
  source.connect(mixer.destination)
  source.start()
  const mono = await mixer.startRendering()
  const samples = mono.getChannelData(0)
  const frame = (VOICE_HERTZ * FRAME_MS) / 1000
  return {
    uri: URL.createObjectURL(new Blob([toWav(mono)])),
    extension: "wav",
    durationMs: Math.round(mono.duration * 1000),
    levels: Array.from({ length: samples.length / frame }, (_, at) => ({
      atMs: at * FRAME_MS,
      db: decibels(samples.subarray(at * frame, (at + 1) * frame)),
    })),
  }
}
