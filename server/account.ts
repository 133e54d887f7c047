import { createInterface } from "node:readline"
import { addAccount, changePassword, removeAccount } from "./accounts"
import { openStorage, type Storage } from "./database"
import { readEnvironment } from "./environment"

async function readPassword() {
  const { stdin, stderr } = process
  // With no output stream, a terminal shows nothing of what is typed.
  const lines = createInterface({ input: stdin, terminal: !!stdin.isTTY })
  if (stdin.isTTY) stderr.write("Password: ")
  const { value = "" } = await lines[Symbol.asyncIterator]().next()
  lines.close()
  if (stdin.isTTY) stderr.write("\n")
  return String(value)
}

const COMMANDS = new Map<
  string,
  (storage: Storage, email: string) => Promise<void>
>([
  [
    "add",
    async ({ db }, email) =>
      addAccount(db, { email, password: await readPassword() }),
  ],
  [
    "password",
    async ({ db }, email) =>
      changePassword(db, { email, password: await readPassword() }),
  ],
  ["remove", removeAccount],
])

async function main([name = "", email]: string[]) {
  const command = COMMANDS.get(name)
  if (!command || !email)
    throw new Error("Usage: npm run account -- add|password|remove EMAIL")
  process.umask(0o077)
  const storage = await openStorage(readEnvironment().dataDir)
  await command(storage, email).finally(() => storage.db.destroy())
  console.log(`Done: ${name} ${email}`)
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
