import { EventEmitter } from "node:events"

const factoryFresh = () => ({
  root: "file:///container-1",
  /** By address. A file is its size, plus whatever a decoder would find in it. */
  files: new Map(),
  folders: new Set<string>(),
  records: new Map<string, string>(),
  secrets: new Map<string, string>(),
  diskFull: false,
  freeBytes: 8e9,
  online: true,
  /** What the sync server holds. */
  account: { scenes: [], files: [], downloadStatus: 200 },
  /** What the person answers when the system asks, and who has asked so far. */
  allows: { camera: true, microphone: true },
  asked: new Set<string>(),
  /** A permission request waits for this. */
  prompt: null,
  muteSwitch: false,
  /** What the system picker gives next; null cancels it. */
  gallery: null,
  /** What the microphone captures next. */
  voice: { says: "hello", size: 40_000, failsAt: null },
  /** Every sound that reached the speaker: `{ says, from, volume }`. */
  heard: [],
})

/** What the system takes back when the app's process ends. */
export const freshProcess = () => ({
  events: new EventEmitter().setMaxListeners(0),
  appState: "active",
  audioMode: { playsInSilentMode: false, allowsRecording: false },
  recorders: new Set(),
  videoPlayers: new Set(),
  sheets: new Set(),
  keysHaveFocus: false,
  awakeFor: new Set(),
  leftApp: false,
})

/** Everything outside the app's JavaScript. Tests set it up and inspect it. */
export const phone = { ...factoryFresh(), ...freshProcess() }

export const resetPhone = () =>
  Object.assign(phone, factoryFresh(), freshProcess())

export function writeFile(uri, content) {
  if (phone.diskFull) throw new Error("No space left on device")
  phone.files.set(uri, { ...content, modified: Date.now() })
  return uri
}

let serial = 0
export const cacheUri = (extension) =>
  `${phone.root}/cache/file-${++serial}.${extension}`

/** Names of the files under one of the app's folders. */
export const filesIn = (folder) =>
  [...phone.files.keys()]
    .filter((uri) => uri.startsWith(`${phone.root}/${folder}/`))
    .map((uri) => uri.split("/").at(-1))
    .sort()

/** What iOS does to the app's folders during an update. */
export function moveStorageRoot() {
  const from = phone.root
  phone.root = `${from}-moved`
  const moved = (uri) => uri.replace(from, phone.root)
  phone.files = new Map([...phone.files].map(([uri, f]) => [moved(uri), f]))
  phone.folders = new Set([...phone.folders].map(moved))
}

export function permission(name) {
  const answered = phone.asked.has(name)
  const granted = answered && phone.allows[name]
  const status =
    granted ? "granted"
    : answered ? "denied"
    : "undetermined"
  return { granted, status, canAskAgain: granted || !answered }
}

export async function askPermission(name) {
  await phone.prompt
  phone.asked.add(name)
  return permission(name)
}

export function subscribe(events, name, listener) {
  events.on(name, listener)
  return { remove: () => void events.off(name, listener) }
}

/** Like Expo's shared objects, it emits events and is unusable once released. */
export class SharedObject {
  events = new EventEmitter()
  released = false
  addListener(name, listener) {
    return subscribe(this.events, name, listener)
  }
  emit(name, payload) {
    if (!this.released) this.events.emit(name, payload)
  }
  assertAlive() {
    if (this.released) throw new Error("Shared object was already released")
  }
  release() {
    this.released = true
  }
}
