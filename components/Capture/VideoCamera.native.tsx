import { CLIP_LIMIT_MS } from "@/core/limits"
import { Camera, CameraView } from "expo-camera"
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react"
import { StyleSheet } from "react-native"
import { cameraFailed, filmingRefused } from "./cameraFailed"
import type { VideoCameraProps } from "./VideoCamera"

const mayFilm = async () =>
  (await Camera.requestCameraPermissionsAsync()).granted &&
  (await Camera.requestMicrophonePermissionsAsync()).granted

export default function VideoCamera({
  ref,
  facing,
  onReady,
  onFailure,
}: VideoCameraProps) {
  const camera = useRef<CameraView>(null)
  const [allowed, setAllowed] = useState(false)
  const refuse = useEffectEvent(() => onFailure(filmingRefused()))
  useEffect(() => {
    void mayFilm().then((granted) => (granted ? setAllowed(true) : refuse()))
  }, [])

  useImperativeHandle(ref, () => ({
    async record() {
      const video = await camera.current?.recordAsync({
        maxDuration: CLIP_LIMIT_MS / 1000,
        codec: "avc1",
      })
      if (!video) throw cameraFailed()
      return { uri: video.uri, name: video.uri }
    },
    stop: () => camera.current?.stopRecording(),
  }))

  if (!allowed) return null
  return (
    <CameraView
      ref={camera}
      mode="video"
      videoQuality="720p"
      videoBitrate={5_000_000}
      facing={facing}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={() => onFailure(cameraFailed())}
    />
  )
}
