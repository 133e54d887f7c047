import { array, number, object, string, type InferType } from "yup"
import { PHOTO_LIMIT_BYTES, VIDEO_LIMIT_BYTES } from "./limits"
import { sceneDocumentSchema } from "./scene"

export const UPLOAD_LIMIT_BYTES = {
  photo: PHOTO_LIMIT_BYTES,
  audio: 25 * 1024 * 1024,
  video: VIDEO_LIMIT_BYTES,
}

export const emailSchema = string()
  .trim()
  .lowercase()
  .max(254, "That email address is too long")
  .email("Enter an email address, such as name@example.org")
  .required("Enter your email address")

export const credentialsSchema = object({
  email: emailSchema,
  password: string()
    .max(1024, "That password is too long")
    .required("Enter your password"),
})
export type Credentials = InferType<typeof credentialsSchema>

export const grantSchema = object({
  token: string().required(),
  userId: string().required(),
})
export type Grant = InferType<typeof grantSchema>

const revision = number().integer().positive()

export const sceneWriteSchema = object({
  /** The account's revision that this replaces, or null if it should hold no scene. */
  baseRevision: revision.nullable().defined(),
  /** Its `editId` identifies the write, so a repeat is recognised. */
  document: sceneDocumentSchema.required(),
})
export type SceneWrite = InferType<typeof sceneWriteSchema>

export const receiptSchema = object({ revision: revision.required() })
export const uploadSchema = object({ remoteKey: string().required().max(200) })

const remoteSceneSchema = receiptSchema.shape({
  document: sceneDocumentSchema.required(),
})
export type RemoteScene = InferType<typeof remoteSceneSchema>

export const sceneListSchema = object({
  scenes: array(remoteSceneSchema.required()).required(),
})

/** The body of every refusal. */
export const rejectionSchema = object({
  reason: string().required(),
  message: string().required(),
  /** With `unknown_media`: the keys that the account does not hold. */
  unknownKeys: array(string().required()),
})
