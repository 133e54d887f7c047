import { happen } from "./app"
import { phone } from "./state"

const CODES = {
  ios: {
    Space: 44,
    Enter: 40,
    Escape: 41,
    Tab: 43,
    Shift: 225,
    "~": 53,
    1: 30,
    3: 32,
    a: 4,
  },
  android: {
    Space: 62,
    Enter: 66,
    Escape: 111,
    Tab: 61,
    Back: 4,
    VolumeUp: 24,
    Shift: 59,
    "~": 68,
    1: 8,
    3: 10,
    a: 29,
  },
}[process.env.EXPO_OS]

const CHARACTERS =
  process.env.EXPO_OS === "ios" ?
    { Space: " ", Enter: "\r", Escape: "UIKeyInputEscape", Shift: null }
  : { Space: " ", Enter: "\n", Escape: "", Shift: "" }

/** Keys reach the app only while the library's hidden view has the focus. */
const send = (event, name, repeat = false) =>
  happen(() => {
    if (!phone.keysHaveFocus) return
    phone.events.emit(event, {
      key: String(CODES[name]),
      character: name in CHARACTERS ? CHARACTERS[name] : name,
      shiftKey: name === "~",
      repeat,
    })
    // Android moves the focus, since the library lets every key through.
    if (
      name === "Tab" &&
      event === "onKeyPress" &&
      process.env.EXPO_OS === "android"
    )
      phone.keysHaveFocus = false
  })

export const keyDown = (name, repeat) => send("onKeyPress", name, repeat)
export const keyUp = (name) => send("onKeyRelease", name)

export async function pressKeys(...names) {
  for (const name of names) {
    if (name === "~") await keyDown("Shift")
    await keyDown(name)
    await keyUp(name)
    if (name === "~") await keyUp("Shift")
  }
}
