import { INDEX_FILE, type Concept, type Shard } from "@/core/symbols"
import { OUTPUT, readJson } from "@/scripts/symbols/files"
import { readdirSync } from "node:fs"

export const packedConcepts = () =>
  readJson<Concept[]>(`${OUTPUT}/${INDEX_FILE}.txt`)

/** The files that ship, as `[name, shard]`. */
export const packedShards = () =>
  readdirSync(OUTPUT)
    .filter((file) => /\d\.txt$/.test(file))
    .map((file): [string, Shard] => [
      file.replace(".txt", ""),
      readJson(`${OUTPUT}/${file}`),
    ])

export const packedDrawings = () =>
  new Map(packedShards().flatMap(([, shard]) => Object.entries(shard)))
