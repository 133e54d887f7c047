import { pitchOf } from "../tests/support/scenes"
import {
  control,
  expect,
  fingers,
  onPhoto,
  press,
  tapPhoto,
  test,
} from "./support/app"
import { heard, sounding } from "./support/hearing"
import {
  activateInTurn,
  liveCounts,
  centreOf,
  playScene,
} from "./support/player"
import { openWithScene, removeStoredFile, storedScene } from "./support/storage"

const LINK = {
  actionType: "link",
  targetSceneId: "dog",
  label: "To the dog",
  x: 0.3,
  y: 0.3,
  w: 0.4,
  h: 0.4,
}
const pulse = (page) => page.getByTestId("hotspot-pulse")
const expectHeard = (page, ...spots) =>
  expect.poll(() => heard(page)).toEqual(spots.map(pitchOf))

test("check 6: a link shows the library scene, and Back returns", async ({
  page,
}) => {
  await playScene(page, { hotspots: [LINK] })
  await expect(control(page, "Back")).toBeHidden()
  await control(page, "To the dog").tap()
  await expect(control(page, "Dog")).toBeVisible()
  await control(page, "Back").tap()
  await expect(control(page, "To the dog")).toBeVisible()
  await expect(control(page, "Back")).toBeHidden()
})

test("the smallest hotspot speaks and pulses, every time", async ({ page }) => {
  await playScene(page, {
    hotspots: [
      { x: 0, y: 0, w: 1, h: 1 },
      { x: 0.4, y: 0.4 },
    ],
    seconds: 1,
  })
  const said = []
  for (const spot of [1, 0, 1, 1]) {
    await tapPhoto(page, spot ? 0.5 : 0.1, 0.5)
    await expect(pulse(page)).toBeVisible()
    said.push(spot)
    await expectHeard(page, ...said)
    await expect(pulse(page)).toBeHidden()
    await expect.poll(() => sounding(page)).toBeNull()
  }
})

