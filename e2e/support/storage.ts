import { sceneFixture } from "../../tests/support/scenes"

const recordKey = (key) => `mmkv.default\\${key}`

export const storedRecord = (page, key) =>
  page.evaluate(
    (name) => JSON.parse(localStorage.getItem(name))?.data,
    recordKey(key),
  )

export const storedScene = async (page) =>
  (await storedRecord(page, "scenes"))?.[0]

export const storeRecordText = (page, key, text) =>
  page.evaluate(
    (entry) => localStorage.setItem(...entry),
    [recordKey(key), text],
  )

/** Runs `use(store, argument)` in the page, on the app's real media store. */
export const withMediaStore = (page, use, argument = null) =>
  page.evaluate(`new Promise((resolve, reject) => {
    const opening = indexedDB.open("media")
    opening.onupgradeneeded = () => opening.result.createObjectStore("files")
    opening.onsuccess = () => {
      const transaction = opening.result.transaction("files", "readwrite")
      const request = (${use})(transaction.objectStore("files"), ${JSON.stringify(argument)})
      transaction.oncomplete = () => (opening.result.close(), resolve(request?.result))
      transaction.onerror = () => reject(transaction.error)
    }
  })`)

export const storedFiles = (page) =>
  withMediaStore(page, (store) => store.getAllKeys())

export const removeStoredFile = (page, name) =>
  withMediaStore(page, (store, key) => store.delete(key), name)

export const storeFile = (page, { name, type, bytes, lastModified }) =>
  withMediaStore(
    page,
    (store, { name, base64, ...options }) => {
      const bytes = Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))
      return store.put(new File([bytes], name, options), name)
    },
    { name, type, lastModified, base64: bytes.toString("base64") },
  )

export async function storedBytes(page, name) {
  await withMediaStore(
    page,
    (store, key) => {
      store.get(key).onsuccess = ({ target }) => (window.read = target.result)
    },
    name,
  )
  const dataUrl = await page.evaluate(
    () =>
      new Promise((resolve) => {
        const reader = new FileReader()
        reader.onload = () => resolve(reader.result)
        reader.readAsDataURL(window.read)
      }),
  )
  return Buffer.from(dataUrl.split(",")[1], "base64")
}

/** Opens the app holding one own scene; `sceneFixture` explains the options. */
export async function openWithScene(page, options = {}) {
  const { records, files, document } = sceneFixture(options)
  await page.goto("/favicon.ico")
  for (const file of files) await storeFile(page, file)
  for (const [key, text] of Object.entries(records))
    await storeRecordText(page, key, text)
  await page.goto("/")
  return document
}
