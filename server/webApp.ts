import serveStatic from "@fastify/static"
import type { FastifyInstance } from "fastify"

/** Serves the built web app from `folder`. */
export async function serveWebApp(server: FastifyInstance, folder: string) {
  await server.register(serveStatic, { root: folder })
}
