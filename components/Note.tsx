import { CORNER, GLYPH, SPACE, useColors } from "@/utils/theme"
import Info from "lucide-react-native/icons/info"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "./AppText"

interface Props {
  message: string
  advice?: string
  /** A problem is announced and drawn in the error colour. */
  problem?: boolean
  children?: ReactNode
}

export default function Note({ message, advice, problem, children }: Props) {
  const colors = useColors()
  const Icon = problem ? TriangleAlert : Info
  const tone = problem ? "error" : "onSurface"
  const fill = problem ? colors.errorContainer : colors.surfaceContainer
  return (
    <View
      role={problem ? "alert" : undefined}
      style={[styles.note, { backgroundColor: fill }]}
    >
      <Icon aria-hidden size={GLYPH.md} color={colors[tone]} />
      <View style={styles.words}>
        <AppText tone={tone}>{message}</AppText>
        {!!advice && <AppText variant="caption">{advice}</AppText>}
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: CORNER.control,
  },
  words: { flex: 1, gap: SPACE.xs },
})
