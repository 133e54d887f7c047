import { GLYPH, SPACE, useColors } from "@/utils/theme"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "./AppText"
import Tappable from "./Tappable"

interface Props {
  title: string
  text: string
}

/** A row that opens to show a long text. */
export default function Disclosure({ title, text }: Props) {
  const colors = useColors()
  const [open, setOpen] = useState(false)
  const Chevron = open ? ChevronUp : ChevronDown
  return (
    <View style={[styles.entry, { borderColor: colors.outlineVariant }]}>
      <Tappable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.row}
      >
        <AppText style={styles.title}>{title}</AppText>
        <Chevron aria-hidden size={GLYPH.md} color={colors.onSurfaceVariant} />
      </Tappable>
      {open && (
        <AppText selectable variant="caption" style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  entry: { borderBottomWidth: 1 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: 48,
    paddingVertical: SPACE.sm,
  },
  title: { flex: 1 },
  text: { paddingBottom: SPACE.lg },
})
