import { Asset } from "expo-asset"
import { Directory, File, Paths } from "expo-file-system"
import type { MediaFiles } from "./mediaFiles.types"

// Looked up on each use: iOS moves the documents folder when the app updates.
function folder() {
  const directory = new Directory(Paths.document, "media")
  directory.create({ idempotent: true })
  return directory
}

function deleteIfThere(file: File) {
  if (file.exists) file.delete()
}

export const mediaFiles: MediaFiles = {
  async save(name, sourceUri) {
    const file = new File(folder(), name)
    try {
      await new File(sourceUri).copy(file)
      return file.size
    } catch (error) {
      deleteIfThere(file)
      throw error
    }
  },
  async uriOf(name) {
    const file = new File(folder(), name)
    return file.exists ? file.uri : null
  },
  remove: async (name) => deleteIfThere(new File(folder(), name)),
  list: async () =>
    folder()
      .list()
      .filter((entry) => entry instanceof File)
      .map(({ name, lastModified }) => ({ name, savedAt: lastModified ?? 0 })),
  async bundledUri(assetModule) {
    // On Android `fromModule` answers with a drawable's name, which cannot be copied.
    const { name, type, hash, uri } = Asset.fromModule(assetModule)
    const asset = await new Asset({ name, type, hash, uri }).downloadAsync()
    return asset.localUri ?? uri
  },
  sourceSize: async (sourceUri) => new File(sourceUri).size,
  discardSource(sourceUri) {
    // Anything outside our cache is the user's own file.
    if (sourceUri.startsWith(Paths.cache.uri))
      deleteIfThere(new File(sourceUri))
  },
  freeBytes: async () => Paths.availableDiskSpace,
}
