import { addDays, sumDecimals, sumFigures, type Figures } from '@coop/domain'
import Papa from 'papaparse'
import { expect, test } from 'vitest'
import { download, pdfPages } from '../../../test/files'
import { refusalOf, useServer } from '../../../test/use-server'
import { memberWithYear, YEAR } from '../../../test/year-society'
import { applyChanges } from '../ledger/service'
import { authenticate } from '../sessions/service'
import renderFigures from './figures.thread'

const server = await useServer()
const society = await server.addSociety()
await memberWithYear(society, '=Sample Saver')
const other = await society.addPendingMember({ membershipNo: '7', fullName: 'Other Holder' })
const { id: otherId } = await society.openAccount(other.id, { accountNo: 'TD-X' })
await society.post(otherId, '2025-08-01', '0.34')
const { audit, reports } = society.admin.api

const query = YEAR
const asCsv = { query: { ...YEAR, format: 'csv' } } as const

async function rowsOf(link: Promise<{ url: string }>) {
  const text = String(await download(server.url, link))
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data
}

const textOf = async (link: Promise<{ url: string }>) =>
  (await pdfPages(await download(server.url, link))).join(' ')

const addsUp = ({ opening, byCategory, closing }: Figures) =>
  sumDecimals([opening, ...Object.values(byCategory)]) === closing

test('by scheme, an opening entry is the opening and a reversal cancels its original', async () => {
  const { items, laterStarts } = await audit.schemes({ query })
  expect(laterStarts).toBe(1)
  expect(items).toMatchObject([
    { schemeName: 'Share Capital', opening: '5000.00', closing: '5300.00' },
    { schemeName: 'Surety Loan', byCategory: { interest: '-120.00' }, closing: '-11000.00' },
    { schemeName: 'Thrift Deposit', opening: '10000.00', closing: '12403.00' },
  ])
  expect(items[2]?.byCategory).toEqual({
    ...{ payment: '2500.34', withdrawal: '-1000.00', interest: '802.66' },
    ...{ dividend: '450.00', fee: '-50.00', transfer: '-300.00' },
  })
})

const edges = ['2025-03-31', '2025-04-01', '2025-05-06', '2025-06-01', '2025-08-01', '2026-04-01']
const periods = edges.flatMap((to, at) =>
  [undefined, ...edges.slice(0, at + 1)].map((from) => ({ from, to }))
)

test('in any period every line adds up, and all four reports agree', async () => {
  for (const query of periods) {
    const { items: schemes } = await audit.schemes({ query })
    const { items: days } = await audit.dayBook({ query })
    const balances = await rowsOf(reports.balancesLink({ query: { date: query.to } }))
    for (const book of ['savings', 'loans'] as const) {
      const isIn = (type?: string) => (type === 'loan') === (book === 'loans')
      const { items: members } = await audit.members({ query: { ...query, book } })
      const total = sumFigures(schemes.filter(({ type }) => isIn(type)))
      const held = balances.filter((row) => isIn(row.Type)).map((row) => row.Balance || '0.00')
      const debits = sumDecimals(
        days.map((day) => day[book].debits),
        -1
      )
      const credits = days.map((day) => day[book].credits)
      expect([...schemes, ...members].every(addsUp)).toBe(true)
      expect(sumFigures(members)).toEqual(total)
      expect(sumDecimals(held)).toBe(total.closing)
      expect(sumDecimals([total.opening, debits, ...credits])).toBe(total.closing)
    }
  }
})

test('the list of members is paged in number order, and can be searched', async () => {
  const first = await audit.members({ query: { ...YEAR, limit: 1 } })
  const cursor = first.nextCursor ?? undefined
  const second = await audit.members({ query: { ...YEAR, limit: 1, cursor } })
  const numbers = [...first.items, ...second.items].map((line) => line.membershipNo)
  expect([numbers, second.nextCursor]).toEqual([['7', '0042'], null])
  expect((await audit.members({ query: { ...YEAR, q: 'saver' } })).items).toEqual(second.items)
  expect((await audit.members({ query: { ...YEAR, q: 'Sáver' } })).items).toEqual(second.items)
})

