import Button from "@/components/Button"
import Screen from "@/components/Screen"
import type { TabProps } from "./routes"

export default function SettingsScreen({ navigation }: TabProps) {
  return (
    <Screen title="Settings">
      <Button label="Privacy" onPress={() => navigation.navigate("Privacy")} />
      <Button label="Credits" onPress={() => navigation.navigate("Credits")} />
    </Screen>
  )
}
