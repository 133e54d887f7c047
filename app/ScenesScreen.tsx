import AppText from "@/components/AppText"
import Button from "@/components/Button"
import Chip from "@/components/Chip"
import EmptySlot from "@/components/Scene/EmptySlot"
import FlipBook from "@/components/Scene/FlipBook"
import InstallAdvice from "@/components/Scene/InstallAdvice"
import OwnSceneControls from "@/components/Scene/OwnSceneControls"
import SceneCard from "@/components/Scene/SceneCard"
import SceneGrid from "@/components/Scene/SceneGrid"
import StorageProblems from "@/components/Scene/StorageProblems"
import Screen from "@/components/Screen"
import type { SceneDocument } from "@/core/scene"
import { useOpenedLibraryScenes } from "@/stores/library"
import { SCENE_LIMIT_NOTE, useOwnScenes, useSlotIsFree } from "@/stores/scenes"
import { changeSettings, useSetting } from "@/stores/settings"
import { COLUMN_WIDTH, SPACE, useIsTablet } from "@/utils/theme"
import GalleryHorizontal from "lucide-react-native/icons/gallery-horizontal"
import LayoutGrid from "lucide-react-native/icons/layout-grid"
import Plus from "lucide-react-native/icons/plus"
import { StyleSheet, View } from "react-native"
import type { TabProps } from "./routes"

const VIEWS = [
  { view: "flipbook", label: "Flip book", icon: GalleryHorizontal },
  { view: "grid", label: "Grid", icon: LayoutGrid },
] as const

export default function ScenesScreen({ navigation }: TabProps) {
  const own = useOwnScenes()
  const documents = [...own, ...useOpenedLibraryScenes()]
  const slotIsFree = useSlotIsFree()
  const browseView = useSetting("browseView")
  const columns = useIsTablet() ? 5 : 3

  function renderCard(document: SceneDocument, photoHeight?: number) {
    const { scene } = document
    return (
      <SceneCard
        document={document}
        photoHeight={photoHeight}
        onOpen={() => navigation.navigate("Player", { sceneId: scene.id })}
      >
        {!scene.isLibrary && (
          <OwnSceneControls
            scene={scene}
            compact={photoHeight === undefined}
            onEdit={() => navigation.navigate("Editor", { sceneId: scene.id })}
          />
        )}
      </SceneCard>
    )
  }

  const viewChoice = (
    <View role="radiogroup" aria-label="View" style={styles.views}>
      {VIEWS.map(({ view, ...button }) => (
        <Chip
          key={view}
          layout="icon"
          selected={view === browseView}
          onPress={() => changeSettings({ browseView: view })}
          {...button}
        />
      ))}
    </View>
  )

  return (
    <Screen title="Scenes" wide actions={viewChoice}>
      <StorageProblems />
      {own.length === 0 && (
        <EmptySlot
          onCamera={() => navigation.navigate("NewScene", { camera: true })}
          onPicked={(picked) => navigation.navigate("NewScene", { picked })}
        />
      )}
      {documents.length > 0 &&
        (browseView === "grid" ?
          <SceneGrid
            documents={documents}
            columns={columns}
            renderCard={(document) => renderCard(document)}
          />
          // A new own scene reopens the book at its first page.
        : <FlipBook
            key={own.length}
            documents={documents}
            renderPage={renderCard}
          />)}
      <View style={styles.newScene}>
        <Button
          label="New scene"
          icon={Plus}
          disabled={!slotIsFree}
          onPress={() => navigation.navigate("NewScene")}
        />
        {!slotIsFree && (
          <AppText
            variant="caption"
            tone="onSurfaceVariant"
            style={styles.note}
          >
            {SCENE_LIMIT_NOTE}
          </AppText>
        )}
        {own.length > 0 && <InstallAdvice />}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  views: { flexDirection: "row", gap: SPACE.xs, marginRight: SPACE.sm },
  newScene: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    gap: SPACE.sm,
  },
  note: { textAlign: "center" },
})
