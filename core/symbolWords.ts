import { stem } from "porter2"

const set = (words: string) => new Set(words.split(" "))

const FILLERS = set(
  "a an the i im me my we our you your it its is am are to of for with and at on in can some this that lets please",
)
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

/** What a name is about: "running" in "person running", "dog" in "dog face". */
export const gistOf = (name: string[]) =>
  name.filter((word) => !SUBJECTS.has(word) && !LINKS.has(word))

/** What a name is a kind of: "ball" in "soccer ball", "bowl" in "bowl with spoon". */
export function headOf(name: string[]) {
  const link = name.findIndex((word, at) => at > 0 && LINKS.has(word))
  return gistOf(link < 0 ? name : name.slice(0, link)).slice(-1)
}
