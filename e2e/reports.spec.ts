import { addDays, rangeOf, todayIn, yearPeriod } from '@coop/domain'
import { pdfPages } from '../apps/server/test/files'
import { memberWithYear, YEAR } from '../apps/server/test/year-society'
import { download } from './support/download'
import { expect, test, type App } from './support/fixtures'

const choose = (app: App, name: string) => app.page.getByRole('radio', { name }).click()
const textOf = async (app: App, button: string) => String((await download(app, button)).bytes)
const pagesOf = async (app: App, button: string) => pdfPages((await download(app, button)).bytes)

async function choosePeriod(app: App, { from, to }: typeof YEAR) {
  await choose(app, 'Other')
  await app.fill({ From: from, To: to })
  await app.answer('Show these dates')
}

const thisYear = rangeOf(yearPeriod(todayIn('Asia/Kolkata', Date.now()), 4))
const endOfLastYear = addDays(thisYear.from!, -1)

test('the auditor reads a year by scheme, by member and by day, and takes its files', async ({
  app,
  society,
}) => {
  await memberWithYear(society)
  await app.signIn(society.admin, '/admin')
  await app.row('Totals and files').click()
  await choosePeriod(app, YEAR)
  await expect(app.text('₹12,402.66')).toBeVisible()
  await expect(app.text('₹17,702.66')).toBeVisible()
  if (!app.isWide()) await app.row('Thrift Deposit').click()
  if (!app.isWide()) await expect(app.text('₹802.66')).toBeVisible()
  await app.expectAccessible()
  if (!app.isWide()) await app.answer('Close')
  expect((await pagesOf(app, 'PDF'))[0]).toContain('Figures by scheme')

  await app.tab('Members').click()
  await choose(app, 'Loans')
  await expect(app.text('₹11,000.00')).toBeVisible()
  await expect(app.text('Sample Saver')).toBeVisible()
  expect(await textOf(app, 'CSV')).toContain('Total loans,,,0.00,1120.00')

  await app.tab('Day book').click()
  await app.row('9 May 2025').click()
  await expect(app.text('Reversal: Cheque returned')).toBeVisible()
  await app.answer('Close')

  await app.tab('Files').click()
  expect(await textOf(app, 'Download Balances')).toContain('2026-03-31,12402.66')
  expect(await textOf(app, 'Download Transactions')).toContain(',802.66,')
  expect(await pagesOf(app, 'Download Every member’s statement')).toEqual([
    expect.stringContaining('Interest on savings ₹802.66'),
  ])
  await app.expectAccessible()
})

test('a year that is over offers the lock @phone', async ({ app, society }) => {
  await app.signIn(society.admin, '/admin/reports')
  await expect(app.text('No accounts in this period')).toBeVisible()
  await expect(app.button(/^Lock/)).toBeHidden()
  await choose(app, 'Last year')
  await app.button(/^Lock \d/).click()
  await app.answer('Lock the books')
  await expect(app.text('is locked, so these figures cannot change')).toBeVisible()
  expect((await society.admin.api.home.get()).society.lockedThrough).toBe(endOfLastYear)
})

test('a member gets last year’s papers in two taps, even with a double tap @phone', async ({
  app,
  society,
}) => {
  const asha = await society.addMember()
  const { id } = await society.openAccount(asha.member.id)
  await society.post(id, endOfLastYear, '802.66', { category: 'interest' })
  await society.post(id, thisYear.from!, '5')
  await app.signIn(asha, '/accounts')
  await app.row('Statement of the year').click()
  const release = await app.hold('**/year-statement/link?*')
  const started = app.page.waitForEvent('download')
  await app.button('Download Last year').dblclick()
  release()
  expect((await started).suggestedFilename()).toContain(`to ${endOfLastYear}.pdf`)
  await app.expectAccessible()
  await app.answer('Close')

  await app.row('Thrift Deposit').click()
  await app.button('Statement').click()
  await choose(app, 'Last year')
  expect((await pagesOf(app, 'Download PDF'))[0]).toContain('Closing balance ₹802.66')
  await choose(app, 'This year')
  expect((await pagesOf(app, 'Download PDF'))[0]).toContain('Closing balance ₹807.66')
})
