/** The only way in to the engine, which keeps its libraries out of start-up. */
export const loadSync = () => import("./sync")
