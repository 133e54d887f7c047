import credits from "@/assets/symbols/credits.json"
import { shardOf, splitId, SYMBOL_CATEGORIES } from "@/core/symbols"
import { OUTPUT } from "@/scripts/symbols/files"
import { portableSvg } from "@/scripts/symbols/portableSvg"
import { readDrawing } from "@/scripts/symbols/sets"
import { createHash } from "node:crypto"
import { readdirSync, statSync } from "node:fs"
import sharp from "sharp"
import coreIds from "./fixtures/symbolCoreIds.json"
import { packedConcepts, packedDrawings, packedShards } from "./support/symbols"

const concepts = packedConcepts()
const drawings = packedDrawings()
const ids = concepts.flatMap((concept) => concept.ids).sort()
const digest = (data: string | Buffer) =>
  createHash("sha256").update(data).digest("hex").slice(0, 16)

test("more than 10,000 pictures differ, and each shows on the white plate", async () => {
  const SIDE = 32
  const looks = new Set<string>()
  const faint: string[] = []
  const queue = [...drawings]
  async function renderQueue() {
    for (let next; (next = queue.pop());) {
      const pixels = await sharp(Buffer.from(next[1]))
        .resize(SIDE, SIDE, { fit: "fill" })
        .flatten({ background: "white" })
        .raw()
        .toBuffer()
      looks.add(digest(pixels))
      const inked = pixels.filter((channel) => channel < 235).length
      if (inked < pixels.length / 100) faint.push(next[0])
    }
  }
  await Promise.all(Array.from({ length: 4 }, renderQueue))
  expect(faint).toEqual([])
  expect(looks.size).toBeGreaterThan(10_000)
}, 300_000)

test("every symbol is listed once, in the shard that its id names", () => {
  expect(ids).toEqual([...drawings.keys()].sort())
  const misplaced = packedShards().flatMap(([name, shard]) =>
    Object.keys(shard).filter((id) => shardOf(id) !== name),
  )
  expect(misplaced).toEqual([])
})

test("every symbol has a name and keywords, and every category has symbols", () => {
  expect(concepts.filter((c) => !c.name || !c.keywords.length)).toEqual([])
  expect(new Set(concepts.map((concept) => concept.category))).toEqual(
    new Set(Object.keys(SYMBOL_CATEGORIES)),
  )
})

test("the packed files stay under 30 MB", () => {
  const sizes = readdirSync(OUTPUT).map((f) => statSync(`${OUTPUT}/${f}`).size)
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(30e6)
})

test("no name is unfit for a young child, a skin tone or a logo", () => {
  const unfit =
    /\b(beer|wine|cocktail|cigar\w*|smoking|gun|rifle|sword|bomb|skull|coffin|grave|devil|casino|middle finger|skin tone|logo)\b/
  expect(concepts.filter(({ name }) => unfit.test(name))).toEqual([])
})

describe("saved scenes hold ids", () => {
  test("a picture set cannot drop or redraw a symbol unnoticed", () => {
    const sets: Record<string, string[]> = {}
    for (const id of ids)
      (sets[splitId(id).set] ??= []).push(id + readDrawing(id))
    const fingerprints = Object.entries(sets)
      .filter(([set]) => set !== "core")
      .map(([set, all]) => `${set}: ${all.length}, ${digest(all.join())}`)
    expect(fingerprints).toMatchInlineSnapshot(`
     [
       "emojione: 852, ae9c757dc9f7d110",
       "fluent-emoji-flat: 1307, dc8093f6a8e04bb7",
       "game-icons: 990, f62600e799240dbf",
       "guidance: 126, 0e4303a228f814b8",
       "healthicons: 162, 0cab7928dec21a53",
       "icon-park: 725, 89d049c56349ff0b",
       "lucide-lab: 169, ff26b21b368ffd56",
       "mdi: 746, 338df688f6ba5c58",
       "noto: 1373, a68c6275c58443f1",
       "openmoji: 1504, f5672fcc8a2e4800",
       "streamline-emojis: 531, 9ec070f146b01651",
       "streamline-ultimate-color: 163, 4d6e78bf1c1bee0a",
       "tabler: 546, c4d3627112317e7e",
       "twemoji: 1362, 099c740661c79d8e",
     ]
    `)
  })

  test("no core symbol is ever removed", () => {
    expect(coreIds.filter((id) => !drawings.has(id))).toEqual([])
  })

  test("an id that its set has lost stops the build", () => {
    expect(() => readDrawing("noto:no-such-picture")).toThrow("missing")
  })
})

describe("drawing on phones", () => {
  test("no drawing uses markup that react-native-svg leaves out", () => {
    const unsupported =
      /<(?!\/|(svg|defs|g|use|clipPath|path|circle|ellipse|rect|line|polyline|polygon|linearGradient|radialGradient|stop)\b)|Gradient[^>]* href=| (style|class|filter|mask)=|currentColor|>[^<]/
    const refused = ids.filter((id) => unsupported.test(drawings.get(id)!))
    expect(refused).toEqual([])
  })

  test("a gradient gets what it inherits, and its offsets a leading zero", () => {
    const base = `<radialGradient id="a" cx="1" r="2"><stop offset=".5"/></radialGradient>`
    expect(
      portableSvg(`${base}<radialGradient id="b" cx="3" href="#a"/>`),
    ).toBe(
      `<radialGradient id="a" cx="1" r="2"><stop offset="0.5"/></radialGradient>` +
        `<radialGradient id="b" cx="3" r="2"><stop offset="0.5"/></radialGradient>`,
    )
  })
})

test("every picture set in use is credited", () => {
  const titles = {
    emojione: "Emoji One",
    "fluent-emoji-flat": "Fluent Emoji",
    "game-icons": "Game Icons",
    guidance: "Guidance",
    healthicons: "Health Icons",
    "icon-park": "IconPark",
    "lucide-lab": "Lucide Lab",
    mdi: "Material Design Icons",
    noto: "Noto Emoji",
    openmoji: "OpenMoji",
    "streamline-emojis": "Streamline Emojis",
    "streamline-ultimate-color": "Ultimate Color",
    tabler: "Tabler Icons",
    twemoji: "Twemoji",
  }
  expect(new Set(ids.map((id) => splitId(id).set))).toEqual(
    new Set(["core", ...Object.keys(titles)]),
  )
  const credited = credits.map(({ title }) => title).join()
  for (const title of Object.values(titles)) expect(credited).toContain(title)
})
