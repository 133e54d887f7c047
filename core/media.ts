import { number, object, string, type InferType } from "yup"

/** Every kind of file that a scene can hold, by extension. */
export const MEDIA_FORMATS = {
  jpg: { kind: "photo", mimeType: "image/jpeg" },
  m4a: { kind: "audio", mimeType: "audio/mp4" },
  wav: { kind: "audio", mimeType: "audio/wav" },
  mp4: { kind: "video", mimeType: "video/mp4" },
  mov: { kind: "video", mimeType: "video/quicktime" },
  webm: { kind: "video", mimeType: "video/webm" },
} as const
export type MediaExtension = keyof typeof MEDIA_FORMATS

const OWN_FILE = `[0-9a-f-]{36}\\.(?:${Object.keys(MEDIA_FORMATS).join("|")})`

export const mediaAssetSchema = object({
  id: string().required().max(100),
  kind: string()
    .oneOf(["audio", "video", "photo"] as const)
    .required(),
  /** A name inside the media folder, so the folder itself may move. */
  localUri: string()
    .required()
    .matches(new RegExp(`^${OWN_FILE}$`)),
  remoteKey: string().max(200).nullable().defined(),
  durationMs: number().integer().min(0).nullable().defined(),
  /** Where playback begins, to skip the silence before the voice. */
  startMs: number().integer().min(0).required(),
  sizeBytes: number().integer().min(0).required(),
  uploadState: string()
    .oneOf(["local", "uploading", "uploaded", "failed"] as const)
    .required(),
})
export type MediaAsset = InferType<typeof mediaAssetSchema>

export const extensionOf = (fileName: string) =>
  fileName.slice(fileName.lastIndexOf(".") + 1) as MediaExtension

export const mimeTypeOf = (fileName: string) =>
  MEDIA_FORMATS[extensionOf(fileName)].mimeType

/** Works on raw text, so even a record that cannot be read protects its files. */
export const filesNamedIn = (text: string): string[] =>
  text.match(new RegExp(OWN_FILE, "g")) ?? []
