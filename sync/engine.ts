import type { SceneDocument } from "@/core/scene"
import { nextStep, type Answer, type Question } from "@/core/syncPlan"
import type { RemoteScene } from "@/core/syncProtocol"
import { failedWith, SyncFailure, type SyncApi } from "./api"
import type { Replica } from "./replica"
import { uploadScene } from "./upload"

export type Outcome =
  { phase: "settled" | "heldByDraft" } | { phase: "asking"; question: Question }

/** Each round follows a change on one side, so more than this means both are busy. */
const ROUND_LIMIT = 8

function agree(replica: Replica, { revision, document }: RemoteScene) {
  const { editId, scene } = document
  replica.together(() => {
    replica.claim(scene.id)
    replica.changeLedger({
      agreed: { sceneId: scene.id, editId, revision },
      sentEditIds: [],
    })
    replica.markSynced(editId)
  })
}

/** Replaces the local scene once every file is here, unless work on it began meanwhile. */
async function restore(
  api: SyncApi,
  replica: Replica,
  remote: RemoteScene,
  replaced: SceneDocument | null,
) {
  const { media } = remote.document
  try {
    for (const asset of media) {
      if (!asset.remoteKey || (await replica.uriOf(asset.localUri))) continue
      const uri = await api.downloadMedia(asset.remoteKey, asset.localUri)
      if (!(await replica.keepDownload(asset, uri)))
        throw new SyncFailure(null, "A file arrived incomplete")
    }
  } catch (error) {
    if (!failedWith(error, 404)) throw error
    // Another device replaced the scene, and its files with it.
    const [now] = await api.getScenes()
    if (now?.revision === remote.revision) throw error
    return replica.removeUnused(media.map(({ localUri }) => localUri))
  }
  if (replica.read().local?.editId === replaced?.editId && !replica.hasDraft())
    replica.together(() => {
      replica.replaceScene(remote.document)
      replica.changeLedger({ deletedSceneIds: [] })
      agree(replica, remote)
    })
  await replica.removeUnused(media.map(({ localUri }) => localUri))
}

/** Takes one step, and answers an outcome if there is no further step to take. */
async function round(
  api: SyncApi,
  replica: Replica,
  answer?: Answer,
): Promise<Outcome | undefined> {
  const agreedBefore = replica.read().ledger.agreed?.revision
  const [remote = null] = await api.getScenes()
  const here = replica.read()
  // Another tab synced while this reply was on its way.
  if (here.ledger.agreed?.revision !== agreedBefore) return

  const step = nextStep({ ...here, remote }, answer)
  switch (step.action) {
    case "ask":
      return { phase: "asking", question: step.question }
    case "rest":
      replica.changeLedger({ agreed: null, deletedSceneIds: [] })
      return { phase: "settled" }
    case "agree":
      agree(replica, step.remote)
      replica.changeLedger({ deletedSceneIds: [] })
      return { phase: "settled" }
    case "deleteLocal":
      replica.replaceScene(null)
      return
    case "restore":
      if (replica.hasDraft()) return { phase: "heldByDraft" }
      await restore(api, replica, step.remote, here.local)
      return
    case "deleteRemote":
      await api
        .deleteScene(step.remote.document.scene.id, step.remote.revision)
        .catch((error) => {
          if (!failedWith(error, 404)) throw error
        })
      return
    case "upload": {
      const stored = await uploadScene(api, replica, step.local, remote)
      if (stored) agree(replica, stored)
    }
  }
}

/** Brings the device and the account into agreement, or finds the question that will. */
export async function syncOnce(
  api: SyncApi,
  replica: Replica,
  answer?: Answer,
): Promise<Outcome> {
  for (let count = 0; count < ROUND_LIMIT; count++) {
    const outcome = await round(api, replica, answer).catch((error) => {
      // Another device wrote first; the next round sees what it wrote.
      if (!failedWith(error, 409)) throw error
    })
    if (outcome) return outcome
  }
  throw new SyncFailure(null, "The scene is still changing")
}
