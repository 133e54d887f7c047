import type { Concept, SymbolChoice } from "./symbols"
import { gistOf, headOf, spellingOf, stemOf, wordsOf } from "./symbolWords"

/** How surely a term names a concept, by where the term was found. */
const WEIGHT = {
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

function termsOf(concept: Concept): [words: string[], weight: number][] {
  const name = wordsOf(concept.name)
  const keywords = concept.keywords.map(wordsOf)
  const singly = (words: string[]) => words.map((word) => [word])
  const weigh = (weight: number, terms: string[][]) =>
    terms.map((term): [string[], number] => [term, weight])
  const phrases = keywords.filter((words) => words.length > 1)
  const isCore = concept.style === "core"
  return [
    ...weigh(WEIGHT.meaning, concept.means.map(wordsOf)),
    ...weigh(WEIGHT.name, [name]),
    ...weigh(WEIGHT.gist, [gistOf(name)]),
    ...weigh(WEIGHT.head, [headOf(name)]),
    ...weigh(WEIGHT.nameWord, singly(name)),
    ...weigh(isCore ? WEIGHT.coreKeyword : WEIGHT.keyword, keywords),
    ...weigh(WEIGHT.related, singly([...phrases.flat(), concept.category])),
  ]
}

function addTerm(terms: Terms, term: string, concept: number, weight: number) {
  const named = terms.get(term) ?? new Map<number, number>()
  named.set(concept, Math.max(weight, named.get(concept) ?? 0))
  terms.set(term, named)
}

export function indexConcepts(concepts: Concept[]): SymbolIndex {
  const spellings: Terms = new Map()
  const stems: SymbolIndex["stems"] = new Map()
  const stemmed = new Set<string>()
  concepts.forEach((concept, position) => {
    for (const [words, weight] of termsOf(concept)) {
      if (words.length === 0) continue
      addTerm(spellings, spellingOf(words), position, weight)
      // Stemming is the slow part, and most terms come many times.
      if (stemmed.has(words.join())) continue
      stemmed.add(words.join())
      const stem = stemOf(words)
      stems.set(
        stem,
        (stems.get(stem) ?? new Set<string>()).add(spellingOf(words)),
      )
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
