import type { Schema } from "yup"

export interface RecordFormat<Data> {
  key: string
  /** Raise it with any change of shape, and convert the older versions in `decodeRecord`. */
  version: number
  schema: Schema<Data>
  initial: Data
}

export type RecordProblem = "unreadable" | "newer"

export const encodeRecord = <Data>(format: RecordFormat<Data>, data: Data) =>
  JSON.stringify({ version: format.version, data })

/** The one place where stored text becomes trusted data. */
export function decodeRecord<Data>(
  format: RecordFormat<Data>,
  text: string | undefined,
): { data: Data; problem?: RecordProblem } {
  if (text === undefined) return { data: format.initial }
  try {
    const { version, data } = JSON.parse(text)
    if (version > format.version)
      return { data: format.initial, problem: "newer" }
    if (
      version === format.version &&
      data !== undefined &&
      format.schema.isValidSync(data, { strict: true })
    )
      return { data }
  } catch {
    // Text that is not JSON is unreadable like any other.
  }
  return { data: format.initial, problem: "unreadable" }
}
