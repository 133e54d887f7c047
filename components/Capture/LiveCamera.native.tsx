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
import type { LiveCameraProps } from "./LiveCamera"

const FILM_QUALITY = { videoQuality: "720p", videoBitrate: 5_000_000 } as const

const mayFilm = async () =>
  (await Camera.requestCameraPermissionsAsync()).granted &&
  (await Camera.requestMicrophonePermissionsAsync()).granted

export default function LiveCamera({
  ref,
  mode,
  facing,
  onReady,
  onFailure,
}: LiveCameraProps) {
  const camera = useRef<CameraView>(null)
  // For a photo, the screen before this one has already asked.
  const [allowed, setAllowed] = useState(mode === "picture")
  const refuse = useEffectEvent(() => onFailure(filmingRefused()))
  useEffect(() => {
    if (mode === "video")
      void mayFilm().then((granted) => (granted ? setAllowed(true) : refuse()))
  }, [mode])

  useImperativeHandle(ref, () => ({
    takePhoto: async () => camera.current!.takePictureAsync({ quality: 0.95 }),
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
      mode={mode}
      {...(mode === "video" && FILM_QUALITY)}
      facing={facing}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={() => onFailure(cameraFailed())}
    />
  )
}
