import { pitchOf } from "../tests/support/scenes"
import { control, expect, press, test } from "./support/app"
import { heard, sounding } from "./support/hearing"
import { expectHighlight, playScene } from "./support/player"
import { openWithScene, storedRecord } from "./support/storage"

const TWO_SWITCH = { accessMode: "twoSwitch" }
const INTERVAL = 1500
const expectHeard = (page, ...spots) =>
  expect.poll(() => heard(page)).toEqual(spots.map(pitchOf))

async function setHidden(page, hidden) {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, "visibilityState", {
        value,
        configurable: true,
      })
      document.dispatchEvent(new Event("visibilitychange"))
    },
    hidden ? "hidden" : "visible",
  )
}

/** Opens the Player on the first stop, with a clock that moves only by `page.clock.runFor`. */
async function scanByHand(page, accessMode, options = {}) {
  await page.clock.install()
  await playScene(page, { ...options, settings: { accessMode } })
  await setHidden(page, true)
  await page.clock.pauseAt(Date.now() + 60_000)
  await setHidden(page, false)
  await expectHighlight(page, "Spot 1")
}

test("check 8: switch 1 three times returns to the first hotspot, and switch 2 speaks it", async ({
  page,
}) => {
  await openWithScene(page)
  await press(page, "Settings")
  await press(page, "Two-switch step scan")
  await press(page, "Scenes")
  await press(page, "Kitchen")
  await expectHighlight(page, "Spot 1")
  for (const label of ["Spot 2", "Spot 3", "Spot 1"]) {
    await page.keyboard.press("Space")
    await expectHighlight(page, label)
  }
  await page.keyboard.press("a")
  await page.keyboard.press("Enter")
  await expectHeard(page, 0)
})

test("check 9: a tap on a blank area runs the highlighted hotspot", async ({
  page,
}) => {
  await scanByHand(page, "touchAnywhere", { seconds: 3 })
  await page.clock.runFor(INTERVAL)
  await expectHighlight(page, "Spot 2")
  await page.touchscreen.tap(195, 800)
  await page.clock.resume()
  await expectHeard(page, 1)
})

test("a held switch steps once", async ({ page }) => {
  await playScene(page, { hotspots: 5, settings: TWO_SWITCH })
  for (let repeat = 0; repeat < 3; repeat++) await page.keyboard.down("Space")
  await page
    .locator("body")
    .dispatchEvent("keydown", { code: "Space", key: " " })
  await page.keyboard.up("Space")
  await page.keyboard.press("Enter")
  await expectHeard(page, 1)
})

test("the stop at switch-down speaks, and scanning holds until it ends", async ({
  page,
}) => {
  await scanByHand(page, "oneSwitch", { seconds: 4 })
  await page.clock.runFor(INTERVAL * 2 - 10)
  await page.keyboard.down("Space")
  await page.clock.runFor(INTERVAL + 20)
  await page.keyboard.up("Space")
  await expectHighlight(page, "Spot 2")
  await expectHeard(page, 1)
  await expectHighlight(page, "Spot 1")
})

test("scanning pauses after three passes, and the waking press says nothing", async ({
  page,
}) => {
  await scanByHand(page, "oneSwitch")
  const paused = page.getByText("Paused")
  await page.clock.runFor(INTERVAL * 9 - 10)
  await expectHighlight(page, "Spot 3")
  await page.clock.runFor(20)
  await expect(paused).toBeVisible()
  await page.keyboard.press("Enter")
  await expect(paused).toBeHidden()
  await page.clock.runFor(INTERVAL)
  await expectHighlight(page, "Spot 2")
  await expectHeard(page)
})

test("a switch reaches Back", async ({ page }) => {
  await playScene(page, {
    hotspots: [{ actionType: "link", targetSceneId: "dog" }],
    settings: TWO_SWITCH,
  })
  for (const [key, label] of [
    ["Enter", "Dog"],
    ["Space", "Back"],
    ["Enter", "Spot 1"],
  ]) {
    await page.keyboard.press(key)
    await expectHighlight(page, label)
  }
})

test("the auditory cue is the start of the recording", async ({ page }) => {
  await playScene(page, {
    seconds: 30,
    settings: { ...TWO_SWITCH, auditoryCue: true },
  })
  await expectHeard(page, 0)
  await page.keyboard.press("Space")
  await expectHeard(page, 0, 1)
  await expect.poll(() => sounding(page)).toBeNull()
})

test("the background stops the sound, and switches work on return", async ({
  page,
}) => {
  await playScene(page, { seconds: 30, settings: TWO_SWITCH })
  await page.keyboard.press("Enter")
  await expectHeard(page, 0)
  await setHidden(page, true)
  await expect.poll(() => sounding(page)).toBeNull()
  await setHidden(page, false)
  await page.keyboard.press("Space")
  await expectHighlight(page, "Spot 2")
})

test("the key test learns two-character codes", async ({ page }) => {
  await openWithScene(page, { settings: TWO_SWITCH })
  await press(page, "Settings")
  for (const [number, code] of [
    [1, "~1"],
    [2, "~3"],
  ]) {
    await press(page, `Test switch ${number}`)
    await expect(page.getByText(`Press switch ${number}…`)).toBeVisible()
    await page.keyboard.type(code)
    await expect(page.getByText(`Switch ${number} sent ${code}.`)).toBeVisible()
  }
  await press(page, "Scenes")
  await press(page, "Kitchen")
  await expectHighlight(page, "Spot 1")
  await page.keyboard.type("1 ~1~2~3~4")
  await expectHeard(page, 1)
})

test("settings persist", async ({ page }) => {
  await openWithScene(page)
  await press(page, "Settings")
  const chosen = [
    "Touch anywhere",
    "Act on release",
    "Green",
    "Auditory cue",
    "Hotspot outlines",
    "Grid",
  ]
  for (const name of [
    ...chosen,
    "Scan interval: longer",
    "Ignore repeat presses: longer",
  ])
    await press(page, name)
  await page.reload()
  await press(page, "Settings")
  for (const name of chosen) await expect(control(page, name)).toBeChecked()
  expect(await storedRecord(page, "settings")).toMatchObject({
    scanIntervalMs: 1750,
    repeatFilterMs: 250,
  })
})

test("Tab and Enter from an unmapped switch say nothing", async ({ page }) => {
  await playScene(page, { settings: { ...TWO_SWITCH, switch2Key: "Digit3" } })
  for (const key of ["Tab", "Tab", "Enter"]) await page.keyboard.press(key)
  await expect(page.getByTestId("hotspot-pulse")).toHaveCount(0)
  await page.keyboard.press("3")
  await expectHeard(page, 0)
})
