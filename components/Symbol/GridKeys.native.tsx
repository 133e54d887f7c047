import type { GridKeysProps } from "./GridKeys"

/** Phones move the focus by where things are on screen. */
export default function GridKeys({ children }: GridKeysProps) {
  return children
}
