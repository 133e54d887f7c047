import { INITIAL_SETTINGS, settingsSchema } from "@/core/settings"
import type { Settings } from "@/core/settings"
import { attempt } from "@/utils/notices"
import { openRecord, useRecord } from "./records"

export const settingsRecord = openRecord<Settings>({
  key: "settings",
  version: 1,
  schema: settingsSchema,
  initial: INITIAL_SETTINGS,
})

export const changeSettings = (change: Partial<Settings>) =>
  attempt(() => settingsRecord.set({ ...settingsRecord.get(), ...change }))

export const useSetting = <Key extends keyof Settings>(key: Key) =>
  useRecord(settingsRecord, (settings) => settings[key])
