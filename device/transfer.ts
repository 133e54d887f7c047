import { mimeTypeOf } from "@/core/media"
import axios from "axios"
import type { Transfer } from "./transfer.types"

export const transfer: Transfer = {
  async upload(uri, { onProgress, ...exchange }) {
    const file = await (await fetch(uri)).blob()
    const { status, data } = await axios({
      ...exchange,
      method: "POST",
      // A blob's own type can override the header.
      data: file.slice(0, file.size, exchange.headers["Content-Type"]),
      onUploadProgress: onProgress,
      validateStatus: null,
    })
    return { status, body: data }
  },
  async download(fileName, { onProgress, ...exchange }) {
    const { status, data } = await axios<ArrayBuffer>({
      ...exchange,
      responseType: "arraybuffer",
      onDownloadProgress: onProgress,
      validateStatus: null,
    })
    if (status >= 300) return { status, body: null }
    const file = new Blob([data], { type: mimeTypeOf(fileName) })
    return { status, body: URL.createObjectURL(file) }
  },
}
