import Button from "@/components/Button"
import Header from "@/components/Header"
import Note from "@/components/Note"
import { loadSymbolIndex, useSymbolIndex } from "@/stores/symbolIndex"
import { SPACE, useColors, WIDE_COLUMN_WIDTH } from "@/utils/theme"
import X from "lucide-react-native/icons/x"
import { useEffect } from "react"
import {
  ActivityIndicator,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import SymbolFinder from "./SymbolFinder"
import SymbolImage from "./SymbolImage"

interface Props {
  /** The hotspot's label, which seeds the search. */
  label: string
  selectedId: string | null
  onChoose(symbolId: string | null): void
  onClose(): void
}

export default function SymbolChooser({ onClose, ...finder }: Props) {
  const colors = useColors()
  const { index, status } = useSymbolIndex()
  useEffect(() => void loadSymbolIndex(), [])

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.surface }]}
    >
      <Header
        title="Choose a symbol"
        actions={
          <Button
            label="Close"
            icon={X}
            layout="icon"
            look="plain"
            onPress={onClose}
          />
        }
      />
      <SafeAreaView edges={["left", "right", "bottom"]} style={styles.column}>
        <View style={styles.fill}>
          {index ?
            <SymbolFinder index={index} {...finder} />
          : status === "failed" ?
            <View style={styles.waiting}>
              <Note problem message="The symbols could not be loaded" />
              <Button label="Try again" onPress={loadSymbolIndex} />
            </View>
          : <ActivityIndicator
              aria-label="Loading symbols"
              color={colors.onSurface}
              size="large"
              style={styles.waiting}
            />
          }
        </View>
        {finder.selectedId && (
          <View
            style={[styles.current, { borderColor: colors.outlineVariant }]}
          >
            <SymbolImage symbolId={finder.selectedId} size={48} />
            <Button
              label="Remove symbol"
              style={styles.fill}
              onPress={() => finder.onChoose(null)}
            />
          </View>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: WIDE_COLUMN_WIDTH,
    alignSelf: "center",
  },
  waiting: { gap: SPACE.lg, padding: SPACE.lg },
  current: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
})
