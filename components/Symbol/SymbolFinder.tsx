import Field from "@/components/Field"
import Note from "@/components/Note"
import type { SymbolIndex } from "@/core/symbolIndex"
import type { SymbolCategory } from "@/core/symbols"
import { browseSymbols, findSymbols, openingSearch } from "@/core/symbolSearch"
import { holdLeadingDrawings } from "@/stores/symbols"
import { SPACE } from "@/utils/theme"
import { useEffect, useMemo, useState } from "react"
import { Keyboard, StyleSheet, View } from "react-native"
import CategoryChips from "./CategoryChips"
import SymbolGrid from "./SymbolGrid"

interface Props {
  index: SymbolIndex
  label: string
  selectedId: string | null
  onChoose: (symbolId: string) => void
}

/** Typing searches every category, and a chip clears the search, so neither hides the other's results. */
export default function SymbolFinder({ index, label, ...grid }: Props) {
  const [text, setText] = useState(() => openingSearch(index, label))
  const [category, setCategory] = useState<SymbolCategory | undefined>("core")
  const query = text.trim()
  const choices = useMemo(
    () => (query ? findSymbols(index, query) : browseSymbols(index, category)),
    [index, query, category],
  )
  useEffect(() => holdLeadingDrawings(), [])

  function browse(chosen?: SymbolCategory) {
    Keyboard.dismiss()
    setText("")
    setCategory(chosen)
  }

  return (
    <>
      <View style={styles.inset}>
        <Field
          label="Search symbols"
          value={text}
          onChangeText={setText}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
          // Typing replaces the label that the search opened with.
          selectTextOnFocus={text !== "" && text === label.trim()}
        />
      </View>
      <CategoryChips chosen={query ? undefined : category} onChoose={browse} />
      {choices.length > 0 ?
        <SymbolGrid choices={choices} {...grid} />
      : <View role="status" style={styles.inset}>
          <Note
            message={`No symbols for “${query}”`}
            advice="Try a simpler word in English, or pick a category."
          />
        </View>
      }
    </>
  )
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
})
