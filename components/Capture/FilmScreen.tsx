import { CLIP_LIMIT_MS, LOW_STORAGE_BYTES, megabytes } from "@/core/limits"
import { clockTime } from "@/core/text"
import { mediaFiles } from "@/device/mediaFiles"
import type { PickedFile } from "@/device/picker"
import { askBeforeUnloading } from "@/device/unloading"
import { useEffect, useRef, useState } from "react"
import { AppState } from "react-native"
import AppText from "../AppText"
import Button from "../Button"
import Note from "../Note"
import Overlay from "../Overlay"
import Screen from "../Screen"
import LiveCamera, { type Shutter } from "./LiveCamera"
import Viewfinder from "./Viewfinder"

interface Props {
  onFilmed: (video: PickedFile) => void
  onFailure: (error: unknown) => void
  onBack: () => void
}

export default function FilmScreen({ onFilmed, onFailure, onBack }: Props) {
  const camera = useRef<Shutter>(null)
  const [phase, setPhase] = useState<"opening" | "ready" | "filming">("opening")
  const [elapsedMs, setElapsedMs] = useState(0)
  const [freeBytes, setFreeBytes] = useState(Infinity)
  const isFilming = phase === "filming"
  const stop = () => camera.current?.stop()
  // Every way back keeps what was being filmed.
  const leave = isFilming ? stop : onBack

  useEffect(() => void mediaFiles.freeBytes().then(setFreeBytes), [])
  useEffect(() => {
    if (!isFilming) return
    const startedAt = performance.now()
    const timer = setInterval(() => {
      const elapsed = performance.now() - startedAt
      setElapsedMs(elapsed)
      if (
        elapsed >= CLIP_LIMIT_MS - 200 ||
        AppState.currentState === "background"
      )
        camera.current?.stop()
    }, 200)
    return () => clearInterval(timer)
  }, [isFilming])
  useEffect(() => (isFilming ? askBeforeUnloading() : undefined), [isFilming])

  function start() {
    setPhase("filming")
    camera.current?.record().then(onFilmed, onFailure)
  }

  return (
    <Overlay label="New video" onClose={leave}>
      <Screen title="New video" onBack={leave}>
        {freeBytes < LOW_STORAGE_BYTES && (
          <Note
            problem
            message={`Storage is low: ${megabytes(freeBytes)} MB free`}
            advice="The video may not fit. Keep it short, or free some space first."
          />
        )}
        <AppText>
          {clockTime(elapsedMs)} of {clockTime(CLIP_LIMIT_MS)}
        </AppText>
        <Viewfinder
          canSwitch={phase === "ready"}
          renderCamera={(facing) => (
            <LiveCamera
              ref={camera}
              mode="video"
              facing={facing}
              onFailure={onFailure}
              onReady={() =>
                setPhase((now) => (now === "opening" ? "ready" : now))
              }
            />
          )}
        >
          <Button
            label={isFilming ? "Stop" : "Record"}
            look={isFilming ? "danger" : "primary"}
            disabled={phase === "opening"}
            onPress={isFilming ? stop : start}
          />
        </Viewfinder>
      </Screen>
    </Overlay>
  )
}
