import { TYPE, useColors, type Colors } from "@/utils/theme"
import { Text, type TextProps } from "react-native"

interface Props extends TextProps {
  variant?: keyof typeof TYPE
  tone?: keyof Colors
}

export default function AppText({
  variant = "body",
  tone = "onSurface",
  style,
  ...rest
}: Props) {
  const colors = useColors()
  return (
    <Text style={[TYPE[variant], { color: colors[tone] }, style]} {...rest} />
  )
}
