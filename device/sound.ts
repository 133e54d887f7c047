import { VOICE_HERTZ } from "@/core/voice"
import { CUE, type Clip, type StopSound } from "./sound.types"

const TONE = { hertz: 900, seconds: 0.12, volume: 0.2 }
/** Browsers let sound start only inside one of these. */
const GESTURES = ["pointerup", "touchend", "keydown"]

let context: AudioContext | undefined

function output() {
  context ??= new AudioContext({ latencyHint: 0 })
  if (context.state !== "running") context.resume().catch(() => {})
  return context
}

function sound(
  buffer: AudioBuffer,
  { startMs = 0, ms = buffer.duration * 1000, volume = 1 },
  onEnd?: () => void,
): StopSound {
  const speakers = output()
  const source = new AudioBufferSourceNode(speakers, { buffer })
  const level = new GainNode(speakers, { gain: volume })
  source.connect(level).connect(speakers.destination)
  source.start(0, startMs / 1000, ms / 1000)
  source.onended = () => {
    level.disconnect()
    onEnd?.()
  }
  return () => {
    source.onended = null
    source.stop()
    level.disconnect()
  }
}

/** Null when the file cannot be played. */
export async function loadClip(
  uri: string,
  startMs: number,
): Promise<Clip | null> {
  try {
    const bytes = await (await fetch(uri)).arrayBuffer()
    // At the rate of our own recordings, so that none has to be resampled.
    const decoder = new OfflineAudioContext(1, 1, VOICE_HERTZ)
    const buffer = await decoder.decodeAudioData(bytes)
    return {
      play: (onEnd) => sound(buffer, { startMs }, onEnd),
      playCue: () => sound(buffer, { startMs, ...CUE }),
      // The buffer goes with the last reference to this clip.
      release() {},
    }
  } catch {
    return null
  }
}

/** The cue for a scan stop that has no recording. */
export function playTone(): StopSound {
  const length = TONE.seconds * VOICE_HERTZ
  const buffer = new AudioBuffer({ length, sampleRate: VOICE_HERTZ })
  const samples = Float32Array.from(
    { length },
    (_, at) =>
      Math.sin((Math.PI * at) / length) *
      Math.sin((2 * Math.PI * TONE.hertz * at) / VOICE_HERTZ),
  )
  buffer.copyToChannel(samples, 0)
  return sound(buffer, { volume: TONE.volume })
}

/** Keeps the output ready, so the first press is as quick as the rest. Call the result to let go. */
export function holdOutput() {
  // Safari obeys the mute switch unless the page says that it plays media.
  const { audioSession } = navigator as { audioSession?: { type: string } }
  if (audioSession) audioSession.type = "playback"
  output()
  for (const gesture of GESTURES) addEventListener(gesture, output, true)
  return () => {
    if (audioSession) audioSession.type = "auto"
    for (const gesture of GESTURES) removeEventListener(gesture, output, true)
  }
}

/** Plays a file from `startMs`. Call the result to stop it. */
export function playOnce(uri: string, startMs: number): StopSound {
  let stop: StopSound | undefined
  let wanted = true
  // Now, while the press still counts as a gesture.
  output()
  void loadClip(uri, startMs).then((clip) => {
    if (wanted) stop = clip?.play()
  })
  return () => {
    wanted = false
    stop?.()
  }
}
