import { hotspotAt, letterbox, toScreenRect, touches } from "./geometry"
import type { ScreenPoint, ScreenRect, Size } from "./geometry"
import { BACK, type Stop, type Visit } from "./player"
import { photoSize } from "./scene"

const CONTROL = 64
const MARGIN = 8

export interface PlayerLayout {
  photo: ScreenRect
  back: ScreenRect
}

type Insets = Record<"top" | "left" | "right", number>

/** The exit area runs from the very corner to clear of any notch. */
export const exitCorner = (screen: Size, { top, right }: Insets) => ({
  left: screen.width - right - CONTROL - MARGIN,
  top: 0,
  width: right + CONTROL + MARGIN,
  height: top + CONTROL + MARGIN,
})

export const playerLayout = (
  { document }: Visit,
  screen: Size,
  insets: Insets,
): PlayerLayout => ({
  photo: letterbox(photoSize(document.scene), screen),
  back: {
    left: insets.left + MARGIN,
    top: insets.top + MARGIN,
    width: CONTROL,
    height: CONTROL,
  },
})

export const stopRect = (stop: Stop, { back, photo }: PlayerLayout) =>
  stop === BACK ? back : toScreenRect(stop, photo)

export const stopLabel = (stop: Stop) => (stop === BACK ? "Back" : stop.label)

export const stopAt = (
  point: ScreenPoint,
  { hotspots, history }: Visit,
  { back, photo }: PlayerLayout,
): Stop | undefined =>
  history.length > 0 && touches(back, point) ?
    BACK
  : hotspotAt(hotspots, point, photo)
