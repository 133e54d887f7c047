import { control, expect, press, test } from "./support/app"
import { centreOf } from "./support/player"
import { openWithScene, storedFiles, storedRecord } from "./support/storage"

async function startRecording(page) {
  await openWithScene(page, { hotspots: 0 })
  await press(page, "Edit scene")
  await press(page, "Add hotspot")
  await press(page, "Record")
  await expect(page.getByText(/0:0[2-9] of 1:00/)).toBeVisible()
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

test("the browser asks before a reload drops a recording in progress", async ({
  page,
}) => {
  await startRecording(page)
  const asking = page.waitForEvent("dialog")
  await page.evaluate(() => void setTimeout(() => location.reload()))
  await (await asking).dismiss()
  await press(page, "Stop")
  await expect(control(page, "Play")).toBeEnabled()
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
