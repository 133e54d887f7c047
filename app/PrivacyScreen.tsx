import Screen from "@/components/Screen"
import type { StackProps } from "./routes"

export default function PrivacyScreen({ navigation }: StackProps<"Privacy">) {
  return (
    <Screen title="Privacy" onBack={navigation.goBack}>
      {null}
    </Screen>
  )
}
