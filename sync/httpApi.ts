import { mimeTypeOf } from "@/core/media"
import {
  grantSchema,
  receiptSchema,
  rejectionSchema,
  sceneListSchema,
  uploadSchema,
} from "@/core/syncProtocol"
import { transfer } from "@/device/transfer"
import type { Exchange, Reply } from "@/device/transfer.types"
import axios from "axios"
import type { Schema } from "yup"
import { SyncFailure, type SyncApi } from "./api"

interface Options {
  address: string
  token?: string
  /** Stops every call, now and later. */
  signal?: AbortSignal
  /** How long a call may go without progress. */
  patienceMs?: number
}

function read<Data>(schema: Schema<Data>, body: unknown) {
  if (schema.isValidSync(body, { strict: true }) && body) return body as Data
  // A Wi-Fi sign-in page answers like this, so it is worth trying again.
  throw new SyncFailure(null, "The reply did not come from a sync server")
}

function failure({ status, body }: Reply) {
  if (!body || !rejectionSchema.isValidSync(body, { strict: true }))
    return new SyncFailure(status, `The server answered with error ${status}`)
  return new SyncFailure(status, body.message, body.unknownKeys)
}

export function httpApi({
  address,
  token,
  signal,
  patienceMs = 15_000,
}: Options): SyncApi {
  async function call(
    path: string,
    send: (exchange: Exchange) => Promise<Reply>,
  ) {
    const stop = new AbortController()
    const abort = () => stop.abort()
    let timer = setTimeout(abort, patienceMs)
    if (signal?.aborted) abort()
    signal?.addEventListener("abort", abort)
    const reply = await send({
      url: address + path,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      signal: stop.signal,
      onProgress() {
        clearTimeout(timer)
        timer = setTimeout(abort, patienceMs)
      },
    })
      .catch(() => {
        throw new SyncFailure(null, "The server could not be reached")
      })
      .finally(() => {
        clearTimeout(timer)
        signal?.removeEventListener("abort", abort)
      })
    if (reply.status >= 300) throw failure(reply)
    return reply.body
  }

  const json = (method: string, path: string, data?: object) =>
    call(path, async ({ onProgress, ...exchange }) => {
      const reply = await axios({
        ...exchange,
        method,
        data,
        validateStatus: null,
      })
      return { status: reply.status, body: reply.data }
    })
  const scenePath = (sceneId: string) =>
    `/scenes/${encodeURIComponent(sceneId)}`

  return {
    login: async (credentials) =>
      read(grantSchema, await json("POST", "/auth/login", credentials)),
    async logout() {
      await json("POST", "/auth/logout", {})
    },
    getScenes: async () =>
      read(sceneListSchema, await json("GET", "/scenes")).scenes,
    async putScene(write) {
      const body = await json("PUT", scenePath(write.document.scene.id), write)
      return read(receiptSchema, body).revision
    },
    async deleteScene(sceneId, baseRevision) {
      await json("DELETE", `${scenePath(sceneId)}?baseRevision=${baseRevision}`)
    },
    async uploadMedia(uri, fileName) {
      const body = await call("/media", ({ headers, ...exchange }) =>
        transfer.upload(uri, {
          ...exchange,
          headers: { ...headers, "Content-Type": mimeTypeOf(fileName) },
        }),
      )
      return read(uploadSchema, body).remoteKey
    },
    downloadMedia: async (remoteKey, fileName) =>
      String(
        await call(`/media/${encodeURIComponent(remoteKey)}`, (exchange) =>
          transfer.download(fileName, exchange),
        ),
      ),
  }
}
