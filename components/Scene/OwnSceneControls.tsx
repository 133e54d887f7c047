import type { Scene } from "@/core/scene"
import { SPACE } from "@/utils/theme"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import Button from "../Button"
import AccountStatus from "../Settings/AccountStatus"
import DeleteSceneDialog from "./DeleteSceneDialog"

interface Props {
  scene: Scene
  /** A grid's cell has room for the edit icon alone. */
  compact: boolean
  onEdit: () => void
}

export default function OwnSceneControls({ scene, compact, onEdit }: Props) {
  const [deleting, setDeleting] = useState(false)
  return (
    <>
      <AccountStatus />
      <View style={styles.row}>
        <Button
          label="Edit scene"
          icon={Pencil}
          layout={compact ? "icon" : "row"}
          style={styles.edit}
          onPress={onEdit}
        />
        {!compact && (
          <Button
            label="Delete scene"
            icon={Trash}
            layout="icon"
            onPress={() => setDeleting(true)}
          />
        )}
        {deleting && (
          <DeleteSceneDialog scene={scene} onClose={() => setDeleting(false)} />
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm },
  edit: { flex: 1 },
})
