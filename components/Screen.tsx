import { COLUMN_WIDTH, SPACE, useColors } from "@/utils/theme"
import type { ReactNode } from "react"
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import Header, { type HeaderProps } from "./Header"
import useSystemBack from "./useSystemBack"

interface Props extends HeaderProps {
  /** Use the full width, for grids of pictures. */
  wide?: boolean
  children: ReactNode
}

/** A header over a centred, scrolling column. */
export default function Screen({ wide, children, ...header }: Props) {
  const colors = useColors()
  useSystemBack(header.onBack)
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.surface }]}
    >
      <Header {...header} />
      <SafeAreaView
        // On a tab, the tab bar already keeps clear of the home bar.
        edges={header.onBack ? ["left", "right", "bottom"] : ["left", "right"]}
        style={styles.fill}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !wide && styles.column]}
        >
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: SPACE.lg, gap: SPACE.lg },
  column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
})
