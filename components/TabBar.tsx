import { CORNER, SPACE, useColors } from "@/utils/theme"
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { LucideIcon } from "lucide-react-native"
import { StyleSheet, View } from "react-native"
import Button from "./Button"

interface Props extends BottomTabBarProps {
  icons: Record<string, LucideIcon>
}

/** Unlike the stock bar, it grows with large text. */
export default function TabBar({ state, navigation, insets, icons }: Props) {
  const colors = useColors()
  const frame = {
    backgroundColor: colors.surfaceContainer,
    paddingBottom: insets.bottom + SPACE.xs,
  }
  const current = { backgroundColor: colors.surfaceContainerHigh }
  return (
    <View role="tablist" style={[styles.bar, frame]}>
      {state.routes.map(({ key, name }, index) => (
        <Button
          key={key}
          role="tab"
          aria-selected={index === state.index}
          label={name}
          icon={icons[name]}
          layout="stacked"
          look="plain"
          style={[styles.tab, index === state.index && current]}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingTop: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
  tab: { flex: 1, maxWidth: 180, borderRadius: CORNER.card },
})
