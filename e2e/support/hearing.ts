import type { Page } from "@playwright/test"

declare global {
  interface Window {
    output: { sounds: number[]; pitch: number | null }
  }
}

/** Runs in the page. Taps whatever reaches the speakers, and notes the pitch of each sound. */
export function listenToOutput() {
  window.output = { sounds: [], pitch: null }
  const taps = new Map()
  const connect = AudioNode.prototype.connect as (...to: unknown[]) => AudioNode

  function watch(tap: AnalyserNode) {
    const samples = new Float32Array(tap.fftSize)
    const spectrum = new Float32Array(tap.frequencyBinCount)
    let previous: number | null = null
    setInterval(() => {
      tap.getFloatTimeDomainData(samples)
      tap.getFloatFrequencyData(spectrum)
      const strongest = spectrum.indexOf(Math.max(...spectrum))
      const hertz = (strongest * tap.context.sampleRate) / tap.fftSize
      const audible =
        tap.context.state === "running" &&
        samples.some((sample) => Math.abs(sample) > 0.005)
      const pitch = audible ? Math.round(hertz / 100) * 100 : null
      // A pitch counts once it holds, since the edges of a sound smear it.
      if (pitch === previous && pitch !== window.output.pitch) {
        if (pitch !== null) window.output.sounds.push(pitch)
        window.output.pitch = pitch
      }
      previous = pitch
    }, 10)
    return tap
  }

  AudioNode.prototype.connect = function (
    this: AudioNode,
    target: unknown,
    ...rest: unknown[]
  ) {
    const { context } = this
    if (target === context.destination && context instanceof AudioContext) {
      if (!taps.has(context))
        taps.set(
          context,
          watch(new AnalyserNode(context, { smoothingTimeConstant: 0 })),
        )
      connect.call(this, taps.get(context))
    }
    return connect.call(this, target, ...rest)
  }
}

/** The pitch, to the nearest 100 Hz, of each sound so far. */
export const heard = (page: Page) => page.evaluate(() => window.output.sounds)

/** The pitch that is sounding now, or null in silence. */
export const sounding = (page: Page) => page.evaluate(() => window.output.pitch)
