import { execFileSync } from "node:child_process"
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs"
import { tmpdir } from "node:os"
import { join, resolve } from "node:path"
import { dependencies } from "../package.json"

const ANDROID_USES = {
  ACCESS_NETWORK_STATE: "noticing a reconnection, to sync",
  ACCESS_WIFI_STATE: "the same, in expo-network",
  CAMERA: "photos and videos",
  INTERNET: "sync",
  MODIFY_AUDIO_SETTINGS: "switching between recording and playing",
  RECORD_AUDIO: "messages and videos",
}

const copy = mkdtempSync(join(tmpdir(), "prebuild-"))
const read = (...path: string[]) => readFileSync(join(...path), "utf8")
const MANIFEST = "src/main/AndroidManifest.xml"

beforeAll(() => {
  // Prebuild edits the project that it runs in.
  for (const path of ["app.json", "package.json", "assets/images", "public"])
    cpSync(path, join(copy, path), { recursive: true })
  symlinkSync(resolve("node_modules"), join(copy, "node_modules"), "junction")
  execFileSync(
    process.execPath,
    [resolve("scripts/expo.mjs"), "prebuild", "--no-install"],
    { cwd: copy, stdio: "pipe" },
  )
})
afterAll(() => rmSync(copy, { recursive: true }))

test("Android asks only for what the app uses", () => {
  // Gradle merges each library's manifest into the app's.
  const tags = [
    join(copy, "android/app", MANIFEST),
    ...Object.keys(dependencies).map((name) =>
      join("node_modules", name, "android", MANIFEST),
    ),
  ]
    .filter(existsSync)
    .flatMap((path) => read(path).match(/<uses-permission[^>]*>/g) ?? [])
  const nameOf = (tag: string) => /android:name="[\w.]*?(\w+)"/.exec(tag)![1]
  const removed = tags
    .filter((tag) => tag.includes('tools:node="remove"'))
    .map(nameOf)
  const asked = new Set(
    tags.map(nameOf).filter((name) => !removed.includes(name)),
  )

  expect([...asked].sort()).toEqual(Object.keys(ANDROID_USES))
})

test("Android runs no service and backs nothing up", () => {
  const manifest = read(copy, "android/app", MANIFEST)
  expect(manifest).not.toContain("<service")
  expect(manifest).toContain('android:allowBackup="false"')
})

test("iOS asks only for what the app uses, in its own words", () => {
  const plist = read(copy, "ios/VisualScenes/Info.plist")
  const asked = [
    ...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g),
  ]

  expect(asked.map(([, name]) => name).sort()).toEqual([
    "Camera",
    "Microphone",
    "PhotoLibrary",
  ])
  for (const [, , reason] of asked) expect(reason).toContain("scene")
  expect(plist).not.toContain("UIBackgroundModes")
})
