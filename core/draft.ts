import { array, boolean, object, string, type InferType } from "yup"
import { mediaAssetSchema } from "./media"
import { hotspotSchema, type SceneDocument } from "./scene"
import { nextLabel } from "./sceneEdits"

/** What the Hotspot Sheet holds until Save. Its label may not be valid yet. */
export const draftSchema = object({
  isNew: boolean().required(),
  hotspot: hotspotSchema.shape({ label: string().defined() }).required(),
  /** Recordings and videos made in this sheet. */
  newMedia: array(mediaAssetSchema.required()).required(),
})
export type HotspotDraft = InferType<typeof draftSchema>

export const draftMedia = (draft: HotspotDraft, { media }: SceneDocument) => [
  ...draft.newMedia,
  ...media,
]

/** Whether the builder has typed or chosen anything that is not yet saved. */
export function hasUnsavedChoices(
  { hotspot }: HotspotDraft,
  document: SceneDocument,
) {
  const before = document.hotspots.find(({ id }) => id === hotspot.id) ?? {
    label: nextLabel(document),
    symbolId: null,
    targetSceneId: null,
  }
  return (["label", "symbolId", "targetSceneId"] as const).some(
    (field) => hotspot[field] !== before[field],
  )
}
