import { control, expect, press, test } from "./support/app"
import { openWithScene } from "./support/storage"

test("a screen that fails shows a way back, and opens once it can", async ({
  page,
}) => {
  await page.route("**/formScreens-*.js", (route) => route.abort())
  await openWithScene(page)
  await press(page, "Edit scene")
  await expect(page.getByText("This screen could not be shown")).toBeVisible()
  await press(page, "Go to Scenes")
  await press(page, "Edit scene")
  await expect(control(page, "Try again")).toBeVisible()
  await page.unrouteAll()
  await press(page, "Try again")
  await expect(control(page, "Spot 1")).toBeVisible()
})
