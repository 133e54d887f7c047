import type * as web from "./lock"

// A phone app has no page to zoom or move.
export const lockScreen: typeof web.lockScreen = () => () => {}
