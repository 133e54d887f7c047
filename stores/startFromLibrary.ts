import { extensionOf } from "@/core/media"
import { Refusal } from "@/core/refusal"
import type { SceneDocument } from "@/core/scene"
import { copyScene } from "@/core/sceneCopy"
import { newId } from "@/device/ids"
import { keepFiles, mediaUri } from "./media"
import { sceneActions } from "./scenes"

/** Copies a library scene, files included, into the own slot. Answers its new id. */
export async function startFromLibrary(source: SceneDocument) {
  const files = await Promise.all(
    source.media.map(async ({ localUri, durationMs }) => {
      const uri = await mediaUri(localUri)
      if (!uri) throw new Refusal("Part of this scene could not be read")
      return { uri, extension: extensionOf(localUri), durationMs }
    }),
  )
  return keepFiles(files, (media) => {
    const now = new Date().toISOString()
    const copy = copyScene(source, media, { newId, now })
    sceneActions.add(copy)
    return copy.scene.id
  })
}
