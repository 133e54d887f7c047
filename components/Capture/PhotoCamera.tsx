import { CameraView } from "expo-camera"
import Camera from "lucide-react-native/icons/camera"
import { useRef, useState } from "react"
import { StyleSheet } from "react-native"
import Button from "../Button"
import { cameraFailed } from "./cameraFailed"
import Viewfinder from "./Viewfinder"

interface Props {
  onTaken: (photo: { uri: string }) => void
  onFailure: (error: unknown) => void
}

export default function PhotoCamera({ onTaken, onFailure }: Props) {
  const camera = useRef<CameraView>(null)
  const [ready, setReady] = useState(false)
  const fail = () => onFailure(cameraFailed())

  function takePhoto() {
    setReady(false)
    camera.current?.takePictureAsync({ quality: 0.95 }).then(onTaken, fail)
  }

  return (
    <Viewfinder
      canSwitch={ready}
      renderCamera={(facing) => (
        <CameraView
          ref={camera}
          facing={facing}
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setReady(true)}
          onMountError={fail}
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
