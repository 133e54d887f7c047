/** Answers whether it has dealt with the press. */
type BackListener = () => boolean

/** Spare history entries, so that quick presses of Back all land on this page. */
const GUARDS = 3

let listeners: BackListener[] = []
/** The guard that our own `history.go` is still on its way to. */
let destination: number | null = null

const guardDepth = (): number => history.state?.backGuard ?? 0

function travelTo(depth: number) {
  destination = depth
  history.go(depth - guardDepth())
}

/** Keeps the guards only while someone listens, or Back would seem to do nothing. */
function settleGuards() {
  if (destination !== null) return
  if (listeners.length > 0)
    for (let depth = guardDepth() + 1; depth <= GUARDS; depth++)
      history.pushState({ backGuard: depth }, "")
  else if (guardDepth() > 0) travelTo(0)
}

addEventListener("popstate", () => {
  const isExpected = guardDepth() === destination || guardDepth() === GUARDS
  destination = null
  if (isExpected || listeners.length === 0) return settleGuards()
  // Forward, not a new entry: browsers skip entries made without a gesture.
  travelTo(GUARDS)
  listeners.some((listener) => listener())
})

/** Hears the system's Back in place of the browser, newest listener first. Call the result to stop. */
export function listenForBack(listener: BackListener) {
  listeners = [listener, ...listeners]
  settleGuards()
  return () => {
    listeners = listeners.filter((other) => other !== listener)
    // The next screen may be about to listen.
    queueMicrotask(settleGuards)
  }
}
