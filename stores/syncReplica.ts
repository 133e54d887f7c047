import type { Scene, SceneDocument } from "@/core/scene"
import { mediaFiles } from "@/device/mediaFiles"
import type { Replica } from "@/sync/replica"
import { draftRecord, forgetEditing } from "./editingRecords"
import { removeUnusedFiles, saveTogether, storageFull } from "./records"
import { scenesRecord } from "./scenes"
import { changeLedger, ledgerOf, sceneOwnerRecord } from "./syncRecords"

/** Bookkeeping is not an edit, so `editId` stays. */
const annotate = (change: (document: SceneDocument) => SceneDocument) =>
  scenesRecord.set(scenesRecord.get().map(change))

export const markSyncState = (
  syncState: Scene["syncState"],
  onlyEditId?: string,
) =>
  annotate((document) =>
    onlyEditId && onlyEditId !== document.editId ?
      document
    : { ...document, scene: { ...document.scene, syncState } },
  )

export const resetInterruptedUploads = () =>
  annotate((document) => ({
    ...document,
    media: document.media.map((asset) =>
      asset.uploadState === "uploading" ?
        { ...asset, uploadState: "local" }
      : asset,
    ),
  }))

/** Once `signal` aborts, the replica refuses to be read, which stops the engine. */
export const replicaFor = (userId: string, signal: AbortSignal): Replica => ({
  read() {
    if (signal.aborted) throw new Error("Sync was stopped")
    const [local = null] = scenesRecord.get()
    const owner = sceneOwnerRecord.get()
    const foreign =
      !!owner && owner.sceneId === local?.scene.id && owner.userId !== userId
    return { local, foreign, ledger: ledgerOf(userId) }
  },
  changeLedger: (change) => changeLedger(userId, change),
  claim: (sceneId) => sceneOwnerRecord.set({ sceneId, userId }),
  markUpload: (fileName, fields) =>
    annotate((document) => ({
      ...document,
      media: document.media.map((asset) =>
        asset.localUri === fileName ? { ...asset, ...fields } : asset,
      ),
    })),
  markSynced: (editId) => markSyncState("synced", editId),
  replaceScene: (document) =>
    saveTogether(() => {
      scenesRecord.set(document ? [document] : [])
      forgetEditing()
    }),
  together: saveTogether,
  hasDraft: () => draftRecord.get() !== null,
  uriOf: (fileName) => mediaFiles.uriOf(fileName),
  async keepDownload({ localUri, sizeBytes }, uri) {
    try {
      if ((await mediaFiles.sourceSize(uri)) !== sizeBytes) return false
      await mediaFiles.save(localUri, uri)
      return true
    } catch {
      throw storageFull()
    } finally {
      mediaFiles.discardSource(uri)
    }
  },
  removeUnused: removeUnusedFiles,
})
