import { control, expect, fingers, press, test } from "./support/app"
import { centreOf, playScene } from "./support/player"
import { openWithScene } from "./support/storage"

const photo = (page) => page.getByTestId("scene-photo")

test("pinching, dragging, Back and a reload leave the scene where it is", async ({
  page,
}) => {
  await playScene(page)
  const before = await photo(page).boundingBox()
  const send = await fingers(page)
  await send("touchStart", { x: 180, y: 450 }, { x: 210, y: 450 })
  for (const by of [30, 60, 120])
    await send(
      "touchMove",
      { x: 180 - by, y: 450 - by },
      { x: 210 + by, y: 450 + by },
    )
  await send("touchEnd")
  await page.mouse.wheel(0, 400)
  expect(await page.evaluate(() => visualViewport.scale)).toBe(1)
  expect(await photo(page).boundingBox()).toEqual(before)

  for (let presses = 0; presses < 6; presses++) {
    await page.evaluate(
      () =>
        new Promise((resolve) => {
          addEventListener(
            "popstate",
            () => history.state?.backGuard === 3 && resolve(),
          )
          history.back()
        }),
    )
  }
  await expect(photo(page)).toBeVisible()
  await page.reload()
  await expect(photo(page)).toBeVisible()
  await expect(control(page, "Settings")).toBeHidden()
})

test("only three whole seconds in the corner exit", async ({ page }) => {
  await page.clock.install()
  await playScene(page)
  await expect(page.getByText("hold the top right corner")).toBeVisible()
  const corner = await centreOf(control(page, "Exit player"))
  const send = await fingers(page)
  const progress = page.getByRole("progressbar")
  await page.clock.pauseAt(Date.now() + 60_000)
  async function holdFor(ms) {
    await send("touchStart", corner)
    await expect(progress).toBeAttached()
    await page.clock.runFor(ms)
  }

  await holdFor(2900)
  await send("touchEnd")
  await expect(progress).not.toBeAttached()
  await holdFor(1000)
  await send("touchMove", { x: 100, y: 400 })
  await page.clock.runFor(100)
  await expect(progress).not.toBeAttached()
  await page.clock.runFor(5000)
  await send("touchEnd")
  await expect(photo(page)).toBeVisible()

  await holdFor(3100)
  await page.clock.resume()
  await expect(control(page, "Settings")).toBeVisible()
})

test("a click on the corner does not exit, and holding Escape does", async ({
  page,
}) => {
  await playScene(page)
  await control(page, "Exit player").click()
  for (const key of ["Space", "Enter", "Escape"]) await page.keyboard.press(key)
  await expect(page.getByRole("progressbar")).not.toBeAttached()
  await expect(photo(page)).toBeVisible()
  await page.keyboard.down("Escape")
  await expect(control(page, "Settings")).toBeVisible()
})

test("once the Player is left, browser Back is the builder's again", async ({
  page,
}) => {
  await playScene(page)
  await control(page, "Exit player").dispatchEvent("click")
  await page.waitForFunction(() => !history.state?.backGuard)
  await press(page, "Kitchen")
  await page.waitForFunction(() => history.state?.backGuard === 3)
  await control(page, "Exit player").dispatchEvent("click")
  await page.waitForFunction(() => !history.state?.backGuard)
  await page.goBack()
  await expect(page).toHaveURL(/icon-192/)
})

test("the screen stays awake in the Player, and only there", async ({
  page,
}) => {
  // A headless browser has no screen, and refuses the real request.
  await page.addInitScript(() => {
    window.wakeLocks = 0
    navigator.wakeLock.request = async () => {
      window.wakeLocks++
      return { release: async () => void window.wakeLocks-- }
    }
  })
  await playScene(page)
  await expect.poll(() => page.evaluate("wakeLocks")).toBe(1)
  await control(page, "Exit player").dispatchEvent("click")
  await expect.poll(() => page.evaluate("wakeLocks")).toBe(0)
})

test("the finger that opened the lock presses nothing as it lifts", async ({
  page,
}) => {
  await openWithScene(page)
  await press(page, "Edit scene")
  const overDone = await centreOf(control(page, "Done"))
  await press(page, "Preview")
  await expect(control(page, "Exit player")).toBeVisible()
  await page.evaluate(() =>
    addEventListener("click", () => (window.clicked = true), true),
  )
  const send = await fingers(page)
  await send("touchStart", overDone)
  await expect(control(page, "Done")).toBeVisible()
  await send("touchEnd")
  await control(page, "Rename").press("F2")
  expect(await page.evaluate("window.clicked")).toBeUndefined()
})

test("a hand that rests across the corner does not exit", async ({ page }) => {
  await page.clock.install()
  await playScene(page)
  const corner = await centreOf(control(page, "Exit player"))
  const palm = { x: 300, y: 120 }
  const send = await fingers(page)
  for (const [first, second] of [
    [corner, palm],
    [palm, corner],
  ]) {
    await send("touchStart", first)
    await send("touchStart", first, second)
    await expect(page.getByRole("progressbar")).not.toBeAttached()
    await page.clock.runFor(4000)
    await send("touchEnd")
    await expect(control(page, "Exit player")).toBeVisible()
  }
})

test("a reload stays in the Player, wherever another tab has been", async ({
  page,
  context,
}) => {
  await openWithScene(page)
  const secondTab = await context.newPage()
  await secondTab.goto("/")
  await press(page, "Kitchen")
  await expect(photo(page)).toBeVisible()
  await press(secondTab, "Edit scene")
  await press(secondTab, "Done")
  await page.reload()
  await expect(control(page, "Exit player")).toBeVisible()
})
