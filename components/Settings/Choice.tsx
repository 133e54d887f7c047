import type { Settings } from "@/core/settings"
import { changeSettings, useSetting } from "@/stores/settings"
import { SPACE } from "@/utils/theme"
import { StyleSheet, View } from "react-native"
import Chip from "../Chip"
import Setting from "./Setting"

interface Props<Key extends keyof Settings> {
  setting: Key
  title: string
  caption: string
  options: readonly { value: Settings[Key]; label: string }[]
  stacked?: boolean
}

export default function Choice<Key extends keyof Settings>(props: Props<Key>) {
  const { setting, title, caption, options, stacked } = props
  const chosen = useSetting(setting)
  return (
    <Setting title={title} caption={caption}>
      <View
        role="radiogroup"
        aria-label={title}
        style={[styles.options, !stacked && styles.row]}
      >
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            selected={value === chosen}
            onPress={() => changeSettings({ [setting]: value })}
          />
        ))}
      </View>
    </Setting>
  )
}

const styles = StyleSheet.create({
  options: { gap: SPACE.sm },
  row: { flexDirection: "row", flexWrap: "wrap" },
})
