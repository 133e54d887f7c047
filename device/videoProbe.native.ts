import { VIDEO_PROBE_TIMEOUT_MS } from "@/core/limits"
import { createVideoPlayer } from "expo-video"
import type * as web from "./videoProbe"

export const measureVideo: typeof web.measureVideo = (uri) => {
  const player = createVideoPlayer(null)
  let timer: ReturnType<typeof setTimeout>
  return new Promise<number | null>((resolve) => {
    timer = setTimeout(() => resolve(null), VIDEO_PROBE_TIMEOUT_MS)
    player.addListener("statusChange", ({ status }) => {
      if (status === "error") resolve(null)
      if (status === "readyToPlay")
        resolve(player.duration > 0 ? Math.round(player.duration * 1000) : null)
    })
    player.replaceAsync(uri).catch(() => resolve(null))
  }).finally(() => {
    clearTimeout(timer)
    player.release()
  })
}
