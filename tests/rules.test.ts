import catalogue from "@/assets/library/scenes.json"
import { fellThrough } from "@/core/doubleTap"
import { hotspotAt } from "@/core/geometry"
import { faultOf } from "@/core/hotspotFaults"
import { checkPhoto, checkVideoLength, checkVideoSize } from "@/core/intake"
import { libraryDocument } from "@/core/library"
import { decodeRecord } from "@/core/records"
import { hotspotsOnlyIn } from "@/core/sceneDifference"
import { putHotspot, removeHotspot } from "@/core/sceneEdits"
import { INITIAL_SETTINGS, settingsSchema } from "@/core/settings"
import { labelSchema } from "@/core/text"
import { voiceStart } from "@/core/voice"
import * as fc from "fast-check"
import { existsSync } from "node:fs"
import { sceneFixture } from "./support/scenes"

test.each(["👨‍👩‍👧", "é", "ك", "語"])(
  "a label holds 30 of %s and no more",
  (character) => {
    expect(labelSchema.isValidSync(` ${character.repeat(30)} `)).toBe(true)
    expect(labelSchema.isValidSync(character.repeat(31))).toBe(false)
  },
)

test("the smallest hotspot wins, and an exact hit beats a widened one", () => {
  const frame = { left: 0, top: 0, width: 100, height: 100 }
  const large = { x: 0, y: 0, w: 0.5, h: 1 }
  const tiny = { x: 0.45, y: 0.45, w: 0.1, h: 0.1 }
  const at = (left) => hotspotAt([large, tiny], { left, top: 50 }, frame)
  expect([40, 48, 65, 90].map(at)).toEqual([large, tiny, tiny, undefined])
})

test("playback never starts after the voice does, and skips most of the wait", () =>
  fc.assert(
    fc.property(fc.nat(200), fc.integer({ min: -40, max: 0 }), (quiet, db) => {
      const levels = Array.from({ length: quiet + 10 }, (_, at) => ({
        atMs: at * 50,
        db: at < quiet ? -80 : db,
      }))
      const start = voiceStart({ durationMs: levels.length * 50, levels }, 9000)
      expect(start).toBeLessThanOrEqual(Math.max(0, quiet * 50 - 200))
      expect(start).toBeGreaterThanOrEqual(quiet * 50 - 300)
    }),
  ))

test("empty and silent takes are refused", () => {
  const take = { durationMs: 2000, levels: [{ atMs: 0, db: -70 }] }
  expect(() => voiceStart(take, 28)).toThrow("Nothing was recorded")
  expect(() => voiceStart(take, 9000)).toThrow("silent")
})

test("limits on photos and videos name their cause", () => {
  expect(() => checkVideoLength(60_500)).not.toThrow()
  expect(() => checkVideoLength(60_501)).toThrow("60 seconds or shorter")
  expect(() => checkVideoLength(null)).toThrow("cannot be played")
  expect(() => checkVideoSize(101 * 2 ** 20)).toThrow("100 MB")
  expect(() => checkPhoto(51 * 2 ** 20)).toThrow("50 MB")
  expect(() => checkPhoto(1, 121e6)).toThrow("120 megapixels")
})

test("stored text that is not a valid record is reported, never trusted", () => {
  const format = {
    key: "settings",
    version: 1,
    schema: settingsSchema,
    initial: INITIAL_SETTINGS,
  }
  const wrapped = fc
    .jsonValue()
    .map((data) => JSON.stringify({ version: 1, data }))
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json(), wrapped), (text) => {
      expect(decodeRecord(format, text)).toEqual({
        data: INITIAL_SETTINGS,
        problem: "unreadable",
      })
    }),
  )
})

test.each(catalogue.map(libraryDocument))(
  "every hotspot of $scene.name plays or leads somewhere",
  (document) => {
    const gone = document.media.filter(
      ({ localUri }) => !existsSync(`assets/library/${localUri}`),
    )
    const available = {
      missingMedia: new Set(gone.map(({ id }) => id)),
      hasScene: (id) => catalogue.some((entry) => entry.id === id),
    }
    expect(
      document.hotspots.filter((hotspot) =>
        faultOf(hotspot, document, available),
      ),
    ).toEqual([])
  },
)

test("only a quick tap in the same place, on something new, has fallen through", () => {
  const stop = { target: "Stop", at: 0, left: 100, top: 500 }
  const again = { target: "Re-record", at: 250, left: 105, top: 495 }
  expect(fellThrough(stop, again)).toBe(true)
  for (const change of [{ target: "Stop" }, { at: 600 }, { left: 200 }])
    expect(fellThrough(stop, { ...again, ...change })).toBe(false)
})

test("two versions of a scene are told apart by the hotspots that differ", () => {
  const { document } = sceneFixture({ hotspots: 4 })
  const [first, , third] = document.hotspots
  const take = { ...document.media.at(-1), id: "new", durationMs: 2500 }
  const edited = putHotspot(
    removeHotspot(document, first.id),
    { ...third, audioId: "new" },
    [take],
  )
  expect(hotspotsOnlyIn(edited, document)).toEqual(["Spot 3 (2.5 seconds)"])
  expect(hotspotsOnlyIn(document, edited)).toEqual([
    "Spot 1 (0.5 seconds)",
    "Spot 3 (0.5 seconds)",
  ])
})
