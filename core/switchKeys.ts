import type { Settings } from "./settings"

/** A key going down or up. `code` is the web's name for the physical key. */
export interface KeySignal {
  code: string
  character: string
  down: boolean
  repeat: boolean
}

export interface Keyboard {
  held: readonly string[]
  /** When the first character of a code such as ~1 arrived. */
  tildeAt: number
}

export const IDLE_KEYBOARD: Keyboard = { held: [], tildeAt: -Infinity }
export const EXIT_KEY = "Escape"

const CODE_GAP_MS = 500
const MODIFIER = /^(Shift|Control|Alt|Meta|CapsLock)/

/** Turns signals into presses. A key that stays down is one press, flagged as a repeat or not. */
export function readKey(
  keyboard: Keyboard,
  { code, character, down, repeat }: KeySignal,
  now: number,
): { keyboard: Keyboard; pressed?: string } {
  const { held, tildeAt } = keyboard
  if (!down)
    return { keyboard: { tildeAt, held: held.filter((key) => key !== code) } }
  if (repeat || held.includes(code) || MODIFIER.test(code)) return { keyboard }

  const holding = { held: [...held, code], tildeAt: -Infinity }
  if (character === "~") return { keyboard: { ...holding, tildeAt: now } }
  const digit = /^(?:Digit|Numpad)(\d)$/.exec(code)?.[1]
  const pressed =
    digit === undefined ? code.replace("NumpadEnter", "Enter")
    : now - tildeAt <= CODE_GAP_MS ? `~${digit}`
    : `Digit${digit}`
  return { keyboard: holding, pressed }
}

export type SwitchSetting = "switch1Key" | "switch2Key"
type SwitchKeys = Pick<Settings, SwitchSetting>

/** What a press means in this access mode, if anything. */
export function switchAction(
  key: string,
  settings: SwitchKeys & Pick<Settings, "accessMode">,
) {
  const { accessMode, switch1Key, switch2Key } = settings
  if (accessMode === "touch") return undefined
  if (key === switch1Key) return accessMode === "twoSwitch" ? "step" : "select"
  return key === switch2Key ? "select" : undefined
}

/** One key cannot serve both switches, so taking the other's key swaps the two. */
export function assignKey(
  { switch1Key, switch2Key }: SwitchKeys,
  setting: SwitchSetting,
  key: string,
): SwitchKeys {
  const keys = { switch1Key, switch2Key }
  const other = setting === "switch1Key" ? "switch2Key" : "switch1Key"
  if (keys[other] === key) keys[other] = keys[setting]
  return { ...keys, [setting]: key }
}

/** The key as it is printed on a keyboard. */
export const describeKey = (key: string) =>
  key.replace(/^(Digit|Key)(?=.$)/, "").replace(/^Arrow(.+)/, "$1 arrow")
