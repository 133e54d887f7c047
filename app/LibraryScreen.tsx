import AppText from "@/components/AppText"
import Button from "@/components/Button"
import Note from "@/components/Note"
import SceneCard from "@/components/Scene/SceneCard"
import SceneGrid from "@/components/Scene/SceneGrid"
import Screen from "@/components/Screen"
import type { SceneDocument } from "@/core/scene"
import { LIBRARY_SCENES } from "@/stores/library"
import { SCENE_LIMIT_NOTE, useSlotIsFree } from "@/stores/scenes"
import { startFromLibrary } from "@/stores/startFromLibrary"
import { showFailure } from "@/utils/notices"
import { COLUMN_WIDTH } from "@/utils/theme"
import { useState } from "react"
import { useWindowDimensions } from "react-native"
import type { TabProps } from "./routes"

export default function LibraryScreen({ navigation }: TabProps) {
  const slotIsFree = useSlotIsFree()
  const [copying, setCopying] = useState(false)
  const columns = useWindowDimensions().width < COLUMN_WIDTH ? 2 : 4

  async function startFrom(document: SceneDocument) {
    setCopying(true)
    await startFromLibrary(document).then((sceneId) => {
      navigation.navigate("Tabs", { screen: "Scenes" })
      navigation.navigate("Editor", { sceneId })
    }, showFailure)
    setCopying(false)
  }

  return (
    <Screen title="Library" wide>
      {slotIsFree ?
        <AppText tone="onSurfaceVariant">
          Tap a scene to play it, or copy one to make it your own.
        </AppText>
      : <Note
          message={SCENE_LIMIT_NOTE}
          advice="Tap any of these to play it. To start from one, delete your own scene first."
        />
      }
      <SceneGrid
        documents={LIBRARY_SCENES}
        columns={columns}
        renderCard={(document) => (
          <SceneCard
            document={document}
            onOpen={() =>
              navigation.navigate("Player", { sceneId: document.scene.id })
            }
          >
            <Button
              label="Use as start"
              disabled={!slotIsFree || copying}
              onPress={() => startFrom(document)}
            />
          </SceneCard>
        )}
      />
    </Screen>
  )
}
