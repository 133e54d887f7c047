import { CORNER, ON_PHOTO, SPACE } from "@/utils/theme"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import AppText from "../AppText"

/** A line for the adult at the foot of the scene. Touches pass through it. */
export default function Banner({ message }: { message: string }) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View role="status" style={[styles.row, { bottom: bottom + SPACE.xl }]}>
      <View style={styles.plate}>
        <AppText style={styles.words}>{message}</AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    position: "absolute",
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  plate: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: ON_PHOTO.light,
    backgroundColor: ON_PHOTO.dark,
  },
  words: { color: ON_PHOTO.light, textAlign: "center" },
})
