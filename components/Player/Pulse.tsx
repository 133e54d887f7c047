import { useEffect, useRef } from "react"
import { BEAT, type PulseProps } from "./Pulse.types"

/** Swells and shrinks its children, once. The browser runs it, so the next press waits for no script. */
export default function Pulse({ beat, children }: PulseProps) {
  const element = useRef<HTMLDivElement>(null)
  useEffect(() => {
    if (beat === null) return
    const pulsing = element.current?.animate(
      { transform: ["scale(1)", `scale(${BEAT.scale})`] },
      {
        duration: BEAT.ms,
        iterations: 2,
        direction: "alternate",
        easing: "ease-in-out",
      },
    )
    return () => pulsing?.cancel()
  }, [beat])

  return (
    <div
      ref={element}
      style={{ position: "absolute", inset: 0, pointerEvents: "none" }}
    >
      {children}
    </div>
  )
}
