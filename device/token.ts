// Browsers have no secure store, so this is the origin's own storage, apart from the records.
const KEY = "sync-session"

export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (text: string) => localStorage.setItem(KEY, text),
  clear: async () => localStorage.removeItem(KEY),
}
