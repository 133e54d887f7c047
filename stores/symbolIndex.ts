import { indexConcepts, type SymbolIndex } from "@/core/symbolIndex"
import { INDEX_FILE } from "@/core/symbols"
import { readSymbolFile } from "@/device/symbolFiles"
import { create } from "zustand"

interface State {
  index?: SymbolIndex
  status: "idle" | "loading" | "failed"
}

export const useSymbolIndex = create<State>(() => ({ status: "idle" }))

export async function loadSymbolIndex() {
  const { index, status } = useSymbolIndex.getState()
  if (index || status === "loading") return
  useSymbolIndex.setState({ status: "loading" })
  try {
    const concepts = JSON.parse(await readSymbolFile(INDEX_FILE))
    useSymbolIndex.setState({ index: indexConcepts(concepts), status: "idle" })
  } catch {
    useSymbolIndex.setState({ status: "failed" })
  }
}
