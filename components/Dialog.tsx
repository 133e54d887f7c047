import { CORNER, SPACE, useColors } from "@/utils/theme"
import type { ReactNode } from "react"
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native"
import AppText from "./AppText"
import Overlay from "./Overlay"

interface Props {
  title: string
  onClose: () => void
  /** Buttons, laid out in a row that wraps. */
  actions: ReactNode
  children?: ReactNode
}

export default function Dialog({ title, onClose, actions, children }: Props) {
  const colors = useColors()
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.centre}
        >
          <View
            style={[
              styles.card,
              {
                backgroundColor: colors.surface,
                borderColor: colors.outlineVariant,
              },
            ]}
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {children}
            <View style={styles.actions}>{actions}</View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  centre: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.lg,
  },
  card: {
    width: "100%",
    maxWidth: 440,
    gap: SPACE.lg,
    padding: SPACE.xl,
    borderWidth: 1,
    borderRadius: CORNER.card,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: SPACE.sm,
  },
})
