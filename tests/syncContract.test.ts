import { httpApi } from "@/sync/httpApi"
import { once } from "node:events"
import { createServer } from "node:http"
import { syncDevice } from "./support/syncDevice"
import { PASSWORD, realServer } from "./support/syncServer"
import { standInAccount } from "./support/syncStandIn"

const credentials = { email: "ana@example.org", password: PASSWORD }
const [tablet, phone] = [syncDevice(), syncDevice()]
const server = realServer()
afterAll(server.dispose)

async function realApi() {
  server.account("add", credentials.email)
  const address = await server.start()
  return httpApi({
    address,
    ...(await httpApi({ address }).login(credentials)),
  })
}

describe.each([
  ["the stand-in", () => standInAccount().api()],
  ["the real server", realApi],
])("%s", (_name, connect) => {
  let api, stored
  const refused = (call, status) =>
    expect(call).rejects.toMatchObject({ status })
  beforeAll(async () => (api = await connect()))
  beforeEach(async () => {
    for (const { document, revision } of await api.getScenes())
      await api.deleteScene(document.scene.id, revision)
    tablet.wipe()
    tablet.edit("Kitchen")
    tablet.edit("Kitchen")
    await tablet.sync(api)
    stored = (await api.getScenes())[0]
  })

  test("refuses a wrong password", () =>
    refused(api.login({ ...credentials, password: "wrong" }), 401))

  test("gives a second device the scene and every file", async () => {
    phone.wipe()
    await phone.sync(api)
    expect(phone.scene()).toEqual(tablet.scene())
    for (const { localUri } of phone.scene().media)
      expect(await (await fetch(phone.files.get(localUri))).text()).toBe(
        localUri,
      )
  })

  test("recognises a repeated write, and refuses a stale one", async () => {
    const { document, revision } = stored
    expect(await api.putScene({ baseRevision: null, document })).toBe(revision)
    for (const baseRevision of [null, revision + 1])
      await refused(
        api.putScene({
          baseRevision,
          document: { ...document, editId: "later" },
        }),
        409,
      )
    await refused(api.deleteScene(document.scene.id, revision + 1), 409)
  })

  test("drops a replaced file, and names it if it is used again", async () => {
    const { remoteKey, localUri } = stored.document.media[1]
    tablet.edit("Garden")
    await tablet.sync(api)
    await refused(api.downloadMedia(remoteKey, localUri), 404)
    const [{ revision }] = await api.getScenes()
    await expect(
      api.putScene({ baseRevision: revision, document: stored.document }),
    ).rejects.toMatchObject({ status: 422, unknownKeys: [remoteKey] })
  })

  test("deletes a scene with its files", async () => {
    const { scene, media } = stored.document
    await api.deleteScene(scene.id, stored.revision)
    expect(await api.getScenes()).toEqual([])
    await refused(api.downloadMedia(media[0].remoteKey, media[0].localUri), 404)
    await refused(api.deleteScene(scene.id, stored.revision), 404)
  })
})

test.each([
  ["silence", () => {}],
  ["a web page", (_request, response) => response.end("<h1>Guest Wi-Fi</h1>")],
])(
  "%s counts as no reply, never as an empty account",
  async (_name, answer) => {
    const other = createServer(answer).listen(0, "127.0.0.1")
    await once(other, "listening")
    const api = httpApi({
      address: `http://127.0.0.1:${other.address().port}`,
      patienceMs: 200,
    })
    await expect(api.getScenes()).rejects.toMatchObject({ status: null })
    other.closeAllConnections()
    other.close()
  },
)
