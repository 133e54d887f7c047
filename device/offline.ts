/** Starts keeping the whole app for use with no network. */
export async function keepAppOffline() {
  // The development server has no worker, and plain HTTP allows none.
  if (!__DEV__) await navigator.serviceWorker?.register("/sw.js")
}

/** Asks the browser never to clear our storage. True when installing would protect it better. */
export async function storageNeedsInstall() {
  const kept = await navigator.storage?.persist?.().catch(() => false)
  return !kept && !matchMedia("(display-mode: standalone)").matches
}
