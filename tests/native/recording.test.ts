import {
  control,
  happen,
  moveApp,
  press,
  said,
  screen,
  storedScenes,
  wait,
} from "./phone/app"
import { microphoneIsOpen } from "./phone/audio"
import { openNewScene, record, sceneFiles } from "./phone/builder"
import { filesIn, phone } from "./phone/state"

beforeEach(async () => {
  await openNewScene()
  await press("Add hotspot")
})

test("a recording is mono AAC with its length, and plays with the mute switch on", async () => {
  phone.muteSwitch = true
  await record("hello", { ms: 5000 })
  await press("Play", "Save")
  expect(said()).toEqual(["hello"])
  expect([...phone.recorders][0].options).toMatchObject({
    extension: ".m4a",
    numberOfChannels: 1,
    outputFormat: process.env.EXPO_OS === "ios" ? "aac " : "mpeg4",
  })
  expect(storedScenes()[0].media.at(-1).durationMs / 1000).toBeCloseTo(5, 1)
})

describe("the microphone is released", () => {
  test.each([
    ["on Stop", () => press("Stop")],
    ["on Save", () => press("Save")],
    ["on Cancel", () => press("Cancel", "Discard")],
    ["on choosing another action", () => press("Link")],
    ["when the app goes to the background", () => moveApp("background")],
    ["after a minute", () => wait(60_000)],
    [
      "when stopping fails",
      () => {
        phone.voice.failsAt = "stop"
        return press("Stop")
      },
    ],
  ])("%s", async (_, end) => {
    await press("Record")
    await wait(500)
    expect(microphoneIsOpen()).toBe(true)
    await end()
    expect(microphoneIsOpen()).toBe(false)
    expect(filesIn("cache")).toEqual([])
  })

  test.each(["prepare", "record"])("when it fails to %s", async (step) => {
    phone.voice.failsAt = step
    await press("Record")
    expect(
      screen.getByText("The microphone could not be started"),
    ).toBeOnTheScreen()
    expect(microphoneIsOpen()).toBe(false)
    expect(filesIn("cache")).toEqual([])
  })
})

test.each([0, 28])(
  "a %i-byte recording is refused, and the earlier one stays",
  async (size) => {
    await record("first")
    phone.voice.size = size
    await record("second", { button: "Re-record" })
    expect(screen.getByText("Nothing was recorded")).toBeOnTheScreen()
    await press("Play", "Save")
    expect(said()).toEqual(["first"])
    expect(filesIn("documents")).toEqual(sceneFiles())
  },
)

test.each(["Link", "Choose symbol", "Save"])(
  "pressing %s while the microphone opens starts no hidden recording",
  async (name) => {
    await record("first")
    let answer
    phone.prompt = new Promise((resolve) => (answer = resolve))
    await press("Re-record", name)
    await happen(answer)
    expect(microphoneIsOpen()).toBe(false)
    expect(filesIn("cache")).toEqual([])
  },
)

test("cancelling a second try keeps the unsaved first", async () => {
  await record("first")
  phone.voice.says = "second"
  await press("Re-record")
  await wait(1000)
  await press("Cancel", "Keep recording")
  expect(microphoneIsOpen()).toBe(true)
  await press("Cancel", "Discard")
  expect(microphoneIsOpen()).toBe(false)
  await press("Play")
  expect(said()).toEqual(["first"])
})

test("deleting a hotspot with a new recording says what will go", async () => {
  await record("first")
  await press("Save")
  await happen(control("Hotspot 1").props.onAccessibilityTap)
  await record("second", { button: "Re-record" })
  await press("Delete hotspot")
  expect(screen.getByText("Delete this hotspot?")).toBeOnTheScreen()
  await press("Delete")
  expect(storedScenes()[0].hotspots).toEqual([])
})

test("a refused microphone disables Record until it is allowed in settings", async () => {
  phone.allows.microphone = false
  await press("Record")
  expect(control("Record")).toBeDisabled()
  expect(screen.getByText(/Microphone access is off/)).toBeOnTheScreen()
  await moveApp("background")
  phone.allows.microphone = true
  await moveApp("active")
  expect(control("Record")).toBeEnabled()
})
