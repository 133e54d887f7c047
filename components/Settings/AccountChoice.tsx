import type { Question, Side } from "@/core/syncPlan"
import { loadSync } from "@/stores/loadSync"
import { showFailure } from "@/utils/notices"
import { SPACE } from "@/utils/theme"
import { StyleSheet, View } from "react-native"
import AppText from "../AppText"
import Button from "../Button"
import Dialog from "../Dialog"
import { AccountVersion, DeviceVersion } from "./AccountVersions"

interface Wording {
  title: string
  detail: string
  device: string
  account?: string
}

const WORDING: Record<Question["about"], Wording> = {
  twoScenes: {
    title: "Which scene do you want to keep?",
    detail:
      "This device and the account hold different work. The one that you do not keep is replaced, with its recordings.",
    device: "Keep this device's",
    account: "Keep the account's",
  },
  otherAccount: {
    title: "Upload this scene to this account?",
    detail:
      "It was last synced with a different account. Its photo, recordings and videos would be copied to this one.",
    device: "Upload to this account",
  },
  deletedElsewhere: {
    title: "The account no longer has this scene",
    detail:
      "It may have been deleted on another device. Deleting it here too cannot be undone.",
    device: "Keep and upload it",
    account: "Delete it here too",
  },
  changedSinceDelete: {
    title: "The scene you deleted has changed",
    detail: "It was edited on another device, and the account holds that work.",
    device: "Delete it from the account",
    account: "Bring it back",
  },
}

interface Props {
  question: Question
  onClose: () => void
}

export default function AccountChoice({ question, onClose }: Props) {
  const { title, detail, device, account } = WORDING[question.about]
  const { local, remote } = question
  function choose(keep: Side) {
    onClose()
    loadSync().then(
      (sync) => sync.answerQuestion({ question, keep }),
      showFailure,
    )
  }
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <View style={styles.answers}>
          <Button
            label={device}
            look={local ? "outline" : "danger"}
            onPress={() => choose("device")}
          />
          {account && (
            <Button
              label={account}
              look={remote ? "outline" : "danger"}
              onPress={() => choose("account")}
            />
          )}
          <Button label="Not now" look="plain" onPress={onClose} />
        </View>
      }
    >
      <AppText>{detail}</AppText>
      {local && <DeviceVersion document={local} rival={remote?.document} />}
      {remote && (
        <AccountVersion key={remote.revision} remote={remote} rival={local} />
      )}
    </Dialog>
  )
}

const styles = StyleSheet.create({ answers: { flex: 1, gap: SPACE.sm } })
