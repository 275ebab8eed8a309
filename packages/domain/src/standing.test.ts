import fc from 'fast-check'
import { expect, test } from 'vitest'
import { arrearsIn, behindOf, dueOf, settleMonths } from './arrears'
import { addMonths } from './calendar'
import { afterMonth, fullSchedule, NO_DEBT, unpaidCharges, type LoanTerms } from './loans'
import { toDecimal } from './money'
import { lastSalaryMonth } from './monthly-terms'
import {
  demandFor,
  scheduleOf,
  settle,
  standingOf,
  type AccountBooks,
  type MonthRow,
} from './standing'

const row = (month: string, due: number, recovered: number | null, more = {}): MonthRow => ({
  ...{ month, due, recovered, arrears: 0, interest: 0, posted: recovered !== null },
  ...more,
})
const thrift = (rows: MonthRow[], otherMoney: AccountBooks['otherMoney'] = []): AccountBooks => ({
  terms: { monthlyAmount: 1500, firstMonth: '2026-05', lastMonth: null },
  ...{ rows, otherMoney, debt: NO_DEBT },
})
const loan: LoanTerms = {
  ...{ principal: 1_200_000, ratePercent: '12', instalments: 12, firstMonth: '2026-01' },
  ...{ repayment: 'equal_principal', roundTo: '0.01' },
}
const missedMay = row('2026-05', 1500, 0)

test('a missed month is carried into the next, and made up whatever that row says is due', () => {
  const june = demandFor(thrift([missedMay]), '2026-06')!
  expect([dueOf(june), june.carried]).toEqual([3000, 1500])
  for (const due of [3000, 1500]) {
    const books = thrift([missedMay, row('2026-06', due, 3000, { arrears: arrearsIn(due, june) })])
    expect(standingOf(books, '2026-07')).toMatchObject({ behind: 0, next: { amount: 1500 } })
    expect(settle(books)).toMatchObject([{ madeUpIn: '2026-06' }, { spare: 0 }])
  }
})

test('money counts for a month once that month has an answered row', () => {
  const paid = [{ month: '2026-05', amount: 1500, forMonth: '2026-05' }]
  expect(standingOf(thrift([missedMay], paid), '2026-06').behind).toBe(0)
  expect(standingOf(thrift([row('2026-05', 1500, null)], paid), '2026-06').behind).toBe(0)
  const ahead = standingOf(thrift([row('2026-05', 1500, 1500)], paid), '2026-06')
  expect(ahead).toMatchObject({ behind: -1500, next: { amount: 1500 } })
})

test('arrears on a sheet that waits for its answer are not asked for twice', () => {
  const books = thrift([missedMay, row('2026-06', 3000, null, { arrears: 1500 })])
  expect(demandFor(books, '2026-07')?.carried).toBe(0)
  expect(demandFor(books, '2026-06')?.carried).toBe(1500)
})

test('settling keeps the plain sum, and leaves no spare money beside a short month', () => {
  const check = (gaps: number[]) => {
    const settled = settleMonths(gaps.map((gap, at) => ({ month: addMonths('2026-01', at), gap })))
    expect(behindOf(settled)).toBe(gaps.reduce((sum, gap) => sum + gap, 0))
    expect(settled.some((one) => one.short) && settled.some((one) => one.spare)).toBe(false)
  }
  fc.assert(fc.property(fc.array(fc.integer({ min: -9, max: 9 })), check), { seed: 15 })
})

test("a term's last salary month ends within it", () => {
  expect(lastSalaryMonth('2026-01', 12, '2027-01-10')).toBe('2026-12')
  expect(lastSalaryMonth('2026-01', 12, '2027-01-31')).toBe('2026-12')
  expect(lastSalaryMonth('2026-02', 12, '2027-01-31')).toBe('2027-01')
  expect(lastSalaryMonth('2026-07', 24, '2027-01-10')).toBe('2026-12')
})

test('K1: a missed instalment is carried, and its interest earns none', () => {
  const books: AccountBooks = {
    ...{ terms: loan, rows: [], otherMoney: [] },
    debt: { owed: loan.principal, charges: 0 },
  }
  const seen = [0, 1, 2, 3].map((at) => {
    const month = addMonths(loan.firstMonth, at)
    const demand = demandFor(books, month)!
    const recovered = at === 1 ? 0 : dueOf(demand)
    books.rows.push(row(month, dueOf(demand), recovered, { arrears: demand.carried }))
    books.debt = afterMonth(books.debt, demand.interest!, recovered)
    return `${dueOf(demand) / 100} ${books.debt.owed / 100}`
  })
  expect(seen).toEqual(['1120 11000', '1110 11110', '2220 9000', '1090 8000'])
  expect(scheduleOf(books, '2026-05')).toEqual(fullSchedule(loan).slice(4))
})

test('K2: equal instalments', () => {
  const terms = { principal: 10_000_000, ratePercent: '10.5', instalments: 24 }
  const schedule = fullSchedule({ ...loan, ...terms, repayment: 'equal_instalments' })
  expect(schedule).toHaveLength(24)
  expect(schedule[0]).toMatchObject({ due: 463_760, interest: 87_500 })
  expect(schedule[23]).toMatchObject({ due: 463_773, owedAfter: 0 })
  expect(toDecimal(schedule.reduce((sum, one) => sum + one.interest, 0))).toBe('11302.53')
})

test('any schedule repays just the principal and its interest, within its months', () => {
  const terms = fc.record({
    principal: fc.integer({ min: 1, max: 1e10 }),
    ratePercent: fc.constantFrom('0', '0.0001', '7.25', '36', '100'),
    instalments: fc.integer({ min: 1, max: 360 }),
    repayment: fc.constantFrom('equal_principal', 'equal_instalments'),
    roundTo: fc.constantFrom('0.01', '1.00'),
  })
  const check = (given: Omit<LoanTerms, 'firstMonth'>) => {
    const schedule = fullSchedule({ ...given, firstMonth: '2026-01' })
    expect(schedule.length).toBeLessThanOrEqual(given.instalments)
    expect(schedule.reduce((sum, one) => sum + one.due - one.interest, 0)).toBe(given.principal)
  }
  fc.assert(fc.property(terms, check), { seed: 15 })
})

test('a payment for no month lowers what a loan is behind, but not what it misses later', () => {
  const behindWith = (month: string, amount: number, owed = 900_000) => {
    const otherMoney = [{ month, amount, forMonth: null }]
    const books = { terms: loan, rows: [row('2026-02', 111_000, 0)], otherMoney }
    return standingOf({ ...books, debt: { owed, charges: 0 } }, '2026-03').behind
  }
  expect(behindWith('2026-03', 11_000)).toBe(100_000)
  expect(behindWith('2026-03', 500_000)).toBe(0)
  expect(behindWith('2026-01', 500_000)).toBe(111_000)
  expect(behindWith('2026-01', 500_000, 700)).toBe(700)
})

test('payments clear charges first, and never those that come later', () => {
  const moves = [-1000, 300, -10, 4, -10].map((amount) => ({ amount, isCharge: amount === -10 }))
  expect(unpaidCharges(moves)).toBe(16)
})
