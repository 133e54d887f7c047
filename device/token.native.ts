import * as SecureStore from "expo-secure-store"
import type * as web from "./token"

const KEY = "sync-session"
// Readable while the screen is locked, and never copied to another device.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

export const tokenStore: typeof web.tokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
}
