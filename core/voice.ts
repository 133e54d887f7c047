import { clamp } from "./geometry"
import { Refusal } from "./refusal"

/** Loudness in decibels below full scale. */
export interface Level {
  atMs: number
  db: number
}

export interface Take {
  uri: string
  extension: "m4a" | "wav"
  durationMs: number
  levels: Level[]
}

/** The sample rate at which browsers store and hold recordings. */
export const VOICE_HERTZ = 32_000

const SILENCE_DB = -55
/** Soft first sounds, such as "s" and "h", lie this far under the loudest vowel. */
const SOFT_SOUND_DB = 35
const LEAD_IN_MS = 200
const SHORTEST_MS = 150
/** A recorder that failed still writes a header. */
const HEADER_BYTES = 1024

export const emptyTake = () =>
  new Refusal("Nothing was recorded", "Tap Record, speak, then tap Stop.")

/** Where playback should begin. Refuses a take that holds no voice. */
export function voiceStart({ durationMs, levels }: Take, sizeBytes: number) {
  if (sizeBytes < HEADER_BYTES || !(durationMs >= SHORTEST_MS))
    throw emptyTake()
  const loudest = Math.max(...levels.map(({ db }) => db))
  if (loudest < SILENCE_DB)
    throw new Refusal(
      "The recording was silent",
      "Check that the microphone is not covered or muted, and try again.",
    )
  const threshold = Math.max(SILENCE_DB, loudest - SOFT_SOUND_DB)
  const first = levels.findIndex(({ db }) => db >= threshold)
  // The voice began somewhere after the last quiet reading.
  return Math.max(0, Math.round((levels[first - 1]?.atMs ?? 0) - LEAD_IN_MS))
}

export function decibels(samples: Float32Array) {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0)
  return 10 * Math.log10(power / samples.length)
}

/** From 0 to 1, for the meter. */
export const meterFill = (db: number) => clamp(1 - db / SILENCE_DB, 0, 1)
