import type { ReactNode } from "react"
import { Modal } from "react-native"
import { SafeAreaProvider } from "react-native-safe-area-context"

interface Props {
  label: string
  onClose: () => void
  children: ReactNode
}

/** Covers the whole app while mounted. Escape and Android's Back close it. */
export default function Overlay({ label, onClose, children }: Props) {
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
