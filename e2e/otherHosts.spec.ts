import { control, expect, press, tapPhoto, test } from "./support/app"
import { record } from "./support/builder"
import { openChooser, startHotspot } from "./support/symbols"

test.use({ serviceWorkers: "allow" })
test.slow()

test("building and playing a scene contacts no host but the app's own", async ({
  page,
  context,
  baseURL,
}) => {
  const origins = new Set<string>()
  const note = (url: string) =>
    url.startsWith("data:") || origins.add(new URL(url).origin)
  context.on("request", (request) => note(request.url()))
  page.on("websocket", (socket) => note(socket.url()))

  await page.goto("/")
  await press(page, "Library")
  await press(page, "Settings")
  await press(page, "Scenes")
  // The camera library can fetch a barcode reader from a CDN.
  await press(page, "Camera")
  await expect(control(page, "Take photo")).toBeEnabled()
  await press(page, "Back")

  await startHotspot(page)
  await record(page)
  await openChooser(page)
  await page.getByTestId("symbol-result").first().click()
  await press(page, "Save")
  await press(page, "Preview")
  await expect(control(page, "Exit player")).toBeVisible()
  await tapPhoto(page, 0.5, 0.5)

  expect([...origins]).toEqual([baseURL])
})
