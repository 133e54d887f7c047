import AppText from "@/components/AppText"
import Tappable from "@/components/Tappable"
import type { SymbolChoice } from "@/core/symbols"
import { CORNER, SPACE, useColors } from "@/utils/theme"
import { StyleSheet, View } from "react-native"
import SymbolImage from "./SymbolImage"

const PICTURE = 72

interface Props {
  position: number
  choice: SymbolChoice
  selected: boolean
  onChoose: (symbolId: string) => void
}

export default function SymbolTile(props: Props) {
  const { position, choice, selected, onChoose } = props
  const colors = useColors()
  return (
    <Tappable
      id={String(position)}
      testID="symbol-result"
      aria-label={choice.name}
      // Browsers allow no selected state on a button; phones know no other.
      aria-current={selected}
      accessibilityState={{ selected }}
      onPress={() => onChoose(choice.id)}
      style={[styles.tile, selected && { backgroundColor: colors.primary }]}
    >
      <View style={[styles.slot, { backgroundColor: colors.surfaceContainer }]}>
        <SymbolImage symbolId={choice.id} size={PICTURE} />
      </View>
      <AppText
        variant="caption"
        tone={selected ? "onPrimary" : "onSurface"}
        numberOfLines={2}
        style={styles.name}
      >
        {choice.name}
      </AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: 2,
    borderRadius: CORNER.card,
  },
  slot: { width: PICTURE, height: PICTURE, borderRadius: CORNER.control + 1 },
  name: { alignSelf: "stretch", textAlign: "center" },
})