test('the files total savings and loans apart, and keep text as text', async () => {
  const byMember = await rowsOf(audit.membersLink(asCsv))
  expect(byMember.map((row) => [row.Book, row.Member, row.Interest, row.Closing])).toEqual([
    ['Savings', 'Other Holder', '0.00', '0.34'],
    ['Savings', "'=Sample Saver", '802.66', '17702.66'],
    ['Total savings', '', '802.66', '17703.00'],
    ['Loans', "'=Sample Saver", '-120.00', '-11000.00'],
    ['Total loans', '', '-120.00', '-11000.00'],
  ])
  expect((await rowsOf(audit.schemesLink(asCsv)))[1]).toMatchObject({
    ...{ Scheme: 'Thrift Deposit', 'Paid In': '2500.34', 'Paid Out': '-1000.00' },
    ...{ Dividend: '450.00', Fees: '-50.00', Transfers: '-300.00' },
  })
  for (const link of [audit.schemesLink, audit.membersLink]) {
    const text = await textOf(link({ query }))
    expect(text).toMatch(
      /Total savings 15,000.00 2,500.34 802.66 450.00 .{0,5}1,000.00 50.00 17,703.00/
    )
    expect(text).toContain('Total loans 0.00 12,000.00 120.00 1,120.00 11,000.00')
  }
  const dayBook = await textOf(audit.dayBookLink({ query }))
  expect(dayBook).toContain(
    '1 Aug 2025 Total for the day 4 transactions 1,000.00 0.34 120.00 1,120.00'
  )
  expect(dayBook).toContain('the period 13 transactions 2,050.00 4,753.00 12,120.00 1,120.00')
})

test('a period that has not begun, or runs backwards, is refused', async () => {
  const future = { query: { from: '2999-01-01' } }
  const calls = [audit.schemes, audit.members, audit.dayBook, audit.dayBookLink]
  const refusals = await Promise.all(calls.map((call) => refusalOf(call(future))))
  expect(refusals.map(({ status }) => status)).toEqual([422, 422, 422, 422])
  const backwards = audit.schemes({ query: { from: YEAR.to, to: YEAR.from } })
  expect((await refusalOf(backwards)).status).toBe(400)
})

test('a day book with a very busy day has each entry once, in order', async () => {
  const { admin, openAccount } = await server.addSociety()
  const [ten, nine] = [
    await openAccount(admin.member.id, { accountNo: 'A10' }),
    await openAccount(admin.member.id, { accountNo: 'A9' }),
  ]
  const changes = [3, 2100, 2].flatMap((count, day) =>
    [nine, ten].flatMap(({ id: accountId, accountNo }) =>
      Array.from({ length: count }, (_, at) => {
        const entry = { date: addDays(YEAR.from, day), amount: 100, description: null }
        const reference = `${accountNo} ${day} ${at}`
        return {
          action: 'post',
          accountId,
          entry: { ...entry, kind: 'credit', reference },
        } as const
      })
    )
  )
  const context = { ...server.platform, caller: await authenticate(server.platform, admin.token) }
  await context.db.write(admin.society.id, (tx) => applyChanges(tx, context, changes))
  const references = changes.map(({ entry }) => entry.reference)

  const rows = await rowsOf(admin.api.audit.dayBookLink(asCsv))
  expect(rows.map((row) => row.Reference)).toEqual(references)
  const page = { date: YEAR.from, limit: 4 }
  const first = await admin.api.audit.dayEntries({ query: page })
  const cursor = first.nextCursor ?? undefined
  const rest = await admin.api.audit.dayEntries({ query: { ...page, cursor } })
  const listed = [...first.items, ...rest.items].map((entry) => entry.reference)
  expect(listed).toEqual(references.slice(0, 6))
})

test('the signature is never on a page without figures', async () => {
  const line = { ...sumFigures([]), names: ['Sample'] }
  const issue = { society: society.admin.society, issuedAt: server.clock.now(), period: YEAR }
  const report = { ...issue, title: 'Figures', headings: ['Scheme'], laterStarts: 0 }
  for (let count = 10; count <= 22; count++) {
    for (const loans of [[], [line]]) {
      const lines = { savings: Array.from({ length: count }, () => line), loans }
      const pages = await pdfPages(renderFigures({ ...report, lines }))
      expect(pages.at(-1)).toMatch(/Sample 0\.00.*Total.*Authorised signatory/s)
    }
  }
})
