import type { SceneDocument } from "@/core/scene"
import { SPACE } from "@/utils/theme"
import type { ReactNode } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"

interface Props extends ViewProps {
  documents: SceneDocument[]
  columns: number
  renderCard: (document: SceneDocument) => ReactNode
}

export default function SceneGrid({
  documents,
  columns,
  renderCard,
  ...rest
}: Props) {
  return (
    <View style={styles.grid} {...rest}>
      {documents.map((document) => (
        <View
          key={document.scene.id}
          style={[
            styles.cell,
            { width: `${Math.floor(1e4 / columns) / 100}%` },
          ]}
        >
          {renderCard(document)}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
})
