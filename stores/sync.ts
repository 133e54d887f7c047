import { asRefusal } from "@/core/refusal"
import { questionKey, type Answer } from "@/core/syncPlan"
import type { RemoteScene } from "@/core/syncProtocol"
import { onChanceToSync } from "@/device/network"
import { failedWith, isPassing, SyncFailure } from "@/sync/api"
import { syncOnce } from "@/sync/engine"
import { httpApi } from "@/sync/httpApi"
import { attempt } from "@/utils/notices"
import { QueryClient } from "@tanstack/react-query"
import { draftRecord } from "./editingRecords"
import { scenesRecord } from "./scenes"
import { settingsRecord } from "./settings"
import {
  markSyncState,
  replicaFor,
  resetInterruptedUploads,
} from "./syncReplica"
import { endSession, readSession } from "./syncSession"
import { useSyncStatus, type SyncStatus } from "./syncStatus"

export { signIn, signOut } from "./syncSession"

/** Lets a burst of edits go as one write. */
const GATHER_MS = 400
/** How often to look for another device's edits. */
const LOOK_EVERY_MS = 60_000

const client = new QueryClient()
let timer: ReturnType<typeof setTimeout> | undefined
let passesRunning = 0
let answer: Answer | undefined

const signedInUser = () => settingsRecord.get().ownerUserId
const show = (status: SyncStatus) => useSyncStatus.setState(status, true)

function reasonFor(error: unknown) {
  const { message, advice } = asRefusal(error)
  return advice ?? message
}

async function pass(userId: string, signal: AbortSignal) {
  passesRunning++
  try {
    const session = await readSession()
    if (session?.userId !== userId) throw new SyncFailure(401, "Sign in again")
    const outcome = await syncOnce(
      httpApi({ ...session, signal }),
      replicaFor(userId, signal),
      answer,
    )
    if (signal.aborted) return null
    // An answer given during this pass is for the next one.
    const answered =
      outcome.phase === "asking" &&
      answer &&
      questionKey(answer.question) === questionKey(outcome.question)
    if (answered) return null
    if (outcome.phase !== "heldByDraft") answer = undefined
    show(outcome)
  } catch (error) {
    if (signal.aborted) return null
    if (isPassing(error)) {
      show({ phase: "waiting" })
      throw error
    }
    if (failedWith(error, 401)) await endSession({ expired: true })
    else {
      show({ phase: "failed", reason: reasonFor(error) })
      markSyncState("error")
    }
  } finally {
    passesRunning--
  }
  return null
}

async function run() {
  const userId = signedInUser()
  if (!userId) return
  if (passesRunning > 0) return syncSoon()
  // Ends any wait between retries, so the backoff starts again.
  await client.cancelQueries()
  await client.prefetchQuery({
    queryKey: ["sync", userId],
    queryFn: ({ signal }) => pass(userId, signal),
    retry: (_count, error) => isPassing(error),
    // A server on this computer answers even when the network is off.
    networkMode: "always",
  })
}

function syncSoon() {
  clearTimeout(timer)
  timer = setTimeout(run, GATHER_MS)
}

export function retrySync() {
  show({ phase: "working" })
  attempt(() => markSyncState("pending"))
  syncSoon()
}

export function answerQuestion(given: Answer) {
  answer = given
  show({ phase: "working" })
  syncSoon()
}

/** A temporary copy of the account's thumbnail, to show beside the device's. */
export async function fetchThumbnail({ document }: RemoteScene) {
  const { thumbnailUri } = document.scene
  const remoteKey = document.media.find(
    ({ localUri }) => localUri === thumbnailUri,
  )?.remoteKey
  const session = await readSession()
  if (!session || !remoteKey) return null
  return httpApi(session).downloadMedia(remoteKey, thumbnailUri)
}

function watch(
  record: { subscribe(listener: () => void): unknown },
  select: () => unknown,
  react: () => void,
) {
  let last = select()
  record.subscribe(() => {
    const now = select()
    if (now === last) return
    last = now
    react()
  })
}

const phase = () => useSyncStatus.getState().phase

export function startSync() {
  watch(settingsRecord, signedInUser, () => {
    answer = undefined
    void client.cancelQueries()
    show({ phase: "working" })
    syncSoon()
  })
  watch(
    scenesRecord,
    () => scenesRecord.get()[0]?.editId,
    () => {
      if (phase() === "settled" || phase() === "failed")
        show({ phase: "working" })
      syncSoon()
    },
  )
  draftRecord.subscribe(
    () => phase() === "heldByDraft" && !draftRecord.get() && syncSoon(),
  )
  // A refusal waits for Retry or an edit, since the same request would be refused again.
  const look = () => phase() !== "failed" && syncSoon()
  onChanceToSync(look)
  setInterval(look, LOOK_EVERY_MS)
  void run()
  resetInterruptedUploads()
}
