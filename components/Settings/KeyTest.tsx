import { assignKey, describeKey } from "@/core/switchKeys"
import { changeSettings, useSetting } from "@/stores/settings"
import { SPACE } from "@/utils/theme"
import { useIsFocused } from "@react-navigation/native"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "../AppText"
import Button from "../Button"
import Note from "../Note"
import KeyPrompt from "./KeyPrompt"
import Setting from "./Setting"

const SWITCHES = [
  { number: 1, setting: "switch1Key" },
  { number: 2, setting: "switch2Key" },
] as const
type Switch = (typeof SWITCHES)[number]

/** Learns which key each switch sends, and says what arrived. */
export default function KeyTest() {
  const keys = {
    switch1Key: useSetting("switch1Key"),
    switch2Key: useSetting("switch2Key"),
  }
  const [awaited, setAwaited] = useState<Switch>()
  const [result, setResult] = useState<{ message: string; advice?: string }>()
  // A tab stays mounted when it is left, and must not take the Player's keys.
  const isFocused = useIsFocused()
  if (awaited && !isFocused) setAwaited(undefined)

  function learn({ number, setting }: Switch, key: string) {
    if (!changeSettings(assignKey(keys, setting, key))) return
    const swapped = key !== keys[setting] && Object.values(keys).includes(key)
    setResult({
      message: `Switch ${number} sent ${describeKey(key)}.`,
      advice:
        swapped ?
          `One key cannot serve both switches, so the other is now ${describeKey(keys[setting])}.`
        : undefined,
    })
  }

  function toggle(target: Switch) {
    setResult(undefined)
    setAwaited(awaited === target ? undefined : target)
  }

  return (
    <Setting
      title="Switch keys"
      caption="Test each switch so the app learns what it sends."
    >
      {SWITCHES.map((target) => (
        <View key={target.number} style={styles.row}>
          <AppText style={styles.name}>
            Switch {target.number}: {describeKey(keys[target.setting])}
          </AppText>
          <Button
            label={
              awaited === target ? "Cancel" : `Test switch ${target.number}`
            }
            onPress={() => toggle(target)}
          />
        </View>
      ))}
      <View aria-live="polite" style={styles.notes}>
        {awaited && (
          <KeyPrompt
            key={awaited.number}
            number={awaited.number}
            onKey={(key) => learn(awaited, key)}
            onDone={() => setAwaited(undefined)}
          />
        )}
        {result && <Note {...result} />}
      </View>
    </Setting>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.sm,
  },
  name: { flexGrow: 1 },
  notes: { gap: SPACE.sm },
})
