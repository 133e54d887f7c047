import { phone, writeFile } from "./state"

export const SERVER = "https://sync.example.org"
export const TOKEN = "the-token"

/** Just enough of a sync server to answer the phone's calls. The real one is tested elsewhere. */
function answer(method, url, headers, body?) {
  if (!phone.online)
    throw new Error("The Internet connection appears to be offline")
  const { account } = phone
  const [, route, id] = url.replace(SERVER, "").split("/")
  if (id === "login") return [200, { token: TOKEN, userId: "ana" }]
  if (headers.Authorization !== `Bearer ${TOKEN}`) return [401, null]
  switch (`${method} ${route}`) {
    case "GET scenes":
      return [200, { scenes: account.scenes }]
    case "PUT scenes": {
      const revision = (body.baseRevision ?? 0) + 1
      account.scenes = [{ revision, document: body.document }]
      return [200, { revision }]
    }
    case "POST media": {
      const remoteKey = `key-${account.files.length}`
      account.files.push({ ...body, remoteKey, type: headers["Content-Type"] })
      return [201, { remoteKey }]
    }
    case "GET media":
      return [
        account.downloadStatus,
        account.files.find((f) => f.remoteKey === id),
      ]
    default:
      return [204, null]
  }
}

export const axios =
  () =>
  async ({ method, url, headers, data }) => {
    const [status, reply] = answer(method, url, headers, data)
    return { status, data: reply }
  }

export async function uploadFile(content, url, { httpMethod, headers }) {
  const [status, reply] = answer(httpMethod, url, headers, content)
  return { status, body: JSON.stringify(reply) }
}

export async function downloadFile(url, target, { headers }) {
  const [status, content] = answer("GET", url, headers)
  const colon = process.env.EXPO_OS === "android" ? ":" : ""
  if (status !== 200)
    throw new Error(
      `Unable to download a file: response has status${colon} ${status}`,
    )
  writeFile(target.uri, content)
  return target
}
