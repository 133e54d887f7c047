import { clamp } from "@/core/geometry"
import { changeSettings, useSetting } from "@/stores/settings"
import { SPACE } from "@/utils/theme"
import Minus from "lucide-react-native/icons/minus"
import Plus from "lucide-react-native/icons/plus"
import { StyleSheet, View } from "react-native"
import AppText from "../AppText"
import Button from "../Button"
import Setting from "./Setting"

const STEP_MS = 250

interface Props {
  setting: "scanIntervalMs" | "repeatFilterMs"
  title: string
  caption: string
  range: { min: number; max: number }
}

export default function Duration({ setting, title, caption, range }: Props) {
  const ms = useSetting(setting)
  const change = (by: number) =>
    changeSettings({ [setting]: clamp(ms + by, range.min, range.max) })
  return (
    <Setting title={title} caption={caption}>
      <View style={styles.row}>
        <Button
          label={`${title}: shorter`}
          icon={Minus}
          layout="icon"
          disabled={ms <= range.min}
          onPress={() => change(-STEP_MS)}
        />
        <AppText variant="strong" aria-live="polite" style={styles.value}>
          {ms === 0 ? "Off" : `${ms / 1000} s`}
        </AppText>
        <Button
          label={`${title}: longer`}
          icon={Plus}
          layout="icon"
          disabled={ms >= range.max}
          onPress={() => change(STEP_MS)}
        />
      </View>
    </Setting>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  value: { minWidth: 72, textAlign: "center" },
})
