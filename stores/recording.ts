import { CLIP_LIMIT_MS } from "@/core/limits"
import { asRefusal, Refusal } from "@/core/refusal"
import { meterFill, voiceStart } from "@/core/voice"
import { mediaFiles } from "@/device/mediaFiles"
import {
  isMicrophoneRefused,
  openMicrophone,
  type OpenMicrophone,
} from "@/device/microphone"
import { askBeforeUnloading } from "@/device/unloading"
import { AppState } from "react-native"
import { create } from "zustand"
import { draftActions } from "./draft"
import { keepFiles } from "./media"

const POLL_MS = 50

interface RecordingState {
  phase: "idle" | "opening" | "recording" | "saving"
  elapsedMs: number
  level: number
  refused: boolean
  problem?: Refusal
}

export const useRecording = create<RecordingState>(() => ({
  phase: "idle",
  elapsedMs: 0,
  level: 0,
  refused: false,
}))
const { setState, getState } = useRecording

let session:
  { hotspotId: string; microphone: OpenMicrophone; unwatch(): void } | undefined
let saving = Promise.resolve(true)
/** Changes on cancel, so a microphone that opens after it is closed at once. */
let attemptNumber = 0

const throwAway = (microphone: OpenMicrophone) =>
  microphone.finish().then(
    ({ uri }) => mediaFiles.discardSource(uri),
    () => {},
  )

function takeSession() {
  const open = session
  session = undefined
  open?.unwatch()
  return open
}

function cancel(problem?: Refusal) {
  attemptNumber++
  const open = takeSession()
  if (open) void throwAway(open.microphone)
  saving = Promise.resolve(true)
  setState({ phase: "idle", problem })
}

const interrupt = () =>
  cancel(
    new Refusal(
      "The recording was interrupted",
      "Any earlier recording is kept. Record it again when you are ready.",
    ),
  )

async function keepTake(hotspotId: string, microphone: OpenMicrophone) {
  const take = await microphone.finish()
  try {
    const startMs = voiceStart(take, await mediaFiles.sourceSize(take.uri))
    await keepFiles([{ ...take, startMs }], ([asset]) =>
      draftActions.attach(hotspotId, asset),
    )
  } finally {
    mediaFiles.discardSource(take.uri)
  }
}

/** Answers whether the draft is ready to save: false when the take was refused. */
function stop() {
  // Or it would start recording where nothing shows it.
  if (getState().phase === "opening") cancel()
  const open = takeSession()
  if (!open)
    return getState().phase === "saving" ? saving : Promise.resolve(true)
  setState({ phase: "saving" })
  saving = keepTake(open.hotspotId, open.microphone)
    .finally(askBeforeUnloading())
    .then(() => undefined, asRefusal)
    .then((problem) => {
      setState({ phase: "idle", problem })
      return !problem
    })
  return saving
}

function watch(microphone: OpenMicrophone) {
  const startedAt = performance.now()
  const timer = setInterval(() => {
    const db = microphone.poll()
    if (db === null) return interrupt()
    const elapsedMs = performance.now() - startedAt
    setState({ elapsedMs, level: meterFill(db) })
    if (elapsedMs >= CLIP_LIMIT_MS) void stop()
  }, POLL_MS)
  const appState = AppState.addEventListener("change", (state) => {
    if (state === "background") interrupt()
  })
  const stopAsking = askBeforeUnloading()
  return () => {
    stopAsking()
    clearInterval(timer)
    appState.remove()
  }
}

async function start(hotspotId: string) {
  if (getState().phase !== "idle") return
  const thisAttempt = ++attemptNumber
  setState({ phase: "opening", elapsedMs: 0, level: 0, problem: undefined })
  try {
    const microphone = await openMicrophone()
    if (!microphone) return setState({ phase: "idle", refused: true })
    if (thisAttempt !== attemptNumber) return void throwAway(microphone)
    session = { hotspotId, microphone, unwatch: watch(microphone) }
    setState({ phase: "recording" })
  } catch {
    cancel(
      new Refusal(
        "The microphone could not be started",
        "Check that one is connected and that no other app is using it.",
      ),
    )
  }
}

export const recordingActions = {
  start,
  stop,
  cancel: () => cancel(),
  checkPermission: async () =>
    setState({ refused: await isMicrophoneRefused() }),
}
