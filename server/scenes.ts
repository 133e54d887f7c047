import { CLIP_LIMIT_MS, CLIP_OVERRUN_MS, HOTSPOT_LIMIT } from "@/core/limits"
import { mimeTypeOf } from "@/core/media"
import type { SceneDocument } from "@/core/scene"
import type { RemoteScene, SceneWrite } from "@/core/syncProtocol"
import type { Database, Storage } from "./database"
import { removeDroppedMedia, usableMedia } from "./media"
import { notFound, Rejection } from "./rejection"

/** A recording and a video for each hotspot, the photo and its thumbnail. */
const ASSET_LIMIT = 2 * HOTSPOT_LIMIT + 2

const conflict = () =>
  new Rejection(
    409,
    "conflict",
    "The account holds another scene, or another version of it",
  )

const storedScene = (db: Database, userId: string) =>
  db
    .selectFrom("scenes")
    .selectAll()
    .where("userId", "=", userId)
    .executeTakeFirst()

export async function listScenes(
  db: Database,
  userId: string,
): Promise<RemoteScene[]> {
  const stored = await storedScene(db, userId)
  if (!stored) return []
  return [{ revision: stored.revision, document: JSON.parse(stored.document) }]
}

function faultIn({ scene, hotspots, media }: SceneDocument) {
  const uploaded = (name: string) =>
    media.some(({ localUri, remoteKey }) => localUri === name && remoteKey)
  if (scene.isLibrary) return "Library scenes are not stored"
  if (hotspots.some(({ sceneId }) => sceneId !== scene.id))
    return "A hotspot belongs to another scene"
  if (new Set(hotspots.map(({ id }) => id)).size < hotspots.length)
    return "Two hotspots share an id"
  if (media.length > ASSET_LIMIT) return "The scene has too many files"
  if (
    media.some(
      ({ kind, durationMs }) =>
        kind === "video" && (durationMs ?? 0) > CLIP_LIMIT_MS + CLIP_OVERRUN_MS,
    )
  )
    return "Videos must be 60 seconds or shorter"
  if (!uploaded(scene.photoUri)) return "The scene's photo is missing"
}

/** Makes these the files of the account's scene, and drops those it had before. */
async function attachMedia(
  db: Database,
  userId: string,
  media: SceneDocument["media"],
) {
  const held = await usableMedia(db, userId).execute()
  const unknownKeys = media.flatMap(({ remoteKey, localUri }) =>
    (
      remoteKey === null ||
      held.some(
        (file) =>
          file.remoteKey === remoteKey &&
          file.mimeType === mimeTypeOf(localUri),
      )
    ) ?
      []
    : remoteKey,
  )
  if (unknownKeys.length > 0)
    throw new Rejection(
      422,
      "unknown_media",
      "The account lacks some of the scene's files",
      unknownKeys,
    )
  const own = db.updateTable("media").where("userId", "=", userId)
  const keys = media.flatMap(({ remoteKey }) => remoteKey ?? [])
  await own.set({ state: "dropped" }).where("state", "=", "attached").execute()
  await own.set({ state: "attached" }).where("remoteKey", "in", keys).execute()
}

export async function putScene(
  storage: Storage,
  userId: string,
  { baseRevision, document }: SceneWrite,
) {
  const fault = faultIn(document)
  if (fault) throw new Rejection(400, "invalid", fault)
  const { editId, scene, media } = document
  const written = await storage.db.transaction().execute(async (tx) => {
    const stored = await storedScene(tx, userId)
    if (stored?.editId === editId) return stored.revision
    if ((stored?.revision ?? null) !== baseRevision) throw conflict()
    await attachMedia(tx, userId, media)
    // The server's clock keeps revisions rising after a delete or a restored backup.
    const revision = Math.max((baseRevision ?? 0) + 1, Date.now())
    await tx
      .replaceInto("scenes")
      .values({
        userId,
        sceneId: scene.id,
        editId,
        revision,
        document: JSON.stringify(document),
      })
      .execute()
    return revision
  })
  await removeDroppedMedia(storage, userId)
  return written
}

export async function deleteScene(
  storage: Storage,
  userId: string,
  sceneId: string,
  baseRevision: number,
) {
  await storage.db.transaction().execute(async (tx) => {
    const stored = await storedScene(tx, userId)
    if (stored?.sceneId !== sceneId) throw notFound()
    if (stored.revision !== baseRevision) throw conflict()
    await tx.deleteFrom("scenes").where("userId", "=", userId).execute()
    await attachMedia(tx, userId, [])
  })
  await removeDroppedMedia(storage, userId)
}
