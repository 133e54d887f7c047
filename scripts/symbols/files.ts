import { readFileSync } from "node:fs"

export const SOURCES = "assets/symbols"
export const OUTPUT = `${SOURCES}/generated`

export const readText = (path: string) => readFileSync(path, "utf8")
export const readJson = <T>(path: string): T => JSON.parse(readText(path))
