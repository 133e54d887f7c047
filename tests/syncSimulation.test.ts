import { SyncFailure } from "@/sync/api"
import * as fc from "fast-check"
import { syncDevice } from "./support/syncDevice"
import { FAULTS, standInAccount } from "./support/syncStandIn"

const devices = [syncDevice(), syncDevice()]

/** What happens just before each call of a sync. */
const event = fc.oneof(
  { weight: 4, arbitrary: fc.constant(null) },
  fc.constantFrom(...Object.keys(FAULTS), "lostReply"),
  fc.constantFrom("edit", "remove", "otherEdits", "otherRemoves"),
)
const move = fc.record({
  at: fc.nat(1),
  kind: fc.constantFrom("edit", "edit", "remove", "sync", "sync", "sync"),
  events: fc.array(event, { maxLength: 6 }),
  keep: fc.constantFrom("device", "account", null),
})

async function simulate(moves) {
  const account = standInAccount()
  for (const device of devices) device.wipe()
  // Work, by name, that nobody has knowingly edited over, deleted or chosen against.
  const owed = new Set()
  const nameOf = (document) => document?.scene.name
  const held = () =>
    [...devices.map((device) => device.scene()), account.scene?.document].map(
      nameOf,
    )
  let edits = 0

  function change(device, kind) {
    owed.delete(nameOf(device.scene()))
    if (kind === "remove") return device.scene() && device.remove()
    device.edit(`Edit ${++edits}`)
    owed.add(nameOf(device.scene()))
  }

  async function sync(at, events, keep) {
    const device = devices[at]
    const api = account.api(async () => {
      const next = events.shift()
      if (next === "edit" || next === "remove") change(device, next)
      if (next?.startsWith("other")) {
        change(devices[1 - at], next === "otherEdits" ? "edit" : "remove")
        await sync(1 - at, [], null)
      }
      return next
    })
    try {
      const { question } = await device.sync(api)
      if (!question || !keep) return
      owed.delete(
        nameOf(keep === "device" ? question.remote?.document : question.local),
      )
      await device.sync(api, { question, keep })
    } catch (error) {
      if (!(error instanceof SyncFailure)) throw error
    }
  }

  function expectNoLoss() {
    expect(held()).toEqual(expect.arrayContaining([...owed]))
    expect(devices.every((device) => device.holdsEveryFile())).toBe(true)
  }

  for (const { at, kind, events, keep } of moves) {
    if (kind === "sync") await sync(at, [...events], keep)
    else change(devices[at], kind)
    expectNoLoss()
  }
  for (const at of [0, 1, 0]) await sync(at, [], "account")
  expectNoLoss()
  expect(new Set(held()).size).toBe(1)
}

test("two devices end in agreement, and lose nothing that nobody gave up", () =>
  fc.assert(
    fc.asyncProperty(fc.array(move, { maxLength: 25, size: "max" }), simulate),
    { numRuns: 200 },
  ))
