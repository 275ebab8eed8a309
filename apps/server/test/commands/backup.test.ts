import { randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { sql } from 'kysely'
import { beforeAll, expect, test } from 'vitest'
import { withPlatform } from '../../src/commands/support/with-platform'
import { verifyLedger } from '../../src/features/verify/service'
import { ourTables, rowBatches } from '../../src/platform/backup/tables'
import { writeBackup } from '../../src/platform/backup/write-backup'
import { BATCH_ROWS, insertRows } from '../../src/platform/database/row-sets'
import { readSettings } from '../../src/platform/settings'
import { createSocietyByCommand, runCommand, spawnServer } from '../command'
import { enterSociety, signIn, societyDetails } from '../society'
import {
  downloadDocument,
  expectRefusal,
  filesUnder,
  tamper,
  uploadNotice,
  useStorages,
} from './support'

type Env = Record<string, string>

const PASSPHRASE = 'four unrelated wörds here'
const NAME = 'Unmistakable Samplename'
const SENTENCE = 'a sentence that only the document holds'
const pdf = Buffer.concat([Buffer.from(`%PDF-1.4\n${SENTENCE}\n`), randomBytes(200_000)])
const details = societyDetails()

const newStorage = useStorages()
// Always embedded, so that the PostgreSQL run of this file moves a society between engines.
const source = await newStorage({ embedded: true })
const backupFile = join(source.root, 'society.backup')

const backUp = (env: Env, file: string) =>
  runCommand(['backup', file, '--passphrase-stdin'], env, `${PASSPHRASE}\n`)
const restore = (env: Env, file = backupFile, passphrase = PASSPHRASE) =>
  runCommand(['restore', file, '--passphrase-stdin'], env, passphrase)

let accountId: string
let documentId: string
let postedBefore = 0
let posted = 0
let dataWhileRunning: Map<string, Buffer>

beforeAll(async () => {
  await createSocietyByCommand(source.env, details)
  const attempt = (index: number) => ({ id: `${index}`, subject: 'x', madeAt: Date.now() })
  const overOneBatch = Array.from({ length: BATCH_ROWS + 1 }, (_, index) => attempt(index))
  await tamper(source.env, (tx) => insertRows(tx, 'attempts', overOneBatch))

  const server = await spawnServer(source.env)
  const society = await enterSociety(server.url, details)
  const { member } = await society.addMember({ fullName: NAME, username: 'saver' })
  accountId = (await society.openAccount(member.id)).id
  documentId = (await uploadNotice(society.admin, pdf)).id
  const postOne = () => society.post(accountId, `2024-01-${28 - (posted++ % 18)}`, '1.00')
  while (posted < 3) await postOne()

  postedBefore = posted
  let finished = false
  const backup = backUp(source.env, backupFile).finally(() => (finished = true))
  while (!finished) await postOne()
  expect(await backup).toMatchObject({ code: 0, stdout: expect.stringContaining('1 file') })
  expect(await runCommand(['verify'], source.env)).toMatchObject({ code: 0 })
  expectRefusal(await restore(source.env), /Stop it first/)
  dataWhileRunning = await filesUnder(source.env.COOP_DATA_DIR!)
  await server.stop()
})

async function allRows(env: Env) {
  const rows: Record<string, unknown[]> = {}
  await tamper(env, async (tx) => {
    for (const table of ourTables()) {
      for await (const { json } of rowBatches(tx, table)) {
        ;(rows[table.name] ??= []).push(...JSON.parse(json))
      }
    }
  })
  return rows
}

test("a member's name, a document and the key are nowhere in the data or the backup", async () => {
  const key = (await readFile(source.env.COOP_KEY_FILE!, 'utf8')).trim()
  const secrets = [NAME, NAME.toLowerCase(), SENTENCE, pdf.subarray(-32), key, details.name]
  const files = [...dataWhileRunning, ...(await filesUnder(source.env.COOP_DATA_DIR!))]
  files.push([backupFile, await readFile(backupFile)])
  expect(files.filter(([, bytes]) => bytes.length > pdf.length).length).toBeGreaterThan(3)
  const leaks = files.filter(([, bytes]) => secrets.some((secret) => bytes.includes(secret)))
  expect(leaks.map(([path]) => path)).toEqual([])
})

test('a backup made during postings restores elsewhere, and on to the other engine', async () => {
  const { env, root } = await newStorage()
  expect((await restore(env)).stdout).toContain('Every balance agrees: 1 account')

  const server = await spawnServer(env)
  const saver = await signIn(server.url, details.code, 'saver')
  const balance = Number((await saver.api.accounts.get({ params: { id: accountId } })).balance)
  expect(balance).toBeGreaterThanOrEqual(postedBefore)
  expect(balance).toBeLessThanOrEqual(posted)
  expect((await downloadDocument(server.url, saver, documentId)).equals(pdf)).toBe(true)
  await server.stop()

  const rows = await allRows(env)
  expect(rows.attempts!.length).toBeGreaterThan(BATCH_ROWS)
  expectRefusal(await restore(env), /already holds data/)
  await backUp(env, join(root, 'again.backup'))
  const third = await newStorage({ embedded: true })
  expect((await restore(third.env, join(root, 'again.backup'))).code).toBe(0)
  expect(await allRows(third.env)).toEqual(rows)
})

test('a wrong passphrase, a cut file or another key leaves nothing behind', async () => {
  const { env, root } = await newStorage()
  const cut = join(root, 'cut.backup')
  await writeFile(cut, (await readFile(backupFile)).subarray(0, -1))
  const otherKey = join(root, 'other.key')
  await writeFile(otherKey, 'ab'.repeat(32))

  expectRefusal(await restore(env, backupFile, 'a wrong guess'), /not the passphrase/)
  expectRefusal(await restore(env, cut), /damaged or cut short/)
  expectRefusal(await restore(env, otherKey), /not a Coop Portal backup/)
  expectRefusal(await restore({ ...env, COOP_KEY_FILE: otherKey }), /never overwritten/)

  expect(await readFile(otherKey, 'utf8')).toBe('ab'.repeat(32))
  expect(existsSync(env.COOP_KEY_FILE!)).toBe(false)
  const left = (await readdir(env.COOP_DATA_DIR!)).filter((name) => name !== 'writer.lock')
  expect(left).toEqual([])
  expect(Object.keys(await allRows(env))).toEqual(['serverKey'])
})

test('backup keeps an earlier file, and wants a real passphrase', async () => {
  const { env, root } = source
  const file = join(root, 'never.backup')
  expectRefusal(await backUp(env, backupFile), /exists/)
  expectRefusal(await runCommand(['backup', file], env), /--passphrase-stdin/)
  expectRefusal(await runCommand(['backup', file, '--passphrase-stdin'], env, '\n'), /at least 8/)
  expect(existsSync(file)).toBe(false)
})

test('verify names each kind of wrong figure, and restore will not accept one', async () => {
  const { env, root } = await newStorage()
  await restore(env)
  const faults = [
    [sql`update transactions set "creditsAfter" = 7 where "balanceAfter" = 200`, /wrong from 2024/],
    [sql`delete from transactions where "balanceAfter" = 100`, /running totals are wrong/],
    [sql`update accounts set balance = balance + 1`, /totals are not the sums/],
    [sql`update accounts set credits = credits - 1`, /totals are not the sums/],
    [sql`update accounts set postings = postings - 1`, /counters are behind/],
    [sql`update accounts set "lastPosition" = "lastPosition" - 1`, /counters are behind/],
  ] as const
  for (const [fault, message] of faults) {
    // The audit's refusal rolls the fault back.
    const audited = tamper(env, (tx) => fault.execute(tx).then(() => verifyLedger(tx)))
    await expect(audited).rejects.toThrow(message)
  }

  await tamper(env, (tx) => sql`update transactions set "balanceAfter" = 1`.execute(tx))
  expectRefusal(await runCommand(['verify'], env), /do not agree in 1 of 1 account:\n.*TD-/)
  const bad = join(root, 'bad.backup')
  expectRefusal(await backUp(env, bad), /would not restore.\nThe books do not agree/)
  expect((await readdir(root)).filter((name) => name.startsWith('bad'))).toEqual([])
  await withPlatform(readSettings(env), 'read', (platform) =>
    writeBackup(platform, bad, PASSPHRASE)
  )
  expectRefusal(await restore((await newStorage()).env, bad), /do not agree/)
})
