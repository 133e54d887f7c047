import type { Refusal } from "@/core/refusal"
import type { PickedFile } from "@/device/picker"
import type { CameraType } from "expo-camera"
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type Ref,
} from "react"
import { cameraFailed, filmingRefused } from "./cameraFailed"

export interface Filming {
  /** Resolves with the video once `stop` is called. */
  record(): Promise<PickedFile>
  stop(): void
}

export interface VideoCameraProps {
  ref: Ref<Filming>
  facing: CameraType
  onReady: () => void
  onFailure: (error: Refusal) => void
}

/** H.264 MP4 first, since every device plays it. */
const FORMATS = [
  "video/mp4;codecs=avc1,mp4a.40.2",
  "video/mp4;codecs=avc1",
  "video/webm",
]

/** expo-camera cannot record in browsers. */
export default function VideoCamera({
  ref,
  facing,
  onReady,
  onFailure,
}: VideoCameraProps) {
  const preview = useRef<HTMLVideoElement>(null)
  const recorder = useRef<MediaRecorder>(undefined)
  const fail = useEffectEvent(({ name }: DOMException) =>
    onFailure(name === "NotAllowedError" ? filmingRefused() : cameraFailed()),
  )

  useEffect(() => {
    const video = preview.current
    const opening = navigator.mediaDevices.getUserMedia({
      audio: true,
      video: {
        facingMode: facing === "back" ? "environment" : "user",
        width: 1280,
      },
    })
    opening.then(
      (stream) => video && (video.srcObject = stream),
      (error) => fail(error),
    )
    return () =>
      void opening.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        () => {},
      )
  }, [facing])

  useImperativeHandle(ref, () => ({
    record: () =>
      new Promise((resolve, reject) => {
        const mimeType = FORMATS.find(MediaRecorder.isTypeSupported)
        const running = new MediaRecorder(
          preview.current?.srcObject as MediaStream,
          { mimeType },
        )
        running.onerror = reject
        running.ondataavailable = ({ data }) =>
          resolve({
            uri: URL.createObjectURL(data),
            name: data.type.includes("webm") ? "video.webm" : "video.mp4",
          })
        running.start()
        recorder.current = running
      }),
    stop: () => recorder.current?.stop(),
  }))

  return (
    <video
      ref={preview}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{ position: "absolute", width: "100%", height: "100%" }}
    />
  )
}
