import Camera from "lucide-react-native/icons/camera"
import { useRef, useState } from "react"
import Button from "../Button"
import { cameraFailed } from "./cameraFailed"
import LiveCamera, { type Shutter } from "./LiveCamera"
import Viewfinder from "./Viewfinder"

interface Props {
  onTaken: (photo: { uri: string }) => void
  onFailure: (error: unknown) => void
}

export default function PhotoCamera({ onTaken, onFailure }: Props) {
  const camera = useRef<Shutter>(null)
  const [ready, setReady] = useState(false)

  function takePhoto() {
    setReady(false)
    camera.current?.takePhoto().then(onTaken, () => onFailure(cameraFailed()))
  }

  return (
    <Viewfinder
      canSwitch={ready}
      renderCamera={(facing) => (
        <LiveCamera
          ref={camera}
          mode="picture"
          facing={facing}
          onReady={() => setReady(true)}
          onFailure={onFailure}
        />
      )}
    >
      <Button
        label="Take photo"
        icon={Camera}
        look="primary"
        disabled={!ready}
        onPress={takePhoto}
      />
    </Viewfinder>
  )
}
