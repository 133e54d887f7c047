import { holdScan, startScan, stepScan, tickScan, type Scan } from "./scanning"
import type { Hotspot, SceneDocument } from "./scene"
import type { Settings } from "./settings"

export const HISTORY_DEPTH = 20

export const BACK = "back"
/** Something that can be highlighted and chosen. */
export type Stop = Hotspot | typeof BACK

/** One stay in one scene. */
export interface Visit {
  document: SceneDocument
  /** Those that can act, in scan order. */
  hotspots: Hotspot[]
  /** Ids of the scenes that Back returns through, oldest first. */
  history: string[]
}

export interface PlayerSession {
  visit: Visit | null
  scan: Scan
  /** The stop that is speaking, playing its video or opening a scene. */
  acting: Stop | null
  /** Counts activations, so that a repeated one pulses anew. */
  activations: number
  inBackground: boolean
  /** The scene was edited elsewhere, and its new version is being readied. */
  reopening: boolean
  choseAt: number
  steppedAt: number
}

export type PlayerEvent =
  | { type: "arrive"; visit: Visit }
  | { type: "choose"; stop: Stop }
  | { type: "select" | "step" | "wake" | "tick" | "finish" }
  | { type: "background" | "foreground" | "reopen" }

export type PlayerEffect =
  | { type: "perform"; hotspot: Hotspot }
  | { type: "open"; sceneId: string; history: string[] }
  | { type: "cue"; stop: Stop }
  | { type: "silence" }

export type AccessRules = Pick<
  Settings,
  "accessMode" | "scanIntervalMs" | "auditoryCue" | "repeatFilterMs"
>

interface Outcome {
  session: PlayerSession
  effect?: PlayerEffect
}

export const NEW_SESSION: PlayerSession = {
  visit: null,
  scan: holdScan(0),
  acting: null,
  activations: 0,
  inBackground: false,
  reopening: false,
  choseAt: -Infinity,
  steppedAt: -Infinity,
}

export const stopsOf = (visit: Visit | null): Stop[] =>
  !visit ? []
  : visit.history.length > 0 ? [...visit.hotspots, BACK]
  : visit.hotspots

export const highlightedStop = ({ visit, scan }: PlayerSession) =>
  stopsOf(visit)[scan.index]

const isOpening = (acting: Stop | null) =>
  acting === BACK || acting?.actionType === "link"

const isShowingVideo = (acting: Stop | null) =>
  acting !== BACK && acting?.actionType === "video"

export const takesInput = ({
  visit,
  acting,
  inBackground,
  reopening,
}: PlayerSession) =>
  !!visit &&
  !inBackground &&
  !reopening &&
  !isOpening(acting) &&
  !isShowingVideo(acting)

const scansByItself = ({ accessMode }: AccessRules) =>
  accessMode === "oneSwitch" || accessMode === "touchAnywhere"

function withCue(session: PlayerSession, rules: AccessRules): Outcome {
  const stop = highlightedStop(session)
  const wanted = rules.auditoryCue && rules.accessMode !== "touch"
  if (!stop || !wanted || session.scan.paused) return { session }
  // There is one voice, so the cue takes over from a message.
  return {
    session: { ...session, acting: null },
    effect: { type: "cue", stop },
  }
}

function fromFirstStop(
  session: PlayerSession,
  rules: AccessRules,
  now: number,
): Outcome {
  const resting = { ...session, acting: null, scan: holdScan(0) }
  if (session.inBackground || stopsOf(session.visit).length === 0)
    return { session: resting }
  const scan =
    scansByItself(rules) ? startScan(now, rules.scanIntervalMs) : resting.scan
  return withCue({ ...resting, scan }, rules)
}

function effectOf(stop: Stop, { document, history }: Visit): PlayerEffect {
  const here = document.scene.id
  if (stop === BACK)
    return {
      type: "open",
      sceneId: history.at(-1) ?? here,
      history: history.slice(0, -1),
    }
  if (stop.actionType !== "link") return { type: "perform", hotspot: stop }
  return {
    type: "open",
    sceneId: stop.targetSceneId ?? here,
    history: [...history, here].slice(-HISTORY_DEPTH),
  }
}

function choose(
  session: PlayerSession,
  stop: Stop | undefined,
  rules: AccessRules,
  now: number,
): Outcome {
  const index = stop ? stopsOf(session.visit).indexOf(stop) : -1
  const tooSoon = now - session.choseAt < rules.repeatFilterMs
  if (!session.visit || !stop || index < 0 || tooSoon) return { session }
  return {
    session: {
      ...session,
      scan: holdScan(index),
      acting: stop,
      activations: session.activations + 1,
      choseAt: now,
    },
    effect: effectOf(stop, session.visit),
  }
}

/** All of the Player's rules: what an event at time `now` changes, and what must then happen. */
export function playerStep(
  session: PlayerSession,
  event: PlayerEvent,
  rules: AccessRules,
  now: number,
): Outcome {
  const { scan, acting } = session
  const stops = stopsOf(session.visit).length

  switch (event.type) {
    case "arrive":
      return fromFirstStop(
        { ...session, visit: event.visit, reopening: false },
        rules,
        now,
      )
    case "reopen": {
      if (!session.visit) return { session }
      const { document, history } = session.visit
      return {
        session: { ...session, reopening: true, scan: holdScan(scan.index) },
        effect: { type: "open", sceneId: document.scene.id, history },
      }
    }
    case "finish":
      if (!acting) return { session }
      if (scansByItself(rules)) return fromFirstStop(session, rules, now)
      return { session: { ...session, acting: null } }
    case "tick": {
      if (scan.dueAt === null) return { session }
      const next = tickScan(scan, stops, now, rules.scanIntervalMs)
      return withCue({ ...session, scan: next }, rules)
    }
    case "background":
      return {
        session: {
          ...session,
          inBackground: true,
          acting: isOpening(acting) ? acting : null,
          scan: holdScan(scan.index),
        },
        effect: { type: "silence" },
      }
    case "foreground": {
      if (!session.inBackground) return { session }
      const returned = { ...session, inBackground: false }
      if (acting || !scansByItself(rules)) return { session: returned }
      return fromFirstStop(returned, rules, now)
    }
  }

  if (!takesInput(session) || stops === 0) return { session }
  switch (event.type) {
    case "choose":
      return choose(session, event.stop, rules, now)
    case "wake":
      if (scan.paused) return fromFirstStop(session, rules, now)
      return { session: { ...session, scan: { ...scan, silentSteps: 0 } } }
    case "select":
      // With one stop the lesson is cause and effect, so every press must work.
      if (scan.paused && stops > 1)
        return fromFirstStop({ ...session, choseAt: now }, rules, now)
      return choose(session, highlightedStop(session), rules, now)
    case "step":
      if (now - session.steppedAt < rules.repeatFilterMs) return { session }
      return withCue(
        { ...session, scan: stepScan(scan, stops), steppedAt: now },
        rules,
      )
  }
}
