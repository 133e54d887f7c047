import { array, number, object, string, type InferType } from "yup"
import type { SceneDocument } from "./scene"
import type { RemoteScene } from "./syncProtocol"

const ids = array(string().required()).required()

/** What this device remembers about one account. */
export const ledgerSchema = object({
  userId: string().required(),
  /** The last version that the device and the account both held. */
  agreed: object({
    sceneId: string().required(),
    editId: string().required(),
    revision: number().required(),
  })
    .nullable()
    .defined(),
  /** Edits sent since then. Any of them may have arrived without a reply. */
  sentEditIds: ids,
  /** Deletes that the account has not heard of yet. */
  deletedSceneIds: ids,
})
export type Ledger = InferType<typeof ledgerSchema>

export const emptyLedger = (userId: string): Ledger => ({
  userId,
  agreed: null,
  sentEditIds: [],
  deletedSceneIds: [],
})

export interface Situation {
  local: SceneDocument | null
  remote: RemoteScene | null
  ledger: Ledger
  /** The local scene was last synced with a different account. */
  foreign: boolean
}

export interface Question extends Pick<Situation, "local" | "remote"> {
  about:
    "twoScenes" | "otherAccount" | "deletedElsewhere" | "changedSinceDelete"
}
export type Side = "device" | "account"
export interface Answer {
  question: Question
  keep: Side
}

export type Step =
  | { action: "rest" }
  | { action: "upload"; local: SceneDocument }
  | { action: "agree" | "restore" | "deleteRemote"; remote: RemoteScene }
  | { action: "deleteLocal" }
  | { action: "ask"; question: Question }

/** Names the exact versions asked about, so an answer never covers later work. */
export const questionKey = ({ about, local, remote }: Question) =>
  [about, local?.editId, remote?.revision].join()

function unaidedStep({ local, remote, ledger, foreign }: Situation): Step {
  const ask = (about: Question["about"]): Step => ({
    action: "ask",
    question: { about, local, remote },
  })
  const { agreed, sentEditIds, deletedSceneIds } = ledger
  if (!remote) {
    if (!local) return { action: "rest" }
    if (foreign) return ask("otherAccount")
    if (agreed?.sceneId === local.scene.id) return ask("deletedElsewhere")
    return { action: "upload", local }
  }

  const { editId, scene } = remote.document
  const seenHere = editId === agreed?.editId || sentEditIds.includes(editId)
  if (deletedSceneIds.includes(scene.id)) {
    if (seenHere) return { action: "deleteRemote", remote }
    return ask(local ? "twoScenes" : "changedSinceDelete")
  }
  if (!local) return { action: "restore", remote }
  if (local.editId === editId) return { action: "agree", remote }
  if (foreign || local.scene.id !== scene.id) return ask("twoScenes")
  if (seenHere) return { action: "upload", local }
  // A lower revision means that the server went back to a backup.
  if (local.editId === agreed?.editId && remote.revision > agreed.revision)
    return { action: "restore", remote }
  return ask("twoScenes")
}

/** The next thing to do. Work that exists on one side only is never dropped unasked. */
export function nextStep(situation: Situation, answer?: Answer): Step {
  const step = unaidedStep(situation)
  if (step.action !== "ask" || !answer) return step
  if (questionKey(step.question) !== questionKey(answer.question)) return step
  const { local, remote } = situation
  if (answer.keep === "account")
    return remote ? { action: "restore", remote } : { action: "deleteLocal" }
  if (local) return { action: "upload", local }
  return remote ? { action: "deleteRemote", remote } : step
}
