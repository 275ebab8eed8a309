import { expect, test } from 'vitest'
import { download, pdfPages } from '../../../test/files'
import { refusalOf, useServer } from '../../../test/use-server'
import { memberWithYear, YEAR } from '../../../test/year-society'

const server = await useServer()
const society = await server.addSociety()
const { saver, thrift, loan, bounced, repayment } = await memberWithYear(society)
const { statements } = saver.api

const pagesOf = async (link: Promise<{ url: string }>) => pdfPages(await download(server.url, link))

function expectAll(page: string | undefined, texts: string[]) {
  for (const text of texts) expect(page).toContain(text)
}

test('E1: an opening entry is the one opening line, and an earlier period starts on its date', async () => {
  const { admin, openAccount, post } = await server.addSociety()
  const params = { id: (await openAccount(admin.member.id)).id }
  await post(params.id, '2025-04-01', '250000', { category: 'opening' })
  await post(params.id, '2025-04-05', '2500')
  const linkFor = (query: object) => admin.api.statements.link({ params, query })

  const [year = ''] = await pagesOf(linkFor(YEAR))
  expectAll(year, [
    'Opening balance ₹2,50,000.00 Money in ₹2,500.00 Money out ₹0.00 Closing balance ₹2,52,500.00',
    'Balance 1 Apr 2025 Opening balance ₹2,50,000.00 5 Apr 2025 Paid in ₹2,500.00 ₹2,52,500.00 Total',
  ])
  expect(year).not.toContain('starts on')
  expectAll((await pagesOf(linkFor({ from: '2025-01-01', to: '2025-12-31' })))[0], [
    '1 Apr 2025 – 31 Dec 2025',
    'This statement starts on 1 Apr 2025, not 1 Jan 2025.',
  ])
  const csv = String(await download(server.url, linkFor({ ...YEAR, format: 'csv' })))
  expect(csv).toContain(',250000.00,250000.00,opening\r\n2025-04-05,,,,2500.00,252500.00,payment')
})

test('a statement names each category, and a reversed entry and its receipt say so', async () => {
  expectAll((await pagesOf(statements.link({ params: thrift, query: YEAR })))[0], [
    '+ Paid in ₹2,500.00 + Interest ₹802.66 + Dividend ₹450.00 + Transfers −₹300.00',
    'Paid in (reversed) CHQ 7',
    'Reversal: Cheque returned',
    '9 May 2025 Fee ₹50.00',
  ])
  const [receipt] = await pagesOf(statements.receiptLink({ params: bounced }))
  expect(receipt).toContain('Reversed on 9 May 2025. This entry no longer counts. Cheque returned')
})

test("a loan's statement and receipt are in a borrower's words, with no minus sign", async () => {
  const [page = ''] = await pagesOf(statements.link({ params: loan, query: YEAR }))
  expectAll(page, [
    'Loan statement',
    '+ Borrowed ₹12,000.00 + Interest ₹120.00 − Repaid ₹1,120.00 Owed at end ₹11,000.00',
    'Interest charged ₹120.00 ₹12,120.00 1 Aug 2025 Repayment ₹1,120.00 ₹11,000.00',
  ])
  const [receipt = ''] = await pagesOf(statements.receiptLink({ params: repayment }))
  expect(receipt).toContain('Repayment ₹1,120.00 Owed before ₹12,120.00 Owed after ₹11,000.00')
  expect(page + receipt).not.toMatch(/−₹|Balance|Debit|Credit/)
})

test("the year's first page certifies the interest, and keeps loans out of savings", async () => {
  const [first, ...rest] = await pagesOf(statements.yearLink({ query: YEAR }))
  expectAll(first, [
    'Interest certificate',
    'Sample Saver, membership no. 0042, from 1 Apr 2025 to 31 Mar 2026',
    'Interest on savings ₹802.66 Dividend ₹450.00 Interest charged on loans ₹120.00',
    'Account SC-42 has no figures before 1 Jun 2025',
    'TD-42 10,000.00 2,500.00 802.66 450.00 −300.00 1,000.00 50.00 12,402.66',
    'Total savings 15,000.00 2,500.00 802.66 450.00 0.00 1,000.00 50.00 17,702.66',
    'Total loans 0.00 12,000.00 120.00 1,120.00 11,000.00',
    'Authorised signatory',
  ])
  expectAll(rest.join(' '), ['March salary', 'Closing balance ₹5,300.00', 'at the end ₹11,000.00'])
})

test("the year's statement needs a period that has begun, and takes the year from its end", async () => {
  const { fileName } = await statements.yearLink({ query: { to: '2026-02-10' } })
  expect(fileName).toBe('Year statement 0042 2025-04-01 to 2026-02-10.pdf')
  const future = statements.yearLink({ query: { from: '2999-04-01' } })
  expect((await refusalOf(future)).status).toBe(422)
  const [none] = await pagesOf(society.admin.api.statements.yearLink({ query: YEAR }))
  expect(none).toContain('The books show no money for this member in this period.')
})

test("the office's file has a page for each member with an account, in number order", async () => {
  const { admin, addPendingMember, openAccount } = await server.addSociety()
  const link = () => admin.api.statements.everyYearLink({ query: YEAR })
  expect(await pagesOf(link())).toEqual([expect.stringContaining('No member had an account')])

  // More than one batch of members.
  const numbers = Array.from({ length: 103 }, (_, at) => String(at + 1))
  await Promise.all(
    numbers.map(async (membershipNo) => openAccount((await addPendingMember({ membershipNo })).id))
  )
  await (await fetch(server.url + (await link()).url)).body?.cancel()
  const pages = await pagesOf(link())
  expect(pages.map((page) => /Membership no\. (\d+)/.exec(page)?.[1])).toEqual(numbers)
  expect(pages.every((page) => page.endsWith('books. Page 1 of 1'))).toBe(true)
  expect(await admin.api.statements.everyYearProgress()).toEqual({ progress: null })
})
