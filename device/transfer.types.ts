export interface Exchange {
  url: string
  headers: Record<string, string>
  signal: AbortSignal
  onProgress: () => void
}

export interface Reply {
  status: number
  body: unknown
}

/** Moves media files. Rejects only when no reply came. */
export interface Transfer {
  upload(uri: string, exchange: Exchange): Promise<Reply>
  /** On success the body is the address of a temporary copy. */
  download(fileName: string, exchange: Exchange): Promise<Reply>
}
