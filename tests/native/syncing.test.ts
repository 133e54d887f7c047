import {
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
import { sceneFiles } from "./phone/builder"
import { SERVER, TOKEN } from "./phone/network"
import { filesIn, phone } from "./phone/state"
import { tap } from "./phone/touch"

const status = () => screen.getByTestId("sync-status")

async function signIn() {
  // Sync starts shortly after the first screen.
  await wait(500)
  await press("Settings")
  await type("Server address", SERVER)
  await type("Email", "ana@example.org")
  await type("Password", "correct horse")
  await press("Sign in")
  await wait(1000)
}

async function syncThenTakeAnotherPhone() {
  await launchWithScene()
  await signIn()
  for (const stored of [phone.records, phone.files, phone.secrets])
    stored.clear()
  await launch()
}

test("signing in sends each file with its type, and only the secure store holds the token", async () => {
  await launchWithScene({ hotspots: [{}, { actionType: "video" }] })
  await signIn()
  expect(status()).toHaveTextContent("Synced")
  expect(phone.account.files.map((file) => file.type)).toEqual([
    "image/jpeg",
    "image/jpeg",
    "audio/wav",
    "video/mp4",
  ])
  expect([...phone.secrets.values()].join()).toContain(TOKEN)
  expect([...phone.records.values()].join()).not.toContain(TOKEN)
  await press("Sign out")
  expect(phone.secrets.size).toBe(0)
})

test("an edit in airplane mode is pending, then synced on reconnect (check 11)", async () => {
  await launchWithScene()
  await signIn()
  phone.online = false
  await press("Scenes", "Edit scene", "Rename")
  await type("Scene name", "Garden")
  await press("Save", "Done")
  await wait(10_000)
  expect(storedScenes()[0].scene.syncState).toBe("pending")
  phone.online = true
  await happen(() => phone.events.emit("network", { isConnected: true }))
  await wait(500)
  expect(storedScenes()[0].scene.syncState).toBe("synced")
  expect(phone.account.scenes[0].document.scene.name).toBe("Garden")
})

test("a second phone gets a scene that speaks, and keeps no temporary copies", async () => {
  await syncThenTakeAnotherPhone()
  await signIn()
  expect(filesIn("documents")).toEqual(sceneFiles())
  expect(filesIn("cache")).toEqual([])
  await press("Scenes", "Kitchen")
  await tap("Spot 2")
  expect(said()).toEqual(["Spot 2"])
})

test.each([
  [401, /Sign in again/],
  [503, /Waiting/],
])("a download refused with %i restores nothing", async (code, words) => {
  await syncThenTakeAnotherPhone()
  phone.account.downloadStatus = code
  await signIn()
  expect(status()).toHaveTextContent(words)
  expect([storedScenes(), phone.files.size]).toEqual([[], 0])
})
