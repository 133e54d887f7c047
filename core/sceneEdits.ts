import { HOTSPOT_LIMIT } from "./limits"
import type { MediaAsset } from "./media"
import { Refusal } from "./refusal"
import type { Hotspot, Scene, SceneDocument } from "./scene"

/** A prepared photo whose files are already stored. */
export type ScenePhoto = Pick<
  Scene,
  "photoUri" | "thumbnailUri" | "photoWidth" | "photoHeight"
>

/** Renumbers the scan order and drops the media that nothing uses. */
function tidy({
  scene,
  hotspots,
  media,
  editId,
}: SceneDocument): SceneDocument {
  const used = new Set([
    scene.photoUri,
    scene.thumbnailUri,
    ...hotspots.flatMap((h) => [h.audioId, h.videoId]),
  ])
  return {
    editId,
    scene,
    hotspots: hotspots.map((hotspot, order) => ({ ...hotspot, order })),
    media: media.filter(
      ({ id, localUri }) => used.has(id) || used.has(localUri),
    ),
  }
}

export function checkRoomForHotspot({ hotspots }: SceneDocument) {
  if (hotspots.length >= HOTSPOT_LIMIT)
    throw new Refusal(
      `A scene can have at most ${HOTSPOT_LIMIT} hotspots`,
      "Delete one to make room for another.",
    )
}

export function putHotspot(
  document: SceneDocument,
  hotspot: Hotspot,
  newMedia: MediaAsset[] = [],
) {
  const hotspots = [...document.hotspots]
  const at = hotspots.findIndex(({ id }) => id === hotspot.id)
  if (at < 0) checkRoomForHotspot(document)
  hotspots[at < 0 ? hotspots.length : at] = hotspot
  return tidy({
    ...document,
    hotspots,
    media: [...document.media, ...newMedia],
  })
}

export const removeHotspot = (document: SceneDocument, hotspotId: string) =>
  tidy({
    ...document,
    hotspots: document.hotspots.filter(({ id }) => id !== hotspotId),
  })

export function moveInScanOrder(
  document: SceneDocument,
  from: number,
  to: number,
) {
  const hotspots = [...document.hotspots]
  hotspots.splice(Math.max(0, to), 0, ...hotspots.splice(from, 1))
  return tidy({ ...document, hotspots })
}

export const changeScene = (
  document: SceneDocument,
  change: Partial<ScenePhoto & { name: string }>,
  newMedia: MediaAsset[] = [],
) =>
  tidy({
    ...document,
    scene: { ...document.scene, ...change },
    media: [...document.media, ...newMedia],
  })

export function nextLabel({ hotspots }: SceneDocument) {
  let number = hotspots.length + 1
  while (hotspots.some(({ label }) => label === `Hotspot ${number}`)) number++
  return `Hotspot ${number}`
}
