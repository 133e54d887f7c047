import { File, Paths } from "expo-file-system"
import { newId } from "./ids"
import type { Transfer } from "./transfer.types"

function parsed(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return text
  }
}

/** The system streams these from and to disk; axios would hold a whole video in memory. */
export const transfer: Transfer = {
  async upload(uri, { url, ...options }) {
    const { status, body } = await new File(uri).upload(url, {
      ...options,
      httpMethod: "POST",
      sessionType: "foreground",
    })
    return { status, body: parsed(body) }
  },
  async download(fileName, { url, ...options }) {
    const file = new File(Paths.cache, `${newId()}-${fileName}`)
    try {
      await File.downloadFileAsync(url, file, options)
      return { status: 200, body: file.uri }
    } catch (error) {
      if (file.exists) file.delete()
      // Both platforms give a refusal's status only in the error's text.
      const status = /response has status:? (\d{3})/.exec(String(error))?.[1]
      if (!status) throw error
      return { status: Number(status), body: null }
    }
  },
}
