import { checkPhoto, notAPhoto, shrunkTo } from "@/core/intake"
import { PHOTO_EDGE, THUMBNAIL_EDGE } from "@/core/limits"
import { Refusal } from "@/core/refusal"
import { newId } from "@/device/ids"
import { mediaFiles } from "@/device/mediaFiles"
import { openPhoto } from "@/device/photoCodec"
import { waitingPhotoRecord, type PreparedPhoto } from "./editingRecords"
import { keepFiles, mediaUri } from "./media"
import { saveTogether } from "./records"
import { sceneActions } from "./scenes"

async function prepare(uri: string, turn: boolean) {
  const source = await openPhoto(uri).catch((error) => {
    throw error instanceof Refusal ? error : notAPhoto()
  })
  const save = (edge: number) => source.saveJpeg(shrunkTo(source, edge), turn)
  const [full, small] = await Promise.all([
    save(PHOTO_EDGE),
    save(THUMBNAIL_EDGE),
  ]).finally(source.release)
  await keepFiles(
    [
      { uri: full.uri, extension: "jpg" },
      { uri: small.uri, extension: "jpg" },
    ],
    (media) =>
      waitingPhotoRecord.set({
        media,
        photo: {
          photoUri: media[0].localUri,
          thumbnailUri: media[1].localUri,
          photoWidth: full.width,
          photoHeight: full.height,
        },
      }),
  ).finally(() =>
    [full, small].forEach((file) => mediaFiles.discardSource(file.uri)),
  )
}

export async function takeInPhoto({
  uri,
  pixels,
}: {
  uri: string
  pixels?: number
}) {
  try {
    checkPhoto(await mediaFiles.sourceSize(uri), pixels)
    await prepare(uri, false)
  } finally {
    mediaFiles.discardSource(uri)
  }
}

export async function rotatePhoto({ photo }: PreparedPhoto) {
  const uri = await mediaUri(photo.photoUri)
  if (!uri) throw notAPhoto()
  await prepare(uri, true)
}

export function createScene(name: string, { photo, media }: PreparedPhoto) {
  const id = newId()
  const now = new Date().toISOString()
  saveTogether(() => {
    sceneActions.add({
      editId: id,
      scene: {
        ...photo,
        id,
        name,
        isLibrary: false,
        createdAt: now,
        updatedAt: now,
        syncState: "local",
      },
      hotspots: [],
      media,
    })
    waitingPhotoRecord.set(null)
  })
  return id
}
