import type {
  Credentials,
  Grant,
  RemoteScene,
  SceneWrite,
} from "@/core/syncProtocol"

/** Every call rejects with a SyncFailure when the server refuses or cannot be reached. */
export interface SyncApi {
  login(credentials: Credentials): Promise<Grant>
  logout(): Promise<void>
  getScenes(): Promise<RemoteScene[]>
  /** Answers the new revision. */
  putScene(write: SceneWrite): Promise<number>
  deleteScene(sceneId: string, baseRevision: number): Promise<void>
  /** Answers the file's remote key. */
  uploadMedia(uri: string, fileName: string): Promise<string>
  /** Answers the address of a temporary copy. */
  downloadMedia(remoteKey: string, fileName: string): Promise<string>
}

export class SyncFailure extends Error {
  constructor(
    /** Null when no usable reply came. */
    readonly status: number | null,
    message: string,
    readonly unknownKeys: string[] = [],
  ) {
    super(message)
  }
}

export const failedWith = (
  error: unknown,
  status: number,
): error is SyncFailure =>
  error instanceof SyncFailure && error.status === status

/** Whether the same request may work later without anyone changing anything. */
export const isPassing = (error: unknown) =>
  error instanceof SyncFailure &&
  (error.status === null ||
    error.status >= 500 ||
    [408, 429].includes(error.status))
