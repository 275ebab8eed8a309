import { setTimeout as sleep } from 'node:timers/promises'
import { addMonths } from '@coop/domain'
import fc from 'fast-check'
import { afterAll, expect, test } from 'vitest'
import { createSociety } from '../../src/features/setup/service'
import { closePlatform, openPlatform } from '../../src/platform/open-platform'
import { readSettings } from '../../src/platform/settings'
import { runCommand, spawnServer } from '../command'
import { enterSociety, societyDetails } from '../society'
import { freshStorage } from '../storage'

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 3)
const ACCOUNTS = 30
const IMPORT_ROWS = 300
const DATE = '2026-03-31'

const storage = await freshStorage()
afterAll(storage.remove)

async function withPlatform<Result>(
  access: 'read' | 'write',
  work: (platform: Awaited<ReturnType<typeof openPlatform>>) => Promise<Result>
) {
  const platform = await openPlatform(readSettings(storage.env), access)
  return work(platform).finally(() => closePlatform(platform))
}

async function prepareSociety() {
  const details = societyDetails()
  await withPlatform('write', (platform) => createSociety(platform, details))
  const server = await spawnServer(storage.env)
  const { admin, openAccount } = await enterSociety(server.url, details)
  const accountIds: string[] = []
  for (let number = 0; number < ACCOUNTS; number++) {
    const account = { accountNo: `A${number}`, openedOn: '1950-01-01' }
    accountIds.push((await openAccount(admin.member.id, account)).id)
  }
  await server.stop()
  return { token: admin.token, accountIds }
}

const { token, accountIds } = await prepareSociety()

/** Null if the server died before it answered. */
async function send(url: string, body: object | string, headers = {}) {
  const form = new FormData()
  if (typeof body === 'string') form.set('file', new Blob([body]), 'rows.csv')
  const json = typeof body !== 'string' && { 'content-type': 'application/json' }
  const answer = await fetch(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, ...json, ...headers },
    body: json ? JSON.stringify(body) : form,
  })
    .then(async (reply) => ({ ok: reply.ok, body: (await reply.json()) as { id: string } }))
    .catch(() => null)
  if (answer && !answer.ok) throw new Error(`Refused: ${JSON.stringify(answer.body)}`)
  return answer?.body ?? null
}

/** Each job's rows carry an amount that no other job uses, which is how they are counted. */
interface Job {
  amount: number
  rows: number
  acknowledged: boolean
}
const jobs: Job[] = []
let sheetsMade = 0

const lines = (count: number, line: (at: number) => string) =>
  Array.from({ length: count }, (_, at) => line(at)).join('\n')

function posting(api: string, { amount }: Job) {
  const body = { date: DATE, kind: 'credit', amount: String(amount) }
  const url = `${api}/admin/accounts/${accountIds[amount % ACCOUNTS]}/transactions`
  return send(url, body, { 'idempotency-key': `posting-${amount}` })
}

/** Back-dated, so that an import moves the balances of rows that are already there. */
function importing(api: string, { amount }: Job) {
  const rows = lines(IMPORT_ROWS, (at) => `A${at % ACCOUNTS},2026-01-15,credit,${amount},R${at}`)
  return send(`${api}/admin/imports/transactions`, `accountNo,date,kind,amount,reference\n${rows}`)
}

async function sheetPosting(api: string, { amount }: Job) {
  const month = addMonths('1950-01', sheetsMade++)
  const rows = lines(ACCOUNTS, (at) => `ADMIN,A${at},${amount},${amount}`)
  const file = `membershipNo,accountNo,due,recovered\n${rows}`
  const sheet = await send(`${api}/admin/recovery-sheets?month=${month}&confirm=true`, file)
  return sheet && send(`${api}/admin/recovery-sheets/${sheet.id}/post`, { date: DATE })
}

async function keepWorking(api: string, rows: number, most: number, work: typeof posting) {
  for (let done = 0; done < most; done++) {
    const job = { amount: jobs.length + 1, rows, acknowledged: false }
    jobs.push(job)
    job.acknowledged = (await work(api, job)) !== null
    if (!job.acknowledged) return
  }
}

async function expectAllOrNothing() {
  const counted = await withPlatform('read', ({ db }) =>
    db.read
      .selectFrom('transactions')
      .select(({ fn }) => ['amount', fn.countAll<number>().as('rows')])
      .groupBy('amount')
      .execute()
  )
  const rowsWith = new Map(counted.map(({ amount, rows }) => [amount / 100, rows]))
  const wrong = jobs.filter(({ amount, rows, acknowledged }) => {
    const stored = rowsWith.get(amount) ?? 0
    return stored !== rows && (acknowledged || stored !== 0)
  })
  expect(wrong).toEqual([])
}

const title = `${ROUNDS} kills lose nothing acknowledged, double nothing, and halve nothing`

test(title, { timeout: ROUNDS * 60_000 }, async () => {
  for (const lifetimeMs of fc.sample(fc.nat(500), { seed: 9, numRuns: ROUNDS, unbiased: true })) {
    const server = await spawnServer(storage.env)
    const api = `${server.url}/api`
    await expectAllOrNothing()
    // A form whose reply was lost is sent again with the same key.
    for (const job of jobs.filter(({ rows, acknowledged }) => rows === 1 && !acknowledged)) {
      job.acknowledged = (await posting(api, job)) !== null
    }
    // The first upload starts a worker, which would otherwise take up the server's whole life.
    await keepWorking(api, ACCOUNTS, 1, sheetPosting)

    const working = Promise.all([
      keepWorking(api, 1, 1000, posting),
      keepWorking(api, IMPORT_ROWS, 20, importing),
      keepWorking(api, ACCOUNTS, 7, sheetPosting),
    ])
    await sleep(lifetimeMs)
    await Promise.all([server.stop('SIGKILL'), working])
  }

  const server = await spawnServer(storage.env)
  await expectAllOrNothing()
  expect(await runCommand(['verify'], storage.env)).toMatchObject({ code: 0 })
  await server.stop()
  const cutShort = jobs.filter((job) => !job.acknowledged).length
  expect(cutShort).toBeGreaterThan(0)
  console.log(`${jobs.length - cutShort} changes acknowledged, ${cutShort} cut short`)
})
