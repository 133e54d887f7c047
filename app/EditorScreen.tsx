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
  // Leaving ends undo, which frees the files that only undo was keeping.
  useEffect(
    () =>
      navigation.addListener("beforeRemove", () =>
        attempt(() => historyRecord.set(null)),
      ),
    [navigation],
  )

  return document ?
      <SceneEditor
        document={document}
        onPreview={() => navigation.navigate("Player", { sceneId })}
        onDone={navigation.goBack}
      />
    : null
}
