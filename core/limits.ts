const MEGABYTE = 1024 * 1024

export const OWN_SCENE_LIMIT = 1
export const HOTSPOT_LIMIT = 20
export const SCENE_NAME_LENGTH = 40
export const LABEL_LENGTH = 30

/** The smallest target for a finger, in points. */
export const TOUCH_TARGET = 44

export const CLIP_LIMIT_MS = 60_000
/** Recorders stop a few frames after they are told to. */
export const CLIP_OVERRUN_MS = 500
export const VIDEO_LIMIT_BYTES = 100 * MEGABYTE
export const VIDEO_PROBE_TIMEOUT_MS = 10_000
export const LOW_STORAGE_BYTES = 200 * MEGABYTE

export const PHOTO_LIMIT_BYTES = 50 * MEGABYTE
export const PHOTO_LIMIT_PIXELS = 120_000_000
export const PHOTO_EDGE = 2560
export const THUMBNAIL_EDGE = 480

export const megabytes = (bytes: number) => Math.ceil(bytes / MEGABYTE)
