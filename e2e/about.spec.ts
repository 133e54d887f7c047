import { control, expect, expectAccessible, press, test } from "./support/app"

for (const colorScheme of ["light", "dark"] as const)
  test(`Privacy and Credits can be read in ${colorScheme} mode`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme })
    await page.goto("/")
    await press(page, "Settings")
    await press(page, "Privacy")
    await expect(page.getByText("Your work stays on this device")).toBeVisible()
    await expectAccessible(page)
    await press(page, "Back")
    await press(page, "Credits")
    await press(page, "Photos and video")
    await expect(page.getByText("Joao Eriberto Mota Filho")).toBeVisible()
    for (const title of ["OpenMoji", "Lucide icons", "heic-to and libheif"])
      await expect(control(page, title)).toBeVisible()
    await expectAccessible(page)
  })
