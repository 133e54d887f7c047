import { TOUCH_TARGET } from "@/core/limits"
import type { ComponentRef, Ref } from "react"
import { Pressable, StyleSheet } from "react-native"
import type { PressableProps, StyleProp, View, ViewStyle } from "react-native"
import useDeliberatePress from "./useDeliberatePress"

export interface TappableProps extends Omit<
  PressableProps,
  "style" | "onPress" | "onKeyDown"
> {
  onPress: () => void
  style?: StyleProp<ViewStyle>
  ref?: Ref<ComponentRef<typeof View>>
}

/** The base of every control: big enough for a thumb, and dims when pressed. */
export default function Tappable({
  role = "button",
  style,
  onPress,
  ...rest
}: TappableProps) {
  const press = useDeliberatePress(onPress, rest["aria-label"])
  // In browsers, Space presses only what has the button role.
  const spaceKey = role !== "button" && {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      if (event.nativeEvent.key !== " " || rest.disabled) return
      event.preventDefault()
      onPress()
    },
  }
  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...spaceKey}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
})
