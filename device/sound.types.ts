/** Silences a sound. Its `onEnd` is then never called. */
export type StopSound = () => void

/** A recording that is ready to sound at once. */
export interface Clip {
  play(onEnd?: () => void): StopSound
  /** The quiet first second. */
  playCue(): StopSound
  release(): void
}

export const CUE = { ms: 1000, volume: 0.3 }
