import {
  control,
  happen,
  launch,
  launchWithScene,
  press,
  said,
  screen,
  storedScenes,
  type,
  wait,
} from "./phone/app"
import { drag, openNewScene, PHOTO, record, sceneFiles } from "./phone/builder"
import { filesIn, phone } from "./phone/state"
import { pressSystemBack } from "./phone/touch"

describe("a new scene", () => {
  test("is made from the camera, and appears in Scenes (check 2)", async () => {
    await launch()
    await press("New scene", "Camera", "Take photo")
    await type("Scene name", "Kitchen")
    await press("Create scene")
    expect(screen.getByTestId("scene-photo")).toHaveStyle({
      width: 400,
      height: 300,
    })
    await press("Done")
    expect(control("Kitchen")).toBeOnTheScreen()
    expect(storedScenes()[0].scene).toMatchObject({
      photoWidth: 2560,
      photoHeight: 1920,
    })
    expect(filesIn("documents")).toEqual(sceneFiles())
    expect(filesIn("cache")).toEqual([])
  })

  test("can be imported when the camera is refused (check 10)", async () => {
    phone.allows.camera = false
    phone.gallery = PHOTO
    await launch()
    await press("Camera")
    expect(
      screen.getByText("Camera access is off. Enable it in system settings"),
    ).toBeOnTheScreen()
    await press("Photo Library", "Create scene")
    expect(screen.getByTestId("scene-photo")).toBeOnTheScreen()
  })

  test.each([
    ["is upright though the picker swaps its sides", [], [1200, 1600]],
    ["can be rotated", ["Rotate"], [1600, 1200]],
  ])("a sideways photo %s", async (_, steps, [photoWidth, photoHeight]) => {
    phone.gallery = { ...PHOTO, sideways: true }
    await launch()
    await press("Photo Library", ...steps, "Create scene")
    expect(storedScenes()[0].scene).toMatchObject({ photoWidth, photoHeight })
    expect(filesIn("documents")).toEqual(sceneFiles())
  })

  test("Back from Retake returns to the photo", async () => {
    await launch()
    await press("Camera", "Take photo", "Retake", "Back", "Create scene")
    expect(storedScenes()).toHaveLength(1)
  })

  test("a file that is no photo is refused with the cause", async () => {
    phone.gallery = { extension: "jpg", size: 12 }
    await launch()
    await press("Photo Library")
    expect(screen.getByText(/not a photo/)).toBeOnTheScreen()
    expect([...filesIn("documents"), ...filesIn("cache")]).toEqual([])
  })
})

test("deleting the scene frees the slot and removes its files (check 12)", async () => {
  await launchWithScene()
  expect(filesIn("documents")).toHaveLength(5)
  await press("Edit scene", "Delete scene", "Delete")
  expect(control("New scene")).toBeEnabled()
  expect(storedScenes()).toEqual([])
  expect(filesIn("documents")).toEqual([])
})

test("the sheet leaves the screen when its draft ends", async () => {
  await openNewScene()
  await press("Add hotspot")
  expect(phone.sheets.size).toBe(1)
  await press("Cancel")
  expect(phone.sheets.size).toBe(0)
})

test("the sheet scrolls its content, and keeps Save above the keyboard", async () => {
  await openNewScene()
  await press("Add hotspot")
  const [{ props }] = phone.sheets
  // Nothing here lays the sheet out, so this pins what its source asks for.
  expect(props).toMatchObject({
    style: { flex: 1 },
    footerOptions: { position: "absolute" },
  })
})

test("a draft and its recording are back after the app is killed", async () => {
  await openNewScene()
  await drag([100, 200], [200, 300])
  await type("Label", "Cup")
  await record("juice please")
  await launch()
  expect(screen.getByLabelText("Label")).toHaveDisplayValue("Cup")
  await press("Play")
  expect(said()).toEqual(["juice please"])
})

