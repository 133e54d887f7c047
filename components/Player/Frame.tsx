import { CORNER, ON_PHOTO } from "@/utils/theme"
import { StyleSheet, View } from "react-native"

interface Props {
  color: string
  thickness: number
}

/** Fills its parent with a line between a dark and a light edge, so it shows on any photo. */
export default function Frame({ color, thickness }: Props) {
  return (
    <View style={styles.outer}>
      <View
        style={[styles.band, { borderColor: color, borderWidth: thickness }]}
      >
        <View style={styles.inner} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  outer: {
    flex: 1,
    borderWidth: 3,
    borderColor: ON_PHOTO.dark,
    borderRadius: CORNER.card,
  },
  band: { flex: 1, borderRadius: CORNER.card - 3 },
  inner: { flex: 1, borderWidth: 2, borderColor: ON_PHOTO.light },
})
