import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'

/** Set, it runs the whole suite on PostgreSQL instead of the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL

async function runOnPostgres(sql: string) {
  const client = new pg.Client(postgresUrl)
  await client.connect()
  await client.query(sql).finally(() => client.end())
}

/** An empty data folder, key location and database, as environment variables for a server. */
export async function freshStorage({ embedded = !postgresUrl } = {}) {
  const root = await mkdtemp(join(tmpdir(), 'coop-test-'))
  const env: Record<string, string> = {
    COOP_DATA_DIR: join(root, 'data'),
    COOP_KEY_FILE: join(root, 'config', 'server.key'),
    DATABASE_URL: '',
    SMTP_URL: '',
    PORT: '0',
  }
  const schema = `test_${randomUUID().replaceAll('-', '')}`
  if (!embedded) {
    await runOnPostgres(`create schema ${schema}`)
    const url = new URL(postgresUrl!)
    url.searchParams.set('options', `-c search_path=${schema}`)
    env.DATABASE_URL = url.href
  }
  async function remove() {
    if (!embedded) await runOnPostgres(`drop schema ${schema} cascade`)
    // Windows keeps the database open until its statements are collected.
    await rm(root, { recursive: true, force: true }).catch(() => undefined)
  }
  return { root, env, remove }
}
