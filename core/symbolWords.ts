import { stem } from "porter2"

const set = (words: string) => new Set(words.split(" "))

const FILLERS = set(
  "a an the i im me my we our you your it its is am are to of for with and at on in can some this that lets please",
)
/** These add to the word before them: "bath time", "dry off". */
const TRAILERS = set("time up down out off away back over around too now again")
/** Baby talk, comparisons, and words made from others. */
const ENDING = /(ie|ies|e?y|i?er|i?ers|i?est|i?ly|ful)$/
const SHORTEST_ROOT = 3
const LONGEST_WORD = 20
const SUBJECTS = set("person people man woman face")
const LINKS = set("with without of in on at and into behind over")

/** Lower-case words, without accents or punctuation. */
export const wordsOf = (text: string) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, "")
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)

/** The same for "ice cream" and "icecream". */
export const spellingOf = (words: string[]) => words.join("")

/** The same for "brush", "brushes" and "brushing". */
export const stemOf = (words: string[]) => words.map(stem).join("")

/** The words of a sentence that a picture could show. */
export function contentOf(words: string[]) {
  const content = words.filter((word) => !FILLERS.has(word))
  return content.length > 0 ? content : words
}

/** A sentence usually ends on its topic: "more juice", "push the swing". */
export const topicOf = (content: string[]) =>
  content.filter((word) => !TRAILERS.has(word)).pop() ??
  content[content.length - 1]

/** The known word that another is made from: "frog" in "froggy", "coat" in "raincoat". */
export function rootOf(word: string, isKnown: (word: string) => boolean) {
  const isRoot = (part: string) => part.length >= SHORTEST_ROOT && isKnown(part)
  const cut = word.replace(ENDING, "")
  const single = cut.replace(/(.)\1$/, "$1")
  const plain = cut === word ? [] : [cut, `${cut}e`, single, `${cut}y`]
  const lastParts = [...word.slice(0, LONGEST_WORD)].flatMap((_, at) =>
    isRoot(word.slice(0, at)) ? [word.slice(at), stem(word.slice(at))] : [],
  )
  return [...plain, ...lastParts].find(isRoot)
}

/** What a name is about: "running" in "person running", "dog" in "dog face". */
export const gistOf = (name: string[]) =>
  name.filter((word) => !SUBJECTS.has(word) && !LINKS.has(word))

/** What a name is a kind of: "ball" in "soccer ball", "bowl" in "bowl with spoon". */
export function headOf(name: string[]) {
  const link = name.findIndex((word, at) => at > 0 && LINKS.has(word))
  return gistOf(link < 0 ? name : name.slice(0, link)).slice(-1)
}
