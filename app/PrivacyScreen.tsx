import AppText from "@/components/AppText"
import Screen from "@/components/Screen"
import { SPACE } from "@/utils/theme"
import { StyleSheet, View } from "react-native"
import type { StackProps } from "./routes"

const TOPICS = [
  {
    heading: "Your work stays on this device",
    text: "Your photo, recordings, videos and settings are stored here, and go nowhere else unless you sign in to sync. The app has no adverts or analytics, and keeps no log of what anyone says with it.",
  },
  {
    heading: "Camera, microphone and photos",
    text: "The camera and microphone are used only when you take a photo or record. The app sees only the files that you pick. It removes the location and other hidden details from a photo. A video is kept as it is, with any such details.",
  },
  {
    heading: "If you sign in",
    text: "Your email and password go to the server whose address you enter. So does your scene, with its photo, recordings and videos. Whoever runs that server can see them, so use one that you trust, and get consent from the people in them. The makers of this app run no server.",
  },
  {
    heading: "In a browser",
    text: "The site that you open the app from sees your network address when the app is downloaded or checks for an update. Anyone who uses this browser profile can open your scene and use your sign-in, so sign out on a shared computer.",
  },
  {
    heading: "Removing your data",
    text: "Deleting your scene removes its files from this device, and from your account at the next sync. Signing out leaves the scene here. To remove everything here, uninstall the app or clear this site's data in the browser. To close an account, ask whoever runs the server.",
  },
]

export default function PrivacyScreen({ navigation }: StackProps<"Privacy">) {
  return (
    <Screen title="Privacy" onBack={navigation.goBack}>
      {/* With no control in it, the text needs focus for a keyboard to scroll it. */}
      <View tabIndex={0} style={styles.topics}>
        {TOPICS.map(({ heading, text }) => (
          <View key={heading} style={styles.topic}>
            <AppText role="heading" aria-level={2} variant="heading">
              {heading}
            </AppText>
            <AppText>{text}</AppText>
          </View>
        ))}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  topics: { gap: SPACE.xl },
  topic: { gap: SPACE.xs },
})
