import {
  control,
  happen,
  launch,
  launchWithScene,
  moveApp,
  press,
  said,
  screen,
  type,
  wait,
} from "./phone/app"
import { drag, openNewScene, record } from "./phone/builder"
import { keyDown, keyUp, pressKeys } from "./phone/keys"
import { moveStorageRoot, phone } from "./phone/state"
import { centreOf, finger, pressSystemBack, tap } from "./phone/touch"

const BLANK = { pageX: 200, pageY: 580 }
const CORNER = { pageX: 390, pageY: 20 }
const highlighted = () =>
  screen.getByTestId("scan-highlight").props["aria-label"]
const inPlayer = () => screen.queryByTestId("player-surface") !== null

async function play(options) {
  await launchWithScene(options)
  await press("Kitchen")
}

test("a drawn and recorded hotspot speaks and pulses, also after a relaunch (check 4)", async () => {
  await openNewScene()
  await drag([100, 200], [200, 300])
  await type("Label", "Cup")
  await record("juice please", { ms: 5000 })
  await press("Save", "Preview")
  await tap(BLANK)
  expect(said()).toEqual([])
  await tap({ pageX: 150, pageY: 250 })
  expect(said()).toEqual(["juice please"])
  expect(screen.getByTestId("hotspot-pulse")).toBeOnTheScreen()
  await wait(5200)
  expect(screen.queryByTestId("hotspot-pulse")).toBeNull()

  // An update moves the app's folders as well.
  moveStorageRoot()
  await launch()
  await tap("Cup")
  expect(said()).toEqual(["juice please", "juice please"])
})

describe("touch", () => {
  test("every replay starts from the beginning, during a message or after it", async () => {
    await play()
    await tap("Spot 1")
    await tap("Spot 1")
    await tap("Spot 2")
    await wait(1000)
    await tap("Spot 2")
    expect(phone.heard).toEqual(
      [1, 1, 2, 2].map((n) => ({ says: `Spot ${n}`, from: 0, volume: 1 })),
    )
  })

  test("a scene speaks with the mute switch on and the disk full", async () => {
    await launchWithScene()
    Object.assign(phone, { muteSwitch: true, diskFull: true })
    await press("Kitchen")
    await tap("Spot 3")
    expect(said()).toEqual(["Spot 3"])
  })

  test("a message cut off by unplugged headphones does not resume by itself", async () => {
    await play({ seconds: 2 })
    await tap("Spot 1")
    await happen(() => phone.events.emit("output lost"))
    await wait(4000)
    await moveApp("active")
    await wait(4000)
    expect(said()).toEqual(["Spot 1"])
    await tap("Spot 1")
    expect(phone.heard[1]).toEqual({ says: "Spot 1", from: 0, volume: 1 })
  })

  test("a long touch on a link opens its scene silently, and Back returns (check 6)", async () => {
    await play({ hotspots: [{ actionType: "link", targetSceneId: "dog" }] })
    const point = centreOf("Spot 1")
    await finger("Start", point)
    await wait(1500)
    await finger("End", point)
    expect(said()).toEqual([])
    await tap({ pageX: 200, pageY: 300 })
    expect(said()).toEqual(["assets/library/dog/dog.m4a"])
    await tap("Back")
    expect(control("Spot 1")).toBeOnTheScreen()
  })
})

