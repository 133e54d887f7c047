import type { MediaAsset } from "@/core/media"
import { measureVideo } from "@/device/videoProbe"
import { useEffect, useState } from "react"
import { mediaUri } from "./media"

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

export function useMissingMedia(media: MediaAsset[]) {
  const [missing, setMissing] = useState<ReadonlySet<string>>(new Set())
  useEffect(() => {
    let wanted = true
    void findMissingMedia(media).then((ids) => wanted && setMissing(ids))
    return () => void (wanted = false)
  }, [media])
  return missing
}
