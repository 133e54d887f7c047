import shown from "@/assets/library/credits.json"
import { readFileSync } from "node:fs"

test("the app credits every creator and licence of the ready-made scenes", () => {
  const source = readFileSync("assets/library/CREDITS.md", "utf8")
  const creators = source
    .split("\n")
    .filter((line) => line.startsWith("|") && line.includes("#"))
    .map((row) => row.split("|")[3]!.trim())
  const licences = source.match(/https:\/\/creativecommons\S+/g)!
  const text = shown.map((credit) => credit.text).join("\n")

  expect(creators).not.toEqual([])
  expect(
    [...creators, ...licences].filter((name) => !text.includes(name)),
  ).toEqual([])
})
