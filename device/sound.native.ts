import { createAudioPlayer, type AudioSource } from "expo-audio"
import { setAudioMode } from "./audioMode"
import type * as web from "./sound"
import { CUE, type Clip, type StopSound } from "./sound.types"

const LOAD_TIMEOUT_MS = 5000
/** How long past its length a sound may run before it counts as interrupted. */
const OVERRUN_MS = 1500

async function prepare(source: AudioSource, startMs: number) {
  const player = createAudioPlayer(source, { keepAudioSessionActive: true })
  const release = () => {
    player.remove()
    player.release()
  }
  const loaded =
    player.isLoaded ||
    (await new Promise<boolean>((resolve) => {
      const timer = setTimeout(() => settle(player.isLoaded), LOAD_TIMEOUT_MS)
      const watch = player.addListener("playbackStatusUpdate", (status) => {
        if (status.isLoaded || status.error) settle(!status.error)
      })
      function settle(result: boolean) {
        clearTimeout(timer)
        watch.remove()
        resolve(result)
      }
    }))
  if (!loaded) {
    release()
    return null
  }

  // Rewinding after each sound leaves nothing to do at the next press.
  let rewinding: Promise<void> | undefined
  function rewind() {
    const seek = player
      .seekTo(startMs / 1000, 0, 0)
      .catch(() => {})
      .then(() => {
        if (rewinding === seek) rewinding = undefined
      })
    rewinding = seek
    return seek
  }

  // The library resumes, unasked, whatever the system has paused. So a player
  // at rest is mute, and is sent back to rest if it moves.
  function rest() {
    player.pause()
    player.volume = 0
    void rewind()
  }
  let stopCurrent: StopSound | undefined
  player.addListener("playbackStatusUpdate", (status) => {
    const moved =
      (status.playing && !status.isBuffering) || status.didJustFinish
    if (moved && !stopCurrent) rest()
  })

  function sound(volume: number, limitMs: number, onEnd?: () => void) {
    stopCurrent?.()
    // A phone call pauses the player and reports no end; scanning must not wait for one.
    const timer = setTimeout(finish, limitMs)
    const watch = player.addListener("playbackStatusUpdate", (status) => {
      if (status.didJustFinish || status.error) finish()
    })
    function stop() {
      if (stopCurrent !== stop) return
      stopCurrent = undefined
      clearTimeout(timer)
      watch.remove()
      rest()
    }
    function finish() {
      stop()
      onEnd?.()
    }
    function begin() {
      if (stopCurrent !== stop) return
      player.volume = volume
      player.play()
    }
    stopCurrent = stop
    if (rewinding) void rewinding.then(begin)
    else begin()
    return stop
  }

  if (startMs > 0) await rewind()
  return {
    play: (onEnd) => sound(1, player.duration * 1000 + OVERRUN_MS, onEnd),
    playCue: () => sound(CUE.volume, CUE.ms),
    release() {
      stopCurrent?.()
      release()
    },
  } satisfies Clip
}

export const loadClip: typeof web.loadClip = (uri, startMs) =>
  prepare({ uri }, startMs).catch(() => null)

let tone: Clip | null = null

export const playTone: typeof web.playTone = () => tone?.play() ?? (() => {})

export const holdOutput: typeof web.holdOutput = () => {
  let held = true
  setAudioMode("playback").catch(() => {})
  prepare(require("@/assets/sounds/cue.wav"), 0).then(
    (clip) => (held ? (tone = clip) : clip?.release()),
    () => {},
  )
  return () => {
    held = false
    tone?.release()
    tone = null
  }
}

export const playOnce: typeof web.playOnce = (uri, startMs) => {
  let clip: Clip | null = null
  let wanted = true
  function stop() {
    wanted = false
    clip?.release()
    clip = null
  }
  const routed = setAudioMode("playback").catch(() => {})
  void Promise.all([loadClip(uri, startMs), routed]).then(([loaded]) => {
    clip = loaded
    if (wanted) clip?.play(stop)
    else stop()
  })
  return stop
}
