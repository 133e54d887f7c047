import type { PhotoRect } from "./geometry"
import { extensionOf, MEDIA_FORMATS, type MediaAsset } from "./media"
import type { ActionType, SceneDocument } from "./scene"

/** A ready-made scene as `assets/library/scenes.json` lists it. */
export interface LibraryEntry {
  id: string
  name: string
  width: number
  height: number
  hotspots: (PhotoRect & {
    label: string
    action: ActionType
    symbolId: string | null
    file?: string
    durationMs?: number
    target?: string
  })[]
}

const PUBLISHED_AT = "2027-01-01T00:00:00.000Z"

const bundledAsset = (file: string, durationMs?: number): MediaAsset => ({
  id: file,
  kind: MEDIA_FORMATS[extensionOf(file)].kind,
  localUri: file,
  remoteKey: null,
  durationMs: durationMs ?? null,
  startMs: 0,
  sizeBytes: 0,
  uploadState: "local",
})

export function libraryDocument(entry: LibraryEntry): SceneDocument {
  const photoUri = `${entry.id}/picture.jpg`
  const thumbnailUri = `${entry.id}/thumbnail.jpg`
  return {
    editId: entry.id,
    scene: {
      id: entry.id,
      name: entry.name,
      photoUri,
      thumbnailUri,
      photoWidth: entry.width,
      photoHeight: entry.height,
      isLibrary: true,
      createdAt: PUBLISHED_AT,
      updatedAt: PUBLISHED_AT,
      syncState: "local",
    },
    hotspots: entry.hotspots.map(
      (
        { label, x, y, w, h, action, symbolId, file = null, target },
        order,
      ) => ({
        id: `${entry.id}/${order}`,
        sceneId: entry.id,
        label,
        x,
        y,
        w,
        h,
        actionType: action,
        audioId: action === "speak" ? file : null,
        videoId: action === "video" ? file : null,
        targetSceneId: target ?? null,
        symbolId,
        order,
      }),
    ),
    media: [
      bundledAsset(photoUri),
      bundledAsset(thumbnailUri),
      ...entry.hotspots.flatMap(({ file, durationMs }) =>
        file ? bundledAsset(file, durationMs) : [],
      ),
    ],
  }
}
