import { afterEdit, travel, type Direction } from "@/core/history"
import { Refusal } from "@/core/refusal"
import type { SceneDocument } from "@/core/scene"
import { attempt } from "@/utils/notices"
import { historyRecord } from "./editingRecords"
import { saveTogether, useRecord } from "./records"
import { findOwnScene, sceneActions } from "./scenes"

type History = Parameters<typeof afterEdit<SceneDocument>>[0]
const NO_STEPS: History = { past: [], future: [] }

export function sceneToEdit(sceneId: string) {
  const document = findOwnScene(sceneId)
  if (!document) throw new Refusal("This scene has been deleted")
  return document
}

function historyOf({ editId }: SceneDocument) {
  const history = historyRecord.get()
  return history?.editId === editId ? history : NO_STEPS
}

function save(document: SceneDocument, history: History) {
  saveTogether(() => {
    sceneActions.saveEdit(document)
    historyRecord.set({
      ...history,
      editId: sceneToEdit(document.scene.id).editId,
    })
  })
}

/** Applies one undoable edit to the newest stored scene. */
export function editScene(
  sceneId: string,
  edit: (document: SceneDocument) => SceneDocument,
) {
  const before = sceneToEdit(sceneId)
  const after = edit(before)
  if (JSON.stringify(after) !== JSON.stringify(before))
    save(after, afterEdit(historyOf(before), before))
}

export const stepHistory = (sceneId: string, direction: Direction) =>
  attempt(() => {
    const now = sceneToEdit(sceneId)
    const step = travel(historyOf(now), now, direction)
    if (!step) return
    // How far the scene has synced is not part of an edit.
    const scene = { ...step.present.scene, syncState: now.scene.syncState }
    save({ ...step.present, scene }, step.history)
  })

export const useUndoSteps = ({ editId }: SceneDocument) =>
  useRecord(historyRecord, (steps) =>
    steps?.editId === editId ? steps : NO_STEPS,
  )
