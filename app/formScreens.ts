// Loaded as one chunk: Metro moves whatever two chunks share, here the form library, into start-up.
export { default as EditorScreen } from "./EditorScreen"
export { default as NewSceneScreen } from "./NewSceneScreen"
export { default as SettingsScreen } from "./SettingsScreen"
