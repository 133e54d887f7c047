import type * as web from "./unloading"

/** A phone app has no page to leave. */
export const askBeforeUnloading: typeof web.askBeforeUnloading = () => () => {}
