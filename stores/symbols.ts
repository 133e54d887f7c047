import { shardOf, type Shard } from "@/core/symbols"
import { readSymbolFile } from "@/device/symbolFiles"
import { createLRU } from "lru.min"
import { useEffect, useState } from "react"

/** Several screens of the grid, at about 2 kB a drawing. */
export const DRAWINGS_KEPT = 600

const drawings = createLRU<string, string>({ max: DRAWINGS_KEPT })

/** A symbol's SVG, or undefined for an unknown id. The rest of its shard is let go. */
export async function loadDrawing(symbolId: string) {
  if (!drawings.has(symbolId)) {
    const shard: Shard = JSON.parse(await readSymbolFile(shardOf(symbolId)))
    if (Object.hasOwn(shard, symbolId)) drawings.set(symbolId, shard[symbolId]!)
  }
  return drawings.get(symbolId)
}

export function useDrawing(symbolId: string) {
  const [loaded, setLoaded] = useState<{ symbolId: string; svg?: string }>()
  useEffect(() => {
    let wanted = true
    loadDrawing(symbolId).then(
      (svg) => wanted && setLoaded({ symbolId, svg }),
      // A hotspot works without its symbol, and the next showing tries again.
      () => {},
    )
    return () => {
      wanted = false
    }
  }, [symbolId])
  // A recycled grid cell must never show its previous picture.
  return loaded?.symbolId === symbolId ? loaded.svg : drawings.peek(symbolId)
}
