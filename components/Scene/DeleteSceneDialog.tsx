import type { Scene } from "@/core/scene"
import { sceneActions } from "@/stores/scenes"
import { attempt } from "@/utils/notices"
import Confirm from "../Confirm"

interface Props {
  scene: Scene
  onClose: () => void
}

export default function DeleteSceneDialog({ scene, onClose }: Props) {
  return (
    <Confirm
      title={`Delete “${scene.name}”?`}
      detail="Its photo, recordings and videos are deleted too. This cannot be undone."
      confirmLabel="Delete"
      onCancel={onClose}
      onConfirm={() => {
        onClose()
        attempt(() => sceneActions.remove(scene.id))
      }}
    />
  )
}
