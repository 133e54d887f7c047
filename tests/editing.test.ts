import { sceneDocumentSchema } from "@/core/scene"
import { moveInScanOrder } from "@/core/sceneEdits"
import { draggedRect, gripAt } from "@/core/shaping"
import { keyValue } from "@/device/keyValue"
import { mediaFiles } from "@/device/mediaFiles"
import { draftActions } from "@/stores/draft"
import { editScene, stepHistory } from "@/stores/editing"
import { draftRecord, forgetEditing } from "@/stores/editingRecords"
import { keepFiles } from "@/stores/media"
import { scenesRecord } from "@/stores/scenes"
import * as fc from "fast-check"
import { sceneFixture } from "./support/scenes"

jest.mock("@/device/keyValue", () => {
  const map = new Map()
  return {
    keyValue: {
      map,
      getString: (key) => map.get(key),
      set: (key, text) => map.set(key, text),
      remove: (key) => map.delete(key),
      getAllKeys: () => [...map.keys()],
    },
  }
})
jest.mock("@/device/mediaFiles", () => {
  const names = new Set()
  return {
    mediaFiles: {
      names,
      save: async (name) => names.add(name).size,
      remove: async (name) => names.delete(name),
    },
  }
})
jest.mock("@/device/otherWindows", () => ({ onOutsideWrite() {} }))
jest.mock("@/device/ids", () => ({ newId: () => crypto.randomUUID() }))
jest.mock("@/utils/notices", () => ({ attempt: (step) => step() }))
jest.mock("@/assets/library/files", () => ({ LIBRARY_FILES: {} }))

const FRAME = { left: 10, top: 40, width: 380, height: 285 }
const point = fc.record({
  left: fc.integer({ min: -100, max: 500 }),
  top: fc.integer({ min: -100, max: 500 }),
})
const step = fc.record({
  kind: fc.constantFrom(
    "draw",
    "reshape",
    "record",
    "cancel",
    "delete",
    "order",
    "undo",
    "redo",
    "done",
  ),
  pick: fc.nat(30),
  from: point,
  to: point,
})

async function perform({ kind, pick, from, to }) {
  const [{ scene, hotspots }] = scenesRecord.get()
  const picked = hotspots[pick % hotspots.length]
  const rect = (selected) =>
    draggedRect(gripAt(from, FRAME, selected), to, FRAME)
  if (kind === "undo" || kind === "redo") return stepHistory(scene.id, kind)
  if (kind === "done") return forgetEditing()
  if (kind === "order")
    return editScene(scene.id, (now) =>
      moveInScanOrder(now, pick % 4, pick % 3),
    )
  if (kind === "draw" || !picked) draftActions.begin(scene.id, rect())
  else draftActions.open(picked)
  const { id } = draftRecord.get().hotspot
  if (kind === "delete") return draftActions.deleteHotspot(id)
  if (kind === "reshape") draftActions.change(id, rect(picked))
  else
    await keepFiles([{ uri: "take", extension: "wav" }], ([asset]) =>
      draftActions.attach(id, asset),
    )
  if (kind === "cancel") draftActions.discard()
  else draftActions.save(id, "Ball")
}

test("any edits, undos and redos keep the scene whole and its files exact", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 16, size: "max" }),
      async (steps) => {
        const { document, files } = sceneFixture({ seconds: 0.01 })
        keyValue.map.clear()
        mediaFiles.names.clear()
        for (const { name } of files) mediaFiles.names.add(name)
        scenesRecord.set([document])
        for (const each of steps) {
          await perform(each)
          const [now] = scenesRecord.get()
          sceneDocumentSchema.validateSync(now, { strict: true })
          now.hotspots.forEach(({ x, y, w, h, order, audioId }, at) => {
            expect(Math.max(x + w, y + h)).toBeLessThanOrEqual(1 + 1e-9)
            expect(Math.min(w * FRAME.width, h * FRAME.height)).toBeGreaterThan(
              43.99,
            )
            expect(order).toBe(at)
            if (audioId)
              expect(now.media.map(({ id }) => id)).toContain(audioId)
          })
          for (const { localUri } of now.media)
            expect(mediaFiles.names).toContain(localUri)
        }
        forgetEditing()
        expect(mediaFiles.names.size).toBe(scenesRecord.get()[0].media.length)
      },
    ),
    { numRuns: 60 },
  ))
