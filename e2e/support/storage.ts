import type { Page } from "@playwright/test"
import { sceneFixture, type FixtureFile } from "../../tests/support/scenes"

declare global {
  interface Window {
    read: File
  }
}

const recordKey = (key: string) => `mmkv.default\\${key}`

export const storedRecord = (page: Page, key: string) =>
  page.evaluate(
    (name) => JSON.parse(localStorage.getItem(name) ?? "null")?.data,
    recordKey(key),
  )

export const storedScene = async (page: Page) =>
  (await storedRecord(page, "scenes"))?.[0]

export const storeRecordText = (page: Page, key: string, text: string) =>
  page.evaluate((entry) => localStorage.setItem(...entry), [
    recordKey(key),
    text,
  ] as [string, string])

/** Runs `use(store, argument)` in the page, on the app's real media store. */
const withMediaStore = <Result, Argument>(
  page: Page,
  use: (store: IDBObjectStore, argument: Argument) => IDBRequest<Result> | void,
  argument?: Argument,
) =>
  page.evaluate<Result>(`new Promise((resolve, reject) => {
    const opening = indexedDB.open("media")
    opening.onupgradeneeded = () => opening.result.createObjectStore("files")
    opening.onsuccess = () => {
      const transaction = opening.result.transaction("files", "readwrite")
      const request = (${use})(transaction.objectStore("files"), ${JSON.stringify(argument)})
      transaction.oncomplete = () => (opening.result.close(), resolve(request?.result))
      transaction.onerror = () => reject(transaction.error)
    }
  })`)

export const storedFiles = (page: Page) =>
  withMediaStore(page, (store) => store.getAllKeys())

export const removeStoredFile = (page: Page, name: string) =>
  withMediaStore(page, (store, key) => store.delete(key), name)

export const storeFile = (
  page: Page,
  { name, type, bytes, lastModified }: FixtureFile,
) =>
  withMediaStore(
    page,
    (store, { name, base64, ...options }) => {
      const bytes = Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))
      return store.put(new File([bytes], name, options), name)
    },
    { name, type, lastModified, base64: bytes.toString("base64") },
  )

export async function storedBytes(page: Page, name: string) {
  await withMediaStore(
    page,
    (store, key) => {
      const request = store.get(key)
      request.onsuccess = () => (window.read = request.result)
    },
    name,
  )
  const dataUrl = await page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const reader = new FileReader()
        reader.onload = () => resolve(reader.result as string)
        reader.readAsDataURL(window.read)
      }),
  )
  return Buffer.from(dataUrl.split(",")[1]!, "base64")
}

/** Goes to a page that shares the app's storage, but does not run the app. */
export const leaveApp = (page: Page) => page.goto("/icon-192.png")

/** Opens the app holding one own scene; `sceneFixture` explains the options. */
export async function openWithScene(
  page: Page,
  options: Parameters<typeof sceneFixture>[0] = {},
) {
  const { records, files, document } = sceneFixture(options)
  await leaveApp(page)
  for (const file of files) await storeFile(page, file)
  for (const [key, text] of Object.entries(records))
    await storeRecordText(page, key, text)
  await page.goto("/")
  return document
}
