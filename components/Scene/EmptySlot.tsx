import { COLUMN_WIDTH, CORNER, GLYPH, SPACE, useColors } from "@/utils/theme"
import ImagePlus from "lucide-react-native/icons/image-plus"
import type { ComponentProps } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "../AppText"
import PhotoSources from "./PhotoSources"

export default function EmptySlot(props: ComponentProps<typeof PhotoSources>) {
  const colors = useColors()
  return (
    <View style={[styles.slot, { backgroundColor: colors.surfaceContainer }]}>
      <View style={styles.words}>
        <ImagePlus aria-hidden size={GLYPH.xl} color={colors.outline} />
        <AppText variant="heading" style={styles.centred}>
          No scene yet — take or import a photo
        </AppText>
        <AppText tone="onSurfaceVariant" style={styles.centred}>
          Mark the people and things in it, and record what each one says.
        </AppText>
      </View>
      <PhotoSources {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  slot: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    gap: SPACE.md,
    padding: SPACE.xl,
    borderRadius: CORNER.card,
  },
  words: { alignItems: "center", gap: SPACE.sm, marginBottom: SPACE.sm },
  centred: { textAlign: "center" },
})
