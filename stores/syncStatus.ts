import type { Outcome } from "@/sync/engine"
import { create } from "zustand"

export type SyncStatus =
  | Outcome
  | { phase: "working" | "waiting" }
  | { phase: "failed"; reason: string }

export const useSyncStatus = create<SyncStatus>(() => ({ phase: "working" }))
