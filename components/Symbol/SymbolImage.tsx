import { useDrawing } from "@/stores/symbols"
import { ON_PHOTO } from "@/utils/theme"
import { StyleSheet, View } from "react-native"
import Drawing from "./Drawing"

interface Props {
  symbolId: string
  /** The side of the plate. */
  size: number
}

/** A symbol on a white plate, so that it reads on any photo and in dark mode. */
export default function SymbolImage({ symbolId, size }: Props) {
  const svg = useDrawing(symbolId)
  if (!svg) return null
  const shape = { width: size, height: size, borderRadius: size / 8 }
  return (
    <View aria-hidden testID="symbol-image" style={[styles.plate, shape]}>
      <Drawing svg={svg} size={Math.round(size * 0.84)} />
    </View>
  )
}

const styles = StyleSheet.create({
  plate: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: ON_PHOTO.light,
    borderColor: ON_PHOTO.shade,
    borderWidth: StyleSheet.hairlineWidth,
    pointerEvents: "none",
  },
})
