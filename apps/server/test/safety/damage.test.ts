import { randomBytes } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { connect } from 'node:net'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { createClient } from '@coop/client'
import { sql } from 'kysely'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { checkPages } from '../../src/platform/database/check-pages'
import { codeOf } from '../../src/platform/database/failures'
import { embeddedDatabaseFile } from '../../src/platform/database/open-database'
import { openEncrypted } from '../../src/platform/database/sqlite-connection'
import { runCommand } from '../command'
import { expectRefusal, uploadNotice, useStorages } from '../commands/support'
import { startServer } from '../server'
import type { Person } from '../society'
import { fileForm, samplePdf } from '../uploads'
import { refusalOf } from '../use-server'

const PAGE_BYTES = 4096
const DAMAGED = "The server's data is damaged. Tell whoever runs the server."

const { env, root } = await useStorages()({ embedded: true })
const databaseFile = embeddedDatabaseFile(env.COOP_DATA_DIR!)

async function fillSociety() {
  const filling = await startServer(env)
  const { admin, addMember, openAccount } = await filling.addSociety()
  const saver = await addMember()
  const account = await openAccount(saver.member.id, { accountNo: 'TD-1' })
  const rows = Array.from({ length: 300 }, (_, index) => `TD-1,2025-01-01,credit,${index + 1}\n`)
  const form = fileForm('history.csv', `accountNo,date,kind,amount\n${rows.join('')}`)
  await admin.api.imports.transactions({ form })
  const small = await uploadNotice(admin, samplePdf())
  const large = await uploadNotice(admin, Buffer.concat([samplePdf(), randomBytes(300_000)]))
  await filling.stop()
  return { admin, saver, account, documents: [small, large] }
}

// Started a second time, so that everything is in the database file and nothing in its log.
const { admin, saver, account, documents } = await fillSociety()
const server = await startServer({ ...env, LOG_LEVEL: 'silent' })
afterAll(server.stop)

const apiOf = ({ token }: Person) => createClient({ serverUrl: server.url, getToken: () => token })

/** Flips a bit at each place, so a second call mends them. */
function flip(path: string, places: number[]) {
  const bytes = readFileSync(path)
  for (const place of places) bytes[place]! ^= 0x10
  writeFileSync(path, bytes, { flag: 'r+' })
}

async function flipPages(pages: number[]) {
  const { db } = server.platform
  flip(
    databaseFile,
    pages.map((page) => (page - 1) * PAGE_BYTES + 100 + ((page * 613) % 3990))
  )
  const forget = sql`pragma shrink_memory`
  await Promise.all([forget.execute(db.read), db.scan((reader) => forget.execute(reader))])
}

function pagesOf(tablePattern: string) {
  const encryptionKey = server.platform.keys.for('database').toString('hex')
  const db = openEncrypted({ path: databaseFile, encryptionKey, writable: false })
  const pages = db.prepare('select pageno from dbstat where name glob ?').pluck().all(tablePattern)
  db.close()
  return pages as number[]
}

test('after a read fails, even the first, the next member is answered as themselves', async () => {
  const pages = pagesOf('sessions')
  for (let round = 0; round < 2; round++) {
    await flipPages(pages)
    const refusal = await refusalOf(apiOf(admin).auth.me())
    await flipPages(pages)
    expect(refusal).toMatchObject({ status: 500, message: DAMAGED })
    expect((await apiOf(saver).auth.me()).member.id).toBe(saver.member.id)
    expect((await apiOf(admin).auth.me()).member.id).toBe(admin.member.id)
  }
})

test('a flipped bit in any page is found, and never changes an answer', async () => {
  const params = { id: account.id }
  const query = { from: '2025-01-01', to: '2025-12-31' }
  const report = new URL((await apiOf(admin).reports.transactionsLink({ query })).url, server.url)
  const { accounts, history } = apiOf(saver)
  const download = async () => {
    const reply = await fetch(report)
    return reply.ok ? reply.text() : Promise.reject(new Error('Refused'))
  }
  const ask = () =>
    Promise.allSettled([accounts.mine(), history.transactions({ params }), download()])
  const right = await ask()
  expect(right.map(({ status }) => status)).not.toContain('rejected')

  const failures = [0, 0, 0]
  // Damage to the schema shows only at the next start, since each connection has read it already.
  const schema = pagesOf('sqlite_schema')
  for (const page of pagesOf('*').filter((page) => !schema.includes(page))) {
    await flipPages([page])
    const answers = await ask()
    const checked = await server.platform.db.scan(checkPages).catch((error: unknown) => error)
    await flipPages([page])
    expect(checked).toMatchObject({ code: 'SQLITE_CORRUPT' })
    answers.forEach((answer, index) => {
      if (answer.status === 'rejected') failures[index]!++
      else expect(answer).toEqual(right[index])
    })
  }
  expect(failures).not.toContain(0)
  expect(await ask()).toEqual(right)
})

test('a report that fails part-way is broken off, even where a close would mean its end', async () => {
  const query = { from: '2025-01-01', to: '2025-12-31' }
  const { url } = await apiOf(admin).reports.transactionsLink({ query })
  const pages = pagesOf('transactions')
  await flipPages(pages)
  onTestFinished(() => flipPages(pages))
  const proxy = connect(Number(new URL(server.url).port), '127.0.0.1')
  proxy.write(`GET ${url} HTTP/1.0\r\n\r\n`)
  expect(await text(proxy).catch(codeOf)).toMatch(/^(ECONNRESET|HTTP\/1.1 500)/)
})

test('verify and backup refuse a damaged database, and backup leaves no file', async () => {
  const pages = pagesOf('transactions').slice(-1)
  await flipPages(pages)
  onTestFinished(() => flipPages(pages))
  expectRefusal(await runCommand(['verify'], env), /database is damaged/)
  const backup = ['backup', join(root, 'damaged.backup'), '--passphrase-stdin']
  expectRefusal(await runCommand(backup, env, 'a long passphrase'), /database is damaged/)
  expect(readdirSync(root).filter((name) => name.startsWith('damaged'))).toEqual([])
})

test('a damaged stored file never arrives looking whole, and verify and backup name it', async () => {
  const folder = join(env.COOP_DATA_DIR!, 'files')
  const paths = readdirSync(folder).map((name) => join(folder, name))
  for (const path of paths) flip(path, [statSync(path).size - 1])
  const [small, large] = await Promise.all(
    documents.map(async ({ id }) => {
      return new URL((await apiOf(saver).documents.link({ params: { id } })).url, server.url)
    })
  )

  const refused = await fetch(small!)
  expect([refused.status, refused.headers.get('content-disposition')]).toEqual([500, null])
  expect(await refused.json()).toMatchObject({ error: { message: DAMAGED } })
  await expect(fetch(large!).then((reply) => reply.arrayBuffer())).rejects.toThrow()

  expectRefusal(await runCommand(['verify'], env), /(is damaged \("notice.pdf"\)[^]*){2}/)
  const file = join(root, 'incomplete.backup')
  const backup = await runCommand(['backup', file, '--passphrase-stdin'], env, 'a long passphrase')
  expectRefusal(backup, /the backup lacks them:\n.* is damaged/)
  expect(existsSync(file)).toBe(true)
})
