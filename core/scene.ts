import { array, boolean, number, object, string, type InferType } from "yup"
import { HOTSPOT_LIMIT } from "./limits"
import { mediaAssetSchema, type MediaAsset } from "./media"
import { labelSchema, sceneNameSchema } from "./text"

export const ACTION_TYPES = ["speak", "video", "link", "none"] as const
export type ActionType = (typeof ACTION_TYPES)[number]

const id = string().required().max(100)
const optionalId = string().max(200).nullable().defined()
const fraction = number().min(0).max(1).required()
const pixels = number().integer().positive().required()
const moment = string().datetime().required()

export const hotspotSchema = object({
  id,
  sceneId: id,
  label: labelSchema,
  x: fraction,
  y: fraction,
  w: fraction,
  h: fraction,
  actionType: string().oneOf(ACTION_TYPES).required(),
  audioId: optionalId,
  videoId: optionalId,
  targetSceneId: optionalId,
  symbolId: optionalId,
  order: number().integer().min(0).required(),
})
export type Hotspot = InferType<typeof hotspotSchema>

export const sceneSchema = object({
  id,
  name: sceneNameSchema,
  photoUri: id,
  thumbnailUri: id,
  photoWidth: pixels,
  photoHeight: pixels,
  isLibrary: boolean().required(),
  createdAt: moment,
  updatedAt: moment,
  syncState: string()
    .oneOf(["local", "pending", "synced", "error"] as const)
    .required(),
})
export type Scene = InferType<typeof sceneSchema>

/** A scene with all that it needs, stored as one record so it is never half saved. */
export const sceneDocumentSchema = object({
  /** New with every edit. */
  editId: id,
  scene: sceneSchema.required(),
  /** In scan order. */
  hotspots: array(hotspotSchema.required()).max(HOTSPOT_LIMIT).required(),
  media: array(mediaAssetSchema.required()).required(),
})
export type SceneDocument = InferType<typeof sceneDocumentSchema>

export const findAsset = (media: MediaAsset[], assetId: string | null) =>
  media.find((asset) => asset.id === assetId)

/** The file that the hotspot's current action plays, if it plays one. */
export const playedAssetId = ({ actionType, audioId, videoId }: Hotspot) =>
  actionType === "speak" ? audioId
  : actionType === "video" ? videoId
  : null

export const photoSize = (scene: Scene) => ({
  width: scene.photoWidth,
  height: scene.photoHeight,
})
