import { mimeTypeOf } from "@/core/media"
import { Asset } from "expo-asset"
import { createStore, del, get, set, values } from "idb-keyval"
import type { MediaFiles } from "./mediaFiles.types"

// IndexedDB keeps a file's MIME type; the browser's private file system does not.
const folder = createStore("media", "files")
const addresses = new Map<string, string>()

export const readBlob = async (uri: string) => (await fetch(uri)).blob()

export const mediaFiles: MediaFiles = {
  async save(name, sourceUri) {
    const type = mimeTypeOf(name)
    const file = new File([await readBlob(sourceUri)], name, { type })
    await set(name, file, folder)
    return file.size
  },
  async uriOf(name) {
    const file = await get<File>(name, folder)
    if (!file) return null
    const address = addresses.get(name) ?? URL.createObjectURL(file)
    addresses.set(name, address)
    return address
  },
  async remove(name) {
    URL.revokeObjectURL(addresses.get(name) ?? "")
    addresses.delete(name)
    await del(name, folder)
  },
  list: async () =>
    (await values<File>(folder)).map(({ name, lastModified }) => ({
      name,
      savedAt: lastModified,
    })),
  bundledUri: async (assetModule) => Asset.fromModule(assetModule).uri,
  sourceSize: async (sourceUri) => (await readBlob(sourceUri)).size,
  discardSource: (sourceUri) => URL.revokeObjectURL(sourceUri),
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate()
    return quota - usage
  },
}
