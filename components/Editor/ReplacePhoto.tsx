import { changeScene } from "@/core/sceneEdits"
import { editScene } from "@/stores/editing"
import { waitingPhotoRecord, type PreparedPhoto } from "@/stores/editingRecords"
import { saveTogether } from "@/stores/records"
import { attempt } from "@/utils/notices"
import Button from "../Button"
import PhotoIntake from "../Capture/PhotoIntake"

export default function ReplacePhoto({
  sceneId,
  onClose,
}: {
  sceneId: string
  onClose: () => void
}) {
  const replace = ({ photo, media }: PreparedPhoto) =>
    attempt(() => {
      saveTogether(() => {
        editScene(sceneId, (document) => changeScene(document, photo, media))
        waitingPhotoRecord.set(null)
      })
      onClose()
    })
  return (
    <PhotoIntake
      title="Replace photo"
      onBack={onClose}
      renderFinish={(prepared, busy) => (
        <Button
          label="Use this photo"
          look="primary"
          disabled={busy}
          onPress={() => replace(prepared)}
        />
      )}
    />
  )
}
