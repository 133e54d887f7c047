/** Calls back when another tab changes the stored records. */
export function onOutsideWrite(listener: () => void) {
  window.addEventListener("storage", listener)
}
