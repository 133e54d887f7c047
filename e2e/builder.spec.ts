import { readFileSync } from "node:fs"
import {
  control,
  expect,
  fingers,
  onPhoto,
  press,
  tapPhoto,
  test,
} from "./support/app"
import {
  addHotspot,
  chooseFile,
  createFromFile,
  dragOnPhoto,
  edit,
  record,
  twoTone,
} from "./support/builder"
import { heard } from "./support/hearing"
import {
  openWithScene,
  removeStoredFile,
  storedFiles,
  storedScene,
} from "./support/storage"

const sheet = (page) => page.getByRole("dialog", { name: "Hotspot" })
const expectSound = (page) => expect.poll(() => heard(page)).not.toEqual([])

test("check 2: a photo taken and named opens in the Editor and appears in Scenes", async ({
  page,
}) => {
  await page.goto("/")
  await press(page, "New scene")
  await press(page, "Camera")
  await press(page, "Take photo")
  await page.getByLabel("Scene name").fill("  ")
  await press(page, "Create scene")
  await expect(page.getByText("Enter a name")).toBeVisible()
  await page.getByLabel("Scene name").fill("Kitchen")
  await press(page, "Create scene")
  await expect(page.getByTestId("scene-photo").locator("img")).toBeVisible()
  await press(page, "Done")
  await expect(control(page, "Kitchen")).toBeVisible()
  expect(await storedFiles(page)).toHaveLength(2)
  // Unless asked for more, a browser's camera gives 640 × 480.
  expect((await storedScene(page)).scene.photoWidth).toBeGreaterThan(1280)
})

test("check 3: one own scene disables New scene, with the note", async ({
  page,
}) => {
  await openWithScene(page)
  await expect(control(page, "New scene")).toBeDisabled()
  await expect(
    page.getByText("This edition allows one scene of your own"),
  ).toBeVisible()
})

test("check 4: a drawn and recorded hotspot speaks in 8 gestures, and after a reload", async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.gestures = 0
    addEventListener("pointerdown", () => window.gestures++, true)
  })
  const gestures = () => page.evaluate(() => window.gestures)
  await createFromFile(page)
  await dragOnPhoto(page, [0.1, 0.1], [0.5, 0.6])
  await record(page, { seconds: 5 })
  await press(page, "Save")
  const [{ x, w }] = (await storedScene(page)).hotspots
  expect([x, w]).toEqual([expect.closeTo(0.1, 1), expect.closeTo(0.4, 1)])
  const first = await gestures()
  await expect(control(page, "Preview")).toBeVisible()
  await page.waitForTimeout(200)
  await dragOnPhoto(page, [0.6, 0.1], [0.9, 0.6])
  await record(page)
  await press(page, "Save")
  expect((await gestures()) - first).toBe(4)
  await press(page, "Preview")
  await expect(control(page, "Exit player")).toBeAttached()
  await tapPhoto(page, 0.3, 0.4)
  await expect(page.getByTestId("hotspot-pulse")).toBeVisible()
  await expectSound(page)
  expect((await gestures()) - 4).toBeLessThanOrEqual(8)
  const audio = (await storedScene(page)).media.find(
    ({ kind }) => kind === "audio",
  )
  expect(audio.durationMs).toBeGreaterThan(4500)
  expect(await storedFiles(page)).toContain(audio.localUri)

  await page.reload()
  await expect(control(page, "Hotspot 1")).toBeVisible()
  await tapPhoto(page, 0.3, 0.4)
  await expectSound(page)
})

for (const name of ["ninety-seconds.mp4", "ninety-seconds-no-length.webm"])
  test(`check 5: ${name} is refused and leaves no file`, async ({ page }) => {
    await addHotspot(page)
    await press(page, "Video")
    await chooseFile(
      page,
      "Import video",
      name,
      readFileSync(`tests/fixtures/${name}`),
    )
    await expect(
      page.getByText("Videos must be 60 seconds or shorter"),
    ).toBeVisible()
    await chooseFile(
      page,
      "Import video",
      "notes.mp4",
      Buffer.from("not a video"),
    )
    await expect(
      page.getByText("That video cannot be played on this device"),
    ).toBeVisible()
    expect(await storedFiles(page)).toHaveLength(2)
  })

