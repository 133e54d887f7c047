import { syncOnce } from "@/sync/engine"
import { resolveObjectURL } from "node:buffer"
import { randomUUID } from "node:crypto"
import { sceneFixture } from "./scenes"

const TEMPLATE = sceneFixture({ hotspots: 0 }).document

/** The app's real stores and engine, over a key-value store and media folder in memory. */
export function syncDevice() {
  const texts = new Map()
  const files = new Map()
  const keep = (name, blob) => files.set(name, URL.createObjectURL(blob))
  let stores
  jest.resetModules()
  jest.isolateModules(() => {
    jest.doMock("@/device/ids", () => ({ newId: randomUUID }))
    jest.doMock("@/device/otherWindows", () => ({ onOutsideWrite() {} }))
    jest.doMock("@/utils/notices", () => ({}))
    jest.doMock("@/device/keyValue", () => ({
      keyValue: {
        getString: (key) => texts.get(key),
        getAllKeys: () => [...texts.keys()],
        set: (key, text) => texts.set(key, text),
        remove: (key) => texts.delete(key),
      },
    }))
    jest.doMock("@/device/mediaFiles", () => ({
      mediaFiles: {
        save: async (name, uri) => keep(name, resolveObjectURL(uri)),
        uriOf: async (name) => files.get(name) ?? null,
        remove: async (name) => files.delete(name),
        sourceSize: async (uri) => resolveObjectURL(uri).size,
        discardSource: URL.revokeObjectURL,
      },
    }))
    stores = {
      ...jest.requireActual("@/stores/scenes"),
      ...jest.requireActual("@/stores/settings"),
      ...jest.requireActual("@/stores/syncReplica"),
    }
  })
  const { scenesRecord, sceneActions, settingsRecord, replicaFor } = stores

  /** Each file holds its own name, so a mix-up shows. */
  function newAsset(extension, kind) {
    const id = randomUUID()
    const localUri = `${id}.${extension}`
    keep(localUri, new Blob([localUri]))
    return {
      ...TEMPLATE.media[0],
      id,
      kind,
      localUri,
      sizeBytes: localUri.length,
    }
  }

  const device = {
    files,
    scene: () => scenesRecord.get()[0] ?? null,
    signIn: (ownerUserId) =>
      settingsRecord.set({ ...settingsRecord.get(), ownerUserId }),
    wipe() {
      texts.clear()
      files.clear()
      device.signIn("user")
    },
    /** Makes a scene, or renames it and replaces its recording. */
    edit(name) {
      const current = device.scene()
      if (current)
        return sceneActions.saveEdit({
          ...current,
          scene: { ...current.scene, name },
          media: [current.media[0], newAsset("wav", "audio")],
        })
      const photo = newAsset("jpg", "photo")
      const pictures = {
        photoUri: photo.localUri,
        thumbnailUri: photo.localUri,
      }
      const scene = { ...TEMPLATE.scene, ...pictures, id: randomUUID(), name }
      sceneActions.add({ ...TEMPLATE, scene, media: [photo] })
    },
    remove: () => sceneActions.remove(device.scene().scene.id),
    replica: () =>
      replicaFor(
        settingsRecord.get().ownerUserId,
        new AbortController().signal,
      ),
    sync: (api, answer?) => syncOnce(api, device.replica(), answer),
    holdsEveryFile: () =>
      (device.scene()?.media ?? []).every(({ localUri }) =>
        files.has(localUri),
      ),
  }
  device.wipe()
  return device
}
