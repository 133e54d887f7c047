import { control, expect, press, test } from "./support/app"
import { storedScene } from "./support/storage"
import { openChooser, startHotspot } from "./support/symbols"

const results = (page) => page.getByTestId("symbol-result")
const search = (page) => page.getByLabel("Search symbols")

test("check 7: searching for cup finds cups, and the chosen one shows in the hotspot", async ({
  page,
}) => {
  await startHotspot(page)
  await press(page, "Symbol only")
  await openChooser(page)
  await search(page).pressSequentially("cup")
  await expect(results(page).nth(0)).toHaveAccessibleName("cup")
  await expect(results(page).nth(1)).toHaveAccessibleName("sippy cup")
  await results(page).nth(1).click()
  await press(page, "Save")
  await expect
    .poll(async () => (await storedScene(page)).hotspots[0]?.symbolId)
    .toBe("core:sippy-cup")

  await press(page, "Preview")
  await expect(control(page, "Exit player")).toBeAttached()
  const shown = page.getByTestId("symbol-image").filter({ visible: true })
  await expect(shown.locator("path").first()).toBeAttached()
  const symbol = await shown.boundingBox()
  const hotspot = await control(page, "Hotspot 1").boundingBox()
  expect(symbol.x).toBeGreaterThanOrEqual(hotspot.x)
  expect(symbol.y).toBeGreaterThanOrEqual(hotspot.y)
  expect(symbol.x + symbol.width).toBeLessThanOrEqual(hotspot.x + hotspot.width)
  expect(symbol.y + symbol.height).toBeLessThanOrEqual(
    hotspot.y + hotspot.height,
  )
})

test("start-up reads no symbol file", async ({ page }) => {
  await page.goto("/")
  await expect(control(page, "Photo Library")).toBeVisible()
  const read = await page.evaluate(() =>
    performance.getEntriesByType("resource").map(({ name }) => name),
  )
  expect(read.filter((url) => url.includes("symbols/generated"))).toEqual([])
})

test.describe("the picker", () => {
  test.beforeEach(async ({ page }) => {
    await startHotspot(page)
    await openChooser(page)
  })

  test("opens on core words for a prefilled label", async ({ page }) => {
    await expect(control(page, "Core words")).toBeChecked()
    await expect(results(page).first()).toHaveAccessibleName("more")
  })

  test("leads from no results to a category", async ({ page }) => {
    await search(page).fill("zzqx")
    await expect(page.getByText("No symbols for “zzqx”")).toBeVisible()
    await press(page, "Animals")
    await expect(search(page)).toHaveValue("")
    await expect(control(page, "dog").first()).toBeVisible()
  })

  test("works by keyboard beyond the first screen", async ({ page }) => {
    await results(page).first().focus()
    const visited = new Set()
    for (let step = 0; step < 60; step++) {
      await page.keyboard.press(step < 50 ? "Tab" : "ArrowDown")
      const position = step < 50 ? step + 1 : 50 + (step - 49) * 4
      const tile = results(page).and(page.locator(":focus"))
      await expect(tile).toHaveId(String(position))
      visited.add(await tile.getAttribute("aria-label"))
    }
    expect(visited.size).toBe(60)
    await page.keyboard.press("Enter")
    await expect(search(page)).toBeHidden()
  })

  test("removes a symbol again", async ({ page }) => {
    await expect(control(page, "Remove symbol")).toBeHidden()
    await press(page, "more")
    await openChooser(page)
    await expect(control(page, "more")).toHaveAttribute("aria-current", "true")
    await press(page, "Remove symbol")
    await expect(page.getByTestId("symbol-image")).toHaveCount(0)
  })
})
