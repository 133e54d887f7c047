import { Refusal } from "@/core/refusal"
import { grantSchema, type Credentials } from "@/core/syncProtocol"
import { tokenStore } from "@/device/token"
import { SyncFailure } from "@/sync/api"
import { httpApi } from "@/sync/httpApi"
import { string } from "yup"
import { saveTogether } from "./records"
import { settingsRecord } from "./settings"
import { accountRecord } from "./syncRecords"
import { markSyncState } from "./syncReplica"

/** The address is stored with the token, so that no other server is ever sent it. */
const sessionSchema = grantSchema.shape({ address: string().required() })

export async function readSession() {
  const session: unknown = JSON.parse((await tokenStore.read()) ?? "null")
  return sessionSchema.isValidSync(session) ? session : null
}

const setOwner = (ownerUserId: string | null) =>
  settingsRecord.set({ ...settingsRecord.get(), ownerUserId })

export async function signIn({
  address,
  email,
  password,
}: Credentials & { address: string }) {
  const { token, userId } = await httpApi({ address })
    .login({ email, password })
    .catch((error: SyncFailure) => {
      const aboutAccount = error.status === 401 || error.status === 429
      throw new Refusal(
        error.message,
        aboutAccount ? undefined : (
          "Check the server address and your connection."
        ),
      )
    })
  await tokenStore.write(JSON.stringify({ address, token, userId }))
  saveTogether(() => {
    accountRecord.set({ address, email, expired: false })
    markSyncState("pending")
    setOwner(userId)
  })
}

/** The scene stays on the device. */
export async function endSession({ expired }: { expired: boolean }) {
  saveTogether(() => {
    setOwner(null)
    accountRecord.set({ ...accountRecord.get(), expired })
  })
  await tokenStore.clear()
}

export async function signOut() {
  const session = await readSession()
  await endSession({ expired: false })
  // Signing out must work offline; the forgotten token then runs out by itself.
  if (session)
    httpApi(session)
      .logout()
      .catch(() => {})
}
