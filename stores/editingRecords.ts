import { draftSchema, type HotspotDraft } from "@/core/draft"
import type { UndoHistory } from "@/core/history"
import { mediaAssetSchema, type MediaAsset } from "@/core/media"
import {
  sceneDocumentSchema,
  sceneSchema,
  type SceneDocument,
} from "@/core/scene"
import type { ScenePhoto } from "@/core/sceneEdits"
import { array, object, string } from "yup"
import { openRecord, saveTogether } from "./records"

// Work in progress is stored, so that a reload keeps it and another tab leaves its files alone.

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

export interface PreparedPhoto {
  photo: ScenePhoto
  media: MediaAsset[]
}

/** The photo that waits for "Create scene". Stored, because the moment may not come again. */
export const waitingPhotoRecord = openRecord<PreparedPhoto | null>({
  key: "waiting-photo",
  version: 1,
  schema: object({
    photo: sceneSchema
      .pick(["photoUri", "thumbnailUri", "photoWidth", "photoHeight"])
      .required(),
    media: array(mediaAssetSchema.required()).required(),
  }).nullable(),
  initial: null,
})

export function forgetEditing() {
  saveTogether(() => {
    draftRecord.set(null)
    historyRecord.set(null)
  })
}