test("a video is filmed, and survives a change of action and back", async ({
  page,
}) => {
  await addHotspot(page)
  await press(page, "Video")
  await press(page, "Save")
  await expect(page.getByText("Record or import a video first")).toBeVisible()
  await press(page, "Record video")
  await record(page)
  await press(page, "Link")
  await press(page, "Video")
  await press(page, "Play")
  await press(page, "Close video")
  await press(page, "Save")
  await expect(sheet(page)).toBeHidden()
  expect((await storedScene(page)).media.at(-1)).toMatchObject({
    kind: "video",
  })
})

test.describe("with no permissions", () => {
  test.use({ permissions: [] })
  test("check 10: a refused camera is explained and import still works", async ({
    page,
  }) => {
    await page.goto("/")
    await press(page, "Camera")
    await expect(
      page.getByText("Camera access is off. Enable it in system settings"),
    ).toBeVisible()
    await chooseFile(
      page,
      "Photo Library",
      "a.png",
      await twoTone().png().toBuffer(),
    )
    await press(page, "Create scene")
    await press(page, "Add hotspot")
    await control(page, "Record").click({ force: true })
    await expect(page.getByText("Microphone access is off")).toBeVisible()
    await expect(control(page, "Record")).toBeDisabled()
  })
})

test("check 12: deleting the scene frees the slot and removes every file", async ({
  page,
}) => {
  await edit(page)
  await tapPhoto(page, 0.1, 0.15)
  await press(page, "Delete hotspot")
  await press(page, "Delete scene")
  await press(page, "Delete")
  await expect(control(page, "New scene")).toBeEnabled()
  await expect.poll(() => storedFiles(page)).toEqual([])
})

test("a reload keeps the draft and its recording, and Cancel asks first", async ({
  page,
}) => {
  await addHotspot(page)
  await page.getByLabel("Label").fill("كرة ボール 👨‍👩‍👧")
  await record(page)
  await page.reload()
  await expect(page.getByLabel("Label")).toHaveValue("كرة ボール 👨‍👩‍👧")
  await press(page, "Play")
  await expectSound(page)
  await press(page, "Cancel")
  await press(page, "Discard")
  await expect.poll(() => storedFiles(page)).toHaveLength(2)
})

test("undo brings back a replaced recording, even after another tab opened", async ({
  page,
  context,
}) => {
  const { hotspots, media } = await edit(page, { hotspots: 1 })
  await tapPhoto(page, 0.1, 0.15)
  await record(page, { button: "Re-record" })
  await press(page, "Save")
  await expect(sheet(page)).toBeHidden()
  const other = await context.newPage()
  await other.clock.setFixedTime(Date.now() + 86_400_000)
  await other.goto("/")
  await other.waitForTimeout(1000)
  await page.bringToFront()
  await press(page, "Undo")
  expect((await storedScene(page)).hotspots).toEqual(hotspots)
  await expect(control(other, "Redo")).toBeEnabled()
  await press(page, "Done")
  await expect
    .poll(async () => (await storedFiles(page)).sort())
    .toEqual(media.map(({ localUri }) => localUri).sort())
})

test("the selected hotspot moves and resizes, one undo step for each drag", async ({
  page,
}) => {
  const rect = { x: 0.2, y: 0.2, w: 0.3, h: 0.3 }
  const near = (to) =>
    Object.fromEntries(
      Object.entries(to).map(([key, value]) => [key, expect.closeTo(value, 1)]),
    )
  const stored = async () => (await storedScene(page)).hotspots[0]
  await edit(page, { hotspots: [rect] })
  await tapPhoto(page, 0.35, 0.35)
  await press(page, "Cancel")
  await page.waitForTimeout(300)
  await dragOnPhoto(page, [0.35, 0.35], [0.55, 0.45])
  await expect.poll(stored).toMatchObject(near({ ...rect, x: 0.4, y: 0.3 }))
  await dragOnPhoto(page, [0.7, 0.6], [0.9, 0.9])
  await expect
    .poll(stored)
    .toMatchObject(near({ x: 0.4, y: 0.3, w: 0.5, h: 0.6 }))
  await press(page, "Undo")
  await press(page, "Undo")
  expect(await stored()).toMatchObject(rect)
})

test("two fingers zoom the photo and draw nothing", async ({ page }) => {
  await edit(page, { hotspots: 0 })
  const { x, y } = await onPhoto(page, 0.5, 0.5)
  const send = await fingers(page)
  await send("touchStart", { x: x - 30, y }, { x: x + 30, y })
  for (let gap = 40; gap <= 140; gap += 10)
    await send("touchMove", { x: x - gap, y }, { x: x + gap, y })
  await send("touchEnd")
  await expect
    .poll(
      async () => (await page.getByTestId("scene-photo").boundingBox()).width,
    )
    .toBeGreaterThan(600)
  await expect(sheet(page)).toBeHidden()
})

