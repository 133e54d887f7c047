import { Kysely, Migrator, SqliteDialect, type SqliteDatabase } from "kysely"
import Sqlite from "libsql"
import { mkdir } from "node:fs/promises"
import { join } from "node:path"
import { MIGRATIONS } from "./migrations"

interface Tables {
  accounts: { id: string; email: string; passwordHash: string }
  tokens: { hash: string; userId: string; expiresAt: number }
  scenes: {
    userId: string
    sceneId: string
    editId: string
    revision: number
    document: string
  }
  media: {
    remoteKey: string
    userId: string
    mimeType: string
    sizeBytes: number
    /** The row is written before its file and removed after it, so no file is ever untracked. */
    state: "receiving" | "loose" | "attached" | "dropped"
    createdAt: number
  }
}
export type Database = Kysely<Tables>

export interface Storage {
  db: Database
  mediaDir: string
}

export async function openStorage(dataDir: string): Promise<Storage> {
  const mediaDir = join(dataDir, "media")
  await mkdir(mediaDir, { recursive: true, mode: 0o700 })
  const sqlite = new Sqlite(join(dataDir, "sync.db"))
  sqlite.exec(`
    pragma busy_timeout = 5000;
    pragma journal_mode = wal;
    pragma foreign_keys = on;
    pragma secure_delete = on;
  `)
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({ database: sqlite as SqliteDatabase }),
  })
  const provider = { getMigrations: async () => MIGRATIONS }
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (error) {
    await db.destroy()
    throw error
  }
  return { db, mediaDir }
}
