import scenes from "@/assets/library/scenes.json"
import { packedDrawings } from "./support/symbols"

test("every symbol that a library scene names exists", () => {
  const drawings = packedDrawings()
  const named = scenes
    .flatMap((scene) => scene.hotspots)
    .flatMap(({ symbolId }) => symbolId ?? [])
  expect(named.length).toBeGreaterThan(0)
  expect(named.filter((id) => !drawings.has(id))).toEqual([])
})
