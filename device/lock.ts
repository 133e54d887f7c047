/** Spare history entries, so that quick presses of Back all land on this page. */
const GUARDS = 3
const ZOOM_KEYS = ["+", "=", "-", "0"]

const guardDepth = (): number => history.state?.playerGuard ?? 0

/** Stops the browser leaving, zooming or moving the page. Call the result to unlock. */
export function lockScreen() {
  for (let depth = guardDepth() + 1; depth <= GUARDS; depth++)
    history.pushState({ playerGuard: depth }, "")

  const locked = new AbortController()
  const options = { signal: locked.signal, passive: false, capture: true }
  const prevent = (event: Event) => event.preventDefault()
  // Forward, not a new entry: browsers skip entries made without a gesture.
  const returnToGuard = () => {
    if (guardDepth() < GUARDS) history.go(GUARDS - guardDepth())
  }
  const preventZoom = (event: KeyboardEvent) => {
    if ((event.ctrlKey || event.metaKey) && ZOOM_KEYS.includes(event.key))
      event.preventDefault()
  }
  addEventListener("popstate", returnToGuard, options)
  addEventListener("keydown", preventZoom, options)
  for (const type of [
    "wheel",
    "gesturestart",
    "contextmenu",
    "selectstart",
    "dragstart",
  ])
    addEventListener(type, prevent, options)

  const { style } = document.body
  style.touchAction = "none"
  return () => {
    locked.abort()
    style.touchAction = ""
    // Otherwise the builder's next presses of Back would seem to do nothing.
    if (guardDepth() > 0) history.go(-guardDepth())
  }
}
