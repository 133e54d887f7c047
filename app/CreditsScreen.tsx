import appCredits from "@/assets/credits.json"
import libraryCredits from "@/assets/library/credits.json"
import symbolCredits from "@/assets/symbols/credits.json"
import AppText from "@/components/AppText"
import Disclosure from "@/components/Disclosure"
import Screen from "@/components/Screen"
import { View } from "react-native"
import type { StackProps } from "./routes"

const GROUPS = [
  { heading: "Ready-made scenes", credits: libraryCredits },
  { heading: "Symbol library", credits: symbolCredits },
  { heading: "The app", credits: appCredits },
]

export default function CreditsScreen({ navigation }: StackProps<"Credits">) {
  return (
    <Screen title="Credits" onBack={navigation.goBack}>
      {GROUPS.map(({ heading, credits }) => (
        <View key={heading}>
          <AppText role="heading" aria-level={2} variant="heading">
            {heading}
          </AppText>
          {credits.map((credit) => (
            <Disclosure key={credit.title} {...credit} />
          ))}
        </View>
      ))}
    </Screen>
  )
}
