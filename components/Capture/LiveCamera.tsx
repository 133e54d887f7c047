import { PHOTO_EDGE } from "@/core/limits"
import type { Refusal } from "@/core/refusal"
import type { PickedFile } from "@/device/picker"
import type { CameraMode, CameraType } from "expo-camera"
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type Ref,
} from "react"
import { cameraFailed, filmingRefused } from "./cameraFailed"

export interface Shutter {
  takePhoto(): Promise<{ uri: string }>
  /** Resolves with the video once `stop` is called. */
  record(): Promise<PickedFile>
  stop(): void
}

export interface LiveCameraProps {
  ref: Ref<Shutter>
  mode: CameraMode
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

/** A camera gives the nearest size that it has. */
const WIDTHS = { picture: PHOTO_EDGE, video: 1280 }

/** In browsers expo-camera cannot record, and its photos are 640 × 480. */
export default function LiveCamera({
  ref,
  mode,
  facing,
  onReady,
  onFailure,
}: LiveCameraProps) {
  const preview = useRef<HTMLVideoElement>(null)
  const recorder = useRef<MediaRecorder>(undefined)
  const fail = useEffectEvent(({ name }: DOMException) =>
    onFailure(
      name === "NotAllowedError" && mode === "video" ?
        filmingRefused()
      : cameraFailed(),
    ),
  )

  useEffect(() => {
    const video = preview.current
    const opening = navigator.mediaDevices.getUserMedia({
      audio: mode === "video",
      video: {
        facingMode: facing === "back" ? "environment" : "user",
        width: WIDTHS[mode],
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
  }, [mode, facing])

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = preview.current!
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight)
      canvas.getContext("2d")!.drawImage(video, 0, 0)
      const photo = await canvas.convertToBlob({
        type: "image/jpeg",
        quality: 0.95,
      })
      return { uri: URL.createObjectURL(photo) }
    },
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
      style={{
        position: "absolute",
        width: "100%",
        height: "100%",
        scale: facing === "front" ? "-1 1" : undefined,
      }}
    />
  )
}
