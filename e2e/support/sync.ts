import { PASSWORD, realServer } from "../../tests/support/syncServer"
import { test as base, expect, press } from "./app"

export const EMAIL = "ana@example.org"

export const test = base.extend({
  server: async ({ baseURL: _ }, run) => {
    const server = realServer()
    server.account("add", EMAIL)
    await server.start()
    await run(server)
    await server.dispose()
  },
  /** A second browser profile. */
  other: async ({ browser }, run) => {
    const context = await browser.newContext()
    await run(await context.newPage())
    await context.close()
  },
})

export async function signIn(page, { address }, password = PASSWORD) {
  await press(page, "Settings")
  await page.getByLabel("Server address").fill(address)
  await page.getByLabel("Email").fill(EMAIL)
  await page.getByLabel("Password").fill(password)
  await press(page, "Sign in")
}

export async function expectStatus(page, words) {
  await press(page, "Settings")
  await expect(page.getByTestId("sync-status")).toHaveText(words)
}
