import type { MediaAsset } from "./media"
import type { SceneDocument } from "./scene"

/** An own scene made from `source`, whose files were copied, in order, to `media`. */
export function copyScene(
  source: SceneDocument,
  media: MediaAsset[],
  fresh: { newId: () => string; now: string },
): SceneDocument {
  const copyOf = (field: "id" | "localUri", value: string | null) =>
    media[source.media.findIndex((asset) => asset[field] === value)]?.[field]
  const id = fresh.newId()
  const { photoUri, thumbnailUri } = source.scene
  return {
    editId: fresh.newId(),
    scene: {
      ...source.scene,
      id,
      photoUri: copyOf("localUri", photoUri) ?? photoUri,
      thumbnailUri: copyOf("localUri", thumbnailUri) ?? thumbnailUri,
      isLibrary: false,
      createdAt: fresh.now,
      updatedAt: fresh.now,
    },
    hotspots: source.hotspots.map((hotspot) => ({
      ...hotspot,
      id: fresh.newId(),
      sceneId: id,
      audioId: copyOf("id", hotspot.audioId) ?? null,
      videoId: copyOf("id", hotspot.videoId) ?? null,
    })),
    media,
  }
}
