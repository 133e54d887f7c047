import { decodeRecord, encodeRecord } from "@/core/records"
import type { RecordFormat, RecordProblem } from "@/core/records"
import { filesNamedIn } from "@/core/media"
import { Refusal } from "@/core/refusal"
import { newId } from "@/device/ids"
import { keyValue } from "@/device/keyValue"
import { mediaFiles } from "@/device/mediaFiles"
import { onOutsideWrite } from "@/device/otherWindows"
import { create, createStore, useStore } from "zustand"

const KEPT_ASIDE = "kept-aside/"

export const storageFull = () =>
  new Refusal(
    "This could not be saved",
    "The device's storage may be full. Free some space and try again. Your earlier work is safe.",
  )

/** Records that are stored but could not be opened, by key. */
export const useRecordProblems = create<
  Record<string, RecordProblem | undefined>
>(() => ({}))

const hasProblems = () =>
  Object.values(useRecordProblems.getState()).some(Boolean)

export const everyRecordIsKnown = () =>
  !hasProblems() &&
  !keyValue.getAllKeys().some((key) => key.startsWith(KEPT_ASIDE))

/** Removes each of these files that no stored record names, in any tab. */
export async function removeUnusedFiles(names: string[]) {
  if (names.length === 0 || hasProblems()) return
  const texts = keyValue.getAllKeys().map((key) => keyValue.getString(key))
  const used = new Set(filesNamedIn(texts.join()))
  const unused = [...new Set(names)].filter((name) => !used.has(name))
  // A file that will not go now is swept at a later launch.
  await Promise.allSettled(unused.map((name) => mediaFiles.remove(name)))
}

interface Change {
  key: string
  before: string | undefined
  refresh: () => void
}
let openChanges: Change[] | undefined

/** Saves every record that `write` sets, or none of them. */
export function saveTogether(write: () => void) {
  if (openChanges) return write()
  const changes: Change[] = (openChanges = [])
  try {
    write()
  } catch (error) {
    for (const { key, before } of [...changes].reverse()) {
      if (before === undefined) keyValue.remove(key)
      else keyValue.set(key, before)
    }
    throw error
  } finally {
    openChanges = undefined
    for (const { refresh } of changes) refresh()
  }
  void removeUnusedFiles(changes.flatMap((c) => filesNamedIn(c.before ?? "")))
}

/**
 * A zustand store over one stored record. `get` reads storage each time, so a
 * change always starts from the newest state, even one from another tab.
 */
export function openRecord<Data>(format: RecordFormat<Data>) {
  const { key } = format
  let text = keyValue.getString(key)
  let opened = decodeRecord(format, text)
  const store = createStore(() => ({ data: opened.data }))
  const report = () => useRecordProblems.setState({ [key]: opened.problem })

  function get() {
    const stored = keyValue.getString(key)
    if (stored !== text) opened = decodeRecord(format, (text = stored))
    return opened.data
  }

  function refresh() {
    store.setState({ data: get() })
    report()
  }

  function set(data: Data) {
    saveTogether(() => {
      get()
      const next = encodeRecord(format, data)
      if (next === text) return
      try {
        if (opened.problem && text !== undefined)
          keyValue.set(`${KEPT_ASIDE}${key}/${newId()}`, text)
        keyValue.set(key, next)
      } catch {
        throw storageFull()
      }
      openChanges?.push({ key, before: text, refresh })
      text = next
      opened = { data }
    })
  }

  report()
  onOutsideWrite(refresh)
  return {
    get,
    /** Throws a Refusal, and changes nothing, when storage is full. */
    set,
    subscribe: (listener: () => void) => store.subscribe(listener),
    store,
  }
}

export function useRecord<Data, Slice>(
  record: ReturnType<typeof openRecord<Data>>,
  select: (data: Data) => Slice,
) {
  return useStore(record.store, ({ data }) => select(data))
}
