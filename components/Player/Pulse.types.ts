import type { ReactNode } from "react"

export const BEAT = { ms: 400, scale: 1.08 }

export interface PulseProps {
  /** Starts again from rest whenever this changes. Null keeps it still. */
  beat: number | null
  children: ReactNode
}
