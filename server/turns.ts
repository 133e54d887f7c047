import { setImmediate as nextTurn } from "node:timers/promises"

/**
 * A queue that lets one caller go in each turn of the event loop. The database
 * blocks the loop, so a crowd let in together would hold up everything behind it.
 */
export function takeTurns() {
  let last = Promise.resolve()
  return () => (last = last.then(() => nextTurn()))
}
