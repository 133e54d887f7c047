import { useRecord } from "@/stores/records"
import { useSetting } from "@/stores/settings"
import { accountRecord } from "@/stores/syncRecords"
import { loadSync } from "@/stores/loadSync"
import { showFailure } from "@/utils/notices"
import AppText from "../AppText"
import Button from "../Button"
import AccountForm from "./AccountForm"
import AccountStatus from "./AccountStatus"
import Section from "./Section"

const signOut = () =>
  loadSync()
    .then((sync) => sync.signOut())
    .catch(showFailure)

export default function Account() {
  const signedIn = useSetting("ownerUserId") !== null
  const { email, address } = useRecord(accountRecord, (account) => account)
  return (
    <Section title="Sync">
      <AppText tone="onSurfaceVariant">
        {signedIn ?
          `Signed in as ${email} at ${address}`
        : "Optional. If your school or service runs a sync server, sign in to keep a copy of your scene there and use it on other devices."
        }
      </AppText>
      <AccountStatus testID="sync-status" />
      {signedIn ?
        <Button label="Sign out" onPress={signOut} />
      : <AccountForm />}
    </Section>
  )
}
