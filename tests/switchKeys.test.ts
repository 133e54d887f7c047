import { INITIAL_SETTINGS } from "@/core/settings"
import {
  IDLE_KEYBOARD,
  assignKey,
  readKey,
  switchAction,
} from "@/core/switchKeys"
import * as fc from "fast-check"

const down = (code, more = {}) => ({
  code,
  character: "",
  down: true,
  repeat: false,
  ...more,
})
const up = (code) => down(code, { down: false })
const TILDE = [
  down("ShiftLeft"),
  down("Backquote", { character: "~" }),
  up("Backquote"),
  up("ShiftLeft"),
]

function pressesIn(signals, gapMs = 2) {
  let keyboard = IDLE_KEYBOARD
  return signals.flatMap((signal, at) => {
    const read = readKey(keyboard, signal, at * gapMs)
    keyboard = read.keyboard
    return read.pressed ?? []
  })
}

test("each press counts once, however it is held", () => {
  const key = fc.constantFrom(
    "Space",
    "Enter",
    "Digit1",
    "ArrowLeft",
    "~1",
    "~3",
  )
  fc.assert(
    fc.property(
      fc.array(fc.tuple(key, fc.array(fc.boolean()))),
      fc.nat(100),
      (presses, gapMs) => {
        const signals = presses.flatMap(([name, repeats]) => {
          const code = name.replace("~", "Digit")
          const held = repeats.map((repeat) => down(code, { repeat }))
          return [
            ...(name === code ? [] : TILDE),
            down(code),
            ...held,
            up(code),
          ]
        })
        expect(pressesIn(signals, gapMs)).toEqual(presses.map(([name]) => name))
      },
    ),
  )
})

test("a stray tilde is forgotten", () => {
  expect(pressesIn([...TILDE, down("Digit1")], 1000)).toEqual(["Digit1"])
})

test("one switch works while the other is held", () => {
  expect(pressesIn([down("Space"), down("Enter"), down("Space")])).toEqual([
    "Space",
    "Enter",
  ])
})

test("the two switches never share a key", () => {
  expect(assignKey(INITIAL_SETTINGS, "switch1Key", "Enter")).toEqual({
    switch1Key: "Enter",
    switch2Key: "Space",
  })
})

test.each([
  ["touch", undefined, undefined],
  ["oneSwitch", "select", "select"],
  ["twoSwitch", "step", "select"],
  ["touchAnywhere", "select", "select"],
])("in %s mode, switch 1 is %s and switch 2 is %s", (accessMode, one, two) => {
  const actions = ["Space", "Enter", "KeyA"].map((key) =>
    switchAction(key, { ...INITIAL_SETTINGS, accessMode }),
  )
  expect(actions).toEqual([one, two, undefined])
})
