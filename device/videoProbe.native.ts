import { VIDEO_PROBE_TIMEOUT_MS } from "@/core/limits"
import { createVideoPlayer } from "expo-video"
import type * as web from "./videoProbe"

export const measureVideo: typeof web.measureVideo = (uri) => {
  const player = createVideoPlayer(uri)
  let timer: ReturnType<typeof setTimeout>
  return new Promise<number | null>((resolve) => {
    timer = setTimeout(() => resolve(null), VIDEO_PROBE_TIMEOUT_MS)
    function read({ status }: Pick<typeof player, "status">) {
      if (status === "error") resolve(null)
      if (status === "readyToPlay")
        resolve(player.duration > 0 ? Math.round(player.duration * 1000) : null)
    }
    player.addListener("statusChange", read)
    // It may have loaded before the listener was there.
    read(player)
  }).finally(() => {
    clearTimeout(timer)
    player.release()
  })
}
