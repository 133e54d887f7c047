import type { ReactNode } from "react"
import { Modal } from "react-native"
import { SafeAreaProvider } from "react-native-safe-area-context"
import useSystemBack from "./useSystemBack"

interface Props {
  label: string
  onClose: () => void
  children: ReactNode
}

/** Covers the whole app while mounted. Escape and the system's Back close it. */
export default function Overlay({ label, onClose, children }: Props) {
  useSystemBack(onClose)
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </Modal>
  )
}
