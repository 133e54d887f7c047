import type { Size } from "@/core/geometry"
import type { Hotspot } from "@/core/scene"
import { SPACE } from "@/utils/theme"
import { StyleSheet, View } from "react-native"
import SymbolImage from "./SymbolImage"

/** In a corner, so the photo still shows, unless the symbol is the whole point. */
export default function HotspotSymbol({
  hotspot: { symbolId, actionType },
  box,
}: {
  hotspot: Hotspot
  box: Size
}) {
  if (!symbolId) return null
  const side = Math.min(box.width, box.height)
  if (actionType === "none")
    return <SymbolImage symbolId={symbolId} size={Math.min(side * 0.6, 160)} />
  return (
    <View style={styles.corner}>
      <SymbolImage
        symbolId={symbolId}
        size={Math.min(Math.max(side * 0.36, 32), side * 0.75, 120)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  corner: {
    position: "absolute",
    right: SPACE.xs,
    bottom: SPACE.xs,
    pointerEvents: "none",
  },
})
