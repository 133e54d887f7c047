import Button from "@/components/Button"
import Screen from "@/components/Screen"
import Account from "@/components/Settings/Account"
import Choice from "@/components/Settings/Choice"
import Duration from "@/components/Settings/Duration"
import HighlightColour from "@/components/Settings/HighlightColour"
import KeyTest from "@/components/Settings/KeyTest"
import Section from "@/components/Settings/Section"
import Toggle from "@/components/Settings/Toggle"
import { REPEAT_FILTER_MS, SCAN_INTERVAL_MS } from "@/core/settings"
import type { AccessMode } from "@/core/settings"
import { useSetting } from "@/stores/settings"
import type { TabProps } from "./routes"

const MODES = [
  { value: "touch", label: "Touch" },
  { value: "oneSwitch", label: "One-switch auto scan" },
  { value: "twoSwitch", label: "Two-switch step scan" },
  { value: "touchAnywhere", label: "Touch anywhere" },
] as const

const MODE_CAPTIONS: Record<AccessMode, string> = {
  touch: "Your child touches the thing they mean.",
  oneSwitch: "A frame moves by itself. The switch picks.",
  twoSwitch: "Switch 1 moves the frame. Switch 2 picks.",
  touchAnywhere: "A frame moves by itself. Any touch picks.",
}

const VIEWS = [
  { value: "flipbook", label: "Flip book" },
  { value: "grid", label: "Grid" },
] as const

export default function SettingsScreen({ navigation }: TabProps) {
  const accessMode = useSetting("accessMode")
  return (
    <Screen title="Settings">
      <Section title="Access">
        <Choice
          stacked
          setting="accessMode"
          title="Access mode"
          caption={MODE_CAPTIONS[accessMode]}
          options={MODES}
        />
        <Toggle
          setting="speakOnRelease"
          title="Act on release"
          caption="Wait until the finger lifts."
        />
        <Duration
          setting="repeatFilterMs"
          title="Ignore repeat presses"
          caption="After a press, ignore more for this long."
          range={REPEAT_FILTER_MS}
        />
      </Section>
      <Section title="Scanning">
        <Duration
          setting="scanIntervalMs"
          title="Scan interval"
          caption="How long the frame stays on each hotspot."
          range={SCAN_INTERVAL_MS}
        />
        <HighlightColour />
        <Toggle
          setting="auditoryCue"
          title="Auditory cue"
          caption="Quietly play the start of each message."
        />
        <KeyTest />
      </Section>
      <Section title="Display">
        <Toggle
          setting="playerOutlines"
          title="Hotspot outlines"
          caption="Show your child where to touch."
        />
        <Choice
          setting="browseView"
          title="Default view"
          caption="How the Scenes tab shows your scenes."
          options={VIEWS}
        />
      </Section>
      <Account />
      <Button label="Privacy" onPress={() => navigation.navigate("Privacy")} />
      <Button label="Credits" onPress={() => navigation.navigate("Credits")} />
    </Screen>
  )
}
