import type { Scene } from "@/core/scene"
import { loadSync } from "@/stores/loadSync"
import { useRecord } from "@/stores/records"
import { useOwnScenes } from "@/stores/scenes"
import { useSetting } from "@/stores/settings"
import { accountRecord } from "@/stores/syncRecords"
import { useSyncStatus, type SyncStatus } from "@/stores/syncStatus"
import { showFailure } from "@/utils/notices"
import { useState } from "react"
import AppText from "../AppText"
import Button from "../Button"
import AccountChoice from "./AccountChoice"

function inWords(status: SyncStatus, scene?: Scene) {
  switch (status.phase) {
    case "asking":
      return "Sync needs your choice"
    case "failed":
      return `Not synced. ${status.reason}`
    case "heldByDraft":
      return "Sync continues once the open hotspot is saved"
    case "waiting":
      return scene && scene.syncState !== "synced" ?
          "Saved on this device. Waiting to sync"
        : "Waiting to reach the server"
    case "working":
      return "Syncing…"
    case "settled":
      if (!scene) return "Synced. There is no scene yet"
      return scene.syncState === "synced" ? "Synced" : "Syncing…"
  }
}

/** The sync state in words, with the button that moves it on. Nothing without an account. */
export default function AccountStatus({ testID }: { testID?: string }) {
  const status = useSyncStatus()
  const [own] = useOwnScenes()
  const signedIn = useSetting("ownerUserId") !== null
  const expired = useRecord(accountRecord, (account) => account.expired)
  const [choosing, setChoosing] = useState(false)
  if (!signedIn && !expired) return null

  const phase = signedIn ? status.phase : "failed"
  const retry = () => loadSync().then((sync) => sync.retrySync(), showFailure)
  return (
    <>
      <AppText
        testID={testID}
        role="status"
        variant="caption"
        tone={phase === "failed" ? "error" : "onSurface"}
      >
        {signedIn ?
          inWords(status, own?.scene)
        : "Signed out by the server. Sign in again to sync"}
      </AppText>
      {signedIn && phase === "failed" && (
        <Button label="Retry" onPress={retry} />
      )}
      {phase === "asking" && (
        <Button
          label="Choose"
          look="primary"
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && status.phase === "asking" && (
        <AccountChoice
          question={status.question}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  )
}
