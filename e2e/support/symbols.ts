import type { Page } from "@playwright/test"

/** From a fresh install to the sheet of a new hotspot. */
export async function startHotspot(page: Page) {
  const press = (name: string) =>
    page.getByRole("button", { name, exact: true }).click()
  await page.goto("/")
  const picking = page.waitForEvent("filechooser")
  await press("Photo Library")
  await (await picking).setFiles("assets/library/playroom/picture.jpg")
  await press("Create scene")
  await press("Add hotspot")
}

export async function openChooser(page: Page) {
  await page.getByRole("button", { name: "Choose symbol" }).click()
  await page.getByTestId("symbol-result").first().locator("svg").waitFor()
}
