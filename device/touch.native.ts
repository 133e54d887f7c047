import type { GestureResponderEvent, ViewProps } from "react-native"
import type * as web from "./touch"

const eachFinger =
  (report: (finger: web.Finger) => void) =>
  ({ nativeEvent }: GestureResponderEvent) => {
    const isFirst = nativeEvent.touches.length <= 1
    for (const { identifier, pageX, pageY } of nativeEvent.changedTouches)
      report({ id: Number(identifier), isFirst, left: pageX, top: pageY })
  }

export const fingerProps: typeof web.fingerProps = (listener) =>
  ({
    onTouchStart: eachFinger(listener.onDown),
    onTouchMove: eachFinger(listener.onMove),
    onTouchEnd: eachFinger(listener.onUp),
    onTouchCancel: eachFinger(listener.onCancel),
  }) satisfies ViewProps

// iOS reports an assistive press as a tap, and Android as an action.
export const assistiveProps: typeof web.assistiveProps = (onActivate) =>
  ({
    accessible: true,
    onAccessibilityTap: onActivate,
    accessibilityActions: [{ name: "activate" }],
    onAccessibilityAction: onActivate,
  }) satisfies ViewProps

// A named action is picked from a menu, so one stray switch press cannot run it.
export const namedActionProps: typeof web.namedActionProps = (
  label,
  onAction,
) =>
  ({
    accessible: true,
    accessibilityHint: `Choose ${label} from its actions`,
    accessibilityActions: [{ name: "named", label }],
    onAccessibilityAction: onAction,
  }) satisfies ViewProps
