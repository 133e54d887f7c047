import { readFileSync } from "node:fs"
import { control, expect, press, tapPhoto, test } from "./support/app"
import { addHotspot, chooseFile, edit } from "./support/builder"
import { centreOf } from "./support/player"
import { storedFiles, storedRecord } from "./support/storage"

async function startRecording(page) {
  await addHotspot(page)
  await press(page, "Record")
  await expect(page.getByText(/0:0[2-9] of 1:00/)).toBeVisible()
}

/** Holds the next file at its first read, as a large one would be, until `letGo()`. */
const holdFiles = (page) =>
  page.evaluate(() => {
    const read = fetch
    const held = new Promise((resolve) => (window.letGo = resolve))
    window.fetch = (...request) => held.then(() => read(...request))
  })

async function startCopying(page, fixture) {
  await edit(page, { hotspots: [{ actionType: "video" }] })
  await tapPhoto(page, 0.1, 0.1)
  await holdFiles(page)
  const video = readFileSync(`tests/fixtures/${fixture}`)
  await chooseFile(page, "Import video", fixture, video)
  await expect(page.getByText("Checking the video")).toBeVisible()
}

async function refuseReload(page) {
  const asking = page.waitForEvent("dialog")
  await page.evaluate(() => void setTimeout(() => location.reload()))
  await (await asking).dismiss()
}

test("a double tap does not press what appears under the finger", async ({
  page,
}) => {
  await page.clock.install()
  await startRecording(page)
  const stop = await centreOf(control(page, "Stop"))
  const save = await centreOf(control(page, "Save"))
  // With the clock stopped, a slow machine cannot turn a double tap into two.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000))

  await page.touchscreen.tap(stop.x - 60, stop.y)
  await expect(control(page, "Play")).toBeVisible()
  await page.touchscreen.tap(stop.x - 60, stop.y)
  await page.touchscreen.tap(save.x + 60, save.y)
  await expect(control(page, "Delete scene")).toBeVisible()
  await page.touchscreen.tap(save.x + 60, save.y)
  await page.clock.resume()

  await press(page, "Hotspot 1")
  await expect(page.getByText(/Message: [2-9]\.\d seconds/)).toBeVisible()
})

test("the browser asks before a reload drops a recording that is not yet stored", async ({
  page,
}) => {
  await startRecording(page)
  await refuseReload(page)
  await holdFiles(page)
  await press(page, "Stop")
  await refuseReload(page)
  await page.evaluate("letGo()")
  await expect(control(page, "Play")).toBeEnabled()
})

test("Cancel and a reload ask while a video is being copied in", async ({
  page,
}) => {
  await startCopying(page, "two-seconds.mp4")
  await refuseReload(page)
  await press(page, "Cancel")
  await press(page, "Keep editing")
  await page.evaluate("letGo()")
  await expect
    .poll(async () => (await storedRecord(page, "hotspot-draft")).newMedia)
    .toHaveLength(1)
})

test("Save does not hide the refusal of a video that it waited for", async ({
  page,
}) => {
  await startCopying(page, "ninety-seconds.mp4")
  await press(page, "Save")
  await page.evaluate("letGo()")
  await expect(page.getByText("That video was not added")).toBeVisible()
  await expect(control(page, "Save")).toBeVisible()
})

test("opening the Symbol Picker ends a recording, and keeps it", async ({
  page,
}) => {
  await startRecording(page)
  await press(page, "Choose symbol")
  await expect
    .poll(async () => (await storedRecord(page, "hotspot-draft")).newMedia)
    .toHaveLength(1)
})

test("Back asks before it discards a photo just taken", async ({ page }) => {
  await page.goto("/")
  await press(page, "Camera")
  await press(page, "Take photo")
  await expect(control(page, "Create scene")).toBeVisible()
  await press(page, "Back")
  await press(page, "Keep it")
  expect(await storedFiles(page)).toHaveLength(2)
  await press(page, "Back")
  await press(page, "Discard")
  await expect.poll(() => storedFiles(page)).toEqual([])
})
