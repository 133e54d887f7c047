import "@shopify/flash-list/jestSetup"
import { SYMBOL_FILES } from "@/assets/symbols/generated/files"
import SymbolChooser from "@/components/Symbol/SymbolChooser"
import SymbolImage from "@/components/Symbol/SymbolImage"
import { INDEX_FILE, LEADING_SHARDS, shardOf } from "@/core/symbols"
import { OUTPUT } from "@/scripts/symbols/files"
import { useSymbolIndex } from "@/stores/symbolIndex"
import {
  DRAWINGS_KEPT,
  holdLeadingDrawings,
  loadDrawing,
} from "@/stores/symbols"
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native"
import { SafeAreaInsetsContext } from "react-native-safe-area-context"
import { SvgXml } from "react-native-svg"
import { packedDrawings } from "../support/symbols"

// Stand-ins for the two native modules. The table, shards and loader are the real ones.
const mockPhone = {
  cache: new Set<string>(),
  reads: [] as string[],
  broken: false,
}
jest.mock("expo-asset", () => {
  const assets = {}
  const create = (name: string) => ({
    async downloadAsync() {
      if (mockPhone.broken) throw new Error("Unable to copy the asset")
      if (!this.downloaded) mockPhone.cache.add(name)
      return Object.assign(this, { downloaded: true, localUri: name })
    },
  })
  return { Asset: { fromModule: (name) => (assets[name] ??= create(name)) } }
})
jest.mock("expo-file-system", () => ({
  File: jest.fn((name: string) => ({
    exists: mockPhone.cache.has(name),
    async text() {
      if (!mockPhone.cache.has(name)) throw new Error("No such file")
      mockPhone.reads.push(name)
      const { OUTPUT, readText } = jest.requireActual("@/scripts/symbols/files")
      return readText(`${OUTPUT}/${name}.txt`)
    },
  })),
}))
for (const name of Object.keys(SYMBOL_FILES))
  jest.doMock(`@/${OUTPUT}/${name}.txt`, () => name)

const drawings = packedDrawings()
const ofSet = (set: string) =>
  [...drawings.keys()].filter((id) => id.startsWith(`${set}:`))

beforeEach(() => Object.assign(mockPhone, { reads: [], broken: false }))

describe("shards", () => {
  test("a symbol is drawn from its own shard, without the index", async () => {
    await render(<SymbolImage symbolId="twemoji:dog" size={60} />)
    await screen.findByTestId("symbol-image", { includeHiddenElements: true })
    expect(JSON.stringify(screen.toJSON())).toContain("RNSVGPath")
    expect(mockPhone.reads).toEqual([shardOf("twemoji:dog")])
  })

  test.each(["noto:no-such-picture", "constructor", ""])(
    "the unknown id %j has no drawing",
    async (id) => expect(await loadDrawing(id)).toBeUndefined(),
  )

  test("every shard loads", async () => {
    const onePerShard = new Map([...drawings].map(([id]) => [shardOf(id), id]))
    expect(onePerShard.size).toBe(Object.keys(SYMBOL_FILES).length - 1)
    for (const id of onePerShard.values())
      expect(await loadDrawing(id)).toBe(drawings.get(id))
  })

  test("old drawings are let go, and survive the system clearing its cache", async () => {
    const [first, ...others] = ofSet("openmoji")
    for (const id of [first, ...others.slice(0, DRAWINGS_KEPT)])
      await loadDrawing(id)
    mockPhone.reads = []
    mockPhone.cache.clear()
    expect(await loadDrawing(first)).toBe(drawings.get(first))
    await loadDrawing(first)
    expect(mockPhone.reads).toEqual([shardOf(first)])
  })

  test("drawings read ahead need no file until they are let go", async () => {
    const release = holdLeadingDrawings()
    await waitFor(() => expect(mockPhone.reads).toEqual(LEADING_SHARDS), {
      timeout: 30_000,
    })
    await loadDrawing("core:more")
    expect(mockPhone.reads).toEqual(LEADING_SHARDS)
    release()
    await loadDrawing("core:want")
    expect(mockPhone.reads).toEqual([...LEADING_SHARDS, shardOf("core:want")])
  })
})

test("react-native-svg takes a sample of the drawings without complaint", async () => {
  const complaints = ["warn", "error"].map((kind) => jest.spyOn(console, kind))
  const sample = [...drawings.values()].filter((_, at) => at % 50 === 0)
  for (const svg of sample) {
    await render(<SvgXml xml={svg} />)
    expect(JSON.stringify(screen.toJSON())).toMatch(
      /RNSVG(Path|Circle|Rect|Ellipse|Line)/,
    )
    await screen.unmount()
  }
  for (const spy of complaints) expect(spy).not.toHaveBeenCalled()
})

describe("the picker", () => {
  const onChoose = jest.fn()
  const button = (name: string) => screen.findAllByRole("button", { name })
  const open = (label: string, selectedId: string | null = null) =>
    render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <SymbolChooser
          {...{ label, selectedId, onChoose }}
          onClose={jest.fn()}
        />
      </SafeAreaInsetsContext>,
    )

  test("says when the index cannot be read, and tries again", async () => {
    useSymbolIndex.setState({ index: undefined })
    mockPhone.broken = true
    await open("Hotspot 1")
    const [retry] = await button("Try again")
    mockPhone.broken = false
    await fireEvent.press(retry)
    await button("more")
    expect(mockPhone.reads).toContain(INDEX_FILE)
  })

  test("opens on the label, searches, chooses and removes", async () => {
    await open("Banana", "core:more")
    await button("banana")
    await fireEvent.changeText(screen.getByLabelText("Search symbols"), "cup")
    await fireEvent.press((await button("sippy cup"))[0])
    expect(onChoose).toHaveBeenLastCalledWith("core:sippy-cup")
    await fireEvent.press((await button("Remove symbol"))[0])
    expect(onChoose).toHaveBeenLastCalledWith(null)
  })
})
