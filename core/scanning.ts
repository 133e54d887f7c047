/** Passes without any input after which automatic scanning rests. */
const SILENT_CYCLES = 3

export interface Scan {
  index: number
  /** When the highlight next moves by itself, or null while it stays. */
  dueAt: number | null
  silentSteps: number
  paused: boolean
}

export const holdScan = (index: number): Scan => ({
  index,
  dueAt: null,
  silentSteps: 0,
  paused: false,
})

export const startScan = (now: number, intervalMs: number): Scan => ({
  ...holdScan(0),
  dueAt: now + intervalMs,
})

export const stepScan = ({ index }: Scan, stops: number) =>
  holdScan((index + 1) % stops)

/**
 * One automatic step. Each is timed from when the last was due, so late timers
 * do not add up; after a long stall the stop gets its full time instead.
 */
export function tickScan(
  scan: Scan,
  stops: number,
  now: number,
  intervalMs: number,
): Scan {
  if (scan.dueAt === null) return scan
  const silentSteps = scan.silentSteps + 1
  if (silentSteps >= SILENT_CYCLES * stops)
    return { ...holdScan(0), paused: true }
  const stalled = now - scan.dueAt > intervalMs / 4
  return {
    ...stepScan(scan, stops),
    silentSteps,
    dueAt: (stalled ? now : scan.dueAt) + intervalMs,
  }
}
