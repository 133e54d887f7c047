import type { Hotspot } from "@/core/scene"
import { recordingActions } from "@/stores/recording"
import { useColors } from "@/utils/theme"
import Shapes from "lucide-react-native/icons/shapes"
import { useState } from "react"
import { SafeAreaView } from "react-native-safe-area-context"
import Button from "../Button"
import loadLater from "../loadLater"
import Overlay from "../Overlay"
import SymbolImage from "../Symbol/SymbolImage"
import { sheetStyles } from "./sheetLayout"

const SymbolChooser = loadLater(() => import("../Symbol/SymbolChooser"))

export default function SymbolRow({
  hotspot: { label, symbolId },
  onChoose,
}: {
  hotspot: Hotspot
  onChoose: (symbolId: string | null) => void
}) {
  const colors = useColors()
  const [choosing, setChoosing] = useState(false)
  const close = () => setChoosing(false)
  return (
    <>
      {symbolId && <SymbolImage symbolId={symbolId} size={48} />}
      <Button
        label="Choose symbol"
        icon={Shapes}
        style={sheetStyles.grow}
        onPress={() => {
          // The picker would hide a microphone that is still on.
          void recordingActions.stop()
          setChoosing(true)
        }}
      />
      {choosing && (
        <Overlay label="Symbol Picker" onClose={close}>
          <SafeAreaView style={{ flex: 1, backgroundColor: colors.surface }}>
            <SymbolChooser
              label={label}
              selectedId={symbolId}
              onClose={close}
              onChoose={(chosen) => {
                onChoose(chosen)
                close()
              }}
            />
          </SafeAreaView>
        </Overlay>
      )}
    </>
  )
}