for (const reducedMotion of ["reduce", "no-preference"])
  test(`a speaking hotspot is marked, and moves as allowed by ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion })
    await playScene(page, { seconds: 30, hotspots: 1 })
    const devTools = await page.context().newCDPSession(page)
    let animations = 0
    devTools.on("Animation.animationCreated", () => animations++)
    await devTools.send("Animation.enable")
    await control(page, "Spot 1").tap()
    await expectHeard(page, 0)
    await expect(page.getByTestId("hotspot-pulse")).toBeVisible()
    await expect.poll(() => animations).toBe(reducedMotion === "reduce" ? 0 : 1)
    await page.waitForFunction(() => document.getAnimations().length === 0)
    await expect(page.getByTestId("hotspot-pulse")).toBeVisible()
  })

test("a long touch on a link does nothing on the next scene, and the next touch works", async ({
  page,
}) => {
  await playScene(page, { hotspots: [LINK] })
  const send = await fingers(page)
  await send("touchStart", await onPhoto(page, 0.5, 0.5))
  await expect(control(page, "Dog")).toBeVisible()
  await page.waitForTimeout(800)
  await send("touchEnd")
  await page.waitForTimeout(400)
  expect(await heard(page)).toEqual([])
  await tapPhoto(page, 0.5, 0.5)
  await expect.poll(() => heard(page)).not.toEqual([])
})

for (const speakOnRelease of [false, true])
  test(`a finger that slides speaks once, on ${speakOnRelease ? "release" : "touch-down"}`, async ({
    page,
  }) => {
    await playScene(page, { hotspots: 1, settings: { speakOnRelease } })
    const send = await fingers(page)
    const { x, y } = await centreOf(control(page, "Spot 1"))
    await send("touchStart", { x, y })
    await send("touchMove", { x, y: y + 20 })
    await send("touchMove", { x, y: y + 80 })
    await page.waitForTimeout(800)
    if (speakOnRelease) await expectHeard(page)
    else await expectHeard(page, 0)
    await send("touchEnd")
    await page.waitForTimeout(400)
    await expectHeard(page, 0)
  })

test("a resting finger does not block another", async ({ page }) => {
  await playScene(page)
  const send = await fingers(page)
  const resting = await onPhoto(page, 0.5, 0.9)
  await send("touchStart", resting)
  await send("touchStart", resting, await centreOf(control(page, "Spot 2")))
  await expectHeard(page, 1)
})

test("the repeat filter covers links too", async ({ page }) => {
  await page.clock.install()
  await playScene(page, {
    hotspots: [{}, LINK],
    settings: { repeatFilterMs: 3000 },
  })
  const link = await centreOf(control(page, "To the dog"))
  await page.clock.pauseAt(Date.now() + 60_000)
  await tapPhoto(page, 0.1, 0.1)
  await page.touchscreen.tap(link.x, link.y)
  await page.clock.runFor(3000)
  await page.waitForTimeout(400)
  await expect(control(page, "Dog")).toBeHidden()
  await page.touchscreen.tap(link.x, link.y)
  await page.clock.resume()
  await expect(control(page, "Dog")).toBeVisible()
})

test("a video blocks other input, and closes at its end or when asked", async ({
  page,
}) => {
  // The second video's hotspot lies under the place where Close video appears.
  await page.setViewportSize({ width: 800, height: 600 })
  await playScene(page, {
    hotspots: [{}, { actionType: "video", x: 0.7, y: 0, w: 0.3, h: 0.3 }],
  })
  await page.touchscreen.tap(768, 32)
  await expect(control(page, "Close video")).toBeVisible()
  await tapPhoto(page, 0.1, 0.1)
  await page.waitForFunction(
    () => document.querySelector("video")?.currentTime > 0.3,
  )
  await expect(control(page, "Close video")).toBeHidden()
  await expectHeard(page)

  await tapPhoto(page, 0.75, 0.2)
  await control(page, "Close video").tap()
  await control(page, "Spot 1").tap()
  await expectHeard(page, 0)
})

test("a video that the system pauses closes", async ({ page }) => {
  await playScene(page, { hotspots: [{ actionType: "video" }] })
  await control(page, "Spot 1").tap()
  await page.waitForFunction(() => {
    const video = document.querySelector("video")
    if (video?.currentTime > 0) video.pause()
    return video?.currentTime > 0
  })
  await expect(control(page, "Close video")).toBeHidden()
})

test("dead hotspots are left out, and a symbol pulses", async ({ page }) => {
  const { media, hotspots } = await openWithScene(page, {
    hotspots: [
      {},
      { ...LINK, targetSceneId: "gone" },
      { actionType: "none", symbolId: "core:play" },
    ],
    settings: { playerOutlines: true },
  })
  await removeStoredFile(
    page,
    media.find(({ id }) => id === hotspots[0].audioId).localUri,
  )
  await page.reload()
  await press(page, "Kitchen")
  await expect(page.getByTestId("symbol-image")).toBeVisible()
  await expect(page.getByTestId("hotspot-outline")).toHaveCount(1)
  await control(page, "Spot 3").tap()
  await expect(pulse(page)).toBeVisible()
})

test("a keyboard or screen reader can press a hotspot", async ({ page }) => {
  await playScene(page)
  await control(page, "Spot 2").press("Enter")
  await expectHeard(page, 1)
  await control(page, "Exit player").dispatchEvent("click")
  await expect(control(page, "Settings")).toBeVisible()
})

test("500 activations and 200 trips leave no sound, element or object behind", async ({
  page,
}) => {
  test.slow()
  await playScene(page, { hotspots: [{}, {}, LINK] })
  const trip = ["To the dog", "Back"]
  // The first use of each hotspot loads what it then keeps.
  await activateInTurn(page, ["Spot 1", "Spot 2", ...trip], 5)
  const before = await liveCounts(page)
  await activateInTurn(page, ["Spot 1", "Spot 2"], 250)
  await activateInTurn(page, trip, 200)
  await expect.poll(() => sounding(page)).toBeNull()
  const after = await liveCounts(page)
  // One left by each activation or trip would be 200 or more.
  for (const kind of ["objects", "elements", "listeners"])
    expect(after[kind] - before[kind], kind).toBeLessThan(100)
  await control(page, "Spot 2").tap()
  await expect.poll(async () => (await heard(page)).at(-1)).toBe(pitchOf(1))
})

test("an edit from elsewhere waits for the message to end, then takes effect", async ({
  page,
  context,
}) => {
  await openWithScene(page, {
    hotspots: [{}, {}, { actionType: "video" }],
    seconds: 4,
  })
  const secondTab = await context.newPage()
  await secondTab.goto("/")
  await press(secondTab, "Edit scene")
  await press(secondTab, "Spot 2")
  await press(page, "Kitchen")
  await control(page, "Spot 1").tap()
  await press(secondTab, "Delete hotspot")
  await expect
    .poll(async () => (await storedScene(page)).hotspots)
    .toHaveLength(2)
  await expect(control(page, "Spot 2")).toHaveCount(0)
  expect(await heard(page)).toEqual([pitchOf(0)])
  await expect.poll(() => sounding(page), { timeout: 1000 }).toBeNull()
  await control(page, "Spot 3").tap()
  await expect(control(page, "Close video")).toBeVisible()
})

test("a scene with nothing to play says so", async ({ page }) => {
  await playScene(page, { hotspots: 0 })
  await expect(page.getByText("This scene has nothing to play")).toBeVisible()
})
