import { randomBytes, scrypt, timingSafeEqual } from "node:crypto"

const COST = { N: 2 ** 15, r: 8, p: 3 }

const derive = (password: string, salt: string, cost: typeof COST) =>
  new Promise<Buffer>((resolve, reject) =>
    scrypt(
      // Keyboards differ in how they compose accents.
      password.normalize("NFKC"),
      salt,
      32,
      { ...cost, maxmem: 256 * cost.N * cost.r },
      (error, key) => (error ? reject(error) : resolve(key)),
    ),
  )

export async function hashPassword(password: string) {
  const salt = randomBytes(16).toString("hex")
  const key = (await derive(password, salt, COST)).toString("hex")
  return JSON.stringify({ cost: COST, salt, key })
}

/** Takes as long without a hash, so timing does not reveal who has an account. */
export async function passwordMatches(password: string, hash?: string) {
  const { cost, salt, key } = JSON.parse(hash ?? "null") ?? {
    cost: COST,
    salt: "",
  }
  const derived = await derive(password, salt, cost)
  return !!key && timingSafeEqual(derived, Buffer.from(key, "hex"))
}
