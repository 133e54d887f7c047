import type { Scene } from "@/core/scene"
import { sceneActions } from "@/stores/scenes"
import { useSetting } from "@/stores/settings"
import { attempt } from "@/utils/notices"
import Confirm from "../Confirm"

interface Props {
  scene: Scene
  onClose: () => void
}

export default function DeleteSceneDialog({ scene, onClose }: Props) {
  const where =
    useSetting("ownerUserId") === null ? "" : ", here and in your account"
  return (
    <Confirm
      title={`Delete “${scene.name}”?`}
      detail={`Its photo, recordings and videos are deleted too${where}. This cannot be undone.`}
      confirmLabel="Delete"
      onCancel={onClose}
      onConfirm={() => {
        onClose()
        attempt(() => sceneActions.remove(scene.id))
      }}
    />
  )
}
