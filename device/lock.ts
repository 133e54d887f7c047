const ZOOM_KEYS = ["+", "=", "-", "0"]

/** Stops the browser zooming or moving the page. Call the result to unlock. */
export function lockScreen() {
  const locked = new AbortController()
  const options = { signal: locked.signal, passive: false, capture: true }
  const prevent = (event: Event) => event.preventDefault()
  const preventZoom = (event: KeyboardEvent) => {
    if ((event.ctrlKey || event.metaKey) && ZOOM_KEYS.includes(event.key))
      event.preventDefault()
  }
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
  }
}
