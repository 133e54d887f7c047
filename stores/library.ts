import catalogue from "@/assets/library/scenes.json"
import { libraryDocument, type LibraryEntry } from "@/core/library"
import { array, string } from "yup"
import { openRecord, useRecord } from "./records"

export const LIBRARY_SCENES = (catalogue as LibraryEntry[]).map(libraryDocument)

export const findLibraryScene = (sceneId: string) =>
  LIBRARY_SCENES.find(({ scene }) => scene.id === sceneId)

const openedRecord = openRecord<string[]>({
  key: "opened-library-scenes",
  version: 1,
  schema: array(string().required()).required(),
  initial: [],
})

export function markOpened(sceneId: string) {
  const opened = openedRecord.get()
  if (!findLibraryScene(sceneId) || opened.includes(sceneId)) return
  try {
    openedRecord.set([...opened, sceneId])
  } catch {
    // A full disk must never stand between the communicator and a scene.
  }
}

export const useOpenedLibraryScenes = () =>
  useRecord(openedRecord, (ids) => ids).flatMap(
    (id) => findLibraryScene(id) ?? [],
  )
