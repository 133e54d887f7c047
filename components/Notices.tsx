import { COLUMN_WIDTH, CORNER, SPACE, useColors } from "@/utils/theme"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfigParams } from "react-native-toast-message"
import AppText from "./AppText"

function Notice({ text1, text2, isVisible }: ToastConfigParams<unknown>) {
  const colors = useColors()
  if (!isVisible) return null
  return (
    <View
      role="alert"
      style={[styles.notice, { backgroundColor: colors.primary }]}
    >
      <AppText variant="strong" tone="onPrimary">
        {text1}
      </AppText>
      {!!text2 && (
        <AppText variant="caption" tone="onPrimary">
          {text2}
        </AppText>
      )}
    </View>
  )
}

const render = (params: ToastConfigParams<unknown>) => <Notice {...params} />
// The library starts out on its "success" type.
const KINDS = { notice: render, success: render }

/** Sits under the header, clear of both its buttons and the Hotspot Sheet. */
export default function Notices() {
  const { top } = useSafeAreaInsets()
  return <Toast config={KINDS} topOffset={top + 68} />
}

const styles = StyleSheet.create({
  notice: {
    width: "92%",
    maxWidth: COLUMN_WIDTH,
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: CORNER.card,
  },
})
