export const SYMBOL_CATEGORIES = {
  core: "Core words",
  people: "People",
  feelings: "Feelings",
  actions: "Actions",
  food: "Food",
  drinks: "Drinks",
  play: "Play",
  animals: "Animals",
  body: "Body and health",
  clothes: "Clothes",
  home: "Home",
  school: "School",
  places: "Places",
  transport: "Transport",
  nature: "Nature",
  sports: "Sports",
  music: "Music",
  celebrations: "Celebrations",
  time: "Time",
  describing: "Describing",
  things: "Things",
}
export type SymbolCategory = keyof typeof SYMBOL_CATEGORIES

/** One thing, and every drawing of it. */
export interface Concept {
  name: string
  category: SymbolCategory
  /** Words for which this is the everyday meaning, as "mum" for "woman". */
  means: string[]
  keywords: string[]
  /** Symbol ids, best drawing first. Saved scenes hold them, so they never change. */
  ids: string[]
  /** What kind of drawing the best one is. */
  style: "core" | "colour" | "line"
}

export interface SymbolChoice {
  id: string
  name: string
}

/** SVG documents by symbol id. */
export type Shard = Record<string, string>

export const INDEX_FILE = "index"

/** An id is the set's name and the set's own key: "noto:dog", "openmoji:1F415". */
export function splitId(symbolId: string) {
  const [set = "", key = ""] = symbolId.split(":")
  return { set, key }
}

/** The sets that lead most results have shards of their own, to be read ahead. */
const LEADING_SETS = new Map([
  ["core", 4],
  ["noto", 64],
])
const OTHER_SHARD_COUNT = 384

export const LEADING_SHARDS = [...LEADING_SETS].flatMap(([set, count]) =>
  Array.from({ length: count }, (_, number) => `${set}${number}`),
)

/**
 * Follows from the id alone, so drawing a symbol needs no index. Sets that use
 * the same key for a thing share a shard, since a search shows them together.
 */
export function shardOf(symbolId: string) {
  const { set, key } = splitId(symbolId)
  let hash = 0
  for (let at = 0; at < key.length; at++)
    hash = (hash * 131 + key.charCodeAt(at)) % 1_000_003
  const count = LEADING_SETS.get(set)
  return count ? `${set}${hash % count}` : `other${hash % OTHER_SHARD_COUNT}`
}
