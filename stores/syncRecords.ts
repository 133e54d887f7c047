import { emptyLedger, ledgerSchema, type Ledger } from "@/core/syncPlan"
import { array, boolean, object, string } from "yup"
import { openRecord } from "./records"
import { settingsRecord } from "./settings"

/** The last sign-in, kept after it ends to fill in the form. */
export const accountRecord = openRecord({
  key: "sync-account",
  version: 1,
  schema: object({
    address: string().defined(),
    email: string().defined(),
    /** The server ended the session, not the builder. */
    expired: boolean().required(),
  }),
  initial: { address: "", email: "", expired: false },
})

/** The account that the own scene was last synced with. It outlasts signing out. */
export const sceneOwnerRecord = openRecord<{
  sceneId: string
  userId: string
} | null>({
  key: "sync-scene-owner",
  version: 1,
  schema: object({
    sceneId: string().required(),
    userId: string().required(),
  }).nullable(),
  initial: null,
})

const ledgersRecord = openRecord<Ledger[]>({
  key: "sync-ledgers",
  version: 1,
  schema: array(ledgerSchema.required()).required(),
  initial: [],
})

export const ledgerOf = (userId: string) =>
  ledgersRecord.get().find((ledger) => ledger.userId === userId) ??
  emptyLedger(userId)

export function changeLedger(userId: string, change: Partial<Ledger>) {
  const others = ledgersRecord
    .get()
    .filter((ledger) => ledger.userId !== userId)
  ledgersRecord.set([...others, { ...ledgerOf(userId), ...change }])
}

/** A delete made while signed out clears this device only. */
export function rememberDelete(sceneId: string) {
  const userId = settingsRecord.get().ownerUserId
  const owner = sceneOwnerRecord.get()
  if (owner?.sceneId !== sceneId || owner.userId !== userId) return
  changeLedger(userId, {
    deletedSceneIds: [...ledgerOf(userId).deletedSceneIds, sceneId],
  })
}
