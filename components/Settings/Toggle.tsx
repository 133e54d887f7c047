import { changeSettings, useSetting } from "@/stores/settings"
import { CORNER, useColors } from "@/utils/theme"
import { StyleSheet, View } from "react-native"
import Tappable from "../Tappable"
import Setting from "./Setting"

interface Props {
  setting: "auditoryCue" | "playerOutlines" | "speakOnRelease"
  title: string
  caption: string
}

/** The whole row is the switch, so it is easy to hit with one hand. */
export default function Toggle({ setting, title, caption }: Props) {
  const colors = useColors()
  const on = useSetting(setting)
  const track = {
    alignItems: on ? "flex-end" : "flex-start",
    backgroundColor: on ? colors.primary : colors.surface,
    borderColor: on ? colors.primary : colors.outline,
  } as const
  const thumb = { backgroundColor: on ? colors.onPrimary : colors.outline }
  return (
    <Tappable
      role="switch"
      aria-label={title}
      aria-checked={on}
      accessibilityHint={caption}
      onPress={() => changeSettings({ [setting]: !on })}
    >
      <Setting beside title={title} caption={caption}>
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, thumb]} />
        </View>
      </Setting>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderWidth: 2, borderRadius: CORNER.round },
  thumb: { width: 22, height: 22, borderRadius: CORNER.round },
})
