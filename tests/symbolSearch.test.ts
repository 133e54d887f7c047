import { indexConcepts } from "@/core/symbolIndex"
import type { Concept } from "@/core/symbols"
import { browseSymbols, findSymbols, openingSearch } from "@/core/symbolSearch"
import { stemOf, wordsOf } from "@/core/symbolWords"
import * as fc from "fast-check"
import earlyWords from "./fixtures/symbolEarlyWords.json"
import { packedConcepts } from "./support/symbols"

const concepts = packedConcepts()
const index = indexConcepts(concepts)
const ids = (text: string) => findSymbols(index, text).map(({ id }) => id)
const names = (text: string) => findSymbols(index, text).map(({ name }) => name)
const conceptNamed = (name: string) => concepts.find((c) => c.name === name)!
const anyConcept = fc.constantFrom(...concepts)

test("200 early words each show their everyday meaning first", () => {
  const words = Object.keys(earlyWords)
  expect(words.length).toBeGreaterThanOrEqual(200)
  const firsts = words.map((word) => [word, ids(word)[0]])
  expect(Object.fromEntries(firsts)).toEqual(earlyWords)
})

test("every core symbol comes first for its own name", () => {
  const core = concepts.filter(({ style }) => style === "core")
  expect(core.map(({ name }) => ids(name)[0])).toEqual(
    core.map((concept) => concept.ids[0]),
  )
})

test("every everyday meaning leads the results for its word", () => {
  const outranked = concepts
    .flatMap(({ means }) => means)
    .filter((word) => !conceptNamed(names(word)[0]!).means.includes(word))
  expect(outranked).toEqual([])
})

test.each([
  ["PIÑATA", "pinata"],
  ["icecream", "ice cream"],
  ["tooth brush", "toothbrush"],
  ["cups", "cup"],
  ["puppies", "puppy"],
  ["feet", "foot"],
  ["running", "run"],
  ["dancing", "dance"],
  ["brushing teeth", "brush teeth"],
  ["mum", "mom"],
  ["nappies", "diaper"],
  ["aeroplane", "airplane"],
  ["I want the banana!", "banana"],
  ["more juice", "juice"],
  ["brush my teeth", "brush teeth"],
  ["friends", "friend"],
  ["threw", "throw"],
  ["story time", "story"],
  ["dry off", "dry"],
  ["froggy", "frog"],
  ["horsie", "horse"],
  ["loudest", "loud"],
  ["hungrier", "hungry"],
  ["cheesecakes", "cake"],
])("%s finds what %s finds", (typed, plain) => {
  expect(ids(typed)[0]).toBeDefined()
  expect(ids(typed)[0]).toBe(ids(plain)[0])
})

test("an exact name beats another word's plural", () => {
  expect(names("glasses")[0]).toBe("glasses")
})

test("a whole word beats a prefix, and a colour picture a line drawing", () => {
  const found = names("cup")
  expect(found.indexOf("sippy cup")).toBeLessThan(found.indexOf("cupcake"))
  const hats = names("hat")
  expect(hats.indexOf("top hat")).toBeLessThan(hats.indexOf("hard hat"))
})

test.each(["dog", "car", "ball", "tree", "hat", "book"])(
  "drawings of one thing do not crowd out the rest for %s",
  (word) => {
    expect(new Set(names(word).slice(0, 8)).size).toBeGreaterThanOrEqual(6)
  },
)

test.each([
  "banana",
  "bananas",
  "apple",
  "milk",
  "carrot",
  "dog",
  "duck",
  "bus",
  "pizza",
  "bed",
])("the first row for %s holds only the thing and its kinds", (word) => {
  const thing = names(word)[0]!
  const { category } = conceptNamed(thing)
  const strays = names(word)
    .slice(0, 4)
    .filter(
      (name) =>
        !name.includes(thing) || conceptNamed(name).category !== category,
    )
  expect(strays).toEqual([])
})

