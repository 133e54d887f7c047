import { clientsClaim } from "workbox-core"
import { addPlugins, precacheAndRoute } from "workbox-precaching"
import { RangeRequestsPlugin } from "workbox-range-requests"

/** Every file of the build, filled in by scripts/buildWorker.ts. */
declare const BUILT_FILES: Parameters<typeof precacheAndRoute>[0]

// Media elements ask for parts of a file, and Safari refuses the whole instead.
addPlugins([new RangeRequestsPlugin()])
precacheAndRoute(BUILT_FILES, { ignoreURLParametersMatching: [/./] })

// The first visit works offline without a reload. There is no skipWaiting: a
// new version waits until every window has closed, so it interrupts nobody.
clientsClaim()
