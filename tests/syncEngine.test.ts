import { signInSchema } from "@/core/syncAddress"
import { isPassing } from "@/sync/api"
import { syncOnce } from "@/sync/engine"
import { syncDevice } from "./support/syncDevice"
import { standInAccount } from "./support/syncStandIn"

const [tablet, phone] = [syncDevice(), syncDevice()]
let account, api
beforeEach(() => {
  tablet.wipe()
  phone.wipe()
  account = standInAccount()
  api = account.api()
  tablet.edit("Kitchen")
})
const failing = (call, fault) => account.api((name) => name === call && fault)
const accountName = () => account.scene?.document.scene.name
async function bothSynced() {
  await tablet.sync(api)
  await phone.sync(api)
}

test.each([
  ["timeout", true],
  ["offline", true],
  [503, true],
  [429, true],
  [401, false],
  [400, false],
])(
  "after %s the scene is intact and can be sent later",
  async (fault, retried) => {
    const error = await tablet
      .sync(failing("uploadMedia", fault))
      .catch((thrown) => thrown)
    expect(isPassing(error)).toBe(retried)
    expect(tablet.scene()).toMatchObject({
      scene: { syncState: "pending" },
      media: [{ uploadState: "failed" }],
    })
    await tablet.sync(api)
    expect(tablet.scene()).toMatchObject({
      scene: { syncState: "synced" },
      media: [{ uploadState: "uploaded" }],
    })
  },
)

test("a lost reply followed by an edit is no conflict", async () => {
  await expect(tablet.sync(failing("putScene", "lostReply"))).rejects.toThrow()
  tablet.edit("Garden")
  expect(await tablet.sync(api)).toEqual({ phase: "settled" })
  expect(accountName()).toBe("Garden")
})

test("an edit during an upload stays pending until it is sent too", async () => {
  const states = []
  await tablet.sync(
    account.api((call) => {
      if (call === "putScene" && !account.scene) tablet.edit("Garden")
      if (call === "getScenes") states.push(tablet.scene().scene.syncState)
    }),
  )
  expect(states).toEqual(["pending", "pending", "synced"])
  expect(accountName()).toBe("Garden")
})

test("an offline delete is sent first, and another device is asked", async () => {
  await bothSynced()
  tablet.remove()
  await expect(tablet.sync(failing("getScenes", "offline"))).rejects.toThrow()
  await tablet.sync(api)
  expect(account.scene).toBeNull()
  const { question } = await phone.sync(api)
  expect(question.about).toBe("deletedElsewhere")
  await phone.sync(api, { question, keep: "device" })
  expect(accountName()).toBe("Kitchen")
})

test("a delete while signed out leaves the account's copy", async () => {
  await tablet.sync(api)
  tablet.signIn(null)
  tablet.remove()
  tablet.signIn("user")
  await tablet.sync(api)
  expect(tablet.scene().scene.name).toBe("Kitchen")
})

test("another account gets nothing until the builder agrees", async () => {
  await tablet.sync(api)
  const other = standInAccount()
  const calls = []
  tablet.signIn("other")
  const { question } = await tablet.sync(
    other.api((call) => void calls.push(call)),
  )
  expect([question.about, calls]).toEqual(["otherAccount", ["getScenes"]])
  await tablet.sync(other.api(), { question, keep: "device" })
  await phone.sync(other.api())
  expect(phone.scene().editId).toBe(tablet.scene().editId)
})

test("an answer does not cover work done after the question", async () => {
  await tablet.sync(api)
  phone.edit("Garden")
  const { question } = await phone.sync(api)
  tablet.edit("Newer")
  await tablet.sync(api)
  expect((await phone.sync(api, { question, keep: "device" })).phase).toBe(
    "asking",
  )
  expect(accountName()).toBe("Newer")
})

test("a failed download or an open draft replaces nothing", async () => {
  await bothSynced()
  tablet.edit("Garden")
  await tablet.sync(api)
  await expect(phone.sync(failing("downloadMedia", 503))).rejects.toThrow()
  const drafting = { ...phone.replica(), hasDraft: () => true }
  expect(await syncOnce(api, drafting)).toEqual({ phase: "heldByDraft" })
  expect(phone.scene().scene.name).toBe("Kitchen")
})

test("a server put back to a backup does not undo newer work", async () => {
  await tablet.sync(api)
  const backup = account.scene
  tablet.edit("Garden")
  await tablet.sync(api)
  account.scene = backup
  expect((await tablet.sync(api)).phase).toBe("asking")
})

test.each([
  [" sync.example.org/ ", true],
  ["http://127.0.0.1:8787", true],
  ["http://localhost:8787", true],
  ["http://sync.example.org", false],
  ["http://127.0.0.1.example.org", false],
  ["ftp://example.org", false],
  ["not an address", false],
  ["", false],
])("the server address %j is accepted: %s", (address, accepted) => {
  expect(
    signInSchema.isValidSync({
      address,
      email: "a@example.org",
      password: "x",
    }),
  ).toBe(accepted)
})

test.each([
  ["127.0.0.1:8787", "http://127.0.0.1:8787"],
  ["localhost:8787/", "http://localhost:8787"],
  ["localhost.example.org", "https://localhost.example.org"],
])("the address %j, typed without a scheme, means %s", (typed, address) => {
  expect(signInSchema.cast({ address: typed }, { assert: false }).address).toBe(
    address,
  )
})
