import { LIBRARY_FILES } from "@/assets/library/files"
import { MEDIA_FORMATS } from "@/core/media"
import type { MediaAsset, MediaExtension } from "@/core/media"
import { newId } from "@/device/ids"
import { mediaFiles } from "@/device/mediaFiles"
import { everyRecordIsKnown, removeUnusedFiles, storageFull } from "./records"
import { useLoaded } from "./useLoaded"

/** A younger file may belong to a save that another tab has not finished. */
const ORPHAN_AGE_MS = 60 * 60 * 1000

/** An address for an own or library file, or null when it is gone. */
export function mediaUri(fileName: string): Promise<string | null> {
  const bundled = LIBRARY_FILES[fileName]
  const uri =
    bundled ? mediaFiles.bundledUri(bundled) : mediaFiles.uriOf(fileName)
  return uri.catch(() => null)
}

/** Undefined while looking, null when the file is gone. */
export function useMediaUri(fileName: string | undefined) {
  const found = useLoaded(fileName, mediaUri)
  return found?.key === fileName ? found?.value : undefined
}

export interface NewFile {
  uri: string
  extension: MediaExtension
  durationMs?: number | null
  startMs?: number
}

/**
 * Copies files in, then lets `commit` put them in a record: in that order, a
 * record never names a file that is not there. Whatever no record took is removed.
 */
export async function keepFiles<const Files extends NewFile[], Result>(
  files: Files,
  commit: (assets: { [Index in keyof Files]: MediaAsset }) => Result,
) {
  const assets: MediaAsset[] = []
  try {
    for (const file of files) assets.push(await copyIn(file))
    return commit(assets as { [Index in keyof Files]: MediaAsset })
  } finally {
    void removeUnusedFiles(assets.map((asset) => asset.localUri))
  }
}

async function copyIn({ uri, extension, durationMs, startMs }: NewFile) {
  const id = newId()
  const localUri = `${id}.${extension}`
  const sizeBytes = await mediaFiles.save(localUri, uri).catch(() => {
    throw storageFull()
  })
  return {
    id,
    kind: MEDIA_FORMATS[extension].kind,
    localUri,
    remoteKey: null,
    durationMs: durationMs ?? null,
    startMs: startMs ?? 0,
    sizeBytes,
    uploadState: "local",
  } satisfies MediaAsset
}

/** Removes files left by a kill between writing a file and its record. */
export async function sweepOrphanFiles() {
  const files = await mediaFiles.list()
  if (!everyRecordIsKnown()) return
  const old = files.filter((file) => Date.now() - file.savedAt > ORPHAN_AGE_MS)
  await removeUnusedFiles(old.map((file) => file.name))
}
