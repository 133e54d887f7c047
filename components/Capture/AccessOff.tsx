import { Linking, Platform } from "react-native"
import AppText from "../AppText"
import Button from "../Button"
import Note from "../Note"

export default function AccessOff({ to }: { to: "Camera" | "Microphone" }) {
  return (
    <Note problem message={`${to} access is off. Enable it in system settings`}>
      {Platform.OS === "web" ?
        <AppText variant="caption">
          Also allow it for this site, from the icon beside its address.
        </AppText>
      : <Button label="Open settings" onPress={() => Linking.openSettings()} />}
    </Note>
  )
}
