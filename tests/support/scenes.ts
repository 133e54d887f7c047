import { randomUUID } from "node:crypto"
import { readFileSync } from "node:fs"
import {
  MEDIA_FORMATS,
  type MediaAsset,
  type MediaExtension,
} from "../../core/media"
import type { Hotspot } from "../../core/scene"
import { INITIAL_SETTINGS, type Settings } from "../../core/settings"
import { toneWav } from "./media"

export interface FixtureFile {
  name: string
  type: string
  bytes: Buffer
  lastModified?: number
}

interface Options {
  name?: string
  hotspots?: number | Partial<Hotspot>[]
  seconds?: number
  settings?: Partial<Settings>
}

/** The pitch of the fixture's hotspot at `index`: 400, 600, 800 Hz and so on. */
export const pitchOf = (index: number) => 400 + 200 * index

const record = (data: unknown) => JSON.stringify({ version: 1, data })

/**
 * A stored scene, as records and files. `hotspots` is a count, or a list of
 * fields to override; each speaks its own pitch for `seconds`, and they sit in
 * rows of five unless placed.
 */
export function sceneFixture({
  name = "Kitchen",
  hotspots = 3,
  seconds = 0.5,
  settings = {},
}: Options = {}) {
  const files: FixtureFile[] = []
  const media: MediaAsset[] = []
  function addFile(
    extension: MediaExtension,
    bytes: Buffer,
    durationMs: number | null = null,
  ) {
    const id = randomUUID()
    const localUri = `${id}.${extension}`
    const { kind, mimeType } = MEDIA_FORMATS[extension]
    files.push({ name: localUri, type: mimeType, bytes })
    media.push({
      id,
      kind,
      localUri,
      remoteKey: null,
      durationMs,
      startMs: 0,
      sizeBytes: bytes.length,
      uploadState: "local",
    })
    return media.at(-1)!
  }
  const bundled = (path: string) => readFileSync(`assets/library/${path}`)

  const scene = {
    id: randomUUID(),
    name,
    photoUri: addFile("jpg", bundled("playroom/picture.jpg")).localUri,
    thumbnailUri: addFile("jpg", bundled("playroom/thumbnail.jpg")).localUri,
    photoWidth: 1600,
    photoHeight: 1200,
    isLibrary: false,
    createdAt: "2027-01-02T10:00:00.000Z",
    updatedAt: "2027-01-02T10:00:00.000Z",
    syncState: "local",
  }
  const wanted: Partial<Hotspot>[] =
    Array.isArray(hotspots) ? hotspots : Array(hotspots).fill({})
  const spots = wanted.map(({ actionType = "speak", ...fields }, order) => ({
    id: randomUUID(),
    sceneId: scene.id,
    label: `Spot ${order + 1}`,
    x: 0.02 + (order % 5) * 0.2,
    y: 0.02 + Math.floor(order / 5) * 0.25,
    w: 0.16,
    h: 0.2,
    actionType,
    audioId:
      actionType === "speak" ?
        addFile(
          "wav",
          toneWav({ hertz: pitchOf(order), seconds }),
          seconds * 1000,
        ).id
      : null,
    videoId:
      actionType === "video" ?
        addFile("mp4", readFileSync("tests/fixtures/two-seconds.mp4"), 2000).id
      : null,
    targetSceneId: null,
    symbolId: null,
    order,
    ...fields,
  }))
  const document = { editId: randomUUID(), scene, hotspots: spots, media }
  const records = {
    scenes: record([document]),
    settings: record({ ...INITIAL_SETTINGS, ...settings }),
  }
  return { document, records, files }
}
