import { control, happen, screen } from "./app"

export function centreOf(name) {
  const { StyleSheet } = jest.requireActual("react-native")
  const { left, top, width, height } = StyleSheet.flatten(
    control(name).props.style,
  )
  return { pageX: left + width / 2, pageY: top + height / 2 }
}

/** One finger on the Player, beside any `resting` ones. `phase` is Start, Move, End or Cancel. */
export function finger(phase, point, resting = []) {
  const surface = screen.getByTestId("player-surface", {
    includeHiddenElements: true,
  })
  const changedTouches = [{ identifier: resting.length, ...point }]
  const touches = [...resting, ...changedTouches]
  return happen(() =>
    surface.props[`onTouch${phase}`]({
      nativeEvent: { changedTouches, touches },
    }),
  )
}

/** Taps a point, or the middle of a named hotspot. */
export async function tap(target) {
  const point = typeof target === "string" ? centreOf(target) : target
  await finger("Start", point)
  await finger("End", point)
}

export const pressSystemBack = () =>
  happen(() =>
    jest
      .requireActual("react-native")
      .DeviceEventEmitter.emit("hardwareBackPress"),
  )
