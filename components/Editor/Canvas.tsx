import { hotspotAt, toPhotoPoint, toScreenRect } from "@/core/geometry"
import type { PhotoRect, ScreenPoint, Size } from "@/core/geometry"
import type { HotspotFault } from "@/core/hotspotFaults"
import { photoSize, type Hotspot, type Scene } from "@/core/scene"
import { draggedRect, fitRect, gripAt, shiftRect } from "@/core/shaping"
import {
  allowedScale,
  WHOLE_PHOTO,
  ZOOM_LIMIT,
  zoomedFrame,
  zoomHolding,
} from "@/core/zoom"
import { SPACE } from "@/utils/theme"
import ZoomIn from "lucide-react-native/icons/zoom-in"
import ZoomOut from "lucide-react-native/icons/zoom-out"
import { useLayoutEffect, useState } from "react"
import { StyleSheet, View } from "react-native"
import {
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler"
import Button from "../Button"
import MediaImage from "../MediaImage"
import { canvasGestures } from "./canvasGestures"
import HotspotMark, { markOutline } from "./HotspotMark"

const NUDGE = 0.02

interface Props {
  space: Size
  scene: Scene
  hotspots: Hotspot[]
  selected?: Hotspot
  outlined: boolean
  /** False while the sheet is open: only the selected hotspot answers. */
  canDraw: boolean
  faultOf: (hotspot: Hotspot) => HotspotFault | null
  onTap: (hotspot?: Hotspot) => void
  onDraw: (rect: PhotoRect) => void
  onReshape: (hotspot: Hotspot, rect: PhotoRect) => void
}

export default function Canvas({
  space,
  scene,
  hotspots,
  selected,
  outlined,
  canDraw,
  faultOf,
  onTap,
  onDraw,
  onReshape,
}: Props) {
  const [zoom, setZoom] = useState(WHOLE_PHOTO)
  const [dragged, setDragged] = useState<{ rect: PhotoRect; isNew: boolean }>()
  const [{ gesture, handle }] = useState(canvasGestures)
  const photo = photoSize(scene)
  const focus = selected && {
    x: selected.x + selected.w / 2,
    y: selected.y + selected.h / 2,
  }
  // The sheet shrinks the canvas, so keep its hotspot in the middle.
  const [centredOn, setCentredOn] = useState<string>()
  const sheetId = canDraw ? undefined : selected?.id
  if (centredOn !== sheetId) {
    setCentredOn(sheetId)
    if (sheetId && focus) setZoom({ ...zoom, centre: focus })
  }
  const frame = zoomedFrame(photo, space, zoom)

  function drag(from: ScreenPoint, to: ScreenPoint) {
    const grip = gripAt(from, frame, selected)
    const isNew = grip.kind === "draw"
    return isNew && !canDraw ? undefined : (
        { rect: draggedRect(grip, to, frame), isNew }
      )
  }
  const moveView = (from: ScreenPoint, to: ScreenPoint, factor: number) =>
    setZoom((now) =>
      zoomHolding(
        photo,
        space,
        now.scale * factor,
        toPhotoPoint(from, zoomedFrame(photo, space, now)),
        to,
      ),
    )

  useLayoutEffect(() =>
    handle({
      onTap: (point) => onTap(hotspotAt(hotspots, point, frame)),
      onDrag: (from, to) => setDragged(drag(from, to)),
      onDrop(from, to) {
        setDragged(undefined)
        const dropped = to && drag(from, to)
        if (dropped?.isNew) onDraw(dropped.rect)
        else if (dropped && selected) onReshape(selected, dropped.rect)
      },
      onPinch: moveView,
    }),
  )

  function nudge(hotspot: Hotspot, dx: number, dy: number, resize: boolean) {
    const { x, y, w, h } = hotspot
    onReshape(
      hotspot,
      resize ?
        fitRect({ x, y, w: w + dx * NUDGE, h: h + dy * NUDGE }, frame)
      : shiftRect(hotspot, dx * NUDGE, dy * NUDGE),
    )
  }
  const zoomBy = (factor: number) =>
    setZoom({
      scale: allowedScale(zoom.scale * factor),
      centre: focus ?? zoom.centre,
    })
  const wheel = {
    onWheel: ({ deltaX, deltaY }: WheelEvent) =>
      moveView({ left: deltaX, top: deltaY }, { left: 0, top: 0 }, 1),
  }

  return (
    <GestureHandlerRootView style={styles.canvas}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.canvas} {...wheel}>
          <View testID="scene-photo" style={[styles.placed, frame]}>
            <MediaImage fileName={scene.photoUri} allowDownscaling={false} />
          </View>
          {hotspots.map((hotspot) => (
            <HotspotMark
              key={hotspot.id}
              hotspot={hotspot}
              box={toScreenRect(
                hotspot === selected && dragged?.isNew === false ?
                  dragged.rect
                : hotspot,
                frame,
              )}
              fault={faultOf(hotspot)}
              selected={hotspot === selected}
              outlined={outlined}
              onOpen={() => onTap(hotspot)}
              onNudge={(...step) => nudge(hotspot, ...step)}
            />
          ))}
          {dragged?.isNew && (
            <View
              style={[
                styles.placed,
                markOutline,
                toScreenRect(dragged.rect, frame),
              ]}
            />
          )}
        </View>
      </GestureDetector>
      {zoom.scale > 1 && (
        <Button
          label="Zoom out"
          icon={ZoomOut}
          layout="icon"
          style={styles.zoomOut}
          onPress={() => zoomBy(1 / 1.5)}
        />
      )}
      {canDraw && (
        <Button
          label="Zoom in"
          icon={ZoomIn}
          layout="icon"
          style={styles.zoomIn}
          disabled={zoom.scale >= ZOOM_LIMIT}
          onPress={() => zoomBy(1.5)}
        />
      )}
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: "hidden" },
  placed: { position: "absolute" },
  zoomIn: { position: "absolute", right: SPACE.sm, bottom: SPACE.sm },
  zoomOut: { position: "absolute", right: SPACE.sm + 56, bottom: SPACE.sm },
})
