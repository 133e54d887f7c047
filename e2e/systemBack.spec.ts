import { control, expect, press, tapPhoto, test } from "./support/app"
import { addHotspot, edit, record } from "./support/builder"
import { storedScene } from "./support/storage"

async function goBack(page) {
  await page.waitForFunction(() => history.state?.backGuard === 3)
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        addEventListener("popstate", () => resolve(), { once: true })
        history.back()
      }),
  )
}

test("Back closes one thing at a time, and leaves the app last", async ({
  page,
}) => {
  await addHotspot(page)
  await page.reload()
  await press(page, "Choose symbol")
  await expect(page.getByLabel("Search symbols")).toBeVisible()
  await goBack(page)
  await expect(page.getByLabel("Search symbols")).toBeHidden()
  await expect(control(page, "Save")).toBeVisible()
  await goBack(page)
  await press(page, "Replace photo")
  await goBack(page)
  await expect(control(page, "Done")).toBeVisible()
  await goBack(page)
  await expect(control(page, "Edit scene")).toBeVisible()
  await page.waitForFunction(() => !history.state?.backGuard)
  await page.goBack()
  await expect(page).toHaveURL(/icon-192/)
})

test("Back does not reach the Editor under a preview", async ({ page }) => {
  await edit(page)
  await press(page, "Preview")
  await expect(control(page, "Exit player")).toBeVisible()
  await page.reload()
  await expect(control(page, "Exit player")).toBeVisible()
  await goBack(page)
  await goBack(page)
  await control(page, "Exit player").dispatchEvent("click")
  await expect(control(page, "Done")).toBeVisible()
})

test("Back asks before it discards a recording", async ({ page }) => {
  await addHotspot(page)
  await record(page)
  await goBack(page)
  await expect(control(page, "Keep editing")).toBeVisible()
  await goBack(page)
  await press(page, "Save")
  await expect(control(page, "Done")).toBeVisible()
  expect((await storedScene(page)).media.at(-1).kind).toBe("audio")
})

for (const [way, leave] of [
  ["Back", goBack],
  ["Escape", (page) => page.keyboard.press("Escape")],
])
  test(`${way} keeps a video that is being filmed`, async ({ page }) => {
    await addHotspot(page)
    await press(page, "Video")
    await press(page, "Record video")
    await press(page, "Record")
    await expect(page.getByText(/0:0[2-9] of 1:00/)).toBeVisible()
    await leave(page)
    await expect(page.getByText(/Video: 0:0[1-9]/)).toBeVisible()
  })

test("Back asks about a typed label, and leaves Undo whole", async ({
  page,
}) => {
  await edit(page)
  await tapPhoto(page, 0.1, 0.1)
  await page.getByLabel("Label").fill("Juice")
  await goBack(page)
  await press(page, "Keep editing")
  await press(page, "Delete hotspot")
  await expect(control(page, "Done")).toBeVisible()
  await goBack(page)
  await press(page, "Edit scene")
  await press(page, "Undo")
  await expect(control(page, "Spot 1")).toBeVisible()
})
