import { existsSync, readdirSync, readFileSync } from "node:fs"
import sharp from "sharp"
import { control, expect, press, test } from "./support/app"
import { chooseFile, createFromFile, twoTone } from "./support/builder"
import {
  openWithScene,
  storedBytes,
  storedFiles,
  storedScene,
} from "./support/storage"

async function storedPhoto(page) {
  const photo = sharp(
    await storedBytes(page, (await storedScene(page)).scene.photoUri),
  )
  const { width, height, exif } = await photo.metadata()
  const [red] = await photo
    .extract({ left: width - 3, top: 2, width: 1, height: 1 })
    .raw()
    .toBuffer()
  return { width, height, exif, topRight: red > 128 ? "red" : "blue" }
}

const PHOTOS = {
  "a sideways JPEG": [
    () => twoTone().withMetadata({ orientation: 6 }).jpeg(),
    { width: 800, height: 1200, topRight: "red" },
  ],
  "a WebP": [
    () => twoTone().webp(),
    { width: 1200, height: 800, topRight: "blue" },
  ],
  "a GIF": [
    () => twoTone().gif(),
    { width: 1200, height: 800, topRight: "blue" },
  ],
  "a panorama": [
    () => twoTone(12_800, 1000).jpeg(),
    { width: 2560, height: 200, topRight: "blue" },
  ],
}
for (const [name, [make, expected]] of Object.entries(PHOTOS))
  test(`${name} is stored upright and without metadata`, async ({ page }) => {
    await createFromFile(page, await make().toBuffer())
    expect(await storedPhoto(page)).toEqual({ ...expected, exif: undefined })
  })

test("a text file named .jpg is refused, and the next photo can be rotated", async ({
  page,
}) => {
  await page.goto("/")
  await chooseFile(
    page,
    "Photo Library",
    "notes.jpg",
    Buffer.from("hello"),
    "image/jpeg",
  )
  await expect(
    page.getByText("That file is not a photo that can be opened"),
  ).toBeVisible()
  await chooseFile(
    page,
    "Photo Library",
    "a.jpg",
    await twoTone().jpeg().toBuffer(),
  )
  await press(page, "Rotate")
  await press(page, "Create scene")
  await expect(control(page, "Done")).toBeVisible()
  expect(await storedPhoto(page)).toMatchObject({
    width: 800,
    height: 1200,
    topRight: "red",
  })
  await expect.poll(() => storedFiles(page)).toHaveLength(2)
})

test("replacing the photo keeps the hotspots", async ({ page }) => {
  const { hotspots } = await openWithScene(page)
  await press(page, "Edit scene")
  await press(page, "Replace photo")
  await chooseFile(
    page,
    "Photo Library",
    "a.jpg",
    await twoTone(600, 900).jpeg().toBuffer(),
  )
  await press(page, "Use this photo")
  expect(await storedScene(page)).toMatchObject({
    hotspots,
    scene: { photoWidth: 600 },
  })
})

// Point SAMPLE_PHOTOS at a folder of real photos to try those too.
const samples = process.env.SAMPLE_PHOTOS ?? ""
for (const name of existsSync(samples) ? readdirSync(samples) : [])
  if (/\.(jpg|png|heic)$/i.test(name))
    test(`${name} imports under a .jpg name`, async ({ page }) => {
      await createFromFile(page, readFileSync(`${samples}/${name}`))
      const { width, height, exif } = await storedPhoto(page)
      expect(exif).toBeUndefined()
      if (name.includes("landscape")) expect(width / height).toBe(1.5)
    })
