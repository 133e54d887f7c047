import { control, expect, press } from "./app"
import { chooseFile, record, twoTone } from "./builder"
import { removeStoredFile, openWithScene } from "./storage"
import { openChooser } from "./symbols"
import { expectStatus, signIn } from "./sync"

const shows = (page, text) => expect(page.getByText(text).first()).toBeVisible()
const isReady = (page, name) => expect(control(page, name).last()).toBeEnabled()

async function tourNewScene(page, visit) {
  await page.goto("/")
  await isReady(page, "Camera")
  await visit("Scenes, empty")
  await press(page, "Library")
  await visit("Library")
  await press(page, "Scenes")
  await press(page, "New scene")
  await shows(page, "Choose a moment")
  await chooseFile(page, "Photo Library", "notes.jpg", Buffer.from("text"))
  await shows(page, "not a photo")
  await visit("New scene, with a refusal")
  await press(page, "Camera")
  await isReady(page, "Take photo")
  await expect(page.getByText("not a photo")).toBeHidden()
  await visit("Camera")
  await press(page, "Take photo")
  await isReady(page, "Create scene")
  await visit("New scene, naming")
  await press(page, "Create scene")
  await shows(page, "Drag over")
  await visit("Editor, empty")
}

async function tourSheet(page, visit) {
  await press(page, "Add hotspot")
  await press(page, "Save")
  await shows(page, "Record a message first")
  await visit("Sheet, with an error")
  await record(page)
  await visit("Sheet, Speak")
  await openChooser(page)
  await visit("Symbol Picker")
  await page.getByTestId("symbol-result").first().click()
  await press(page, "Link")
  await visit("Sheet, Link")
  await press(page, "Video")
  await visit("Sheet, Video")
  await press(page, "Record video")
  await isReady(page, "Record")
  await visit("Filming")
  await press(page, "Back")
  await press(page, "Cancel")
  await visit("Discard dialog")
  await press(page, "Discard")
  await press(page, "Done")
}

async function tourEditor(page, visit) {
  const { media } = await openWithScene(page, {
    hotspots: [
      { symbolId: "core:more" },
      { actionType: "video" },
      { actionType: "link", targetSceneId: "dog" },
      {},
    ],
    settings: { accessMode: "twoSwitch", playerOutlines: true },
  })
  await removeStoredFile(page, media.at(-1).localUri)
  await press(page, "Edit scene")
  await expect(page.getByLabel("is missing")).toBeVisible()
  await visit("Editor")
  for (const [tool, close] of [
    ["Scan order", "Close"],
    ["Rename", "Cancel"],
    ["Delete scene", "Cancel"],
  ]) {
    await press(page, tool)
    await visit(`${tool} dialog`)
    await press(page, close)
  }
  await press(page, "Replace photo")
  await chooseFile(
    page,
    "Photo Library",
    "a.jpg",
    await twoTone().jpeg().toBuffer(),
  )
  await isReady(page, "Use this photo")
  await visit("Replace photo")
  await press(page, "Back")
  await press(page, "Done")
}

async function tourPlayer(page, visit) {
  await press(page, "Kitchen")
  await isReady(page, "Spot 1")
  await visit("Player")
  await control(page, "Spot 2").tap()
  await page.locator("video").evaluate((video) => (video.loop = true))
  await visit("Player, video")
  await press(page, "Close video")
  await control(page, "Spot 3").tap()
  await isReady(page, "Back")
  await visit("Player, linked scene")
  await control(page, "Exit player").dispatchEvent("click")
  await press(page, "Library")
  await visit("Library, slot taken")
  await press(page, "Snack time")
  await control(page, "Exit player").dispatchEvent("click")
  await press(page, "Scenes")
  for (const view of ["Grid", "Flip book"]) {
    await press(page, view)
    await visit(`Scenes, ${view}`)
  }
}

async function tourSettings(page, visit) {
  await press(page, "Settings")
  await isReady(page, "Touch")
  await visit("Settings")
  await press(page, "Test switch 1")
  await visit("Settings, key test")
  await press(page, "Cancel")
  await press(page, "Privacy")
  await shows(page, "Your work stays on this device")
  await visit("Privacy")
  await press(page, "Back")
  await press(page, "Credits")
  await press(page, "Photos and video")
  await shows(page, "Joao Eriberto Mota Filho")
  for (const title of ["OpenMoji", "Lucide icons", "heic-to and libheif"])
    await isReady(page, title)
  await visit("Credits")
  await press(page, "Back")
}

async function tourSync(page, visit, server) {
  await signIn(page, server, "wrong")
  await shows(page, "The email or password is wrong")
  await visit("Sign-in, refused")
  await signIn(page, server)
  await expectStatus(page, /^Synced/)
  await visit("Signed in")
  await press(page, "Sign out")
  await openWithScene(page, { name: "Garden" })
  await signIn(page, server)
  await press(page, "Choose")
  await expect(page.getByRole("dialog").locator("img")).toHaveCount(2)
  await visit("Choice between two scenes")
}

/** Goes through every screen, sheet and dialog, calling `visit(name)` on each. */
export async function tour(page, server, visit) {
  for (const part of [
    tourNewScene,
    tourSheet,
    tourEditor,
    tourPlayer,
    tourSettings,
    tourSync,
  ])
    await part(page, visit, server)
}
