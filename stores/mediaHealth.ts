import type { MediaAsset } from "@/core/media"
import { measureVideo } from "@/device/videoProbe"
import { mediaUri } from "./media"
import { useLoaded } from "./useLoaded"

// Media files never change, so one good look at a video is enough.
const playableVideos = new Set<string>()

async function isUsable({ kind, localUri }: MediaAsset) {
  const uri = await mediaUri(localUri)
  if (uri === null) return false
  if (kind !== "video" || playableVideos.has(localUri)) return true
  if ((await measureVideo(uri)) === null) return false
  playableVideos.add(localUri)
  return true
}

/** Ids of the assets whose file is gone, or that this device cannot play. */
export async function findMissingMedia(media: MediaAsset[]) {
  const usable = await Promise.all(media.map(isUsable))
  return new Set(media.filter((_, at) => !usable[at]).map(({ id }) => id))
}

const NONE: ReadonlySet<string> = new Set()

export const useMissingMedia = (media: MediaAsset[]) =>
  useLoaded(media, findMissingMedia)?.value ?? NONE
