import { stopsOf } from "@/core/player"
import type { Player } from "@/stores/player"
import { useEffect, useState } from "react"
import { useStore } from "zustand"
import Banner from "./Banner"

const HINT_MS = 5000
const HOW_TO_LEAVE = "To leave, hold the top right corner for three seconds."

/** Says how to leave, on entry, and how to go on when scanning rests. */
export default function Guidance({ player }: { player: Player }) {
  const paused = useStore(player.store, ({ scan }) => scan.paused)
  const isEmpty = useStore(
    player.store,
    ({ visit }) => !!visit && stopsOf(visit).length === 0,
  )
  const [justEntered, setJustEntered] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setJustEntered(false), HINT_MS)
    return () => clearTimeout(timer)
  }, [])

  if (isEmpty)
    return (
      <Banner message={`This scene has nothing to play. ${HOW_TO_LEAVE}`} />
    )
  if (paused)
    return <Banner message="Paused. Press a switch or touch the screen." />
  if (justEntered) return <Banner message={HOW_TO_LEAVE} />
  return null
}
