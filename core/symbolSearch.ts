import {
  isName,
  spellingsStarting,
  WEIGHT,
  type SymbolIndex,
} from "./symbolIndex"
import type { Concept, SymbolCategory, SymbolChoice } from "./symbols"
import {
  contentOf,
  rootOf,
  spellingOf,
  stemOf,
  topicOf,
  wordsOf,
} from "./symbolWords"

/** The share of a term's weight that each kind of match earns. */
const MATCH = {
  exact: 1,
  inflected: 0.78,
  prefix: 0.3,
  wholePhrase: 6,
  besideTopic: 0.6,
}
/** Stems overreach ("friendly", "friends"), so a core keyword as typed beats any of them. */
const STRONGEST_INFLECTED = WEIGHT.coreKeyword - 3
const STYLE_BONUS = { core: 22, colour: 14, line: 0 }
/** The share of its concept's score that a second drawing keeps, and each one after. */
const REPEAT = { second: 0.5, later: 0.85 }
/** How near to the best match's strength another must come, within its category. */
const CLOSENESS = { sameThing: 0.75, kind: 0.6 }
/** The share of its score that a match keeps outside the best match's category. */
const OTHER_CATEGORY = 0.7
/** The tiles in a row on a phone. */
const FIRST_ROW = 4
const MOST_WORDS = 12

/** Scores by concept position. */
type Scores = Map<number, number>

/** Drawings by whole-number score, since one letter can match thousands of them. */
type Buckets = SymbolChoice[][]

function match(index: SymbolIndex, words: string[]): Scores {
  const scores: Scores = new Map()
  const credit = (spelling: string, share: number, most = Infinity) =>
    index.spellings.get(spelling)?.forEach((weight, concept) => {
      const score = Math.min(weight * share, most)
      if (score > (scores.get(concept) ?? 0)) scores.set(concept, score)
    })
  const typed = spellingOf(words)
  credit(typed, MATCH.exact)
  for (const spelling of index.stems.get(stemOf(words)) ?? [])
    credit(spelling, MATCH.inflected, STRONGEST_INFLECTED)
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

/** Repeat drawings of one thing score less and less, so they spread among the other things. */
function place(
  buckets: Buckets,
  choice: SymbolChoice,
  score: number,
  nth: number,
) {
  const share = nth === 0 ? 1 : REPEAT.second * REPEAT.later ** (nth - 1)
  ;(buckets[Math.max(0, Math.round(score * share))] ??= []).push(choice)
}

const bestFirst = (...groups: Buckets[]) =>
  ([] as SymbolChoice[]).concat(
    ...groups.flatMap((buckets) => buckets.reverse()),
  )

/**
 * How many of a concept's drawings go before the loosely related. The category
 * tells a guide dog, which is a kind of dog, from a hot dog.
 */
function fittingDrawings(closeness: number, isAkin: boolean) {
  if (closeness >= (isAkin ? CLOSENESS.sameThing : 1)) return FIRST_ROW
  return isAkin && closeness >= CLOSENESS.kind ? 1 : 0
}

/** The thing asked for and its kinds, then whatever merely has to do with it. */
function rank(index: SymbolIndex, matches: Scores) {
  const found = [...matches].map(([position, strength]) => {
    const concept = index.concepts[position]!
    const score = strength + familiarity(concept)
    return { position, strength, score, category: concept.category }
  })
  if (found.length === 0) return []
  const best = found.reduce((a, b) => (b.score > a.score ? b : a))
  const fullStrength = Math.min(best.strength, WEIGHT.name)
  const fitting: Buckets = []
  const related: Buckets = []
  for (const { position, strength, score, category } of found) {
    const isAkin = category === best.category
    const count = fittingDrawings(strength / fullStrength, isAkin)
    const kept = isAkin ? score : score * OTHER_CATEGORY
    index.choices[position]!.forEach((choice, nth) =>
      place(nth < count ? fitting : related, choice, kept, nth),
    )
  }
  return bestFirst(fitting, related)
}

/** A word that finds nothing may be made from one that does: "froggy", "raincoat". */
function matchWord(index: SymbolIndex, word: string) {
  const scores = match(index, [word])
  if (scores.size > 0) return scores
  const root = rootOf(word, (part) => isName(index, part))
  return root ? match(index, [root]) : scores
}

export function findSymbols(index: SymbolIndex, text: string) {
  const words = wordsOf(text).slice(0, MOST_WORDS)
  const matches: Scores = new Map()
  const add = (scores: Scores, share: number) =>
    scores.forEach((score, concept) =>
      matches.set(concept, (matches.get(concept) ?? 0) + score * share),
    )
  if (words.length > 1) add(match(index, words), MATCH.wholePhrase)
  const content = [...new Set(contentOf(words))]
  // "brush my teeth" is the phrase "brush teeth".
  if (content.length > 1 && content.length < words.length)
    add(match(index, content), MATCH.wholePhrase / 2)
  const topic = topicOf(content)
  for (const word of content)
    add(matchWord(index, word), word === topic ? 1 : MATCH.besideTopic)
  return rank(index, matches)
}

/** Every symbol, or those of one category. Core words are all our own drawings. */
export function browseSymbols(index: SymbolIndex, category?: SymbolCategory) {
  const buckets: Buckets = []
  index.concepts.forEach(({ style, category: own }, position) => {
    const belongs = category === "core" ? style === "core" : category === own
    if (category && !belongs) return
    index.choices[position]!.slice(
      0,
      category === "core" ? 1 : undefined,
    ).forEach((choice, nth) =>
      place(buckets, choice, 100 + STYLE_BONUS[style], nth),
    )
  })
  return bestFirst(buckets)
}

/** What to search for when choosing a hotspot's symbol; empty when its label is no help. */
export function openingSearch(index: SymbolIndex, label: string) {
  const isPrefilled = /^hotspot\d*$/.test(spellingOf(wordsOf(label)))
  return isPrefilled || findSymbols(index, label).length === 0 ?
      ""
    : label.trim()
}
