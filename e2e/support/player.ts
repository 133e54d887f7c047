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

/** Presses the named stops, each as soon as it is there, for a number of rounds. */
export const activateInTurn = (page: Page, names: string[], rounds: number) =>
  page.evaluate(`(async () => {
    const find = (name) => document.querySelector("[data-testid=player-surface] [aria-label='" + name + "']")
    for (let round = 0; round < ${rounds}; round++)
      for (const name of ${JSON.stringify(names)}) {
        do await new Promise((resolve) => setTimeout(resolve))
        while (!find(name))
        find(name).click()
      }
  })()`)

/** What the page keeps alive. The heap's size would also count the engine's compiled code. */
export async function liveCounts(page: Page) {
  const devTools = await page.context().newCDPSession(page)
  await devTools.send("HeapProfiler.collectGarbage")
  const { nodes, jsEventListeners } = await devTools.send(
    "Memory.getDOMCounters",
  )
  const { result: prototype } = await devTools.send("Runtime.evaluate", {
    expression: "Object.prototype",
  })
  const { objects } = await devTools.send("Runtime.queryObjects", {
    prototypeObjectId: prototype.objectId!,
  })
  const { result: count } = await devTools.send("Runtime.callFunctionOn", {
    objectId: objects.objectId,
    functionDeclaration: "function () { return this.length }",
  })
  await devTools.detach()
  return {
    objects: count.value as number,
    elements: nodes,
    listeners: jsEventListeners,
  }
}
