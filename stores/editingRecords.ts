import { draftSchema, type HotspotDraft } from "@/core/draft"
import type { UndoHistory } from "@/core/history"
import { sceneDocumentSchema, type SceneDocument } from "@/core/scene"
import { array, object, string } from "yup"
import { openRecord, saveTogether } from "./records"

/** Stored, so that a reload keeps them and another tab leaves their files alone. */

export const draftRecord = openRecord<HotspotDraft | null>({
  key: "hotspot-draft",
  version: 1,
  schema: draftSchema.nullable(),
  initial: null,
})

const steps = array(sceneDocumentSchema.required()).required()

/** `editId` names the edit that these steps lead to; after any other they are void. */
export const historyRecord = openRecord<
  (UndoHistory<SceneDocument> & { editId: string }) | null
>({
  key: "undo-history",
  version: 1,
  schema: object({
    editId: string().required(),
    past: steps,
    future: steps,
  }).nullable(),
  initial: null,
})

export function forgetEditing() {
  saveTogether(() => {
    draftRecord.set(null)
    historyRecord.set(null)
  })
}
