import type { SceneDocument } from "@/core/scene"
import { moveInScanOrder } from "@/core/sceneEdits"
import { editScene } from "@/stores/editing"
import { attempt } from "@/utils/notices"
import { SPACE } from "@/utils/theme"
import ArrowDown from "lucide-react-native/icons/arrow-down"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import { StyleSheet, View } from "react-native"
import AppText from "../AppText"
import Button from "../Button"
import Dialog from "../Dialog"

export default function ScanOrderDialog({
  document: { scene, hotspots },
  onClose,
}: {
  document: SceneDocument
  onClose: () => void
}) {
  const move = (from: number, by: number) =>
    attempt(() =>
      editScene(scene.id, (document) =>
        moveInScanOrder(document, from, from + by),
      ),
    )
  return (
    <Dialog
      title="Scan order"
      onClose={onClose}
      actions={<Button label="Close" look="primary" onPress={onClose} />}
    >
      <AppText tone="onSurfaceVariant">
        Scanning highlights the hotspots in this order.
      </AppText>
      {hotspots.map(({ id, label }, at) => (
        <View key={id} style={styles.row}>
          <AppText variant="strong">{at + 1}</AppText>
          <AppText style={styles.label}>{label}</AppText>
          <Button
            label={`Move ${label} earlier`}
            icon={ArrowUp}
            layout="icon"
            disabled={at === 0}
            onPress={() => move(at, -1)}
          />
          <Button
            label={`Move ${label} later`}
            icon={ArrowDown}
            layout="icon"
            disabled={at === hotspots.length - 1}
            onPress={() => move(at, 1)}
          />
        </View>
      ))}
    </Dialog>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  label: { flex: 1 },
})
