import { readdirSync, readFileSync } from "node:fs"
import { mimeTypeOf } from "../core/media"
import { control, expect, press, tapPhoto, test } from "./support/app"
import { heard } from "./support/hearing"
import { storedFiles, storeFile, storeRecordText } from "./support/storage"

// What the app stored in release 1.0. Never change it: add a folder for each new format.
const FOLDER = "tests/fixtures/device-1.0"

test("a scene stored by release 1.0 opens, speaks, links and plays its video", async ({
  page,
}) => {
  const names = readdirSync(`${FOLDER}/media`)
  const records: Record<string, string> = JSON.parse(
    readFileSync(`${FOLDER}/records.json`, "utf8"),
  )
  await page.goto("/favicon.ico")
  for (const name of names) {
    const bytes = readFileSync(`${FOLDER}/media/${name}`)
    // Old enough for the sweep of orphan files to consider it.
    await storeFile(page, {
      name,
      bytes,
      type: mimeTypeOf(name),
      lastModified: 1,
    })
  }
  for (const [key, text] of Object.entries(records))
    await storeRecordText(page, key, text)
  await page.goto("/")

  await expect(control(page, "Grid")).toBeChecked()
  await expect(page.getByText("Some saved work")).toHaveCount(0)
  await press(page, "Edit scene")
  await expect(page.getByTestId("scene-photo")).toBeVisible()
  await press(page, "Preview")
  await expect(control(page, "Exit player")).toBeVisible()
  await expect(control(page, "More").locator("svg").first()).toBeVisible()

  await tapPhoto(page, 0.2, 0.2)
  await expect.poll(() => heard(page)).not.toEqual([])
  await tapPhoto(page, 0.2, 0.7)
  await expect(control(page, "Close video")).toBeVisible()
  await expect(control(page, "Close video")).toBeHidden()
  await tapPhoto(page, 0.7, 0.7)
  await expect(control(page, "Back")).toBeVisible()
  expect((await storedFiles(page)).sort()).toEqual(names.sort())
})
