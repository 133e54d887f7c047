import { OWN_SCENE_LIMIT } from "@/core/limits"
import { Refusal } from "@/core/refusal"
import { sceneDocumentSchema, type SceneDocument } from "@/core/scene"
import { newId } from "@/device/ids"
import { array } from "yup"
import { forgetEditing } from "./editingRecords"
import { findLibraryScene } from "./library"
import { openRecord, saveTogether, useRecord } from "./records"
import { settingsRecord } from "./settings"
import { rememberDelete } from "./syncRecords"

export const SCENE_LIMIT_NOTE = "This edition allows one scene of your own"

export const scenesRecord = openRecord<SceneDocument[]>({
  key: "scenes",
  version: 1,
  schema: array(sceneDocumentSchema.required()).required(),
  initial: [],
})

const pick = (documents: SceneDocument[], sceneId: string) =>
  documents.find(({ scene }) => scene.id === sceneId)

export const findOwnScene = (sceneId: string) =>
  pick(scenesRecord.get(), sceneId)

export const findScene = (sceneId: string) =>
  findLibraryScene(sceneId) ?? findOwnScene(sceneId)

function stampedAsEdited(document: SceneDocument): SceneDocument {
  const hasAccount = settingsRecord.get().ownerUserId !== null
  const neverSynced = document.scene.syncState === "local"
  return {
    ...document,
    editId: newId(),
    scene: {
      ...document.scene,
      updatedAt: new Date().toISOString(),
      syncState: neverSynced && !hasAccount ? "local" : "pending",
    },
  }
}

export const sceneActions = {
  add(document: SceneDocument) {
    const own = scenesRecord.get()
    if (own.length >= OWN_SCENE_LIMIT)
      throw new Refusal(SCENE_LIMIT_NOTE, "Delete it to make another.")
    scenesRecord.set([...own, stampedAsEdited(document)])
  },
  saveEdit(edited: SceneDocument) {
    scenesRecord.set(
      scenesRecord
        .get()
        .map((stored) =>
          stored.scene.id === edited.scene.id ?
            stampedAsEdited(edited)
          : stored,
        ),
    )
  },
  remove(sceneId: string) {
    saveTogether(() => {
      scenesRecord.set(
        scenesRecord.get().filter(({ scene }) => scene.id !== sceneId),
      )
      forgetEditing()
      rememberDelete(sceneId)
    })
  },
}

export const useOwnScenes = () => useRecord(scenesRecord, (own) => own)
export const useOwnScene = (sceneId: string) =>
  useRecord(scenesRecord, (own) => pick(own, sceneId))
export const useSlotIsFree = () => useOwnScenes().length < OWN_SCENE_LIMIT
