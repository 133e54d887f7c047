import { execFileSync, spawn } from "node:child_process"
import { once } from "node:events"
import { cpSync, mkdirSync, symlinkSync } from "node:fs"
import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { dirname, join, resolve } from "node:path"
import { createInterface } from "node:readline"
import { bin, dependencies, files } from "../package.json"
import { PASSWORD } from "../tests/support/syncServer"
import { test } from "./support/app"
import { EMAIL, expectStatus, signIn } from "./support/sync"

/** What an install leaves: the listed files, and no development dependency. */
function install(folder) {
  for (const path of [...files, "package.json"])
    cpSync(path, join(folder, path), { recursive: true })
  for (const name of Object.keys(dependencies)) {
    const link = join(folder, "node_modules", name)
    mkdirSync(dirname(link), { recursive: true })
    symlinkSync(resolve("node_modules", name), link, "junction")
  }
}

test("outside the checkout, the package's one command serves the app and its sync API", async ({
  page,
}) => {
  const cwd = await mkdtemp(join(tmpdir(), "package-"))
  install(join(cwd, "package"))
  const command = join(cwd, "package", bin["visual-scenes"])
  const options = { cwd, env: { PORT: "0" } }
  execFileSync(process.execPath, [command, "account", "add", EMAIL], {
    ...options,
    input: PASSWORD,
  })
  const server = spawn(process.execPath, [command], options)
  const stopped = once(server, "exit")
  try {
    const [line] = await once(createInterface(server.stdout), "line")
    const [address] = /http:[^"]+/.exec(line)
    await page.goto(address)
    await signIn(page, { address })
    await expectStatus(page, /^Synced/)
  } finally {
    server.kill()
    await stopped
    await rm(cwd, { recursive: true })
  }
})
