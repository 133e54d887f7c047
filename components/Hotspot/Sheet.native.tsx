import { CORNER, useColors } from "@/utils/theme"
import { TrueSheet } from "@lodev09/react-native-true-sheet"
import { useLayoutEffect, useRef, type ComponentRef } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"
import type { SheetProps } from "./Sheet"
import { SHEET_SHARE, SHEET_WIDTH, sheetStyles } from "./sheetLayout"

export default function Sheet({
  label,
  beside,
  footer,
  onDismiss,
  children,
}: SheetProps) {
  const colors = useColors()
  const { height } = useWindowDimensions()
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null)
  const sheet = useRef<TrueSheet>(null)
  // iOS pools an unmounted sheet's view, and would leave it frozen on screen.
  useLayoutEffect(() => {
    const presented = sheet.current
    return () => void presented?.dismiss(false).catch(() => {})
  }, [])
  return (
    // The sheet floats over the app, so this view keeps the photo clear of it.
    <View
      style={beside ? { width: SHEET_WIDTH } : { height: height * SHEET_SHARE }}
    >
      <TrueSheet
        ref={sheet}
        aria-label={label}
        initialDetentIndex={0}
        detents={beside ? [1] : [SHEET_SHARE, 1]}
        placement={beside ? "trailing" : "automatic"}
        maxContentWidth={beside ? SHEET_WIDTH : undefined}
        dimmed={false}
        dismissible={false}
        onDismissAttempt={onDismiss}
        cornerRadius={CORNER.sheet}
        backgroundColor={colors.surfaceContainer}
        // Or tall content would overflow the sheet instead of scrolling.
        style={{ flex: 1 }}
        scrollableRef={scroller}
        footer={footer}
        // Only a floating footer rises above the keyboard.
        footerOptions={{ position: "absolute" }}
        footerStyle={{ backgroundColor: colors.surfaceContainer }}
      >
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={sheetStyles.content}
        >
          {children}
        </ScrollView>
      </TrueSheet>
    </View>
  )
}
