import { VIDEO_PROBE_TIMEOUT_MS } from "@/core/limits"

/** The video's length in ms, or null when this device cannot show it. */
export function measureVideo(uri: string): Promise<number | null> {
  const video = document.createElement("video")
  let timer: ReturnType<typeof setTimeout>
  return new Promise<number | null>((resolve) => {
    timer = setTimeout(() => resolve(null), VIDEO_PROBE_TIMEOUT_MS)
    video.onerror = () => resolve(null)
    video.onloadedmetadata = () => {
      if (video.videoWidth === 0) return resolve(null)
      const settle = () =>
        Number.isFinite(video.duration) &&
        resolve(Math.round(video.duration * 1000))
      video.ondurationchange = settle
      settle()
      // A recorded WebM states no length until the browser has sought its end.
      if (video.duration === Infinity) video.currentTime = 1e9
    }
    video.preload = "metadata"
    video.src = uri
  }).finally(() => {
    clearTimeout(timer)
    video.removeAttribute("src")
    video.load()
  })
}
