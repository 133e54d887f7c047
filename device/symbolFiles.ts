import { Asset } from "expo-asset"

/** The text of one packed symbol file. */
export async function readSymbolFile(name: string): Promise<string> {
  // The table of some 450 addresses stays out of the start-up bundle.
  const { SYMBOL_FILES } = await import("@/assets/symbols/generated/files")
  const response = await fetch(Asset.fromModule(SYMBOL_FILES[name]!()).uri)
  if (!response.ok) throw new Error(`Symbol file ${name}: ${response.status}`)
  return response.text()
}
