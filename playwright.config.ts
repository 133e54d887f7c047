import { defineConfig } from "@playwright/test"
import { CHROMIUM_FLAGS, findChromium } from "./scripts/findChromium"

const port = process.env.E2E_PORT ?? "8791"
const origin = `http://127.0.0.1:${port}`

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  forbidOnly: !!process.env.CI,
  reporter: "list",
  use: {
    baseURL: origin,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Keeping the whole app offline would slow every test; the few about it opt in.
    serviceWorkers: "block",
    permissions: ["camera", "microphone"],
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS },
  },
  webServer: {
    command: "npx tsx scripts/serve.ts",
    env: { PORT: port },
    url: origin,
  },
})
