import { clamp } from "@/core/geometry"
import type { SceneDocument } from "@/core/scene"
import { SPACE, WIDE_COLUMN_WIDTH } from "@/utils/theme"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useRef, useState, type ComponentRef, type ReactNode } from "react"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import AppText from "../AppText"
import Button from "../Button"
import useLayoutSize from "../useLayoutSize"

/** The header, the card's words and buttons, the page turner and the tab bar. */
const ROOM_FOR_CONTROLS = 340

interface Props {
  documents: SceneDocument[]
  renderPage: (document: SceneDocument, photoHeight: number) => ReactNode
}

export default function FlipBook({ documents, renderPage }: Props) {
  const screen = useWindowDimensions()
  const [size, onLayout] = useLayoutSize()
  const [scrolledTo, setScrolledTo] = useState(0)
  const pages = useRef<ComponentRef<typeof ScrollView>>(null)

  const width = size?.width ?? Math.min(WIDE_COLUMN_WIDTH, screen.width)
  const last = documents.length - 1
  const page = clamp(scrolledTo, 0, last)
  const photoHeight = clamp(
    screen.height - ROOM_FOR_CONTROLS,
    120,
    width * 0.75,
  )
  const turnTo = (to: number) => pages.current?.scrollTo({ x: to * width })

  return (
    <View style={styles.book} onLayout={onLayout}>
      <ScrollView
        ref={pages}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setScrolledTo(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {documents.map((document) => (
          <View key={document.scene.id} style={{ width }}>
            {renderPage(document, photoHeight)}
          </View>
        ))}
      </ScrollView>
      {last > 0 && (
        <View style={styles.turner}>
          <Button
            label="Previous scene"
            icon={ChevronLeft}
            layout="icon"
            disabled={page === 0}
            onPress={() => turnTo(page - 1)}
          />
          <AppText aria-live="polite">
            {page + 1} of {documents.length}
          </AppText>
          <Button
            label="Next scene"
            icon={ChevronRight}
            layout="icon"
            disabled={page === last}
            onPress={() => turnTo(page + 1)}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  book: {
    width: "100%",
    maxWidth: WIDE_COLUMN_WIDTH,
    alignSelf: "center",
    gap: SPACE.md,
  },
  turner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xl,
  },
})
