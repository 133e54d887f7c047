import type { Hotspot } from "@/core/scene"
import { LIBRARY_SCENES } from "@/stores/library"
import { useOwnScenes } from "@/stores/scenes"
import { CORNER, SPACE, useColors } from "@/utils/theme"
import { StyleSheet, View } from "react-native"
import AppText from "../AppText"
import MediaImage from "../MediaImage"
import SceneGrid from "../Scene/SceneGrid"
import Tappable from "../Tappable"

export default function LinkPanel({
  hotspot,
  onChoose,
}: {
  hotspot: Hotspot
  onChoose: (sceneId: string) => void
}) {
  const colors = useColors()
  const targets = [...useOwnScenes(), ...LIBRARY_SCENES].filter(
    ({ scene }) => scene.id !== hotspot.sceneId,
  )
  return (
    <SceneGrid
      role="radiogroup"
      aria-label="Scene to open"
      documents={targets}
      columns={4}
      renderCard={({ scene }) => {
        const chosen = scene.id === hotspot.targetSceneId
        return (
          <Tappable
            role="radio"
            aria-label={scene.name}
            aria-checked={chosen}
            onPress={() => onChoose(scene.id)}
            style={[
              styles.target,
              { backgroundColor: chosen ? colors.primary : colors.surface },
            ]}
          >
            <View style={styles.thumbnail}>
              <MediaImage fileName={scene.thumbnailUri} />
            </View>
            <AppText variant="small" tone={chosen ? "onPrimary" : "onSurface"}>
              {scene.name}
            </AppText>
          </Tappable>
        )
      }}
    />
  )
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: CORNER.control,
  },
  thumbnail: { aspectRatio: 4 / 3 },
})
