import { BACK, NEW_SESSION, playerStep } from "@/core/player"
import type { PlayerEffect, PlayerEvent, PlayerSession } from "@/core/player"
import type { Hotspot } from "@/core/scene"
import { holdOutput, playTone } from "@/device/sound"
import type { StopSound } from "@/device/sound.types"
import { AppState } from "react-native"
import { createStore } from "zustand"
import { markOpened } from "./library"
import { prepareScene, releaseClips, type SceneMedia } from "./playerMedia"
import { findScene, scenesRecord } from "./scenes"
import { settingsRecord } from "./settings"

/** How long a hotspot with only a symbol pulses. */
const SYMBOL_PULSE_MS = 1000

export type Player = ReturnType<typeof createPlayer>

/** Runs the rules of `core/player` against the clock and the speakers. It lives in memory only. */
export function createPlayer() {
  const store = createStore<PlayerSession>(() => NEW_SESSION)
  // Read once: Settings is out of reach, and a press must not wait for storage.
  const settings = settingsRecord.get()
  let media: SceneMedia | undefined
  let stopSound: StopSound | undefined
  let scanTimer: ReturnType<typeof setTimeout> | undefined
  let openings = 0
  let sceneMayHaveChanged = false

  const finish = () => send({ type: "finish" })

  function perform({ id, actionType }: Hotspot): StopSound | undefined {
    if (actionType === "speak") return media?.clips.get(id)?.play(finish)
    if (actionType !== "none") return undefined
    const timer = setTimeout(finish, SYMBOL_PULSE_MS)
    return () => clearTimeout(timer)
  }

  async function open(sceneId: string, history: string[]) {
    const opening = ++openings
    const document = findScene(sceneId)
    const prepared = document && (await prepareScene(document))
    if (opening !== openings) return
    if (!prepared) return finish()
    media = prepared.media
    const { hotspots } = prepared
    send({ type: "arrive", visit: { document, hotspots, history } })
  }

  /** Takes up an edit from sync or another tab, whose old files are gone, once nothing is playing. */
  function followEdit() {
    const { visit, acting, reopening } = store.getState()
    if (!sceneMayHaveChanged || !visit || acting || reopening) return
    sceneMayHaveChanged = false
    const { scene, editId } = visit.document
    const stored = findScene(scene.id)
    if (stored && stored.editId !== editId) send({ type: "reopen" })
  }

  function run(effect: PlayerEffect) {
    stopSound?.()
    stopSound = undefined
    if (effect.type === "perform") stopSound = perform(effect.hotspot)
    if (effect.type === "open") void open(effect.sceneId, effect.history)
    if (effect.type === "cue") {
      const clip = effect.stop !== BACK && media?.clips.get(effect.stop.id)
      stopSound = clip ? clip.playCue() : playTone()
    }
  }

  function send(event: PlayerEvent) {
    const before = store.getState()
    const now = performance.now()
    const { session, effect } = playerStep(before, event, settings, now)
    // Sound first: drawing can wait.
    if (effect) run(effect)
    const { dueAt } = session.scan
    if (dueAt !== before.scan.dueAt) {
      clearTimeout(scanTimer)
      if (dueAt !== null)
        scanTimer = setTimeout(() => send({ type: "tick" }), dueAt - now)
    }
    store.setState(session, true)
    followEdit()
  }

  /** Opens the first scene. Call the result to stop everything. */
  function start(sceneId: string) {
    const releaseOutput = holdOutput()
    const watch = AppState.addEventListener("change", (state) =>
      send({ type: state === "active" ? "foreground" : "background" }),
    )
    const unsubscribe = scenesRecord.subscribe(() => {
      sceneMayHaveChanged = true
      followEdit()
    })
    markOpened(sceneId)
    void open(sceneId, [])
    return () => {
      openings++
      watch.remove()
      unsubscribe()
      clearTimeout(scanTimer)
      run({ type: "silence" })
      store.setState(NEW_SESSION, true)
      media = undefined
      releaseClips()
      releaseOutput()
    }
  }

  const videoUri = ({ id }: Hotspot) => media?.videoUris.get(id)

  return { store, settings, start, send, videoUri }
}
