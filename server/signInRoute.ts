import { credentialsSchema } from "@/core/syncProtocol"
import rateLimit from "@fastify/rate-limit"
import type { FastifyInstance } from "fastify"
import { object, string } from "yup"
import { logIn } from "./accounts"
import type { Database } from "./database"
import { Rejection } from "./rejection"

/** Checked first, since trimming anything but text throws. */
const typedSchema = object({ email: string(), password: string() })

const TRIES_PER_MINUTE = { email: 10, address: 300 }

export async function signInRoute(
  server: FastifyInstance,
  { db }: { db: Database },
) {
  await server.register(rateLimit, { global: false })
  const limits = [
    // Generous, since a whole school may share one address.
    server.createRateLimit({
      max: TRIES_PER_MINUTE.address,
      timeWindow: 60_000,
    }),
    server.createRateLimit({
      max: TRIES_PER_MINUTE.email,
      timeWindow: 60_000,
      keyGenerator: ({ body }) => credentialsSchema.cast(body).email,
    }),
  ]
  server.post("/auth/login", { bodyLimit: 8192 }, async (request, reply) => {
    typedSchema.validateSync(request.body, { strict: true })
    const credentials = await credentialsSchema.validate(request.body)
    for (const limit of limits) {
      const usage = await limit(request)
      if (usage.isAllowed || !usage.isExceeded) continue
      reply.header("retry-after", usage.ttlInSeconds)
      throw new Rejection(
        429,
        "too_many_tries",
        "Too many tries. Wait a minute, then sign in again",
      )
    }
    return logIn(db, credentials)
  })
}
