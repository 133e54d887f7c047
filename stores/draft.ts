import type { HotspotDraft } from "@/core/draft"
import type { PhotoRect } from "@/core/geometry"
import { checkVideoLength, checkVideoSize, videoExtension } from "@/core/intake"
import type { MediaAsset } from "@/core/media"
import type { Hotspot } from "@/core/scene"
import {
  checkRoomForHotspot,
  nextLabel,
  putHotspot,
  removeHotspot,
} from "@/core/sceneEdits"
import { newId } from "@/device/ids"
import { mediaFiles } from "@/device/mediaFiles"
import type { PickedFile } from "@/device/picker"
import { askBeforeUnloading } from "@/device/unloading"
import { measureVideo } from "@/device/videoProbe"
import { editScene, sceneToEdit } from "./editing"
import { draftRecord } from "./editingRecords"
import { keepFiles } from "./media"
import { saveTogether, useRecord } from "./records"

function withDraft(hotspotId: string, use: (draft: HotspotDraft) => void) {
  const draft = draftRecord.get()
  if (draft?.hotspot.id === hotspotId) saveTogether(() => use(draft))
}

/** Each throws a Refusal, and changes nothing, when it cannot be done. */
export const draftActions = {
  begin(sceneId: string, rect: PhotoRect) {
    const document = sceneToEdit(sceneId)
    checkRoomForHotspot(document)
    const hotspot: Hotspot = {
      ...rect,
      id: newId(),
      sceneId,
      label: nextLabel(document),
      actionType: "speak",
      audioId: null,
      videoId: null,
      targetSceneId: null,
      symbolId: null,
      order: document.hotspots.length,
    }
    draftRecord.set({ isNew: true, hotspot, newMedia: [] })
  },
  open: (hotspot: Hotspot) =>
    draftRecord.set({ isNew: false, hotspot, newMedia: [] }),
  change: (hotspotId: string, change: Partial<Hotspot>) =>
    withDraft(hotspotId, (draft) =>
      draftRecord.set({ ...draft, hotspot: { ...draft.hotspot, ...change } }),
    ),
  attach: (hotspotId: string, asset: MediaAsset) =>
    withDraft(hotspotId, ({ isNew, hotspot, newMedia }) =>
      draftRecord.set({
        isNew,
        hotspot: {
          ...hotspot,
          [asset.kind === "audio" ? "audioId" : "videoId"]: asset.id,
        },
        newMedia: [
          ...newMedia.filter(({ kind }) => kind !== asset.kind),
          asset,
        ],
      }),
    ),
  save: (hotspotId: string, label: string) =>
    withDraft(hotspotId, ({ hotspot, newMedia }) => {
      draftRecord.set(null)
      editScene(hotspot.sceneId, (document) =>
        putHotspot(document, { ...hotspot, label }, newMedia),
      )
    }),
  deleteHotspot: (hotspotId: string) =>
    withDraft(hotspotId, ({ hotspot }) => {
      draftRecord.set(null)
      editScene(hotspot.sceneId, (document) =>
        removeHotspot(document, hotspotId),
      )
    }),
  discard: () => draftRecord.set(null),
}

const videosArriving = new Set<Promise<void>>()

/** Save and Cancel must heed a video that is still being copied, or they would drop it. */
export const isVideoArriving = () => videosArriving.size > 0

/** Answers whether the draft is ready to save: false when the video was refused. */
export const videoHasArrived = () =>
  Promise.all(videosArriving).then(
    () => true,
    () => false,
  )

export function attachVideo(hotspotId: string, file: PickedFile) {
  const copying = copyVideoIn(hotspotId, file).finally(askBeforeUnloading())
  videosArriving.add(copying)
  return copying.finally(() => videosArriving.delete(copying))
}

async function copyVideoIn(hotspotId: string, { uri, name }: PickedFile) {
  try {
    checkVideoSize(await mediaFiles.sourceSize(uri))
    const durationMs = await measureVideo(uri)
    checkVideoLength(durationMs)
    await keepFiles(
      [{ uri, extension: videoExtension(name), durationMs }],
      ([asset]) => draftActions.attach(hotspotId, asset),
    )
  } finally {
    mediaFiles.discardSource(uri)
  }
}

export const useDraft = (sceneId: string) =>
  useRecord(draftRecord, (draft) =>
    draft?.hotspot.sceneId === sceneId ? draft : null,
  )
