import type { MediaAsset } from "@/core/media"
import type { SceneDocument } from "@/core/scene"
import type { Ledger, Situation } from "@/core/syncPlan"

export type UploadFields = Pick<MediaAsset, "remoteKey" | "uploadState">

/** This device's copy, as the engine sees it for one account. */
export interface Replica {
  read(): Omit<Situation, "remote">
  changeLedger(change: Partial<Ledger>): void
  /** Makes the scene this account's. */
  claim(sceneId: string): void
  markUpload(fileName: string, fields: UploadFields): void
  /** Sets `synced`, unless the scene was edited after `editId`. */
  markSynced(editId: string): void
  replaceScene(document: SceneDocument | null): void
  /** Saves all that `write` changes, or nothing. */
  together(write: () => void): void
  /** Whether a hotspot is half edited. */
  hasDraft(): boolean
  uriOf(fileName: string): Promise<string | null>
  /** Moves a download into the media folder, unless its size is wrong. */
  keepDownload(asset: MediaAsset, uri: string): Promise<boolean>
  removeUnused(fileNames: string[]): Promise<void>
}
