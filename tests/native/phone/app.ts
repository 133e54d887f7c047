import { sceneFixture } from "../../support/scenes"
import { installNativeModules } from "./modules"
import { freshProcess, phone, resetPhone } from "./state"

/** Every view that asks is given this size. */
const VIEW = { x: 0, y: 0, width: 400, height: 600 }
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 }

/** Testing Library belongs to one launch, as React does. */
export let screen
let library
const measured = new WeakSet()

// Its own clean-up would add Jest hooks in the middle of a test.
process.env.RNTL_SKIP_AUTO_CLEANUP = "true"
installNativeModules()

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] })
  resetPhone()
})
afterEach(quit)
afterAll(() => delete process.env.RNTL_SKIP_AUTO_CLEANUP)

async function quit() {
  await library?.cleanup()
  library = undefined
  jest.clearAllTimers()
}

/** Starts the app from nothing but what is stored. A running one is killed first. */
export async function launch() {
  // A killed app runs no clean-up, so nothing that unmounting writes is kept.
  const stored = {
    records: new Map(phone.records),
    files: new Map(phone.files),
  }
  await quit()
  Object.assign(phone, stored, freshProcess())
  jest.resetModules()
  globalThis.IS_REACT_ACT_ENVIRONMENT = true
  library = jest.requireActual("@testing-library/react-native")
  jest.requireActual("react-native").BackHandler.exitApp = () =>
    (phone.leftApp = true)
  const App = jest.requireActual("@/app/App").default
  screen = await library.render(jest.requireActual("react").createElement(App))
  await wait()
}

/** Launches with a scene already stored. Each recording says its hotspot's label. */
export async function launchWithScene(options) {
  const { document, records, files } = sceneFixture(options)
  phone.records = new Map(Object.entries(records))
  for (const { name, bytes } of files) {
    const { id, durationMs } = document.media.find((m) => m.localUri === name)
    phone.files.set(`${phone.root}/documents/media/${name}`, {
      size: bytes.length,
      seconds: durationMs / 1000,
      says: document.hotspots.find(({ audioId }) => audioId === id)?.label,
      modified: Date.now(),
    })
  }
  await launch()
}

const hostViews = (matches) => screen.container.queryAll(matches)

function layOutNewViews() {
  for (const view of hostViews((view) => !measured.has(view))) {
    measured.add(view)
    view.props.onInsetsChange?.({
      nativeEvent: { insets: INSETS, frame: VIEW },
    })
    view.props.onLayout?.({ nativeEvent: { layout: VIEW }, persist() {} })
  }
}

/** Moves the clock, and lets promises, layout and drawing come to rest. */
export async function wait(ms = 0) {
  const STEP_MS = 250
  for (let left = ms; left > 0; left -= STEP_MS)
    await library.act(() =>
      jest.advanceTimersByTimeAsync(Math.min(left, STEP_MS)),
    )
  for (let round = 0; round < 8; round++)
    await library.act(async () => {
      await jest.advanceTimersByTimeAsync(1)
      layOutNewViews()
    })
}

/** Does something from the system's side, then lets the app answer. */
export async function happen(event) {
  await library.act(async () => void event())
  await wait()
}

/** The topmost control with this accessible name. */
export const control = (name) =>
  screen.getAllByRole(/^(button|radio|tab|switch|link)$/, { name }).at(-1)

export async function press(...names) {
  for (const name of names) {
    await library.fireEvent.press(control(name))
    await wait()
  }
}

export async function type(label, text) {
  // A text field takes the keyboard's focus from whatever had it.
  phone.keysHaveFocus = false
  await library.fireEvent.changeText(screen.getByLabelText(label), text)
  await wait()
}

export const moveApp = (state) =>
  happen(() => phone.events.emit("app change", (phone.appState = state)))

export const storedScenes = () =>
  JSON.parse(phone.records.get("scenes") ?? '{"data":[]}').data

export const said = () => phone.heard.map(({ says }) => says)
