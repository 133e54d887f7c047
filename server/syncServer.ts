import cors from "@fastify/cors"
import Fastify from "fastify"
import { accountRoutes } from "./accountRoutes"
import { sweepTokens } from "./accounts"
import { openStorage } from "./database"
import { dropUnfinishedUploads, sweepMedia } from "./media"
import { answerError, notFound } from "./rejection"
import { signInRoute } from "./signInRoute"

const SWEEP_EVERY_MS = 60 * 60 * 1000

interface Options {
  dataDir: string
  quotaBytes: number
  logger?: boolean
}

export async function createSyncServer({
  dataDir,
  quotaBytes,
  logger,
}: Options) {
  const storage = await openStorage(dataDir)
  const { db } = storage
  const server = Fastify({
    logger,
    bodyLimit: 256 * 1024,
    // Frees the reservation of an upload that has stalled.
    connectionTimeout: 60_000,
    trustProxy: "loopback",
  })
  const sweep = () =>
    Promise.all([sweepMedia(storage), sweepTokens(db)]).catch((error) =>
      server.log.error(error),
    )
  await dropUnfinishedUploads(db)
  await sweep()
  const timer = setInterval(sweep, SWEEP_EVERY_MS).unref()
  server.addHook("onClose", async () => {
    clearInterval(timer)
    await db.destroy()
  })

  server.setErrorHandler(answerError)
  server.setNotFoundHandler(() => {
    throw notFound()
  })
  // Any origin is safe: there are no cookies, so a page gets nothing without a token.
  await server.register(cors, {
    methods: ["GET", "POST", "PUT", "DELETE"],
    maxAge: 3600,
  })
  server.get("/health", async () => {
    await db.selectFrom("accounts").select("id").limit(1).execute()
    return { status: "ok" }
  })
  await server.register(signInRoute, { db })
  await server.register(accountRoutes, { storage, quotaBytes })
  return server
}
