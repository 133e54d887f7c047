import { AxeBuilder } from "@axe-core/playwright"
import { test as base, expect } from "@playwright/test"
import { listenToOutput } from "./hearing"

export const PHONE = { width: 390, height: 844 }
export const TABLET = { width: 1180, height: 820 }

/** Every test hears the app's audio output, and fails on an uncaught error. */
export const test = base.extend({
  context: async ({ context }, run) => {
    const errors = []
    context.on("weberror", (error) => errors.push(error.error().stack))
    await context.addInitScript(listenToOutput)
    await run(context)
    expect(errors).toEqual([])
  },
})
export { expect }

/** A button, option or tab, by its accessible name. */
export const control = (page, name) =>
  ["radio", "tab", "switch"].reduce(
    (found, role) => found.or(page.getByRole(role, { name, exact: true })),
    page.getByRole("button", { name, exact: true }),
  )

export const press = (page, name) => control(page, name).click()

/** The place on screen of a point given as fractions of the photo. */
export async function onPhoto(page, x, y) {
  const box = await page
    .getByTestId("scene-photo")
    .filter({ visible: true })
    .boundingBox()
  return { x: box.x + x * box.width, y: box.y + y * box.height }
}

export async function tapPhoto(page, x, y) {
  const point = await onPhoto(page, x, y)
  await page.touchscreen.tap(point.x, point.y)
}

/** Raw fingers: `send("touchStart", point, …)`, then "touchMove" and "touchEnd". */
export async function fingers(page) {
  const session = await page.context().newCDPSession(page)
  return (type, ...points) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map((point, id) => ({ id, ...point })),
    })
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze()
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html)}`)
  expect(serious).toEqual([])
}
