import Chip from "@/components/Chip"
import { SYMBOL_CATEGORIES, type SymbolCategory } from "@/core/symbols"
import { SPACE } from "@/utils/theme"
import { ScrollView, StyleSheet } from "react-native"

const CATEGORIES = Object.keys(SYMBOL_CATEGORIES) as SymbolCategory[]

interface Props {
  /** Undefined for all of them. */
  chosen?: SymbolCategory
  onChoose: (category?: SymbolCategory) => void
}

export default function CategoryChips({ chosen, onChoose }: Props) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Category"
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...CATEGORIES].map((category) => (
        <Chip
          key={category ?? "all"}
          label={category ? SYMBOL_CATEGORIES[category] : "All"}
          selected={category === chosen}
          onPress={() => onChoose(category)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
})
