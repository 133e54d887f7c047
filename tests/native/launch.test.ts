import { control, launch, launchWithScene, press, screen } from "./phone/app"

test("a fresh install has no scene, and a library (check 1)", async () => {
  await launch()
  expect(screen.getByText(/No scene yet/)).toBeOnTheScreen()
  await press("Library")
  expect(control("Playroom")).toBeOnTheScreen()
  await press("Settings")
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen()
})

test("one own scene disables New scene, with the note (check 3)", async () => {
  await launchWithScene()
  expect(control("New scene")).toBeDisabled()
  expect(
    screen.getByText("This edition allows one scene of your own"),
  ).toBeOnTheScreen()
})
