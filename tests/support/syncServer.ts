import { spawn, spawnSync } from "node:child_process"
import { once } from "node:events"
import { existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { createInterface } from "node:readline"

export const PASSWORD = "correct horse"

/** The real server and account command, as child processes over a temporary folder. */
export function realServer(settings = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), "sync-test-"))
  const env = {
    ...process.env,
    DATA_DIR: dataDir,
    HOST: "127.0.0.1",
    PORT: "0",
    ...settings,
  }
  let child
  const server = {
    dataDir,
    address: "",
    log: "",
    pid: () => child.pid,
    account: (command, email, input = PASSWORD) =>
      spawnSync(
        process.execPath,
        ["--import", "tsx", "server/account.ts", command, email],
        { env, input, encoding: "utf8" },
      ),
    /** After a stop, it comes back at the same address. */
    start: () =>
      new Promise((resolve, reject) => {
        child = spawn(process.execPath, ["--import", "tsx", "server/main.ts"], {
          env,
          stdio: ["ignore", "pipe", "inherit"],
        })
        child.on("exit", () => reject(new Error("The server stopped")))
        createInterface(child.stdout).on("line", (line) => {
          server.log += line
          const [, address, port] =
            /listening at (http:[^"]+:(\d+))/.exec(line) ?? []
          if (!address) return
          env.PORT = port
          resolve((server.address = address))
        })
      }),
    async stop(signal = "SIGTERM") {
      if (!child?.kill(signal)) return null
      const [code] = await once(child, "exit")
      return code
    },
    filesOf(userId) {
      const folder = join(dataDir, "media", userId)
      return existsSync(folder) ? readdirSync(folder) : []
    },
    async dispose() {
      await server.stop("SIGKILL")
      rmSync(dataDir, { recursive: true, force: true })
    },
  }
  return server
}
