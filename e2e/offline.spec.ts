import type { Page } from "@playwright/test"
import Fastify from "fastify"
import { readdirSync, readFileSync, statSync } from "node:fs"
import { resolve } from "node:path"
import { serveWebApp } from "../server/webApp"
import { control, expect, press, tapPhoto, test } from "./support/app"
import { heard } from "./support/hearing"
import { openWithScene } from "./support/storage"

test.use({ serviceWorkers: "allow" })
test.slow()

const builtFiles = () =>
  readdirSync("dist", { recursive: true, encoding: "utf8" })
    .filter((path) => statSync(`dist/${path}`).isFile())
    .filter((path) => !["sw.js", "metadata.json"].includes(path))

/** A server of the test's own, which it can stop or give a newer worker. */
async function startSite() {
  const server = Fastify({ forceCloseConnections: true })
  let worker = readFileSync("dist/sw.js", "utf8")
  server.get("/sw.js", (_, reply) => reply.type("text/javascript").send(worker))
  await serveWebApp(server, resolve("dist"))
  return {
    origin: await server.listen({ host: "127.0.0.1", port: 0 }),
    publishUpdate: () => (worker += "\n// A newer version."),
    stop: () => server.close(),
  }
}

const keptOffline = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, {
    timeout: 120_000,
  })

test("after one visit everything works with the server gone", async ({
  page,
}) => {
  const site = await startSite()
  await page.goto(site.origin)
  await keptOffline(page)
  await site.stop()
  // Only the worker's copies may answer, not the browser's own cache.
  const devTools = await page.context().newCDPSession(page)
  await devTools.send("Network.clearBrowserCache")

  await page.reload()
  await expect(control(page, "New scene")).toBeVisible()
  const missing = await page.evaluate(async (paths) => {
    const found = await Promise.all(
      paths.map((path) =>
        fetch(path).then(
          ({ ok }) => ok,
          () => false,
        ),
      ),
    )
    return paths.filter((_, at) => !found[at])
  }, builtFiles())
  expect(missing).toEqual([])

  const part = await page.evaluate(
    async (path) => {
      const reply = await fetch(path, { headers: { range: "bytes=10-19" } })
      return [reply.status, (await reply.blob()).size]
    },
    builtFiles().find((path) => path.endsWith(".mp4"))!,
  )
  expect(part).toEqual([206, 10])

  await press(page, "Library")
  await press(page, "Dog")
  await expect(control(page, "Exit player")).toBeVisible()
  await tapPhoto(page, 0.5, 0.5)
  await expect.poll(() => heard(page)).not.toEqual([])
})

test("an update waits until the app is closed", async ({ page, context }) => {
  const site = await startSite()
  await page.goto(site.origin)
  await keptOffline(page)
  const updateIsWaiting = (window: Page) =>
    window.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting)

  await press(page, "Library")
  site.publishUpdate()
  await page.evaluate(async () => {
    await (await navigator.serviceWorker.ready).update()
  })
  await expect.poll(() => updateIsWaiting(page), { timeout: 60_000 }).toBe(true)
  await expect(control(page, "Snack time")).toBeVisible()
  await page.reload()
  expect(await updateIsWaiting(page)).toBe(true)

  await page.close()
  await expect(async () => {
    const reopened = await context.newPage()
    await reopened.goto(site.origin)
    const waiting = await updateIsWaiting(reopened)
    await reopened.close()
    expect(waiting).toBe(false)
  }).toPass()
  await site.stop()
})

test("the browser can install the app", async ({ page }) => {
  await page.goto("/")
  const devTools = await page.context().newCDPSession(page)
  const { errors, data } = await devTools.send("Page.getAppManifest")
  expect(errors).toEqual([])
  const { display, icons } = JSON.parse(data!)
  expect(display).toBe("standalone")
  for (const { src } of icons)
    await expect(await page.request.get(src)).toBeOK()
})

for (const kept of [true, false])
  test(`install advice is ${kept ? "left out" : "given"} when the browser answers ${kept} to keeping storage`, async ({
    page,
  }) => {
    await page.addInitScript((answer) => {
      navigator.storage.persist = async () => {
        document.documentElement.dataset.asked = "yes"
        return answer
      }
    }, kept)
    await openWithScene(page)
    await expect(page.locator("html")).toHaveAttribute("data-asked", "yes")
    await expect(page.getByText("Install this app")).toHaveCount(kept ? 0 : 1)
  })

test("only files named by their content are cached for good", async ({
  request,
}) => {
  const caching = async (path: string) =>
    (await request.get(path)).headers()["cache-control"]
  expect(await caching("/")).toBe("no-cache")
  expect(await caching("/sw.js")).toBe("no-cache")
  const bundle = builtFiles().find(
    (path) => path.startsWith("_expo") && path.endsWith(".js"),
  )
  expect(await caching(`/${bundle}`)).toContain("immutable")
})
