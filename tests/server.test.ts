import { issueToken, userOf } from "@/server/accounts"
import { openStorage } from "@/server/database"
import { sweepMedia } from "@/server/media"
import { httpApi } from "@/sync/httpApi"
import { once } from "node:events"
import { cpSync } from "node:fs"
import { request } from "node:http"
import { setTimeout as pause } from "node:timers/promises"
import { sceneFixture } from "./support/scenes"
import { syncDevice } from "./support/syncDevice"
import { PASSWORD, realServer } from "./support/syncServer"

const server = realServer({ QUOTA_MB: "1" })
const device = syncDevice()
let ana, ben, stored

async function signIn(email, password = PASSWORD, { address } = server) {
  const grant = await httpApi({ address }).login({ email, password })
  return { ...grant, ...httpApi({ address, ...grant }) }
}
const refused = (call, status) => expect(call).rejects.toMatchObject({ status })
const until = async (holds) => {
  while (!holds()) await pause(20)
}
function startUpload({ token }, type, length) {
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": type,
    "content-length": length,
  }
  const upload = request(`${server.address}/media`, {
    method: "POST",
    headers,
    agent: false,
  })
  upload.on("error", () => {}).write("x")
  return upload
}

beforeAll(async () => {
  server.account("add", "ana@example.org")
  server.account("add", "ben@example.org")
  await server.start()
  ana = await signIn("  Ana@Example.ORG ")
  ben = await signIn("ben@example.org")
  device.edit("Kitchen")
  await device.sync(ana)
  stored = (await ana.getScenes())[0]
})
afterAll(server.dispose)

test("an account cannot read, overwrite, delete or attach another's work", async () => {
  const { document, revision } = stored
  const [photo] = document.media
  expect(await ben.getScenes()).toEqual([])
  await refused(ben.downloadMedia(photo.remoteKey, photo.localUri), 404)
  await refused(ben.putScene({ baseRevision: revision, document }), 409)
  await refused(ben.putScene({ baseRevision: null, document }), 422)
  await refused(ben.deleteScene(document.scene.id, revision), 404)
  await refused(httpApi(server).getScenes(), 401)
  expect(await ana.getScenes()).toEqual([stored])
})

test("refuses scenes that break the app's rules", async () => {
  const { scene } = stored.document
  const [hotspot] = sceneFixture({ hotspots: 1 }).document.hotspots
  const hotspots = Array.from({ length: 21 }, (_, at) => ({
    ...hotspot,
    id: `${at}`,
    sceneId: scene.id,
  }))
  for (const change of [
    { hotspots },
    { media: [] },
    { scene: { ...scene, name: "" } },
    { scene: { ...scene, isLibrary: true } },
  ]) {
    const document = { ...stored.document, editId: "later", ...change }
    await refused(
      ana.putScene({ baseRevision: stored.revision, document }),
      400,
    )
  }
})

test.each(["", "{", "null", "[]", '{"email":{}}'])(
  "the body %j gets a named refusal",
  async (body) => {
    const headers = {
      authorization: `Bearer ${ana.token}`,
      "content-type": "application/json",
    }
    for (const [method, path] of [
      ["POST", "/auth/login"],
      ["PUT", "/scenes/1"],
    ]) {
      const reply = await fetch(server.address + path, {
        method,
        headers,
        body,
      })
      expect([reply.status, (await reply.json()).reason]).toEqual([
        400,
        "invalid",
      ])
    }
  },
)

test.each([
  ["text/html", 1, 415, "unsupported_type"],
  ["video/mp4", 100 * 2 ** 20 + 1, 413, "too_large"],
  ["video/mp4", 2 ** 20 + 1, 413, "quota_exceeded"],
])(
  "an upload of %s, %d bytes, gets %d %s",
  async (type, length, status, reason) => {
    const upload = startUpload(ben, type, length)
    const [reply] = await once(upload, "response")
    const [body] = await once(reply, "data")
    upload.destroy()
    expect([reply.statusCode, JSON.parse(body).reason]).toEqual([
      status,
      reason,
    ])
  },
)

test("a dropped connection or a kill in mid-upload leaves no file", async () => {
  const files = () => server.filesOf(ben.userId).length
  const upload = startUpload(ben, "video/mp4", 1000)
  await until(() => files() === 1)
  upload.destroy()
  await until(() => files() === 0)

  startUpload(ben, "video/mp4", 1000)
  await until(() => files() === 1)
  await server.stop("SIGKILL")
  await server.start()
  expect(files()).toBe(0)
  expect(await ana.getScenes()).toEqual([stored])
})

test("sweeps old uploads that no scene uses, and only those", async () => {
  await ana.uploadMedia(URL.createObjectURL(new Blob(["x"])), "a.wav")
  const storage = await openStorage(server.dataDir)
  await sweepMedia(storage)
  expect(server.filesOf(ana.userId)).toHaveLength(2)
  await sweepMedia(storage, Date.now() + 25 * 60 * 60 * 1000)
  await storage.db.destroy()
  expect(server.filesOf(ana.userId)).toEqual([
    stored.document.media[0].remoteKey,
  ])
})

test("limits sign-in tries for one email, however it is typed", async () => {
  for (let tries = 0; tries < 10; tries++)
    await refused(signIn("nobody@example.org"), 401)
  await refused(signIn(" NOBODY@example.org"), 429)
})

test("signing out, a new password and removal each end a session", async () => {
  await ben.logout()
  await refused(ben.getScenes(), 401)
  expect(server.account("password", "ana@example.org", "short").status).toBe(1)
  server.account("password", "ana@example.org", "a new password\n")
  await refused(ana.getScenes(), 401)
  const again = await signIn("ana@example.org", "a new password")
  server.account("remove", "ana@example.org")
  await refused(again.getScenes(), 401)
  expect(server.filesOf(ana.userId)).toEqual([])
})

test("a token that has run out is refused", async () => {
  const { db } = await openStorage(server.dataDir)
  const { token, userId } = await issueToken(db, ben.userId)
  await expect(userOf(db, token)).resolves.toBe(userId)
  const clock = jest
    .spyOn(Date, "now")
    .mockReturnValue(Date.now() + 91 * 86_400_000)
  await expect(userOf(db, token)).rejects.toMatchObject({ status: 401 })
  clock.mockRestore()
  await db.destroy()
})

test("stops cleanly, having logged no secret", async () => {
  expect(await server.stop()).toBe(0)
  for (const secret of [PASSWORD, ana.token, "ana@example.org"])
    expect(server.log).not.toContain(secret)
})

test("opens the data folder of the first release", async () => {
  const old = realServer()
  try {
    cpSync("tests/fixtures/server-1", old.dataDir, { recursive: true })
    await old.start()
    device.wipe()
    await device.sync(await signIn("ana@example.org", PASSWORD, old))
    expect(device.scene().scene.name).toBe("Kitchen")
    expect(device.holdsEveryFile()).toBe(true)
  } finally {
    await old.dispose()
  }
})
