import { useEffect, useEffectEvent, useRef } from "react"

export interface MovieProps {
  uri: string
  /** Also called when it cannot be played, or the system pauses it: no switch could close it. */
  onEnd: () => void
}

// A plain element: expo-video does not say when a browser refuses to play.
export default function Movie({ uri, onEnd }: MovieProps) {
  const element = useRef<HTMLVideoElement>(null)
  const onRefused = useEffectEvent(onEnd)
  useEffect(() => {
    const video = element.current
    if (!video) return
    let wanted = true
    video.src = uri
    video.play().catch(() => wanted && onRefused())
    return () => {
      wanted = false
      // Frees the decoder now, not at the next garbage collection.
      video.removeAttribute("src")
      video.load()
    }
  }, [uri])

  return (
    <video
      ref={element}
      playsInline
      disablePictureInPicture
      onEnded={onEnd}
      onPause={onEnd}
      onError={onEnd}
      style={{ width: "100%", height: "100%", pointerEvents: "none" }}
    />
  )
}
