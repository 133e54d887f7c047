// Runs the Expo command line without its calls to Expo's servers.
import { createRequire } from "node:module"

Object.assign(process.env, {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
})
createRequire(import.meta.url)("expo/bin/cli")
