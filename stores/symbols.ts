import { LEADING_SHARDS, shardOf, type Shard } from "@/core/symbols"
import { readSymbolFile } from "@/device/symbolFiles"
import { createLRU } from "lru.min"
import { useLoaded } from "./useLoaded"

/** Several screens of the grid, at about 2 kB a drawing. */
export const DRAWINGS_KEPT = 600

const recent = createLRU<string, string>({ max: DRAWINGS_KEPT })
const held = new Map<string, string>()
const reading = new Map<string, Promise<Map<string, string>>>()

const inMemory = (symbolId: string) =>
  held.get(symbolId) ?? recent.get(symbolId)

/** Symbols that want one shard at the same time share the read. */
function readShard(name: string) {
  const read =
    reading.get(name) ??
    readSymbolFile(name)
      .then((text) => new Map(Object.entries(JSON.parse(text) as Shard)))
      .finally(() => reading.delete(name))
  reading.set(name, read)
  return read
}

/** A symbol's SVG, or undefined for an unknown id. The rest of its shard is let go. */
export async function loadDrawing(symbolId: string) {
  const svg =
    inMemory(symbolId) ?? (await readShard(shardOf(symbolId))).get(symbolId)
  if (svg) recent.set(symbolId, svg)
  return svg
}

/** Reads ahead the drawings that lead most searches. Call the result to let them go. */
export function holdLeadingDrawings() {
  let holding = true
  async function readAhead() {
    // One at a time, so that pictures on screen do not queue behind them.
    for (const name of LEADING_SHARDS) {
      const shard = await readShard(name)
      if (!holding) return
      shard.forEach((svg, symbolId) => held.set(symbolId, svg))
    }
  }
  // Whatever is not read ahead loads on demand.
  readAhead().catch(() => {})
  return () => {
    holding = false
    held.clear()
  }
}

// A hotspot works without its symbol, and the next showing tries again.
const tryDrawing = (symbolId: string) =>
  loadDrawing(symbolId).catch(() => undefined)

export function useDrawing(symbolId: string) {
  const ready = inMemory(symbolId)
  const loaded = useLoaded(ready ? undefined : symbolId, tryDrawing)
  // A recycled grid cell must never show its previous picture.
  return ready ?? (loaded?.key === symbolId ? loaded.value : undefined)
}
