import serveStatic from "@fastify/static"
import type { FastifyInstance } from "fastify"
import { basename } from "node:path"

/** The bundler puts a hash of the content in these names, so they never change. */
export const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/

/** Serves the built web app from `folder`. */
export async function serveWebApp(server: FastifyInstance, folder: string) {
  await server.register(serveStatic, {
    root: folder,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        "cache-control",
        HASHED_NAME.test(basename(path)) ?
          "public, max-age=31536000, immutable"
        : "no-cache",
      )
    },
  })
}
