import Screen from "@/components/Screen"
import type { StackProps } from "./routes"

export default function NewSceneScreen({ navigation }: StackProps<"NewScene">) {
  return (
    <Screen title="NewScene" onBack={navigation.goBack}>
      {null}
    </Screen>
  )
}
