import type { Concept } from "@/core/symbols"
import { getIconData, iconToHTML, iconToSVG } from "@iconify/utils"
import { readJson, readText, SOURCES } from "./files"

type IconSet = Parameters<typeof getIconData>[0]

const COLOUR_SETS = [
  "noto",
  "fluent-emoji-flat",
  "twemoji",
  "emojione",
  "openmoji",
  "streamline-emojis",
  "streamline-ultimate-color",
]

/** An id is the set's name and the set's own key: "noto:dog", "openmoji:1F415". */
export function splitId(symbolId: string) {
  const [set = "", key = ""] = symbolId.split(":")
  return { set, key }
}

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

  iconSets[set] ??= readJson(`node_modules/@iconify-json/${set}/icons.json`)
  const icon = getIconData(iconSets[set]!, key)
  if (!icon) throw new Error(`${symbolId} is missing from its picture set`)
  const { body, attributes } = iconToSVG(icon)
  return iconToHTML(body, { viewBox: attributes.viewBox })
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
