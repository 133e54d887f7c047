import { faultOf } from "@/core/hotspotFaults"
import { HOTSPOT_LIMIT } from "@/core/limits"
import type { MediaAsset } from "@/core/media"
import { findAsset, playedAssetId, type SceneDocument } from "@/core/scene"
import { loadClip } from "@/device/sound"
import type { Clip } from "@/device/sound.types"
import { createLRU } from "lru.min"
import { mediaUri } from "./media"
import { findMissingMedia } from "./mediaHealth"
import { findScene } from "./scenes"

/** A full scene and a small linked one, so that going back loads nothing. */
const CLIPS_KEPT = HOTSPOT_LIMIT + 6

const recentClips = createLRU<string, Promise<Clip | null>>({
  max: CLIPS_KEPT,
  onEviction: (_, loading) => void loading.then((clip) => clip?.release()),
})

export const releaseClips = () => recentClips.clear()

function clipOf({ localUri, startMs }: MediaAsset) {
  const loading =
    recentClips.get(localUri) ??
    mediaUri(localUri).then((uri) => (uri ? loadClip(uri, startMs) : null))
  recentClips.set(localUri, loading)
  return loading
}

/** What the hotspots of one scene play, by hotspot id. */
export interface SceneMedia {
  clips: Map<string, Clip>
  videoUris: Map<string, string>
}

/** Readies every recording and video, and finds the hotspots that can act. */
export async function prepareScene(document: SceneDocument) {
  const media: SceneMedia = { clips: new Map(), videoUris: new Map() }
  const missingMedia = new Set<string>()

  await Promise.all(
    document.hotspots.map(async (hotspot) => {
      const asset = findAsset(document.media, playedAssetId(hotspot))
      if (!asset) return
      if (hotspot.actionType === "speak") {
        const clip = await clipOf(asset)
        if (clip) return media.clips.set(hotspot.id, clip)
      } else if ((await findMissingMedia([asset])).size === 0) {
        const uri = await mediaUri(asset.localUri)
        if (uri) return media.videoUris.set(hotspot.id, uri)
      }
      missingMedia.add(asset.id)
    }),
  )

  const hasScene = (sceneId: string) => !!findScene(sceneId)
  const hotspots = document.hotspots
    .filter((spot) => !faultOf(spot, document, { missingMedia, hasScene }))
    .sort((a, b) => a.order - b.order)
  return { hotspots, media }
}
