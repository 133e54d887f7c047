import { Linking, Platform } from "react-native"
import Button from "../Button"
import Note from "../Note"

export default function AccessOff({ to }: { to: "Camera" | "Microphone" }) {
  return (
    <Note problem message={`${to} access is off. Enable it in system settings`}>
      {Platform.OS !== "web" && (
        <Button label="Open settings" onPress={() => Linking.openSettings()} />
      )}
    </Note>
  )
}
