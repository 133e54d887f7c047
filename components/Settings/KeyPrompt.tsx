import { EXIT_KEY } from "@/core/switchKeys"
import { useRef } from "react"
import Note from "../Note"
import useSwitchKeys from "../useSwitchKeys"
import useSystemBack from "../useSystemBack"

interface Props {
  number: number
  onKey: (key: string) => void
  onDone: () => void
}

/** Waits for one press. It stays until the release, so a held switch presses nothing on the page. */
export default function KeyPrompt({ number, onKey, onDone }: Props) {
  const answered = useRef(false)
  useSystemBack(onDone)
  useSwitchKeys({
    onPress(key) {
      if (!answered.current && key !== EXIT_KEY) onKey(key)
      answered.current = true
      return true
    },
    onRelease() {
      if (answered.current) onDone()
    },
  })
  return (
    <Note
      message={`Press switch ${number}…`}
      advice="If nothing happens, check that the switch is connected and set to act as a keyboard."
    />
  )
}
