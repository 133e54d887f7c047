import { findAsset, playedAssetId, type SceneDocument } from "./scene"
import { inSeconds } from "./text"

/** The hotspots that `other` lacks or has otherwise, each with the length of what it plays. */
export const hotspotsOnlyIn = (document: SceneDocument, other: SceneDocument) =>
  document.hotspots
    .filter((hotspot) => {
      const twin = other.hotspots.find(({ id }) => id === hotspot.id)
      // Removing one hotspot renumbers all that follow it.
      const { order, ...fields } = hotspot
      return Object.entries(fields).some(
        ([name, value]) => twin?.[name as keyof typeof fields] !== value,
      )
    })
    .map((hotspot) => {
      const ms = findAsset(document.media, playedAssetId(hotspot))?.durationMs
      return ms ? `${hotspot.label} (${inSeconds(ms)})` : hotspot.label
    })
