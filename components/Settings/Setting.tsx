import { SPACE } from "@/utils/theme"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "../AppText"

interface Props {
  title: string
  caption: string
  /** Put the control beside the words, not under them. */
  beside?: boolean
  children: ReactNode
}

export default function Setting({ title, caption, beside, children }: Props) {
  return (
    <View style={[styles.setting, beside && styles.row]}>
      <View style={beside && styles.words}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" tone="onSurfaceVariant">
          {caption}
        </AppText>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  setting: { gap: SPACE.sm },
  row: { flexDirection: "row", alignItems: "center" },
  words: { flex: 1 },
})