test("a thing with four drawings leaves no room in the first row for a keyword match", () => {
  const stemOfTerm = (term: string) => stemOf([wordsOf(term).join("")])
  const wellDrawn = concepts.filter(
    ({ name, ids }) => ids.length >= 4 && !name.includes(" "),
  )
  const strays = wellDrawn.flatMap(({ name }) => {
    const stem = stemOfTerm(name)
    const isNamedSo = ({ name, means, keywords, style }: Concept) =>
      [
        name,
        ...wordsOf(name),
        ...means,
        ...(style === "core" ? keywords : []),
      ].some((term) => stemOfTerm(term) === stem)
    return names(name)
      .slice(0, 4)
      .filter((found) => !isNamedSo(conceptNamed(found)))
      .map((found) => `${found} for ${name}`)
  })
  expect(wellDrawn.length).toBeGreaterThan(400)
  expect(strays).toEqual([])
})

test.each([
  ["dog", "hot dog"],
  ["ball", "rice ball"],
  ["cup", "egg cup"],
])("a %s has kinds, but a %s is not one", (word, other) => {
  expect(names(word).indexOf(other)).toBeGreaterThanOrEqual(8)
})

test.each(["ball", "cup", "hat"])(
  "the first row for %s offers a choice",
  (word) => {
    expect(new Set(names(word).slice(0, 4)).size).toBeGreaterThanOrEqual(3)
  },
)

test("any prefix of a keyword finds every drawing that has it", () => {
  fc.assert(
    fc.property(anyConcept, fc.nat(), fc.nat(), (concept, which, length) => {
      const keyword = concept.keywords[which % concept.keywords.length]!
      const typed = keyword.slice(0, 1 + (length % keyword.length))
      expect(ids(typed)).toEqual(expect.arrayContaining(concept.ids))
    }),
    { numRuns: 300 },
  )
})

test("case, accents and spare spaces change nothing", () => {
  fc.assert(
    fc.property(anyConcept, ({ name }) => {
      const untidy = name.toUpperCase().replace("E", "É").replace(" ", "   ")
      expect(ids(` ${untidy} `)).toEqual(ids(name))
    }),
  )
})

test("any text is safe to search, and no symbol comes twice", () => {
  const sentence = fc.array(anyConcept).map((all) => all.map((c) => c.name))
  const awkward = fc.constantFrom("__proto__", "constructor", "(", "犬", "")
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: "binary" }), sentence.map(String), awkward),
      (text) => {
        const found = ids(text)
        expect(new Set(found).size).toBe(found.length)
        if (wordsOf(text).length === 0) expect(found).toEqual([])
      },
    ),
  )
})

describe("browsing", () => {
  test("reaches every symbol", () => {
    expect(
      browseSymbols(index)
        .map(({ id }) => id)
        .sort(),
    ).toEqual(concepts.flatMap((concept) => concept.ids).sort())
  })

  test("a category shows each of its things once before any repeat", () => {
    const animals = concepts.filter(({ category }) => category === "animals")
    const shown = browseSymbols(index, "animals").slice(0, animals.length)
    expect(new Set(shown.map(({ name }) => name))).toEqual(
      new Set(animals.map(({ name }) => name)),
    )
  })

  test("core words are our own drawings, in order of importance", () => {
    const core = browseSymbols(index, "core").map(({ id }) => id)
    expect(core.slice(0, 2)).toEqual(["core:more", "core:want"])
    expect(core.filter((id) => !id.startsWith("core:"))).toEqual([])
  })
})

test.each([
  [" Red cup ", "Red cup"],
  ["Hotspot 1", ""],
  ["Hotspot 20", ""],
  ["Zbigniew", ""],
  ["おやつ", ""],
  ["", ""],
])("the label %j opens the search on %j", (label, search) => {
  expect(openingSearch(index, label)).toBe(search)
})
