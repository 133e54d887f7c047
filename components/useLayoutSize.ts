import type { Size } from "@/core/geometry"
import { useState } from "react"
import type { LayoutChangeEvent } from "react-native"

/** A view's size, and the `onLayout` handler that measures it. */
export default function useLayoutSize() {
  const [size, setSize] = useState<Size>()
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen hidden under another one measures zero in browsers.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height })
  }
  return [size, onLayout] as const
}
