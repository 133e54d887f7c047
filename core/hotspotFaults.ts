import { findAsset, playedAssetId } from "./scene"
import type { Hotspot, SceneDocument } from "./scene"

export type HotspotFault = "missing-media" | "dead-link"

export interface Availability {
  /** Ids of assets whose file is gone, or cannot be played on this device. */
  missingMedia: ReadonlySet<string>
  hasScene: (sceneId: string) => boolean
}

/** Why the hotspot cannot act, or null when it can. */
export function faultOf(
  hotspot: Hotspot,
  { media }: SceneDocument,
  { missingMedia, hasScene }: Availability,
): HotspotFault | null {
  if (hotspot.actionType === "none") return null
  if (hotspot.actionType === "link") {
    const target = hotspot.targetSceneId
    return target && target !== hotspot.sceneId && hasScene(target) ?
        null
      : "dead-link"
  }
  const asset = findAsset(media, playedAssetId(hotspot))
  return asset && !missingMedia.has(asset.id) ? null : "missing-media"
}
