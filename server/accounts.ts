import { emailSchema, type Credentials } from "@/core/syncProtocol"
import { createHash, randomBytes, randomUUID } from "node:crypto"
import { rm } from "node:fs/promises"
import { join } from "node:path"
import { string } from "yup"
import type { Database, Storage } from "./database"
import { hashPassword, passwordMatches } from "./passwords"
import { Rejection } from "./rejection"

const TOKEN_LIFE_MS = 90 * 24 * 60 * 60 * 1000

const newPasswordSchema = string().label("The password").min(8).max(1024)
const digest = (token: string) =>
  createHash("sha256").update(token).digest("hex")

const findAccount = (db: Database, email: string) =>
  db
    .selectFrom("accounts")
    .selectAll()
    .where("email", "=", emailSchema.validateSync(email))
    .executeTakeFirst()

async function idOf(db: Database, email: string) {
  const account = await findAccount(db, email)
  if (!account) throw new Error(`There is no account for ${email}`)
  return account.id
}

async function hashNewPassword(password: string) {
  await newPasswordSchema.validate(password)
  return hashPassword(password)
}

export async function addAccount(db: Database, credentials: Credentials) {
  const email = emailSchema.validateSync(credentials.email)
  if (await findAccount(db, email))
    throw new Error(`${email} already has an account`)
  const passwordHash = await hashNewPassword(credentials.password)
  await db
    .insertInto("accounts")
    .values({ id: randomUUID(), email, passwordHash })
    .execute()
}

/** Also signs the account out everywhere. */
export async function changePassword(db: Database, credentials: Credentials) {
  const id = await idOf(db, credentials.email)
  const passwordHash = await hashNewPassword(credentials.password)
  await db.transaction().execute(async (tx) => {
    await tx
      .updateTable("accounts")
      .set({ passwordHash })
      .where("id", "=", id)
      .execute()
    await tx.deleteFrom("tokens").where("userId", "=", id).execute()
  })
}

export async function removeAccount({ db, mediaDir }: Storage, email: string) {
  const id = await idOf(db, email)
  await db.deleteFrom("tokens").where("userId", "=", id).execute()
  // Files go first, so that an interrupted removal can be run again.
  await rm(join(mediaDir, id), { recursive: true, force: true })
  await db.deleteFrom("accounts").where("id", "=", id).execute()
}

export async function issueToken(db: Database, userId: string) {
  const token = randomBytes(32).toString("base64url")
  const expiresAt = Date.now() + TOKEN_LIFE_MS
  await db
    .insertInto("tokens")
    .values({ hash: digest(token), userId, expiresAt })
    .execute()
  return { token, userId }
}

export async function logIn(db: Database, { email, password }: Credentials) {
  const account = await findAccount(db, email)
  const matches = await passwordMatches(password, account?.passwordHash)
  if (!account || !matches)
    throw new Rejection(
      401,
      "wrong_credentials",
      "The email or password is wrong",
    )
  return issueToken(db, account.id)
}

export async function userOf(db: Database, token: string) {
  const found = await db
    .selectFrom("tokens")
    .select("userId")
    .where("hash", "=", digest(token))
    .where("expiresAt", ">", Date.now())
    .executeTakeFirst()
  if (!found) throw new Rejection(401, "signed_out", "Sign in again")
  return found.userId
}

export const revokeToken = (db: Database, token: string) =>
  db.deleteFrom("tokens").where("hash", "=", digest(token)).execute()

export const sweepTokens = (db: Database) =>
  db.deleteFrom("tokens").where("expiresAt", "<=", Date.now()).execute()
