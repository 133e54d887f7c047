import { string } from "yup"
import { credentialsSchema } from "./syncProtocol"

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/

function parse(address = "") {
  try {
    return new URL(address)
  } catch {
    return null
  }
}

const serverAddressSchema = string()
  .transform((typed: string) => {
    const text = typed.trim()
    const isLocal = LOOPBACK.test(parse(`http://${text}`)?.hostname ?? "")
    const scheme = isLocal ? "http" : "https"
    const address =
      text === "" || text.includes("://") ? text : `${scheme}://${text}`
    return address.replace(/\/+$/, "")
  })
  .required("Enter the server's address")
  .test(
    "address",
    "Enter an address such as https://sync.example.org",
    (address) => {
      const url = parse(address)
      return (
        !address ||
        (!!url &&
          /^https?:$/.test(url.protocol) &&
          !url.username &&
          !url.search &&
          !url.hash)
      )
    },
  )
  .test(
    "private",
    "Use an https:// address, so that photos and recordings travel safely",
    (address) => {
      const url = parse(address)
      return url?.protocol !== "http:" || LOOPBACK.test(url.hostname)
    },
  )

export const signInSchema = credentialsSchema.shape({
  address: serverAddressSchema,
})
