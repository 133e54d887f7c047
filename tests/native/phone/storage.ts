import { readFileSync, statSync } from "node:fs"
import { downloadFile, uploadFile } from "./network"
import { phone, writeFile } from "./state"

const join = (parts) =>
  parts.map((part) => (part.uri ?? part).replace(/\/$/, "")).join("/")

class File {
  static downloadFileAsync = downloadFile
  constructor(...parts) {
    this.uri = join(parts)
  }
  get content() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`)
    return phone.files.get(this.uri)
  }
  get name() {
    return this.uri.split("/").at(-1)
  }
  get exists() {
    return phone.files.has(this.uri)
  }
  get size() {
    return phone.files.get(this.uri)?.size ?? 0
  }
  get lastModified() {
    return phone.files.get(this.uri)?.modified ?? null
  }
  async text() {
    return readFileSync(this.content.bundledPath, "utf8")
  }
  async copy(target) {
    const { content } = this
    if (target.exists) throw new Error("Destination already exists")
    if (!phone.folders.has(target.uri.replace(/[^/]*$/, "")))
      throw new Error("Destination folder does not exist")
    // A copy that runs out of space leaves its beginning behind.
    phone.files.set(target.uri, { size: 0 })
    writeFile(target.uri, content)
  }
  upload(url, options) {
    return uploadFile(this.content, url, options)
  }
  delete() {
    if (!phone.files.delete(this.uri)) throw new Error("No such file")
  }
}

class Directory {
  constructor(...parts) {
    this.uri = `${join(parts)}/`
  }
  get exists() {
    return phone.folders.has(this.uri)
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error("Folder already exists")
    phone.folders.add(this.uri)
  }
  list() {
    return [...phone.files.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .map((uri) => new File(uri))
  }
}

const Paths = {
  get document() {
    return new Directory(phone.root, "documents")
  },
  get cache() {
    return new Directory(phone.root, "cache")
  },
  get availableDiskSpace() {
    return phone.diskFull ? 0 : phone.freeBytes
  },
}

export const fileSystem = () => ({ File, Directory, Paths })

/** A bundled file's module is its path in the project. */
class Asset {
  static fromModule = (path) => new Asset({ uri: path })
  constructor({ uri }) {
    this.uri = uri
  }
  async downloadAsync() {
    this.localUri = `file:///bundle/${this.uri}`
    phone.files.set(this.localUri, {
      size: statSync(this.uri).size,
      bundledPath: this.uri,
      says: this.uri,
      seconds: 2,
    })
    return this
  }
}

export const asset = () => ({ Asset })

export const mmkv = () => ({
  createMMKV: () => ({
    getString: (key) => phone.records.get(key),
    getAllKeys: () => [...phone.records.keys()],
    remove: (key) => phone.records.delete(key),
    set(key, value) {
      if (phone.diskFull) throw new Error(`Failed to set value for "${key}"`)
      phone.records.set(key, value)
    },
  }),
})

export const secureStore = () => ({
  getItemAsync: async (key) => phone.secrets.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.secrets.set(key, value),
  deleteItemAsync: async (key) => void phone.secrets.delete(key),
})
