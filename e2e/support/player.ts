import type { Locator, Page } from "@playwright/test"
import { expect, press } from "./app"
import { openWithScene } from "./storage"

/** Opens the fixture scene in the Player; `sceneFixture` explains the options. */
export async function playScene(page: Page, options = {}) {
  const document = await openWithScene(page, options)
  await press(page, document.scene.name)
  await expect(page.getByTestId("scene-photo")).toBeVisible()
  return document
}

export async function centreOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!
  return { x: x + width / 2, y: y + height / 2 }
}

export const expectHighlight = (page: Page, label: string) =>
  expect(page.getByTestId("scan-highlight")).toHaveAttribute(
    "aria-label",
    label,
  )
