import type { SceneDocument } from "@/core/scene"
import { stagedRect } from "@/core/shaping"
import { draftActions, useDraft } from "@/stores/draft"
import { stepHistory, useUndoSteps } from "@/stores/editing"
import { attempt } from "@/utils/notices"
import { useColors } from "@/utils/theme"
import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import ImageUp from "lucide-react-native/icons/image-up"
import ListOrdered from "lucide-react-native/icons/list-ordered"
import Pencil from "lucide-react-native/icons/pencil"
import Play from "lucide-react-native/icons/play"
import Redo from "lucide-react-native/icons/redo-2"
import SquarePlus from "lucide-react-native/icons/square-plus"
import Trash from "lucide-react-native/icons/trash"
import Undo from "lucide-react-native/icons/undo-2"
import { useState } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import Button, { type ButtonProps } from "../Button"
import Header from "../Header"
import DeleteSceneDialog from "../Scene/DeleteSceneDialog"
import useSystemBack from "../useSystemBack"
import RenameSceneDialog from "./RenameSceneDialog"
import ReplacePhoto from "./ReplacePhoto"
import ScanOrderDialog from "./ScanOrderDialog"
import Toolbar from "./Toolbar"
import Workbench from "./Workbench"

const LOW_SCREEN = 600

interface Props {
  document: SceneDocument
  onPreview: () => void
  onBack: () => void
  onDone: () => void
}

export default function SceneEditor({
  document,
  onPreview,
  onBack,
  onDone,
}: Props) {
  const { scene, hotspots } = document
  const colors = useColors()
  const draft = useDraft(scene.id)
  const { past, future } = useUndoSteps(document)
  const [outlined, setOutlined] = useState(true)
  const [task, setTask] = useState<"order" | "rename" | "photo" | "delete">()
  // Under the sheet it holds only the name, and a low screen needs the room.
  const hasHeader = useWindowDimensions().height >= LOW_SCREEN || !draft
  const endTask = () => setTask(undefined)
  useSystemBack(draft ? undefined : onBack)

  if (task === "photo")
    return <ReplacePhoto sceneId={scene.id} onClose={endTask} />

  const tools: ButtonProps[] = [
    {
      label: "Add hotspot",
      icon: SquarePlus,
      onPress: () =>
        attempt(() =>
          draftActions.begin(scene.id, stagedRect(hotspots.length)),
        ),
    },
    {
      label: "Undo",
      icon: Undo,
      disabled: past.length === 0,
      onPress: () => stepHistory(scene.id, "undo"),
    },
    {
      label: "Redo",
      icon: Redo,
      disabled: future.length === 0,
      onPress: () => stepHistory(scene.id, "redo"),
    },
    {
      label: "Outlines",
      icon: outlined ? Eye : EyeOff,
      onPress: () => setOutlined(!outlined),
    },
    {
      label: "Scan order",
      icon: ListOrdered,
      disabled: hotspots.length < 2,
      onPress: () => setTask("order"),
    },
    { label: "Rename", icon: Pencil, onPress: () => setTask("rename") },
    { label: "Replace photo", icon: ImageUp, onPress: () => setTask("photo") },
    { label: "Delete scene", icon: Trash, onPress: () => setTask("delete") },
  ]

  return (
    <View style={[styles.fill, { backgroundColor: colors.surface }]}>
      {hasHeader && (
        <Header
          title={scene.name}
          actions={
            !draft && (
              <>
                <Button label="Preview" icon={Play} onPress={onPreview} />
                <Button label="Done" look="primary" onPress={onDone} />
              </>
            )
          }
        />
      )}
      <SafeAreaView
        edges={hasHeader ? ["left", "right", "bottom"] : undefined}
        style={styles.fill}
      >
        <Workbench document={document} draft={draft} outlined={outlined} />
        {!draft && <Toolbar tools={tools} />}
      </SafeAreaView>
      {task === "order" && (
        <ScanOrderDialog document={document} onClose={endTask} />
      )}
      {task === "rename" && (
        <RenameSceneDialog scene={scene} onClose={endTask} />
      )}
      {task === "delete" && (
        <DeleteSceneDialog scene={scene} onClose={endTask} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
