/** Has the browser ask before a reload, Back or closing the tab. Call the result to stop. */
export function askBeforeUnloading() {
  const ask = (event: Event) => event.preventDefault()
  addEventListener("beforeunload", ask)
  return () => removeEventListener("beforeunload", ask)
}
