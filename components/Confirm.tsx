import AppText from "./AppText"
import Button from "./Button"
import Dialog from "./Dialog"

interface Props {
  title: string
  detail: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
  onCancel: () => void
}

/** Asks before a step that cannot be undone. */
export default function Confirm({
  title,
  detail,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onCancel,
}: Props) {
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      actions={
        <>
          <Button label={cancelLabel} onPress={onCancel} />
          <Button label={confirmLabel} look="danger" onPress={onConfirm} />
        </>
      }
    >
      <AppText>{detail}</AppText>
    </Dialog>
  )
}
