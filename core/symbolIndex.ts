import type { Concept, SymbolChoice } from "./symbols"
import { gistOf, headOf, spellingOf, stemOf, wordsOf } from "./symbolWords"

/** How surely a term names a concept, by where the term was found. */
export const WEIGHT = {
  meaning: 125,
  name: 100,
  gist: 90,
  coreKeyword: 85,
  head: 68,
  nameWord: 50,
  keyword: 48,
  related: 20,
}

/** For each term, the concepts (by position) that it names, and how surely. */
export type Terms = Map<string, Map<number, number>>

export interface SymbolIndex {
  concepts: Concept[]
  /** Each concept's drawings. */
  choices: SymbolChoice[][]
  spellings: Terms
  /** The spellings that share each stem. */
  stems: Map<string, Set<string>>
  /** The keys of `spellings` in order, for finding prefixes. */
  alphabet: string[]
}

/** Each weight with its terms. The build has already tidied keywords and meanings. */
function termsOf(concept: Concept): [weight: number, terms: string[]][] {
  const { means, keywords, category, style } = concept
  const name = wordsOf(concept.name)
  const phrases = keywords.filter((keyword) => keyword.includes(" "))
  return [
    [WEIGHT.meaning, means],
    [WEIGHT.name, [name.join(" ")]],
    [WEIGHT.gist, [gistOf(name).join(" ")]],
    [WEIGHT.head, headOf(name)],
    [WEIGHT.nameWord, name],
    [style === "core" ? WEIGHT.coreKeyword : WEIGHT.keyword, keywords],
    [WEIGHT.related, [...phrases, category].join(" ").split(" ")],
  ]
}

export function indexConcepts(concepts: Concept[]): SymbolIndex {
  const spellings: Terms = new Map()
  const stems: SymbolIndex["stems"] = new Map()
  // Stemming is the slow part, and most terms come many times.
  const entered: Terms = new Map()
  function enter(term: string) {
    const words = term.split(" ")
    const spelling = spellingOf(words)
    const stem = stemOf(words)
    const named = spellings.get(spelling) ?? new Map<number, number>()
    stems.set(stem, (stems.get(stem) ?? new Set<string>()).add(spelling))
    spellings.set(spelling, named)
    entered.set(term, named)
    return named
  }
  concepts.forEach((concept, position) => {
    for (const [weight, terms] of termsOf(concept))
      for (const term of terms) {
        if (term === "") continue
        const named = entered.get(term) ?? enter(term)
        if (weight > (named.get(position) ?? 0)) named.set(position, weight)
      }
  })
  return {
    concepts,
    choices: concepts.map(({ name, ids }) => ids.map((id) => ({ id, name }))),
    spellings,
    stems,
    alphabet: [...spellings.keys()].sort(),
  }
}

/** Whether the word stands for something, rather than only being among its keywords. */
export const isName = ({ spellings }: SymbolIndex, word: string) =>
  [...(spellings.get(word)?.values() ?? [])].some(
    (weight) => weight >= WEIGHT.coreKeyword,
  )

export function spellingsStarting({ alphabet }: SymbolIndex, prefix: string) {
  let first = 0
  for (let end = alphabet.length; first < end;) {
    const middle = (first + end) >> 1
    if (alphabet[middle]! < prefix) first = middle + 1
    else end = middle
  }
  let last = first
  while (alphabet[last]?.startsWith(prefix)) last++
  return alphabet.slice(first, last)
}
