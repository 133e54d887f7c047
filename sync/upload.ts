import type { MediaAsset } from "@/core/media"
import type { SceneDocument } from "@/core/scene"
import type { RemoteScene } from "@/core/syncProtocol"
import { failedWith, type SyncApi } from "./api"
import type { Replica, UploadFields } from "./replica"

const NOT_UPLOADED: UploadFields = { remoteKey: null, uploadState: "local" }

async function uploadFile(
  api: SyncApi,
  replica: Replica,
  { localUri }: MediaAsset,
): Promise<UploadFields> {
  const uri = await replica.uriOf(localUri)
  // One lost recording must not keep the rest of the scene from being saved.
  if (!uri) return { remoteKey: null, uploadState: "failed" }
  replica.markUpload(localUri, { remoteKey: null, uploadState: "uploading" })
  try {
    return {
      remoteKey: await api.uploadMedia(uri, localUri),
      uploadState: "uploaded",
    }
  } catch (error) {
    replica.markUpload(localUri, { remoteKey: null, uploadState: "failed" })
    throw error
  }
}

/** Sends the files that the account lacks, then the scene, unless it was edited meanwhile. */
export async function uploadScene(
  api: SyncApi,
  replica: Replica,
  local: SceneDocument,
  remote: RemoteScene | null,
) {
  replica.together(() => {
    replica.claim(local.scene.id)
    // The builder chose to send it, so a retry need not ask again.
    if (!remote) replica.changeLedger({ agreed: null })
  })
  const media: MediaAsset[] = []
  for (const asset of local.media) {
    const remoteKey =
      remote?.document.media.find(({ localUri }) => localUri === asset.localUri)
        ?.remoteKey ?? asset.remoteKey
    const fields: UploadFields =
      remoteKey ?
        { remoteKey, uploadState: "uploaded" }
      : await uploadFile(api, replica, asset)
    replica.markUpload(asset.localUri, fields)
    media.push({ ...asset, ...fields })
    if (replica.read().local?.editId !== local.editId) return null
  }

  // Of the earlier writes, the account either holds one or never will.
  const landed = replica
    .read()
    .ledger.sentEditIds.filter((id) => id === remote?.document.editId)
  replica.changeLedger({ sentEditIds: [...landed, local.editId] })
  const document = { ...local, media }
  try {
    const revision = await api.putScene({
      baseRevision: remote?.revision ?? null,
      document,
    })
    return { revision, document }
  } catch (error) {
    if (!failedWith(error, 422) || error.unknownKeys.length === 0) throw error
    // Undo, or a change of account, leaves keys that this account does not hold.
    for (const { localUri, remoteKey } of media)
      if (remoteKey && error.unknownKeys.includes(remoteKey))
        replica.markUpload(localUri, NOT_UPLOADED)
    return null
  }
}
