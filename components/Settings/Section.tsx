import { CORNER, SPACE, useColors } from "@/utils/theme"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "../AppText"

interface Props {
  title: string
  children: ReactNode
}

export default function Section({ title, children }: Props) {
  const colors = useColors()
  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceContainer }]}>
      <AppText role="heading" aria-level={2} variant="heading">
        {title}
      </AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg, padding: SPACE.lg, borderRadius: CORNER.card },
})
