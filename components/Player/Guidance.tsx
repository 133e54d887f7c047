import type { Player } from "@/stores/player"
import { useEffect, useState } from "react"
import { useStore } from "zustand"
import Banner from "./Banner"

const HINT_MS = 5000

/** Says how to leave, on entry, and how to go on when scanning rests. */
export default function Guidance({ player }: { player: Player }) {
  const paused = useStore(player.store, ({ scan }) => scan.paused)
  const [justEntered, setJustEntered] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setJustEntered(false), HINT_MS)
    return () => clearTimeout(timer)
  }, [])

  if (paused)
    return <Banner message="Paused. Press a switch or touch the screen." />
  if (justEntered)
    return (
      <Banner message="To leave, hold the top right corner for three seconds." />
    )
  return null
}
