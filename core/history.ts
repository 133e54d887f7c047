const UNDO_DEPTH = 50

export interface UndoHistory<State> {
  past: State[]
  future: State[]
}

export const afterEdit = <State>(
  { past }: UndoHistory<State>,
  replaced: State,
): UndoHistory<State> => ({
  past: [...past, replaced].slice(-UNDO_DEPTH),
  future: [],
})

export type Direction = "undo" | "redo"

/** Moves one step from `present`, or answers undefined when there is none. */
export function travel<State>(
  { past, future }: UndoHistory<State>,
  present: State,
  direction: Direction,
): { history: UndoHistory<State>; present: State } | undefined {
  const reached = (direction === "undo" ? past : future).at(-1)
  if (reached === undefined) return undefined
  const history =
    direction === "undo" ?
      { past: past.slice(0, -1), future: [...future, present] }
    : { past: [...past, present], future: future.slice(0, -1) }
  return { history, present: reached }
}
