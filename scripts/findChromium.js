const { existsSync } = require("node:fs")
const { delimiter, join } = require("node:path")
const { chromium } = require("@playwright/test")

const NAMES = ["chromium", "chromium-browser", "google-chrome"]

/** The browser for tests and benchmarks: CHROMIUM, one on the PATH, or Playwright's own. */
exports.findChromium = () =>
  process.env.CHROMIUM ??
  [
    ...NAMES.flatMap((name) =>
      process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
    ),
    chromium.executablePath(),
  ].find(existsSync)

/** A browser with a fake camera and microphone that can reach only this machine. */
exports.CHROMIUM_FLAGS = [
  "--use-fake-device-for-media-stream",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--disable-quic",
  "--no-proxy-server",
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
]
