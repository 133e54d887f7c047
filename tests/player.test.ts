import {
  BACK,
  HISTORY_DEPTH,
  NEW_SESSION,
  highlightedStop,
  playerStep,
} from "@/core/player"
import { INITIAL_SETTINGS } from "@/core/settings"
import * as fc from "fast-check"

const spot = (id, actionType = "speak") => ({
  id,
  actionType,
  targetSceneId: "there",
})
const spots = (count) => Array.from({ length: count }, (_, at) => spot(`${at}`))

function open(hotspots, settings = {}, history = []) {
  const rules = { ...INITIAL_SETTINGS, accessMode: "oneSwitch", ...settings }
  const player = {
    session: NEW_SESSION,
    send(event, now = 0) {
      const asEvent = typeof event === "string" ? { type: event } : event
      const { session, effect } = playerStep(
        player.session,
        asEvent,
        rules,
        now,
      )
      player.session = session
      return effect
    },
    tick: (late = 0) => player.send("tick", player.session.scan.dueAt + late),
  }
  const document = { scene: { id: "here" } }
  player.send({ type: "arrive", visit: { document, hotspots, history } })
  return player
}

test("a switch selects the highlighted stop, and nothing else ever speaks", () => {
  const events = fc.array(
    fc.tuple(
      fc.constantFrom(
        "tick",
        "tick",
        "tick",
        "tick",
        "select",
        "step",
        "wake",
        "finish",
      ),
      fc.nat(4000),
    ),
    { size: "large" },
  )
  const mode = fc.constantFrom("oneSwitch", "twoSwitch", "touchAnywhere")
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 20 }),
      mode,
      events,
      (count, accessMode, steps) => {
        const player = open(spots(count), { accessMode })
        let now = 0
        for (const [type, wait] of steps) {
          const hotspot = highlightedStop(player.session)
          const wakes = player.session.scan.paused && count > 1
          const effect = player.send(type, (now += wait))
          expect(effect).toEqual(
            type === "select" && !wakes ?
              { type: "perform", hotspot }
            : undefined,
          )
        }
      },
    ),
  )
})

test("late timers do not add up", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(300), { maxLength: 59 }), (delays) => {
      const player = open(spots(20))
      delays.forEach((late) => player.tick(late))
      expect(player.session.scan.dueAt).toBe((delays.length + 1) * 1500)
    }),
  )
})

test("after a stall the next stop gets its full time", () => {
  const player = open(spots(3))
  player.tick(10_000)
  expect(player.session.scan).toMatchObject({ index: 1, dueAt: 13_000 })
})

test.each([
  [1, "perform"],
  [2, undefined],
])("with %i stops, the press that ends a pause does: %s", (count, effect) => {
  const player = open(spots(count))
  for (let step = 0; step < 3 * count; step++) {
    expect(player.session.scan.paused).toBe(false)
    player.tick()
  }
  expect(player.session.scan.paused).toBe(true)
  expect(player.send("select")?.type).toBe(effect)
  expect(player.session.scan.paused).toBe(false)
})

test("scanning holds over a message, which a press restarts, then begins again", () => {
  const hotspots = spots(3)
  const player = open(hotspots)
  player.tick()
  player.send("select", 1600)
  expect(player.session.scan.dueAt).toBeNull()
  expect(player.send("select", 1700).hotspot).toBe(hotspots[1])
  player.send("finish", 5000)
  expect(player.session.scan).toMatchObject({ index: 0, dueAt: 6500 })
})

test.each(["video", "link"])("a %s blocks input while it acts", (action) => {
  const player = open([spot("a", action), spot("b")])
  player.send("select")
  const before = player.session
  for (const type of ["select", "step", "wake", "tick"])
    expect(player.send(type)).toBeUndefined()
  expect(player.session).toBe(before)
})

test("the oldest history entry drops, and Back returns to the newest", () => {
  const history = spots(HISTORY_DEPTH).map(({ id }) => id)
  const link = [spot("a", "link")]
  expect(open(link, {}, history).send("select").history).toEqual([
    ...history.slice(1),
    "here",
  ])
  expect(open(link, {}, history).send({ type: "choose", stop: BACK })).toEqual({
    type: "open",
    sceneId: history.at(-1),
    history: history.slice(0, -1),
  })
})

test("the repeat filter times steps and selections apart", () => {
  const player = open(spots(3), {
    accessMode: "twoSwitch",
    repeatFilterMs: 1000,
  })
  player.send("step", 0)
  player.send("step", 100)
  expect(player.send("select", 200).hotspot.id).toBe("1")
  expect(player.send("select", 1199)).toBeUndefined()
  expect(player.send("select", 1200)).toBeDefined()
})

test("a scene with no stops never scans", () => {
  const player = open([])
  expect(player.send("select")).toBeUndefined()
  expect(player.session.scan.dueAt).toBeNull()
})

test("an edited scene takes no input until it is ready, and keeps its history", () => {
  const player = open(spots(2), {}, ["before"])
  const { visit } = player.session
  expect(player.send("reopen")).toEqual({
    type: "open",
    sceneId: "here",
    history: ["before"],
  })
  expect([player.send("select"), player.session.scan.dueAt]).toEqual([
    undefined,
    null,
  ])
  player.send({ type: "arrive", visit })
  expect(player.send("select")).toMatchObject({ type: "perform" })
})