test("the 21st hotspot is refused, and faults lead to their fix", async ({
  page,
}) => {
  const hotspots = [
    {},
    { actionType: "link", targetSceneId: "gone" },
    ...Array(18).fill({}),
  ]
  const { media } = await edit(page, { hotspots })
  await press(page, "Add hotspot")
  await expect(
    page.getByText("A scene can have at most 20 hotspots"),
  ).toBeVisible()
  await removeStoredFile(page, media[2].localUri)
  await page.reload()
  await press(page, "Spot 1. Its recording or video is missing")
  await expect(control(page, "Record")).toBeVisible()
  await press(page, "Cancel")
  await press(page, "Spot 2. The scene it opened is gone")
  await press(page, "Dog")
  await press(page, "Save")
  await expect(control(page, "Spot 2")).toBeVisible()
})

test("a full store gives a message and keeps the last good state", async ({
  page,
}) => {
  const { scene } = await edit(page)
  await page.evaluate(() => {
    for (let size = 1 << 22, count = 0; size >= 1;)
      try {
        localStorage.setItem(`filler${count++}`, "x".repeat(size))
      } catch {
        size >>= 1
      }
  })
  await press(page, "Rename")
  await page.getByLabel("Scene name").fill("Den")
  await press(page, "Save")
  await expect(page.getByText("This could not be saved")).toBeVisible()
  expect((await storedScene(page)).scene).toEqual(scene)
})

test("a silent take keeps the old recording, and the microphone is always released", async ({
  page,
}) => {
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(
      navigator.mediaDevices,
    )
    window.tracks = []
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(wanted)
      for (const track of stream.getTracks())
        window.tracks.push(Object.assign(track, { enabled: false }))
      return stream
    }
  })
  const { hotspots } = await edit(page, { hotspots: 1 })
  await tapPhoto(page, 0.1, 0.15)
  await record(page, { button: "Re-record", seconds: 1 })
  await expect(page.getByText("The recording was silent")).toBeVisible()
  await press(page, "Re-record")
  await expect(control(page, "Stop")).toBeVisible()
  await press(page, "Cancel")
  await press(page, "Discard")
  await expect
    .poll(() =>
      page.evaluate(() => window.tracks.map((track) => track.readyState)),
    )
    .toEqual(["ended", "ended"])
  expect((await storedScene(page)).hotspots).toEqual(hotspots)
})

test("the keyboard alone adds, records, moves and reorders a hotspot", async ({
  page,
}) => {
  async function keyTo(name, key = "Enter") {
    await expect(control(page, name)).toBeEnabled()
    for (let tabs = 0; tabs < 40; tabs++) {
      if (
        await control(page, name).evaluate(
          (it) => it === document.activeElement,
        )
      )
        return page.keyboard.press(key)
      await page.keyboard.press("Tab")
    }
    throw new Error(`Tab never reached ${name}`)
  }
  await edit(page, { hotspots: 1 })
  await keyTo("Add hotspot")
  await keyTo("Record")
  await expect(page.getByText(/0:0[2-9] of/)).toBeVisible()
  await keyTo("Save")
  await expect(sheet(page)).toBeHidden()
  const { x } = (await storedScene(page)).hotspots[1]
  await keyTo("Hotspot 2", "ArrowRight")
  await keyTo("Scan order")
  await keyTo("Move Hotspot 2 earlier")
  expect((await storedScene(page)).hotspots[0]).toMatchObject({
    label: "Hotspot 2",
    order: 0,
    x: expect.closeTo(x + 0.02),
  })
  await keyTo("Close")
  await keyTo("Hotspot 2")
  await expect(page.getByLabel("Label")).toHaveValue("Hotspot 2")
})

test("Save waits for a video that is still being copied in", async ({
  page,
}) => {
  await edit(page, { hotspots: 0 })
  await page.evaluate(() => {
    const read = window.fetch
    window.fetch = (...request) =>
      new Promise((resolve) => setTimeout(() => resolve(read(...request)), 700))
  })
  await press(page, "Add hotspot")
  await press(page, "Video")
  await chooseFile(
    page,
    "Import video",
    "clip.mp4",
    readFileSync("tests/fixtures/two-seconds.mp4"),
  )
  await expect(page.getByText("Checking the video…")).toBeVisible()
  await press(page, "Save")
  await expect(sheet(page)).toBeHidden()
  expect((await storedScene(page)).hotspots[0].videoId).not.toBeNull()
})
