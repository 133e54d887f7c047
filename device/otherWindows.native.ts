import type * as web from "./otherWindows"

/** A phone runs one copy of the app, so nothing else writes its records. */
export const onOutsideWrite: typeof web.onOutsideWrite = () => {}
