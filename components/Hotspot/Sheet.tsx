import { CORNER, useColors } from "@/utils/theme"
import {
  useEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { SHEET_SHARE, SHEET_WIDTH, sheetStyles } from "./sheetLayout"

export interface SheetProps {
  label: string
  /** At the side of the photo, not under it. */
  beside: boolean
  footer: ReactElement
  /** Escape or a swipe down. */
  onDismiss: () => void
  children: ReactNode
}

/** true-sheet's web side renders its children twice, so browsers get a plain panel. */
export default function Sheet({
  label,
  beside,
  footer,
  onDismiss,
  children,
}: SheetProps) {
  const colors = useColors()
  const panel = useRef<ComponentRef<typeof View>>(null)
  useEffect(() => panel.current?.focus(), [])
  const escapeKey: object = {
    onKeyUp: (event: KeyboardEvent) =>
      // React also bubbles keys up from dialogs opened inside the sheet.
      event.key === "Escape" &&
      (event.currentTarget as Node).contains(event.target as Node) &&
      onDismiss(),
  }
  return (
    <View
      ref={panel}
      role="dialog"
      aria-label={label}
      tabIndex={-1}
      style={[
        styles.panel,
        beside ? styles.beside : styles.under,
        { backgroundColor: colors.surfaceContainer },
      ]}
      {...escapeKey}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={sheetStyles.content}
      >
        {children}
      </ScrollView>
      {footer}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { outlineWidth: 0, outlineStyle: "solid" },
  beside: { width: SHEET_WIDTH },
  under: {
    height: `${SHEET_SHARE * 100}%`,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
})
