import { SYMBOL_FILES } from "@/assets/symbols/generated/files"
import { Asset } from "expo-asset"
import { File } from "expo-file-system"
import type * as Web from "./symbolFiles"

export const readSymbolFile: typeof Web.readSymbolFile = async (name) => {
  // Android keeps assets inside the package; this copies one out, with no network.
  const asset = await Asset.fromModule(SYMBOL_FILES[name]!()).downloadAsync()
  const file = new File(asset.localUri ?? asset.uri)
  if (file.exists) return file.text()
  // The system may clear that copy from the cache while the app runs.
  asset.downloaded = false
  await asset.downloadAsync()
  return file.text()
}
