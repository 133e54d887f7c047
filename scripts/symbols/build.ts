// Packs the symbols into assets/symbols/generated, unless that is already current.
import { createHash } from "node:crypto"
import { existsSync, readdirSync, writeFileSync } from "node:fs"
import { OUTPUT, readText, SOURCES } from "./files"

const STAMP = `${OUTPUT}/stamp`
const FOLDERS = [`${SOURCES}/core`, `${SOURCES}/selection`, "scripts/symbols"]

const inputs = [
  "package-lock.json",
  "core/symbols.ts",
  "core/symbolWords.ts",
  `${SOURCES}/words.json`,
  ...FOLDERS.flatMap((folder) =>
    readdirSync(folder).map((file) => `${folder}/${file}`),
  ),
]
const stamp = createHash("sha256")
  .update(JSON.stringify(inputs.map((path) => [path, readText(path)])))
  .digest("hex")

async function rebuild() {
  // Loaded only now, since every command runs this check.
  const { packSymbols } = await import("./pack")
  packSymbols()
  writeFileSync(STAMP, stamp)
}

if (!existsSync(STAMP) || readText(STAMP) !== stamp) rebuild()
