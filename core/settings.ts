import { boolean, number, object, string, type InferType } from "yup"

export const ACCESS_MODES = [
  "touch",
  "oneSwitch",
  "twoSwitch",
  "touchAnywhere",
] as const
export type AccessMode = (typeof ACCESS_MODES)[number]

export const SCAN_INTERVAL_MS = { min: 500, max: 5000 }
export const REPEAT_FILTER_MS = { min: 0, max: 3000 }

const within = ({ min, max }: { min: number; max: number }) =>
  number().integer().min(min).max(max).required()

export const settingsSchema = object({
  accessMode: string().oneOf(ACCESS_MODES).required(),
  scanIntervalMs: within(SCAN_INTERVAL_MS),
  highlightColor: string()
    .matches(/^#[0-9A-F]{6}$/)
    .required(),
  auditoryCue: boolean().required(),
  switch1Key: string().required(),
  switch2Key: string().required(),
  browseView: string()
    .oneOf(["flipbook", "grid"] as const)
    .required(),
  playerOutlines: boolean().required(),
  speakOnRelease: boolean().required(),
  repeatFilterMs: within(REPEAT_FILTER_MS),
  ownerUserId: string().nullable().defined(),
})
export type Settings = InferType<typeof settingsSchema>

export const INITIAL_SETTINGS: Settings = {
  accessMode: "touch",
  scanIntervalMs: 1500,
  highlightColor: "#FFD60A",
  auditoryCue: false,
  switch1Key: "Space",
  switch2Key: "Enter",
  browseView: "flipbook",
  playerOutlines: false,
  speakOnRelease: false,
  repeatFilterMs: 0,
  ownerUserId: null,
}
