import type { ScreenPoint } from "./geometry"

/** Too soon for anyone to have seen, and chosen, what the first tap brought up. */
const DOUBLE_TAP_MS = 400
const DOUBLE_TAP_REACH = 32

export interface Tap extends ScreenPoint {
  at: number
  /** Names the control, and what it said when it was tapped. */
  target: string
}

/** Whether a double tap's second half fell on something else, as on Re-record after Stop. */
export const fellThrough = (first: Tap, second: Tap) =>
  first.target !== second.target &&
  second.at - first.at < DOUBLE_TAP_MS &&
  Math.hypot(second.left - first.left, second.top - first.top) <
    DOUBLE_TAP_REACH
