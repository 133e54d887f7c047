import { Refusal } from "@/core/refusal"

export const cameraFailed = () =>
  new Refusal(
    "The camera could not be used",
    "Check that no other app is using it, or import a file instead.",
  )

export const filmingRefused = () =>
  new Refusal(
    "Camera or microphone access is off. Enable it in system settings",
  )
