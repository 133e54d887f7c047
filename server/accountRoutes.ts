import { sceneWriteSchema } from "@/core/syncProtocol"
import type { FastifyInstance, FastifyRequest } from "fastify"
import { number, object } from "yup"
import { revokeToken, userOf } from "./accounts"
import type { Storage } from "./database"
import { openMedia, receiveMedia } from "./media"
import { Rejection } from "./rejection"
import { deleteScene, listScenes, putScene } from "./scenes"
import { takeTurns } from "./turns"

declare module "fastify" {
  interface FastifyRequest {
    userId: string
  }
}
type ById = { Params: { id: string } }

const deleteQuerySchema = object({
  baseRevision: number().integer().required(),
})

const tokenOf = ({ headers }: FastifyRequest) =>
  /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1] ?? ""

/** Every call that needs a token. Each reaches only its own account's rows. */
export async function accountRoutes(
  server: FastifyInstance,
  { storage, quotaBytes }: { storage: Storage; quotaBytes: number },
) {
  const { db } = storage
  server.decorateRequest("userId", "")
  const waitForTurn = takeTurns()
  server.addHook("onRequest", async (request, reply) => {
    // A scene write ends a sync, so it goes ahead of the calls that begin one.
    if (request.method !== "PUT") await waitForTurn()
    reply.header("cache-control", "no-store")
    request.userId = await userOf(db, tokenOf(request))
  })

  server.post("/auth/logout", async (request, reply) => {
    await revokeToken(db, tokenOf(request))
    return reply.code(204).send()
  })

  server.get("/scenes", async ({ userId }) => ({
    scenes: await listScenes(db, userId),
  }))

  server.put<ById>("/scenes/:id", async ({ userId, params, body }) => {
    // Strict, as the app is when it reads the scene back.
    const write = sceneWriteSchema
      .required()
      .validateSync(body, { strict: true })
    if (write.document.scene.id !== params.id)
      throw new Rejection(
        400,
        "invalid",
        "The scene's id differs from the address",
      )
    return { revision: await putScene(storage, userId, write) }
  })

  server.delete<ById>(
    "/scenes/:id",
    async ({ userId, params, query }, reply) => {
      const { baseRevision } = deleteQuerySchema.validateSync(query)
      await deleteScene(storage, userId, params.id, baseRevision)
      return reply.code(204).send()
    },
  )

  server.get<ById>("/media/:id", async ({ userId, params }, reply) => {
    const { mimeType, sizeBytes, body } = await openMedia(
      storage,
      userId,
      params.id,
    )
    return reply
      .type(mimeType)
      .header("content-length", sizeBytes)
      .header("content-disposition", "attachment")
      .header("x-content-type-options", "nosniff")
      .send(body)
  })

  await server.register(async (uploads) => {
    // The body is left unread, to be streamed to disk.
    uploads.removeAllContentTypeParsers()
    uploads.addContentTypeParser("*", (_request, _body, done) => done(null))
    uploads.post("/media", async ({ userId, headers, raw }, reply) => {
      const upload = {
        userId,
        mimeType: headers["content-type"] ?? "",
        sizeBytes: Number(headers["content-length"]),
        body: raw,
      }
      const remoteKey = await receiveMedia(storage, upload, quotaBytes)
      return reply.code(201).send({ remoteKey })
    })
  })
}
