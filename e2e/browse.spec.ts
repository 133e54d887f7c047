import { control, expect, press, test } from "./support/app"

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
