import type { SymbolChoice } from "@/core/symbols"
import { SPACE } from "@/utils/theme"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { useLayoutEffect, useRef } from "react"
import { StyleSheet, useWindowDimensions } from "react-native"
import GridKeys from "./GridKeys"
import SymbolTile from "./SymbolTile"

const TILE_WIDTH = 92
const MOST_COLUMNS = 8

interface Props {
  choices: SymbolChoice[]
  selectedId: string | null
  onChoose: (symbolId: string) => void
}

export default function SymbolGrid({ choices, selectedId, onChoose }: Props) {
  const list = useRef<FlashListRef<SymbolChoice>>(null)
  const { width, fontScale } = useWindowDimensions()
  const fitting = (width - 2 * SPACE.sm) / (TILE_WIDTH * Math.max(1, fontScale))
  const columns = Math.min(MOST_COLUMNS, Math.max(2, Math.floor(fitting)))

  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [choices])

  return (
    <GridKeys
      columns={columns}
      count={choices.length}
      reveal={(index) =>
        list.current?.scrollToIndex({ index, viewPosition: 0.5 })
      }
    >
      <FlashList
        ref={list}
        data={choices}
        extraData={selectedId}
        numColumns={columns}
        // Every tile off screen costs a keystroke another file to read.
        drawDistance={20}
        // New results start at the top, rather than following a picture that moved.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grid}
        renderItem={({ item, index }) => (
          <SymbolTile
            position={index}
            choice={item}
            selected={item.id === selectedId}
            onChoose={onChoose}
          />
        )}
      />
    </GridKeys>
  )
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
})
