import { control, expect, press, tapPhoto, test } from "./support/app"
import { heard } from "./support/hearing"
import { openWithScene, storedFiles, storeRecordText } from "./support/storage"

test("check 1: a fresh install shows the empty state and the ready-made scenes", async ({
  page,
}) => {
  await page.goto("/")
  await expect(
    page.getByText("No scene yet — take or import a photo"),
  ).toBeVisible()
  await press(page, "Library")
  await expect(control(page, "Use as start")).toHaveCount(7)
  await expect(control(page, "Snack time")).toContainText("3 hotspots")
})

test("deleting a copy of a library scene leaves the library whole", async ({
  page,
}) => {
  await page.goto("/")
  await press(page, "Library")
  await control(page, "Use as start").first().click()
  await press(page, "Delete scene")
  await press(page, "Delete")
  await expect.poll(() => storedFiles(page)).toEqual([])
  await press(page, "Library")
  await press(page, "Dog")
  await expect(control(page, "Exit player")).toBeAttached()
  await tapPhoto(page, 0.5, 0.5)
  await expect.poll(() => heard(page)).not.toEqual([])
})

test("opened library scenes join the flip book and the grid", async ({
  page,
}) => {
  await openWithScene(page)
  await storeRecordText(
    page,
    "opened-library-scenes",
    '{"version":1,"data":["dog","playroom","my-day"]}',
  )
  await page.reload()
  await press(page, "Next scene")
  await expect(page.getByText("2 of 4")).toBeVisible()
  await press(page, "Grid")
  const top = async (name) => (await control(page, name).boundingBox()).y
  expect(await top("Playroom")).toBe(await top("Kitchen"))
  expect(await top("My day")).toBeGreaterThan(await top("Kitchen"))
})

test("a record from a newer version is kept, with its files", async ({
  page,
}) => {
  const document = await openWithScene(page)
  const newer = JSON.stringify({ version: 99, data: [document] })
  await storeRecordText(page, "scenes", newer)
  await page.reload()
  await expect(page.getByText("comes from a newer version")).toBeVisible()
  await press(page, "Library")
  await control(page, "Use as start").first().click()
  await expect(control(page, "Done")).toBeVisible()
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(
    newer,
  )
  expect(await storedFiles(page)).toEqual(
    expect.arrayContaining(document.media.map(({ localUri }) => localUri)),
  )
})

for (const key of ["scenes", "hotspot-draft", "undo-history", "waiting-photo"])
  test(`a damaged ${key} record is reported at launch`, async ({ page }) => {
    await openWithScene(page)
    await storeRecordText(page, key, '{"version":1,"da')
    await page.reload()
    await expect(page.getByText("could not be read")).toBeVisible()
  })
