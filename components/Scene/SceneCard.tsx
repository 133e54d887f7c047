import type { SceneDocument } from "@/core/scene"
import { countOf } from "@/core/text"
import { CORNER, SPACE, useColors } from "@/utils/theme"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "../AppText"
import MediaImage from "../MediaImage"
import Tappable from "../Tappable"

interface Props {
  document: SceneDocument
  onOpen: () => void
  /** For a flip book page: shows the whole photo, this tall. */
  photoHeight?: number
  /** Controls under the picture. */
  children?: ReactNode
}

export default function SceneCard({
  document: { scene, hotspots },
  onOpen,
  photoHeight,
  children,
}: Props) {
  const colors = useColors()
  const isPage = photoHeight !== undefined
  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceContainer }]}>
      <Tappable aria-label={scene.name} onPress={onOpen} style={styles.opener}>
        <View
          style={[
            isPage ? { height: photoHeight } : styles.thumbnail,
            { backgroundColor: colors.surfaceContainerHigh },
          ]}
        >
          <MediaImage
            fileName={isPage ? scene.photoUri : scene.thumbnailUri}
            contentFit={isPage ? "contain" : "cover"}
          />
        </View>
        <View style={isPage ? styles.pageWords : styles.words}>
          <AppText variant={isPage ? "heading" : "strong"} numberOfLines={2}>
            {scene.name}
          </AppText>
          <AppText variant="caption" tone="onSurfaceVariant">
            {countOf(hotspots.length, "hotspot")}
          </AppText>
        </View>
      </Tappable>
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: CORNER.card, overflow: "hidden" },
  // Keeps the focus ring inside the card, which clips.
  opener: { flexGrow: 1, outlineOffset: -2 },
  thumbnail: { aspectRatio: 4 / 3 },
  words: { padding: SPACE.sm },
  pageWords: { padding: SPACE.md },
  controls: { gap: SPACE.sm, padding: SPACE.sm, paddingTop: 0 },
})
