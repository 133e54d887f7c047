import SceneEditor from "@/components/Editor/SceneEditor"
import { historyRecord } from "@/stores/editingRecords"
import { useOwnScene } from "@/stores/scenes"
import { attempt } from "@/utils/notices"
import { useEffect } from "react"
import type { StackProps } from "./routes"

export default function EditorScreen({
  navigation,
  route,
}: StackProps<"Editor">) {
  const { sceneId } = route.params
  const document = useOwnScene(sceneId)
  const isGone = !document

  useEffect(() => {
    if (isGone) navigation.popToTop()
  }, [isGone, navigation])
  // Done ends undo, which frees the files that it was keeping. Back may be a slip, so it does not.
  function finish() {
    attempt(() => historyRecord.set(null))
    navigation.goBack()
  }

  return document ?
      <SceneEditor
        document={document}
        onPreview={() => navigation.navigate("Player", { sceneId })}
        onBack={navigation.goBack}
        onDone={finish}
      />
    : null
}
