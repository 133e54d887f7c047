import { serveWebApp } from "@/server/webApp"
import Fastify from "fastify"
import { resolve } from "node:path"

// The browser keeps scenes by address, so a busy port is reported, not changed.
const port = Number(process.env.PORT ?? 8081)

async function serve() {
  const server = Fastify()
  await serveWebApp(server, resolve("dist"))
  const address = await server.listen({ host: "127.0.0.1", port })
  console.log(`Visual Scenes is ready at ${address}`)
}

serve().catch((error: Error) => {
  console.error(`${error.message}\nSet PORT to serve on another port.`)
  process.exitCode = 1
})
