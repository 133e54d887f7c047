import Screen from "@/components/Screen"
import type { StackProps } from "./routes"

export default function EditorScreen({ navigation }: StackProps<"Editor">) {
  return (
    <Screen title="Editor" onBack={navigation.goBack}>
      {null}
    </Screen>
  )
}
