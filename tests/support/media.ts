import toWav from "audiobuffer-to-wav"
import { VOICE_HERTZ } from "../../core/voice"

/** A WAV file holding one steady tone, after an optional silence. */
export function toneWav({ hertz = 400, seconds = 1, silence = 0 } = {}) {
  const sampleRate = VOICE_HERTZ
  const samples = Float32Array.from(
    { length: (silence + seconds) * sampleRate },
    (_, at) =>
      at < silence * sampleRate ?
        0
      : 0.5 * Math.sin((2 * Math.PI * hertz * at) / sampleRate),
  )
  return Buffer.from(
    toWav({
      sampleRate,
      numberOfChannels: 1,
      getChannelData: () => samples,
    } as unknown as AudioBuffer),
  )
}
