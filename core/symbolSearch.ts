import { spellingsStarting, type SymbolIndex } from "./symbolIndex"
import type { Concept, SymbolCategory, SymbolChoice } from "./symbols"
import { contentOf, spellingOf, stemOf, wordsOf } from "./symbolWords"

/** The share of a term's weight that each kind of match earns. */
const MATCH = { exact: 1, inflected: 0.78, prefix: 0.3, wholePhrase: 3 }
const STYLE_BONUS = { core: 22, colour: 14, line: 0 }
/** The share of its concept's score that a second drawing keeps, and each one after. */
const REPEAT = { second: 0.5, later: 0.85 }
const MOST_WORDS = 12

/** Scores by concept position. */
type Scores = Map<number, number>

function match(index: SymbolIndex, words: string[]): Scores {
  const scores: Scores = new Map()
  const credit = (spelling: string, share: number) =>
    index.spellings.get(spelling)?.forEach((weight, concept) => {
      if (weight * share > (scores.get(concept) ?? 0))
        scores.set(concept, weight * share)
    })
  const typed = spellingOf(words)
  credit(typed, MATCH.exact)
  for (const spelling of index.stems.get(stemOf(words)) ?? [])
    credit(spelling, MATCH.inflected)
  for (const spelling of spellingsStarting(index, typed))
    credit(spelling, MATCH.prefix)
  return scores
}

/** Everyday things have short names, and many sets have drawn them. */
function familiarity({ style, ids, name }: Concept) {
  // "man running" and "woman running" repeat "person running".
  const repeats = /^(wo)?man ./.test(name) ? 16 : 0
  const drawn = Math.min(ids.length, 8)
  return STYLE_BONUS[style] + drawn - name.length / 3 - repeats
}

/** Best first, with repeat drawings of one thing spread among the other things. */
function rank(index: SymbolIndex, scores: Scores) {
  const byScore: SymbolChoice[][] = []
  scores.forEach((score, concept) => {
    index.choices[concept]!.forEach((choice, nth) => {
      const share = nth === 0 ? 1 : REPEAT.second * REPEAT.later ** (nth - 1)
      ;(byScore[Math.max(0, Math.round(score * share))] ??= []).push(choice)
    })
  })
  return byScore.reverse().flat()
}

export function findSymbols(index: SymbolIndex, text: string) {
  const words = wordsOf(text).slice(0, MOST_WORDS)
  const scores: Scores = new Map()
  const add = (phrase: string[], share: number) =>
    match(index, phrase).forEach((score, concept) => {
      const sum = scores.get(concept) ?? familiarity(index.concepts[concept]!)
      scores.set(concept, sum + score * share)
    })
  if (words.length > 1) add(words, MATCH.wholePhrase)
  // A sentence usually ends on its subject: "more juice", "push the swing".
  const content = [...new Set(contentOf(words))]
  content.forEach((word, at) => add([word], at < content.length - 1 ? 0.7 : 1))
  return rank(index, scores)
}

/** Every symbol, or those of one category. Core words are all our own drawings. */
export function browseSymbols(index: SymbolIndex, category?: SymbolCategory) {
  const scores: Scores = new Map()
  index.concepts.forEach(({ style, category: own }, position) => {
    const belongs = category === "core" ? style === "core" : category === own
    if (!category || belongs) scores.set(position, 100 + STYLE_BONUS[style])
  })
  const found = rank(index, scores)
  return category === "core" ? found.slice(0, scores.size) : found
}

/** What to search for when choosing a hotspot's symbol; empty when its label is no help. */
export function openingSearch(index: SymbolIndex, label: string) {
  const isPrefilled = /^hotspot\d*$/.test(spellingOf(wordsOf(label)))
  return isPrefilled || findSymbols(index, label).length === 0 ?
      ""
    : label.trim()
}
