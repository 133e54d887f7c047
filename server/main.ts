import { existsSync } from "node:fs"
import { resolve } from "node:path"
import { readEnvironment } from "./environment"
import { createSyncServer } from "./syncServer"
import { serveWebApp } from "./webApp"

/** How long requests in progress get to finish. The app repeats any that do not. */
const CLOSING_GRACE_MS = 5000

async function main() {
  const { host, port, ...options } = readEnvironment()
  // The database names children and their families.
  process.umask(0o077)
  const server = await createSyncServer({ ...options, logger: true })
  const webApp = resolve(__dirname, "../dist")
  if (existsSync(webApp)) await serveWebApp(server, webApp)
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => {
      setTimeout(
        () => server.server.closeAllConnections(),
        CLOSING_GRACE_MS,
      ).unref()
      void server.close()
    })
  await server.listen({ host, port })
}

main().catch((error: Error) => {
  console.error(error.message)
  process.exit(1)
})
