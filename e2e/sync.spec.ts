import { control, expect, press } from "./support/app"
import { openWithScene, storedBytes, storedScene } from "./support/storage"
import { EMAIL, expectStatus, signIn, test } from "./support/sync"

async function rename(page, name) {
  await press(page, "Scenes")
  await press(page, "Edit scene")
  await press(page, "Rename")
  await page.getByRole("textbox", { name: "Scene name" }).fill(name)
  await press(page, "Save")
  await press(page, "Done")
}

async function choose(page, option) {
  await expectStatus(page, /your choice/)
  await press(page, "Choose")
  await press(page, option)
  await expectStatus(page, /^Synced/)
}

async function openSynced(page, server, options?) {
  await openWithScene(page, options)
  await signIn(page, server)
  await expectStatus(page, /^Synced/)
}

async function joinEmpty(page, server) {
  await page.goto("/")
  await signIn(page, server)
  await expectStatus(page, /^Synced/)
}

const sceneOf = async (page) => (await storedScene(page))?.scene

test("check 11: an offline edit is pending, then synced on reconnect", async ({
  page,
  context,
  server,
}) => {
  await openSynced(page, server)
  await context.setOffline(true)
  await rename(page, "Garden")
  await expectStatus(page, /Waiting to sync/)
  expect(await sceneOf(page)).toMatchObject({
    name: "Garden",
    syncState: "pending",
  })
  await context.setOffline(false)
  await expectStatus(page, /^Synced/)
  expect((await sceneOf(page)).syncState).toBe("synced")
})

test("a second device gets the photo, recordings and videos", async ({
  page,
  other,
  server,
}) => {
  await openSynced(page, server, { hotspots: [{}, { actionType: "video" }] })
  await joinEmpty(other, server)
  const document = await storedScene(page)
  expect(await storedScene(other)).toEqual(document)
  for (const { localUri } of document.media)
    expect(
      (await storedBytes(other, localUri)).equals(
        await storedBytes(page, localUri),
      ),
    ).toBe(true)
})

test("signing in and out replaces no guest work without asking", async ({
  page,
  other,
  server,
}) => {
  await openSynced(other, server)
  await openWithScene(page, { name: "Guest work" })
  await signIn(page, server, "wrong")
  await expect(page.getByText("The email or password is wrong")).toBeVisible()
  await signIn(page, server)
  await press(page, "Choose")
  await expect(page.getByRole("dialog")).toContainText(/Guest work.*Kitchen/)
  await press(page, "Not now")
  await press(page, "Sign out")
  expect((await sceneOf(page)).name).toBe("Guest work")
  await signIn(page, server)
  await choose(page, "Keep the account's")
  expect((await sceneOf(page)).name).toBe("Kitchen")
})

test("offline edits are sent after a restart", async ({
  page,
  other,
  server,
}) => {
  await openSynced(page, server)
  await server.stop("SIGKILL")
  await rename(page, "Garden")
  await page.reload()
  await expectStatus(page, /Waiting to sync/)
  await server.start()
  await page.reload()
  await expectStatus(page, /^Synced/)
  await joinEmpty(other, server)
  expect((await sceneOf(other)).name).toBe("Garden")
})

test("a delete on one device removes nothing on another unasked", async ({
  page,
  other,
  server,
}) => {
  await openSynced(page, server, { settings: { browseView: "flipbook" } })
  await joinEmpty(other, server)
  await press(page, "Scenes")
  await press(page, "Delete scene")
  await press(page, "Delete")
  await expectStatus(page, /^Synced. There is no scene/)
  await other.reload()
  await choose(other, "Keep and upload it")
  await page.reload()
  await expect(control(page, "Kitchen")).toBeVisible()
})

test("a refusal offers Retry, and a 401 keeps the scene", async ({
  page,
  server,
}) => {
  await openWithScene(page)
  await page.route("**/scenes/*", (route) =>
    route.fulfill({
      status: 400,
      headers: { "access-control-allow-origin": "*" },
    }),
  )
  await signIn(page, server)
  await expectStatus(page, /^Not synced/)
  expect((await sceneOf(page)).syncState).toBe("error")
  await page.unrouteAll()
  await press(page, "Retry")
  await expectStatus(page, /^Synced/)
  server.account("password", EMAIL, "a new password")
  await page.reload()
  await expectStatus(page, /Sign in again/)
  expect((await sceneOf(page)).name).toBe("Kitchen")
})

test("a server that fails is tried again, less and less often, until it works", async ({
  page,
  server,
}) => {
  await openWithScene(page)
  let tries = 0
  await page.route("**/scenes", (route) => {
    tries++
    return route.fulfill({
      status: 503,
      headers: { "access-control-allow-origin": "*" },
    })
  })
  await page.clock.install()
  await signIn(page, server)
  await expectStatus(page, /Waiting to sync/)
  for (let second = 0; second < 40; second++) await page.clock.runFor(1000)
  expect(tries).toBeGreaterThan(1)
  expect(tries).toBeLessThan(9)
  expect((await sceneOf(page)).syncState).toBe("pending")
  await page.unrouteAll()
  await page.clock.runFor(30_000)
  await expectStatus(page, /^Synced/)
})

test("two tabs of one browser sync an edit without a conflict", async ({
  page,
  context,
  other,
  server,
}) => {
  await openSynced(page, server)
  const secondTab = await context.newPage()
  await secondTab.goto("/")
  await expectStatus(secondTab, /^Synced/)
  await rename(page, "Garden")
  await rename(secondTab, "Park")
  for (const tab of [page, secondTab]) await expectStatus(tab, /^Synced/)
  await joinEmpty(other, server)
  expect((await sceneOf(other)).name).toBe("Park")
})
