import { CORNER, SPACE, TYPE, useColors } from "@/utils/theme"
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native"
import AppText from "./AppText"

interface Props extends TextInputProps {
  label: string
  error?: string
}

export default function Field({ label, error, ...rest }: Props) {
  const colors = useColors()
  const paint = {
    color: colors.onSurface,
    backgroundColor: colors.surface,
    borderColor: error ? colors.error : colors.outline,
  }
  return (
    <View style={styles.field}>
      <AppText variant="caption" tone="onSurfaceVariant" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[TYPE.body, styles.input, paint]}
        {...rest}
      />
      {!!error && (
        <AppText role="alert" variant="caption" tone="error">
          {error}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: CORNER.control,
  },
})
