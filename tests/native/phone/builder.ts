import { happen, launch, press, storedScenes, wait } from "./app"
import { phone } from "./state"

export const PHOTO = { extension: "jpg", size: 2e6, width: 1600, height: 1200 }

export async function openNewScene() {
  await launch()
  phone.gallery = PHOTO
  await press("Photo Library", "Create scene")
}

/** Drags on the Editor's canvas, between two points in the view. */
export function drag([fromX, fromY], [x, y]) {
  const { State } = jest.requireActual("react-native-gesture-handler")
  const { fireGestureHandler, getByGestureTestId } = jest.requireActual(
    "react-native-gesture-handler/jest-utils",
  )
  return happen(() =>
    fireGestureHandler(getByGestureTestId("draw"), [
      { state: State.BEGAN, x: fromX, y: fromY },
      { state: State.ACTIVE, x, y },
      { state: State.END, x, y },
    ]),
  )
}

export async function record(says, { button = "Record", ms = 1000 } = {}) {
  phone.voice.says = says
  await press(button)
  await wait(ms)
  await press("Stop")
}

/** Every file that the stored scene names. */
export const sceneFiles = () =>
  storedScenes()
    .flatMap(({ media }) => media.map(({ localUri }) => localUri))
    .sort()
