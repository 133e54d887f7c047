import { resolve } from "node:path"
import { number, object, string } from "yup"

const environmentSchema = object({
  PORT: number().integer().min(0).max(65535).default(8787),
  HOST: string().required().default("127.0.0.1"),
  DATA_DIR: string().required().default("data"),
  QUOTA_MB: number().positive().default(3072),
})

export function readEnvironment() {
  const { PORT, HOST, DATA_DIR, QUOTA_MB } = environmentSchema.validateSync(
    { ...process.env },
    { stripUnknown: true },
  )
  return {
    port: PORT,
    host: HOST,
    dataDir: resolve(DATA_DIR),
    quotaBytes: QUOTA_MB * 1024 * 1024,
  }
}
