import type { KeyboardEvent, ReactNode } from "react"

export interface GridKeysProps {
  columns: number
  count: number
  /** Scrolls until the tile at this position exists. */
  reveal: (position: number) => Promise<void> | undefined
  /** Tiles whose `id` is their position. */
  children: ReactNode
}

/** Moves the focus by position, since recycling shuffles the tiles' order in the page. */
export default function GridKeys(props: GridKeysProps) {
  const { columns, count, reveal, children } = props

  async function move(event: KeyboardEvent) {
    const steps: Record<string, number> = {
      Tab: event.shiftKey ? -1 : 1,
      ArrowLeft: -1,
      ArrowRight: 1,
      ArrowUp: -columns,
      ArrowDown: columns,
    }
    const { currentTarget: grid, target } = event
    const step = steps[event.key]
    const to = step ? parseInt((target as Element).id) + step : -1
    if (!(to >= 0 && to < count)) return
    event.preventDefault()
    const tile = () => grid.querySelector<HTMLElement>(`[id="${to}"]`)
    if (!tile()) await reveal(to)
    tile()?.focus()
  }

  return (
    <div onKeyDown={move} style={{ display: "contents" }}>
      {children}
    </div>
  )
}
