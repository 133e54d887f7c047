import { CORNER, ON_PHOTO, SPACE } from "@/utils/theme"
import type { CameraType } from "expo-camera"
import SwitchCamera from "lucide-react-native/icons/switch-camera"
import { useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Button from "../Button"

interface Props {
  renderCamera: (facing: CameraType) => ReactNode
  canSwitch: boolean
  /** The shutter. */
  children: ReactNode
}

export default function Viewfinder({
  renderCamera,
  canSwitch,
  children,
}: Props) {
  const [facing, setFacing] = useState<CameraType>("back")
  return (
    <>
      <View style={styles.picture}>{renderCamera(facing)}</View>
      <View style={styles.controls}>
        <View style={styles.shutter}>{children}</View>
        <Button
          label="Switch camera"
          icon={SwitchCamera}
          layout="icon"
          disabled={!canSwitch}
          onPress={() => setFacing(facing === "back" ? "front" : "back")}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  picture: {
    flex: 1,
    minHeight: 160,
    borderRadius: CORNER.card,
    overflow: "hidden",
    backgroundColor: ON_PHOTO.backdrop,
  },
  controls: { flexDirection: "row", gap: SPACE.sm },
  shutter: { flex: 1 },
})