test("on a full disk a save says so, and works once there is room", async () => {
  await openNewScene()
  await press("Add hotspot")
  await record("more")
  phone.diskFull = true
  await press("Save")
  expect(screen.getByText("This could not be saved")).toBeOnTheScreen()
  expect(storedScenes()[0].hotspots).toEqual([])
  phone.diskFull = false
  await press("Save")
  expect(storedScenes()[0].hotspots).toHaveLength(1)
  expect(filesIn("documents")).toEqual(sceneFiles())
})

test("on a full disk a new name stays in its field", async () => {
  await openNewScene()
  await press("Rename")
  await type("Scene name", "Garden")
  phone.diskFull = true
  await press("Save")
  phone.diskFull = false
  await press("Save")
  expect(storedScenes()[0].scene.name).toBe("Garden")
})

if (process.env.EXPO_OS === "android")
  describe("Android's Back", () => {
    test("keeps a video that is being filmed", async () => {
      await openNewScene()
      await press("Add hotspot", "Video", "Record video", "Record")
      await wait(1000)
      // A modal takes the press before any other listener.
      const [modal] = screen.container.queryAll(
        (view) => view.props.onRequestClose,
      )
      await happen(modal.props.onRequestClose)
      await press("Save")
      expect(storedScenes()[0].media.at(-1).kind).toBe("video")
    })

    test("asks before it discards a photo or a recording", async () => {
      await launch()
      await press("Camera", "Take photo")
      await pressSystemBack()
      await press("Keep it", "Create scene", "Add hotspot")
      await record("more")
      await pressSystemBack()
      await press("Keep editing", "Save", "Replace photo")
      await pressSystemBack()
      expect(control("Undo")).toBeEnabled()
      await pressSystemBack()
      expect(control("Edit scene")).toBeOnTheScreen()
      expect(phone.leftApp).toBe(false)
    })
  })

describe("an imported video", () => {
  async function importVideo(video) {
    await openNewScene()
    phone.gallery = { extension: "mov", size: 5e6, ...video }
    await press("Add hotspot", "Video", "Import video")
    await wait()
  }

  test("is copied in when it is short enough", async () => {
    await importVideo({ seconds: 60 })
    await press("Save")
    expect(storedScenes()[0].media.at(-1)).toMatchObject({
      kind: "video",
      durationMs: 60_000,
    })
    expect(filesIn("documents")).toEqual(sceneFiles())
  })

  test.each([
    ["Videos must be 60 seconds or shorter", { seconds: 90 }],
    ["Videos must be 100 MB or smaller", { seconds: 30, size: 2e8 }],
    ["That video cannot be played on this device", {}],
  ])("leaves no file when refused with %j", async (message, video) => {
    await importVideo(video)
    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(filesIn("documents")).toEqual(sceneFiles())
    expect(filesIn("cache")).toEqual([])
    expect(phone.videoPlayers.size).toBe(0)
  })
})

test("a video is filmed after a warning about low storage", async () => {
  phone.freeBytes = 1e8
  await openNewScene()
  await press("Add hotspot", "Video", "Record video")
  expect(screen.getByText(/Storage is low/)).toBeOnTheScreen()
  await record()
  await press("Save")
  expect(storedScenes()[0].media.at(-1).kind).toBe("video")
  expect(filesIn("documents")).toEqual(sceneFiles())
  expect(filesIn("cache")).toEqual([])
})

test("a symbol found by searching for cup shows in the hotspot (check 7)", async () => {
  await openNewScene()
  await press("Add hotspot", "Symbol only", "Choose symbol")
  await type("Search symbols", "cup")
  await press("cup")
  await press("Save", "Preview")
  expect(storedScenes()[0].hotspots[0].symbolId).not.toBeNull()
  const drawn = control("Hotspot 1").queryAll(
    (view) => view.props.testID === "symbol-image",
  )
  expect(drawn).toHaveLength(1)
})
