import {
  SYMBOL_CATEGORIES,
  type Concept,
  type SymbolCategory,
} from "@/core/symbols"
import { wordsOf } from "@/core/symbolWords"
import { readdirSync } from "node:fs"
import { basename } from "node:path"
import { readJson, SOURCES } from "./files"
import { readEmojiKeywords, styleOf } from "./sets"

type Listed = Pick<Concept, "name" | "keywords" | "ids"> & { category: string }
type ByName = Record<string, string[]>

interface Vocabulary {
  /** Everyday words, under the name of the concept that should come first. */
  means: ByName
  /** Words that stand for each other: British and American, or irregular forms. */
  alike: string[][]
  /** Emoji keywords that should find nothing. */
  unfit: string[]
}

const tidy = (terms: string[]) =>
  [...new Set(terms.map((term) => wordsOf(term).join(" ")))].filter(Boolean)

const readCore = () =>
  readJson<(Listed & { slug: string })[]>(`${SOURCES}/core/index.json`).map(
    ({ slug, ...listed }): Listed => ({ ...listed, ids: [`core:${slug}`] }),
  )

function readSelection(): Listed[] {
  const emojiKeywords = readEmojiKeywords()
  return readdirSync(`${SOURCES}/selection`).flatMap((file) =>
    Object.entries(readJson<ByName>(`${SOURCES}/selection/${file}`)).map(
      ([name, ids]) => ({
        name,
        ids,
        category: basename(file, ".json"),
        keywords: ids.flatMap((id) => emojiKeywords.get(id) ?? []),
      }),
    ),
  )
}

/** A core drawing leads the other drawings of its name, and gives the keywords. */
function mergeByName(entries: Listed[]) {
  const byName = new Map<string, Listed>()
  for (const entry of entries) {
    const first = byName.get(entry.name)
    if (first) first.ids.push(...entry.ids)
    else byName.set(entry.name, entry)
  }
  return byName
}

/** Everything that the app can search, core words first. */
export function readConcepts(): Concept[] {
  const { means, alike, unfit } = readJson<Vocabulary>(`${SOURCES}/words.json`)
  const listed = mergeByName([...readCore(), ...readSelection()])
  const stray = Object.keys(means).filter((name) => !listed.has(name))
  if (stray.length > 0) throw new Error(`No symbol is named ${stray}`)
  const likeAny = (terms: string[]) =>
    alike.filter((group) => terms.some((term) => group.includes(term))).flat()

  return [...listed.values()].map(({ name, category, ids, keywords }) => {
    if (!(category in SYMBOL_CATEGORIES))
      throw new Error(`${name} has the unknown category ${category}`)
    const meant = means[name] ?? []
    const otherNames = likeAny([name, ...meant]).filter((n) => !listed.has(n))
    const related = tidy([name, ...meant, ...keywords]).filter((term) =>
      wordsOf(term).every((word) => !unfit.includes(word)),
    )
    // Any word of a core keyword would rank as surely as the keyword itself.
    const style = styleOf(ids[0]!)
    const parts = style === "core" ? [] : wordsOf(name)
    return {
      name,
      category: category as SymbolCategory,
      means: tidy([...meant, ...otherNames]),
      keywords: tidy([...related, ...likeAny([...related, ...parts])]),
      ids,
      style,
    }
  })
}
