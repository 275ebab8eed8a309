import { ApiError } from '@coop/client'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { sheetsOf } from '../../../test/sheets'
import { useServer } from '../../../test/use-server'
import { verifyLedger } from '../verify/service'

const server = await useServer()
const society = await server.addSociety()
const { api } = society.admin
const sheets = sheetsOf(society)
const member = await society.addPendingMember({ membershipNo: '1' })

const month = fc.constantFrom('2025-01', '2025-02')
const date = fc.constantFrom('2025-03-01', '2025-03-10', '2025-03-20')
const amount = fc.constantFrom(0, 100, 100, 250)
// The fourth number is a loan, which has no account.
const rows = fc.uniqueArray(fc.tuple(fc.nat(3), amount), { minLength: 1, selector: ([at]) => at })
const stepOf = <const Name, Rest>(
  name: Name,
  rest: { [Key in keyof Rest]: fc.Arbitrary<Rest[Key]> }
) => fc.record(rest).map((values) => ({ name, ...(values as Rest) }))
const step = fc.oneof(
  {
    weight: 5,
    arbitrary: stepOf('upload', { month, rows, dryRun: fc.constantFrom(false, false, true) }),
  },
  { weight: 4, arbitrary: stepOf('post', { month, date }) },
  { weight: 1, arbitrary: stepOf('redate', { month, date }) },
  { weight: 1, arbitrary: stepOf('delete', { month }) },
  { weight: 2, arbitrary: stepOf('withdraw', { date, at: fc.nat(2) }) }
)
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never

let run = 0
const tally = { corrected: 0, refused: 0 }

async function simulate(steps: Step[]) {
  const prefix = `R${++run}X`
  const accounts = await Promise.all(
    [0, 1, 2].map((at) => society.openAccount(member.id, { accountNo: prefix + at }))
  )
  const model = new Map<string, { id: string; rows: [number, number][]; postedOn?: string }>()
  const debits: { id: string }[] = []

  async function take(step: Step) {
    if (step.name === 'withdraw') {
      return void debits.push(await society.post(accounts[step.at]!.id, step.date, '-100'))
    }
    const sheet = model.get(step.month)
    if (step.name === 'upload') {
      const lines = step.rows.map(([at, recovered]) => `1,${prefix}${at},100,${recovered}`)
      const { id, creditsChanged } = await sheets.replace(step.month, lines, {
        dryRun: step.dryRun,
        confirm: true,
      })
      tally.corrected += creditsChanged
      if (!step.dryRun) model.set(step.month, { ...sheet, id, rows: step.rows })
    } else if (sheet && step.name === 'post') {
      await sheets.post(sheet, step.date)
      sheet.postedOn ??= step.date
    } else if (sheet?.postedOn && step.name === 'redate') {
      await api.recovery.redate({ params: sheet, body: { date: step.date } })
      sheet.postedOn = step.date
    } else if (sheet && step.name === 'delete') {
      await api.recovery.remove({ params: sheet })
      model.delete(step.month)
    }
  }

  async function expectLedgerToEqualSheets() {
    const expected = [...model.values()].flatMap(({ id, rows, postedOn }) =>
      rows
        .filter(([at, recovered]) => postedOn && recovered > 0 && accounts[at])
        .map(([at, recovered]) => `${id} ${accounts[at]!.id} ${postedOn} ${recovered}.00`)
    )
    const pages = await Promise.all(
      accounts.map(({ id }) => api.history.transactions({ params: { id } }))
    )
    const actual = pages
      .flatMap((page) => page.items.filter((row) => row.kind === 'credit'))
      .map((row) => `${row.sheetId} ${row.accountId} ${row.date} ${row.amount}`)
    expect(actual.sort()).toEqual(expected.sort())
  }

  try {
    for (const step of steps) {
      await take(step).catch((error: unknown) => {
        if (!(error instanceof ApiError) || error.code !== 'overdraft') throw error
        if (step.name !== 'withdraw') tally.refused++
      })
      await expectLedgerToEqualSheets()
    }
    await server.platform.db.scan(verifyLedger)
  } finally {
    for (const { id } of debits) await api.ledger.remove({ params: { id }, query: { version: 1 } })
    for (const { id } of model.values()) await api.recovery.remove({ params: { id } })
  }
}

test('after any uploads, postings, replacements and deletions the ledger equals the sheets', async () => {
  const steps = fc.array(step, { minLength: 20, maxLength: 30 })
  await fc.assert(fc.asyncProperty(steps, simulate), {
    seed: 2026,
    numRuns: 8,
    endOnFailure: true,
  })
  expect(tally.corrected).toBeGreaterThan(0)
  expect(tally.refused).toBeGreaterThan(0)
})
