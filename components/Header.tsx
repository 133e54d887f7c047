import { SPACE, useColors } from "@/utils/theme"
import ArrowLeft from "lucide-react-native/icons/arrow-left"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import AppText from "./AppText"
import Button from "./Button"

export interface HeaderProps {
  title: string
  onBack?: () => void
  actions?: ReactNode
}

export default function Header({ title, onBack, actions }: HeaderProps) {
  const colors = useColors()
  const { top, left, right } = useSafeAreaInsets()
  const frame = {
    backgroundColor: colors.surfaceContainer,
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
  }
  return (
    <View style={frame}>
      <View style={styles.bar}>
        {onBack && (
          <Button
            label="Back"
            icon={ArrowLeft}
            layout="icon"
            look="plain"
            onPress={onBack}
          />
        )}
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    minHeight: 60,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  title: { flex: 1, paddingHorizontal: SPACE.sm },
})
