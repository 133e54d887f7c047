import type { ReactNode } from "react"

/** One beat only: while anything moves, a browser holds each touch until its next frame. */
export const BEAT = { ms: 250, scale: 1.08 }

export interface PulseProps {
  /** Starts again from rest whenever this changes. Null keeps it still. */
  beat: number | null
  children: ReactNode
}
