import { CORNER, GLYPH, SPACE, useColors } from "@/utils/theme"
import type { LucideIcon } from "lucide-react-native"
import { StyleSheet } from "react-native"
import AppText from "./AppText"
import Tappable, { type TappableProps } from "./Tappable"

const LOOKS = {
  primary: { fill: "primary", edge: "primary", ink: "onPrimary" },
  danger: { fill: "error", edge: "error", ink: "onError" },
  outline: { fill: "surface", edge: "outline", ink: "onSurface" },
  plain: { fill: null, edge: null, ink: "onSurface" },
  plainDanger: { fill: null, edge: null, ink: "error" },
} as const

export interface ButtonProps extends TappableProps {
  label: string
  icon?: LucideIcon
  look?: keyof typeof LOOKS
  /** Where the label goes: beside the icon, under it, or to screen readers only. */
  layout?: "row" | "stacked" | "icon"
}

export default function Button({
  label,
  icon: Icon,
  look = "outline",
  layout = "row",
  style,
  ...rest
}: ButtonProps) {
  const colors = useColors()
  const { fill, edge, ink } = LOOKS[look]
  const paint = {
    backgroundColor: fill ? colors[fill] : "transparent",
    borderColor: edge ? colors[edge] : "transparent",
  }
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, styles[layout], paint, style]}
      {...rest}
    >
      {Icon && (
        <Icon
          aria-hidden
          color={colors[ink]}
          size={layout === "row" ? GLYPH.md : GLYPH.lg}
          style={styles.glyph}
        />
      )}
      {layout !== "icon" && (
        <AppText
          variant={layout === "row" ? "strong" : "small"}
          tone={ink}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.control,
    borderWidth: 1,
  },
  row: {
    flexDirection: "row",
    gap: SPACE.sm,
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  stacked: { gap: 2, padding: SPACE.xs },
  icon: { minWidth: 48, minHeight: 48 },
  glyph: { flexShrink: 0 },
  label: { flexShrink: 1, textAlign: "center" },
})
