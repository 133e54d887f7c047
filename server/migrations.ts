import { sql, type Migration } from "kysely"

const statements = (...texts: string[]): Migration => ({
  up: (db) =>
    db.transaction().execute(async (transaction) => {
      for (const text of texts) await sql.raw(text).execute(transaction)
    }),
})

/** Run in the order of their names. Add new ones; never change one that has shipped. */
export const MIGRATIONS: Record<string, Migration> = {
  "001-accounts-scenes-media": statements(
    `create table accounts (
      id text primary key,
      email text not null unique,
      passwordHash text not null
    )`,
    `create table tokens (
      hash text primary key,
      userId text not null references accounts on delete cascade,
      expiresAt integer not null
    )`,
    // Keyed by account, so that none can hold two scenes.
    `create table scenes (
      userId text primary key references accounts on delete cascade,
      sceneId text not null,
      editId text not null,
      revision integer not null,
      document text not null
    )`,
    `create table media (
      remoteKey text primary key,
      userId text not null references accounts on delete cascade,
      mimeType text not null,
      sizeBytes integer not null,
      state text not null,
      createdAt integer not null
    )`,
    `create index mediaByAccount on media (userId)`,
  ),
}