describe("switches", () => {
  const twoSwitch = { accessMode: "twoSwitch" }

  test("three steps return to the first hotspot, and switch 2 selects it (check 8)", async () => {
    await launchWithScene()
    await press("Settings", "Two-switch step scan", "Scenes", "Kitchen")
    for (const next of ["Spot 2", "Spot 3", "Spot 1"]) {
      await pressKeys("Space", "a")
      expect(highlighted()).toBe(next)
    }
    await pressKeys("Enter")
    expect(said()).toEqual(["Spot 1"])
  })

  test("touching anywhere selects the highlighted hotspot (check 9)", async () => {
    await play({ settings: { accessMode: "touchAnywhere" } })
    await wait(1600)
    expect(highlighted()).toBe("Spot 2")
    await tap(BLANK)
    expect(said()).toEqual(["Spot 2"])
  })

  test("one-switch scanning holds while the message plays", async () => {
    await play({ seconds: 4, settings: { accessMode: "oneSwitch" } })
    await wait(1600)
    await pressKeys("Space")
    await wait(3500)
    expect([highlighted(), ...said()]).toEqual(["Spot 2", "Spot 2"])
    await wait(750)
    expect(highlighted()).toBe("Spot 1")
  })

  test.each([true, false])(
    "a held key steps once (repeat flag: %s)",
    async (flag) => {
      await play({ hotspots: 5, settings: twoSwitch })
      await keyDown("Space")
      await keyDown("Space", flag)
      await keyDown("Space", flag)
      await keyUp("Space")
      expect(highlighted()).toBe("Spot 2")
      await pressKeys("Space")
      expect(highlighted()).toBe("Spot 3")
    },
  )

  test("the codes ~1 and ~3 are learnt in Settings, and work in the Player", async () => {
    await launchWithScene({ settings: twoSwitch })
    await press("Settings", "Test switch 1")
    await pressKeys("~", "1")
    expect(screen.getByText("Switch 1 sent ~1.")).toBeOnTheScreen()
    await press("Test switch 2")
    await pressKeys("~", "3")
    await press("Scenes", "Kitchen")
    await pressKeys("1", "~", "1", "~", "3")
    expect(said()).toEqual(["Spot 2"])
  })

  test("Tab, as a switch or not, leaves the keys working", async () => {
    await play({ hotspots: 5, settings: { ...twoSwitch, switch1Key: "Tab" } })
    await pressKeys("Tab", "Tab", "Enter")
    expect(said()).toEqual(["Spot 3"])
  })

  if (process.env.EXPO_OS === "android")
    test("the key test does not learn Back or a volume key", async () => {
      await launchWithScene({ settings: twoSwitch })
      await press("Settings", "Test switch 1")
      // The library warns of each key that it has no name for.
      jest.spyOn(console, "warn").mockImplementation()
      await pressKeys("Back", "VolumeUp", "1")
      expect(screen.getByText("Switch 1 sent 1.")).toBeOnTheScreen()
    })

  test("a video that the system pauses closes, so a switch user is not stuck", async () => {
    await play({ hotspots: [{ actionType: "video" }, {}], settings: twoSwitch })
    await pressKeys("Enter")
    await happen(() => phone.events.emit("output lost"))
    await pressKeys("Space", "Enter")
    expect(said()).toEqual(["Spot 2"])
  })

  test("switches do nothing during a video, and work again after it", async () => {
    await play({ hotspots: [{ actionType: "video" }, {}], settings: twoSwitch })
    await pressKeys("Enter")
    expect(control("Close video")).toBeOnTheScreen()
    await pressKeys("Space", "Enter")
    expect(said()).toEqual([])
    phone.keysHaveFocus = false
    await wait(2100)
    expect(phone.videoPlayers.size).toBe(0)
    await pressKeys("Space", "Enter")
    expect(said()).toEqual(["Spot 2"])
  })
})

describe("the lock", () => {
  test("holds against system Back and the edge swipe, also after a relaunch", async () => {
    await play()
    await pressSystemBack()
    expect([inPlayer(), phone.leftApp]).toEqual([true, false])
    await launch()
    await pressSystemBack()
    expect([inPlayer(), phone.leftApp]).toEqual([true, false])
    const [route] = screen.container
      .queryAll((view) => "gestureEnabled" in view.props)
      .slice(-1)
    expect(route.props.gestureEnabled).toBe(false)
  })

  test("opens after three seconds on the corner, not two", async () => {
    await play()
    await finger("Start", CORNER)
    await wait(2000)
    await finger("End", CORNER)
    await wait(2000)
    expect(inPlayer()).toBe(true)
    await finger("Start", CORNER)
    await wait(3000)
    expect(inPlayer()).toBe(false)
    expect(phone.keysHaveFocus).toBe(false)
    await pressSystemBack()
    expect(phone.leftApp).toBe(process.env.EXPO_OS === "android")
  })

  test("holds against a hand that rests across the corner", async () => {
    await play()
    await finger("Start", CORNER)
    await finger("Start", BLANK, [CORNER])
    await wait(4000)
    expect(inPlayer()).toBe(true)
  })

  test("opens to a screen reader's named action, but not to the system's switch press", async () => {
    await play()
    const { props } = control("Exit player")
    expect(props.onAccessibilityTap).toBeUndefined()
    expect(props.accessibilityActions).toEqual([
      { name: expect.not.stringMatching("activate"), label: "Exit player" },
    ])
    await happen(props.onAccessibilityAction)
    expect(inPlayer()).toBe(false)
  })

  test("opens after three seconds on Escape, and lets the screen sleep", async () => {
    await play()
    expect(phone.awakeFor.size).toBe(1)
    await keyDown("Escape")
    await wait(3000)
    expect(inPlayer()).toBe(false)
    expect(phone.awakeFor.size).toBe(0)
  })
})
