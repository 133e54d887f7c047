import Screen from "@/components/Screen"
import type { StackProps } from "./routes"

export default function PlayerScreen({ navigation }: StackProps<"Player">) {
  return (
    <Screen title="Player" onBack={navigation.goBack}>
      {null}
    </Screen>
  )
}
