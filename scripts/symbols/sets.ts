import { splitId, type Concept } from "@/core/symbols"
import { readJson, readText, SOURCES } from "./files"

type Box = Partial<Record<"left" | "top" | "width" | "height", number>>
/** An Iconify set. Its icons inherit its box. */
type IconSet = Box & { icons: Record<string, Box & { body: string }> }

const COLOUR_SETS = [
  "noto",
  "fluent-emoji-flat",
  "twemoji",
  "emojione",
  "openmoji",
  "streamline-emojis",
  "streamline-ultimate-color",
]

export function styleOf(symbolId: string): Concept["style"] {
  const { set } = splitId(symbolId)
  if (set === "core") return "core"
  return COLOUR_SETS.includes(set) ? "colour" : "line"
}

const iconSets: Record<string, IconSet> = {}

/** The SVG as its set publishes it. Throws when the set no longer has it. */
export function readDrawing(symbolId: string) {
  const { set, key } = splitId(symbolId)
  if (set === "core") return readText(`${SOURCES}/core/${key}.svg`)
  if (set === "openmoji")
    return readText(`node_modules/openmoji/color/svg/${key}.svg`)

  const iconSet = (iconSets[set] ??= readJson<IconSet>(
    `node_modules/@iconify-json/${set}/icons.json`,
  ))
  const icon = iconSet.icons[key]
  if (!icon) throw new Error(`${symbolId} is missing from its picture set`)
  const { left = 0, top = 0, width = 16, height = 16 } = { ...iconSet, ...icon }
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${left} ${top} ${width} ${height}">${icon.body}</svg>`
}

/** Unicode's and OpenMoji's words for each emoji, by symbol id. */
export function readEmojiKeywords() {
  const emoji = readJson<Record<string, string>[]>(
    "node_modules/openmoji/data/openmoji.json",
  )
  return new Map(
    emoji.map(({ hexcode, annotation, tags, openmoji_tags }) => [
      `openmoji:${hexcode}`,
      [annotation, tags, openmoji_tags].join().split(","),
    ]),
  )
}
