export interface MediaFiles {
  /** Copies a file in and gives its size in bytes. Leaves nothing behind if it fails. */
  save(name: string, sourceUri: string): Promise<number>
  /** An address that players and images can open, or null when the file is gone. */
  uriOf(name: string): Promise<string | null>
  remove(name: string): Promise<void>
  list(): Promise<{ name: string; savedAt: number }[]>
  /** A readable address for a file that ships inside the app. */
  bundledUri(assetModule: number): Promise<string>
  /** Size of a picker's, camera's or recorder's output. */
  sourceSize(sourceUri: string): Promise<number>
  /** Frees such output once it is copied in or refused. */
  discardSource(sourceUri: string): void
  freeBytes(): Promise<number>
}
