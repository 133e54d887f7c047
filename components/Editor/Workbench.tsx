import type { HotspotDraft } from "@/core/draft"
import type { PhotoRect } from "@/core/geometry"
import { faultOf } from "@/core/hotspotFaults"
import type { Hotspot, SceneDocument } from "@/core/scene"
import { putHotspot } from "@/core/sceneEdits"
import { draftActions } from "@/stores/draft"
import { editScene } from "@/stores/editing"
import { useMissingMedia } from "@/stores/mediaHealth"
import { findScene } from "@/stores/scenes"
import { attempt } from "@/utils/notices"
import { CORNER, ON_PHOTO, SPACE } from "@/utils/theme"
import { useState } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import AppText from "../AppText"
import HotspotSheet from "../Hotspot/HotspotSheet"
import useLayoutSize from "../useLayoutSize"
import Canvas from "./Canvas"

interface Props {
  document: SceneDocument
  draft: HotspotDraft | null
  outlined: boolean
}

/** The photo, with the Hotspot Sheet under or beside it so that it hides nothing. */
export default function Workbench({ document, draft, outlined }: Props) {
  const { scene } = document
  const screen = useWindowDimensions()
  const [space, onLayout] = useLayoutSize()
  const [selectedId, setSelectedId] = useState<string>()
  const missingMedia = useMissingMedia(document.media)
  const beside = screen.width > screen.height && screen.width >= 640

  const hotspots =
    !draft ? document.hotspots
    : draft.isNew ? [...document.hotspots, draft.hotspot]
    : document.hotspots.map((h) =>
        h.id === draft.hotspot.id ? draft.hotspot : h,
      )
  const faultIn = (hotspot: Hotspot) =>
    faultOf(hotspot, document, {
      missingMedia,
      hasScene: (id) => !!findScene(id),
    })

  function select(hotspot?: Hotspot) {
    if (draft) return
    setSelectedId(hotspot?.id)
    if (hotspot) attempt(() => draftActions.open(hotspot))
  }

  function reshape(hotspot: Hotspot, rect: PhotoRect) {
    if (draft) return attempt(() => draftActions.change(hotspot.id, rect))
    setSelectedId(hotspot.id)
    attempt(() =>
      editScene(scene.id, (now) =>
        putHotspot(now, {
          ...(now.hotspots.find(({ id }) => id === hotspot.id) ?? hotspot),
          ...rect,
        }),
      ),
    )
  }

  function draw(rect: PhotoRect) {
    setSelectedId(undefined)
    attempt(() => draftActions.begin(scene.id, rect))
  }

  return (
    <View style={[styles.fill, beside && styles.beside]}>
      <View testID="canvas" style={styles.fill} onLayout={onLayout}>
        {space && (
          <Canvas
            space={space}
            scene={scene}
            hotspots={hotspots}
            selected={
              draft?.hotspot ?? hotspots.find(({ id }) => id === selectedId)
            }
            outlined={outlined}
            canDraw={!draft}
            faultOf={(hotspot) =>
              hotspot === draft?.hotspot ? null : faultIn(hotspot)
            }
            onTap={select}
            onDraw={draw}
            onReshape={reshape}
          />
        )}
        {hotspots.length === 0 && (
          <View style={styles.hint}>
            <AppText style={styles.hintText}>
              Drag over a person or thing to make it speak
            </AppText>
          </View>
        )}
      </View>
      {draft && (
        <HotspotSheet
          key={draft.hotspot.id}
          document={document}
          draft={draft}
          missingMedia={missingMedia}
          beside={beside}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: "row" },
  hint: {
    position: "absolute",
    top: SPACE.md,
    alignSelf: "center",
    maxWidth: "94%",
    padding: SPACE.md,
    borderRadius: CORNER.card,
    backgroundColor: ON_PHOTO.dark,
    pointerEvents: "none",
  },
  hintText: { color: ON_PHOTO.light, textAlign: "center" },
})
