import { changeSettings, useSetting } from "@/stores/settings"
import { CORNER, GLYPH, ON_PHOTO, SPACE, useColors } from "@/utils/theme"
import Check from "lucide-react-native/icons/check"
import { StyleSheet, View } from "react-native"
import Tappable from "../Tappable"
import Setting from "./Setting"

const TITLE = "Highlight colour"
const COLOURS = {
  Yellow: "#FFD60A",
  Red: "#FF453A",
  Green: "#30D158",
  Blue: "#32ADE6",
  Pink: "#FF5FD2",
}

export default function HighlightColour() {
  const { outline } = useColors()
  const chosen = useSetting("highlightColor")
  return (
    <Setting title={TITLE} caption="Pick the one your child notices best.">
      <View role="radiogroup" aria-label={TITLE} style={styles.row}>
        {Object.entries(COLOURS).map(([name, colour]) => (
          <Tappable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={colour === chosen}
            onPress={() => changeSettings({ highlightColor: colour })}
            style={[
              styles.swatch,
              { backgroundColor: colour, borderColor: outline },
            ]}
          >
            {colour === chosen && (
              <Check aria-hidden size={GLYPH.lg} color={ON_PHOTO.dark} />
            )}
          </Tappable>
        ))}
      </View>
    </Setting>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  swatch: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: CORNER.control,
  },
})
