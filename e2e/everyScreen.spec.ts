import { AxeBuilder } from "@axe-core/playwright"
import { expect } from "./support/app"
import { test } from "./support/sync"
import { tour } from "./support/tour"

test.slow()

async function seriousFaults(page) {
  // Every screen here is in one frame, and this mode spares a new tab for each look.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze()
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html)}`)
}

for (const colorScheme of ["light", "dark"])
  test(`axe finds nothing serious on any screen in ${colorScheme} mode`, async ({
    page,
    server,
  }) => {
    await page.emulateMedia({ colorScheme })
    await tour(page, server, async (screen) =>
      expect.soft(await seriousFaults(page), screen).toEqual([]),
    )
  })

test.describe("with the offline worker", () => {
  test.use({ serviceWorkers: "allow" })

  test("the app contacts no host but its own, and the sync server once it is entered", async ({
    page,
    context,
    server,
    baseURL,
  }) => {
    const origins = new Set()
    const note = (url) =>
      url.startsWith("data:") || origins.add(new URL(url).origin)
    context.on("request", (request) => note(request.url()))
    page.on("websocket", (socket) => note(socket.url()))

    let entered = false
    await tour(page, server, (screen) => {
      entered ||= screen.startsWith("Sign-in")
      expect([...origins], screen).toEqual(
        entered ? [baseURL, server.address] : [baseURL],
      )
    })
  })
})
