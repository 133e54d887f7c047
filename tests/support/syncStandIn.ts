import { SyncFailure, type SyncApi } from "@/sync/api"
import { randomUUID } from "node:crypto"
import { PASSWORD } from "./syncServer"

export const FAULTS = {
  timeout: null,
  offline: null,
  lostReply: null,
  400: 400,
  401: 401,
  429: 429,
  503: 503,
}

/**
 * One account in memory. `before(call)` runs ahead of each call, and may
 * answer a key of FAULTS to make it fail; a lost reply still takes effect.
 */
export function standInAccount() {
  const files = new Map<string, Blob>()
  let revision = 0
  const keysOf = (remote) =>
    remote?.document.media.flatMap((asset) => asset.remoteKey ?? []) ?? []
  function store(next) {
    for (const key of keysOf(account.scene))
      if (!keysOf(next).includes(key)) files.delete(key)
    account.scene = next
  }
  const refuse = (status, unknownKeys?) => {
    throw new SyncFailure(status, `Refused with ${status}`, unknownKeys)
  }
  const calls: SyncApi = {
    login: async ({ password }) =>
      password === PASSWORD ? { token: "token", userId: "user" } : refuse(401),
    logout: async () => {},
    getScenes: async () =>
      account.scene ? [JSON.parse(JSON.stringify(account.scene))] : [],
    async putScene({ baseRevision, document }) {
      if (account.scene?.document.editId === document.editId)
        return account.scene.revision
      if ((account.scene?.revision ?? null) !== baseRevision) refuse(409)
      const unknown = keysOf({ document }).filter((key) => !files.has(key))
      if (unknown.length > 0) refuse(422, unknown)
      store({ revision: ++revision, document })
      return revision
    },
    async deleteScene(sceneId, baseRevision) {
      if (account.scene?.document.scene.id !== sceneId) refuse(404)
      if (account.scene.revision !== baseRevision) refuse(409)
      store(null)
    },
    async uploadMedia(uri) {
      const key = randomUUID()
      files.set(key, await (await fetch(uri)).blob())
      return key
    },
    downloadMedia: async (key) =>
      URL.createObjectURL(files.get(key) ?? refuse(404)),
  }
  const account = {
    scene: null,
    api: (before = (_call): unknown => undefined) =>
      Object.fromEntries(
        Object.entries(calls).map(([name, call]) => [
          name,
          async (...given) => {
            const fault = await before(name)
            if (fault === "lostReply") await call(...given)
            return String(fault) in FAULTS ?
                refuse(FAULTS[fault])
              : call(...given)
          },
        ]),
      ) as SyncApi,
  }
  return account
}
