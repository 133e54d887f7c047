import { test as base, expect, type Page } from "@playwright/test"
import { listenToOutput } from "./hearing"

/** Every test hears the app's audio output, and fails on an uncaught error. */
export const test = base.extend({
  context: async ({ context }, run) => {
    const errors: unknown[] = []
    context.on("weberror", (error) => errors.push(error.error().stack))
    await context.addInitScript(listenToOutput)
    await run(context)
    expect(errors).toEqual([])
  },
})
export { expect }

/** A button, option or tab, by its accessible name. */
export const control = (page: Page, name: string) =>
  (["radio", "tab", "switch"] as const).reduce(
    (found, role) => found.or(page.getByRole(role, { name, exact: true })),
    page.getByRole("button", { name, exact: true }),
  )

export const press = (page: Page, name: string) => control(page, name).click()

/** The place on screen of a point given as fractions of the photo. */
export async function onPhoto(page: Page, x: number, y: number) {
  const box = await page
    .getByTestId("scene-photo")
    .filter({ visible: true })
    .boundingBox()
  if (!box) throw new Error("No scene photo is showing")
  return { x: box.x + x * box.width, y: box.y + y * box.height }
}

export async function tapPhoto(page: Page, x: number, y: number) {
  const point = await onPhoto(page, x, y)
  await page.touchscreen.tap(point.x, point.y)
}

/** Raw fingers: `send("touchStart", point, …)`, then "touchMove" and "touchEnd". */
export async function fingers(page: Page) {
  const session = await page.context().newCDPSession(page)
  return (
    type: "touchStart" | "touchMove" | "touchEnd" | "touchCancel",
    ...points: { x: number; y: number }[]
  ) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map((point, id) => ({ id, ...point })),
    })
}
