import Screen from "@/components/Screen"
import type { StackProps } from "./routes"

export default function CreditsScreen({ navigation }: StackProps<"Credits">) {
  return (
    <Screen title="Credits" onBack={navigation.goBack}>
      {null}
    </Screen>
  )
}
