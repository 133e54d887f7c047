export interface PickedFile {
  uri: string
  /** The file's own name, or its address where it has none. */
  name: string
  /** Pixels, where the picker knows them without decoding. */
  pixels?: number
}

const ACCEPTED = { photo: "image/*,.heic,.heif", video: "video/*" }

/**
 * Opens the system's picker; null when cancelled. expo-image-picker's web side
 * refuses a file with no MIME type, which is how Windows hands over HEIC.
 */
export function pickFile(kind: "photo" | "video"): Promise<PickedFile | null> {
  const input = document.createElement("input")
  Object.assign(input, { type: "file", accept: ACCEPTED[kind], hidden: true })
  // Safari sends no change event from an input outside the page.
  document.body.append(input)
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0]
      resolve(file ? { uri: URL.createObjectURL(file), name: file.name } : null)
      input.remove()
    }
    input.click()
  })
}
