import { pickFile, type PickedFile } from "@/device/picker"
import { showFailure } from "@/utils/notices"
import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"
import Button from "../Button"

interface Props {
  onCamera: () => void
  onPicked: (file: PickedFile) => void
}

export default function PhotoSources({ onCamera, onPicked }: Props) {
  const pick = () =>
    pickFile("photo").then((file) => file && onPicked(file), showFailure)
  return (
    <>
      <Button label="Camera" icon={Camera} look="primary" onPress={onCamera} />
      <Button label="Photo Library" icon={Images} onPress={pick} />
    </>
  )
}
