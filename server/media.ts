import { megabytes } from "@/core/limits"
import { MEDIA_FORMATS } from "@/core/media"
import { UPLOAD_LIMIT_BYTES } from "@/core/syncProtocol"
import { randomUUID } from "node:crypto"
import { createWriteStream } from "node:fs"
import { mkdir, open, rm } from "node:fs/promises"
import { join } from "node:path"
import type { Readable } from "node:stream"
import { pipeline } from "node:stream/promises"
import type { Database, Storage } from "./database"
import { notFound, Rejection } from "./rejection"

const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000
/** Far above what one scene needs, but it bounds a flood of tiny files. */
const FILES_PER_ACCOUNT = 1000

interface Upload {
  userId: string
  mimeType: string
  /** The declared length; Node ends the body there, or fails it if it is shorter. */
  sizeBytes: number
  body: Readable
}

function checkUpload({ mimeType, sizeBytes }: Upload) {
  const format = Object.values(MEDIA_FORMATS).find(
    (known) => known.mimeType === mimeType,
  )
  if (!format)
    throw new Rejection(
      415,
      "unsupported_type",
      "That kind of file is not accepted",
    )
  if (!Number.isInteger(sizeBytes))
    throw new Rejection(411, "length_required", "Send a Content-Length")
  if (sizeBytes === 0)
    throw new Rejection(400, "empty_file", "The file is empty")
  const limit = UPLOAD_LIMIT_BYTES[format.kind]
  if (sizeBytes > limit)
    throw new Rejection(
      413,
      "too_large",
      `The ${format.kind} is over ${megabytes(limit)} MB`,
    )
}

/** Counts the file against the quota before it arrives, so parallel uploads cannot overshoot. */
const reserve = (
  db: Database,
  { userId, mimeType, sizeBytes }: Upload,
  quotaBytes: number,
) =>
  db.transaction().execute(async (tx) => {
    const held = await tx
      .selectFrom("media")
      .select("sizeBytes")
      .where("userId", "=", userId)
      .execute()
    const total = held.reduce((sum, file) => sum + file.sizeBytes, sizeBytes)
    if (total > quotaBytes || held.length >= FILES_PER_ACCOUNT)
      throw new Rejection(
        413,
        "quota_exceeded",
        "The account's storage is full",
      )
    const remoteKey = randomUUID()
    await tx
      .insertInto("media")
      .values({
        remoteKey,
        userId,
        mimeType,
        sizeBytes,
        state: "receiving",
        createdAt: Date.now(),
      })
      .execute()
    return remoteKey
  })

async function removeFiles(
  { db, mediaDir }: Storage,
  files: { userId: string; remoteKey: string }[],
) {
  if (files.length === 0) return
  await Promise.all(
    files.map(({ userId, remoteKey }) =>
      rm(join(mediaDir, userId, remoteKey), { force: true }),
    ),
  )
  await db.transaction().execute(async (tx) => {
    for (const { remoteKey } of files)
      await tx.deleteFrom("media").where("remoteKey", "=", remoteKey).execute()
  })
}

/** The key is given out, and the file can be used, only once all of it is on disk. */
export async function receiveMedia(
  storage: Storage,
  upload: Upload,
  quotaBytes: number,
) {
  checkUpload(upload)
  const { db, mediaDir } = storage
  const remoteKey = await reserve(db, upload, quotaBytes)
  try {
    const folder = join(mediaDir, upload.userId)
    await mkdir(folder, { recursive: true })
    await pipeline(
      upload.body,
      createWriteStream(join(folder, remoteKey), { mode: 0o600, flush: true }),
    )
    await db
      .updateTable("media")
      .set({ state: "loose" })
      .where("remoteKey", "=", remoteKey)
      .execute()
    return remoteKey
  } catch (error) {
    await removeFiles(storage, [{ userId: upload.userId, remoteKey }])
    if ((error as NodeJS.ErrnoException).code === "ECONNRESET")
      throw new Rejection(408, "interrupted", "The upload was interrupted")
    throw error
  }
}

export const usableMedia = (db: Database, userId: string) =>
  db
    .selectFrom("media")
    .select(["remoteKey", "mimeType", "sizeBytes"])
    .where("userId", "=", userId)
    .where("state", "in", ["loose", "attached"])

export async function openMedia(
  { db, mediaDir }: Storage,
  userId: string,
  remoteKey: string,
) {
  const found = await usableMedia(db, userId)
    .where("remoteKey", "=", remoteKey)
    .executeTakeFirst()
  if (!found) throw notFound()
  const file = await open(join(mediaDir, userId, found.remoteKey)).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === "ENOENT" ? notFound() : error
    },
  )
  return { ...found, body: file.createReadStream() }
}

export async function removeDroppedMedia(storage: Storage, ofUserId?: string) {
  let query = storage.db
    .selectFrom("media")
    .select(["userId", "remoteKey"])
    .where("state", "=", "dropped")
  if (ofUserId) query = query.where("userId", "=", ofUserId)
  await removeFiles(storage, await query.execute())
}

/** For start-up, when any upload still in progress belongs to a process that was killed. */
export const dropUnfinishedUploads = (db: Database) =>
  db
    .updateTable("media")
    .set({ state: "dropped" })
    .where("state", "=", "receiving")
    .execute()

/** Removes uploads that no scene took up. */
export async function sweepMedia(storage: Storage, now = Date.now()) {
  await storage.db
    .updateTable("media")
    .set({ state: "dropped" })
    .where("state", "=", "loose")
    .where("createdAt", "<", now - ABANDONED_AFTER_MS)
    .execute()
  await removeDroppedMedia(storage)
}
