import type { Scene } from "@/core/scene"
import { changeScene } from "@/core/sceneEdits"
import { editScene } from "@/stores/editing"
import { attempt } from "@/utils/notices"
import Button from "../Button"
import Dialog from "../Dialog"
import useSceneName from "../Scene/useSceneName"

export default function RenameSceneDialog({
  scene,
  onClose,
}: {
  scene: Scene
  onClose: () => void
}) {
  const rename = (name: string) =>
    attempt(() => {
      editScene(scene.id, (document) => changeScene(document, { name }))
      onClose()
    })
  const { nameField, submit } = useSceneName(scene.name, rename, true)
  return (
    <Dialog
      title="Rename scene"
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button label="Save" look="primary" onPress={submit} />
        </>
      }
    >
      {nameField}
    </Dialog>
  )
}
