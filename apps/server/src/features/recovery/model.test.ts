import { addMonths, toDecimal, toMinor } from '@coop/domain'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { arrearsOf, ModelAccount } from '../../../test/payroll-model'
import { usePayrollServer } from '../../../test/payroll-society'
import { verifyLedger } from '../verify/service'

const { server, setUp } = await usePayrollServer()

const FIRST_MONTH = '2025-01'
const MONTHS = 24
const confirm = { confirm: true }

const share = fc.constantFrom(0, 0, 37, 60, 100, 100, 100, 100, 130)
const mishap = fc.record({
  kind: fc.constantFrom('counter', 'counter', 'edit', 'replace', 'undo', 'post', 'redate'),
  monthsBack: fc.nat(5),
  at: fc.nat(2),
  share,
})
const monthPlan = fc.record({
  shares: fc.tuple(share, share, share),
  postsAtOnce: fc.constantFrom(true, true, true, false),
  mishaps: fc.array(mishap, { minLength: 1, maxLength: 3 }),
})
type MonthPlan = typeof monthPlan extends fc.Arbitrary<infer Value> ? Value : never

const partOf = (amount: number, percent: number) => Math.floor((amount * percent) / 100)

async function runTwoYears(plans: MonthPlan[]) {
  const office = await setUp()
  const { recovery } = office.api
  const terms = { firstMonth: FIRST_MONTH, openedOn: '2024-12-01' }
  const loan = await office.openLoan({ ...terms, principal: '600000', instalments: 120 })
  const posted = new Map<string, string>()
  const accounts = [
    new ModelAccount(await office.openThrift(terms), 150_000, posted),
    new ModelAccount(
      await office.openThrift({ ...terms, accountNo: 'SC', monthlyAmount: '333.33' }),
      33_333,
      posted
    ),
    new ModelAccount(loan, 500_000, posted, 60_000_000),
  ]
  const sheets = new Map<string, { id: string }>()
  let day = 0

  async function post(month: string) {
    if (!posted.has(month)) posted.set(month, `${addMonths(month, 1)}-05`)
    await office.post(sheets.get(month)!, posted.get(month)!, confirm)
  }

  async function suffer(
    { kind, monthsBack, at, share }: MonthPlan['mishaps'][number],
    now: string
  ) {
    const month = [addMonths(now, -monthsBack), FIRST_MONTH].sort()[1]!
    const [account, params] = [accounts[at]!, sheets.get(month)!]
    const row = account.rows.get(month)!
    if (kind === 'counter') {
      // Never a sheet's amount or date, so that it is neither matched nor in doubt.
      const paid = {
        date: `${addMonths(now, 1)}-${10 + (++day % 9)}`,
        amount: 70_001,
        forMonth: month,
      }
      await office.society.post(account.saved.id, paid.date, toDecimal(paid.amount), {
        forMonth: month,
      })
      account.counter.push(paid)
    } else if (kind === 'edit') {
      row.recovered = partOf(row.due, share)
      await office.edit(
        params,
        account.saved,
        { recoveredAmount: toDecimal(row.recovered) },
        confirm
      )
    } else if (kind === 'replace') {
      Object.assign(row, {
        due: row.usual + partOf(row.carried, share),
        recovered: partOf(row.usual, share),
      })
      const lines = accounts.map(({ saved, rows }) => {
        const { due, recovered } = rows.get(month)!
        return ['1', saved.accountNo, toDecimal(due), toDecimal(recovered!)].join()
      })
      await office.replace(month, at === 1 ? lines.reverse() : lines, confirm)
    } else if (kind === 'undo') {
      await recovery.undo({ params })
      posted.delete(month)
    } else if (kind === 'redate' && posted.has(month)) {
      posted.set(month, `${addMonths(month, 1)}-2${at}`)
      await recovery.redate({ params, body: { date: posted.get(month)! } })
    } else await post(month)
  }

  async function expectStandings() {
    const { items } = await office.api.accounts.search({ query: { memberId: office.member.id } })
    for (const account of accounts) {
      expect(items.find(({ id }) => id === account.saved.id)).toMatchObject({
        balance: toDecimal(account.balance),
        behind: toDecimal(account.behind()),
      })
    }
    const late = (await office.api.payments.behind()).items.map(({ accountId }) => accountId)
    const expected = accounts.filter((account) => account.behind() > 0)
    expect(late.sort()).toEqual(expected.map(({ saved }) => saved.id).sort())
  }

  for (const [index, { shares, postsAtOnce, mishaps }] of plans.entries()) {
    const month = addMonths(FIRST_MONTH, index)
    const params = await office.prepare(month)
    sheets.set(month, params)
    const prepared = await office.rowsOf(params)
    for (const [at, account] of accounts.entries()) {
      account.prepare(month)
      const row = account.rows.get(month)!
      expect(prepared.find(({ accountId }) => accountId === account.saved.id)).toMatchObject({
        dueAmount: toDecimal(row.due),
        arrears: toDecimal(row.carried),
        interest: toDecimal(row.interest),
      })
      row.recovered = partOf(row.due, shares[at]!)
      if (row.recovered === row.due) continue
      await office.edit(params, account.saved, { recoveredAmount: toDecimal(row.recovered) })
    }
    await recovery.allRecovered({ params })
    if (postsAtOnce) await post(month)
    for (const one of mishaps) {
      await suffer(one, month)
      await expectStandings()
    }
  }

  const { items: totals } = await recovery.officeList()
  for (const { month, recoveredAmount } of totals) {
    const rows = accounts.map((account) => account.rows.get(month)!)
    expect(toMinor(recoveredAmount)).toBe(rows.reduce((sum, row) => sum + row.recovered!, 0))
  }
  for (const account of accounts) {
    const payments = (await office.paymentsOf(account.saved)).filter(({ due }) => due !== null)
    const short = payments.reduce((sum, payment) => sum + toMinor(payment.short!), 0)
    expect(short).toBe(Math.max(account.behind(), 0))
    const arrears = [...account.rows.values()].map((row) => toDecimal(arrearsOf(row)))
    expect(payments.map((payment) => payment.arrears).reverse()).toEqual(arrears)
  }
  await server.platform.db.scan(verifyLedger)
}

test('two years of shortfalls, counter payments and corrections agree with a plain model', async () => {
  const plans = fc.array(monthPlan, { minLength: MONTHS, maxLength: MONTHS })
  await fc.assert(fc.asyncProperty(plans, runTwoYears), {
    seed: 15,
    numRuns: 3,
    endOnFailure: true,
  })
})
