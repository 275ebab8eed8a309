import { addMonths, formatMonth, monthOf, todayIn } from '@coop/domain'
import { sheetsOf, sheetText } from '../apps/server/test/sheets'
import { expect, test, type App } from './support/fixtures'

const monthsAgo = (count: number) => addMonths(monthOf(todayIn('Asia/Kolkata', Date.now())), -count)

async function chooseSheet(app: App, lines: string[]) {
  const chooser = app.page.waitForEvent('filechooser')
  await app.button('Choose file').click()
  const buffer = Buffer.from(sheetText(lines))
  await (await chooser).setFiles({ name: 'sheet.csv', mimeType: 'text/csv', buffer })
  await app.button('Continue').click()
}

test('check 7, Recovery CSV: an unknown number is listed and no sheet is saved', async ({
  app,
  society,
}) => {
  const { id } = await society.addPendingMember({ membershipNo: '0042' })
  await society.openAccount(id, { accountNo: 'TD-0042' })
  await app.signIn(society.admin, '/admin/recovery')
  await app.button('New sheet').click()
  await chooseSheet(app, ['0042,TD-0042,2500,2500', '9999,TD-9999,2500,2500'])

  await expect(app.text('Line 3 · membershipNo')).toBeVisible()
  await expect(app.text('No member has the number 9999.')).toBeVisible()
  await expect(app.button('Save sheet')).toHaveCount(0)
  expect((await society.admin.api.recovery.list()).items).toEqual([])
  await app.expectAccessible()
})

test('a secretary uploads, posts, corrects, redates and deletes a month @tablet', async ({
  app,
  society,
}) => {
  const { api } = society.admin
  const member = await society.addPendingMember({ membershipNo: '0042' })
  const { id } = await society.openAccount(member.id, { accountNo: 'TD-0042' })
  const balance = async () => (await api.accounts.get({ params: { id } })).balance
  await app.signIn(society.admin, '/admin/recovery/new')
  await chooseSheet(app, ['0042,TD-0042,2500,1500', '0042,LOAN-7,900,900'])
  await expect(app.text('LOAN-7 · Sample Member')).toBeVisible()
  await app.button('Save sheet').click()
  await expect(app.heading(formatMonth(monthsAgo(1)))).toBeVisible()

  await app.button('Post to accounts').click()
  await expect(app.text('+₹1,500.00')).toBeVisible()
  expect(await balance()).toBe('0.00')
  await app.expectAccessible()
  await app.loseNextAnswer('**/post?*')
  await app.answer('Post')
  await expect(app.text('This sheet has been posted')).toBeVisible()
  await app.answer('Done')
  await expect(app.text('1 credit · ₹1,500.00')).toBeVisible()

  const download = app.page.waitForEvent('download')
  await app.button(/^Template for /).click()
  expect((await download).suggestedFilename()).toBe(`Recovery sheet ${monthsAgo(0)}.csv`)

  await app.button('Replace').click()
  await chooseSheet(app, ['0042,TD-0042,2500,2500', '0042,LOAN-7,900,900'])
  await expect(app.text('Was ₹1,500.00 of ₹2,500.00, now ₹2,500.00 of ₹2,500.00')).toBeVisible()
  await app.button('Replace sheet').click()
  await app.answer('Replace')
  await expect(app.text('1 credit · ₹2,500.00')).toBeVisible()
  expect(await balance()).toBe('2500.00')

  await app.button(/^Change the posting date/).click()
  await app.fill({ 'Posting date': '2025-01-05' })
  await expect(app.text(/is before the salary month/)).toBeVisible()
  await app.page.getByRole('switch', { name: 'Yes, go ahead' }).click()
  await app.answer('Change date')
  await expect(app.text('Posted 5 Jan 2025')).toBeVisible()

  const debit = await society.post(id, '2025-02-01', '-100')
  await app.button('Delete sheet').click()
  await expect(app.text(/below zero on 1 Feb 2025.*Correct the later debit/)).toBeVisible()
  await expect(app.button('Delete sheet').last()).toBeDisabled()
  await app.answer('Close')
  await api.ledger.remove({ params: { id: debit.id }, query: { version: 1 } })
  await app.button('Delete sheet').click()
  await app.answer('Delete sheet')
  await expect(app.text('No recovery sheets yet')).toBeVisible()
  expect(await balance()).toBe('0.00')
})

test('a member sees Payments offline and their own rows by month, and the board sees all', async ({
  app,
  society,
}) => {
  const member = await society.addMember({ membershipNo: '1', fullName: 'First Saver' })
  const director = await society.addMember({ membershipNo: '2', role: 'board' })
  await society.openAccount(member.member.id, { accountNo: 'TD-1' })
  const { upload, uploadAndPost } = sheetsOf(society)
  await uploadAndPost(monthsAgo(3), ['1,TD-1,2500,1500'], `${monthsAgo(2)}-05`)
  await upload(monthsAgo(2), ['1,TD-1,2500,3000', '2,LOAN-2,700,100'])
  const { id } = await upload(monthsAgo(1), ['1,TD-1,2500,1500', '2,LOAN-2,700,700'])
  const row = (name: RegExp) => app.page.getByRole('group', { name })

  const prefetched = app.page.waitForResponse(/\/payments/)
  await app.signIn(member, '/')
  await (await prefetched).finished()
  await app.goOffline()
  await app.tab('Accounts').click()
  await app.row('Thrift Deposit').click()
  await app.tab('Payments').click()
  await expect(app.text(/Last updated/)).toBeVisible()
  await expect(app.text('Waiting for the salary list')).toBeVisible()
  await app.expectAccessible()
  await app.row(/Part paid · ₹1,000.00 short/).click()
  await expect(app.text(`Sheet ${monthsAgo(3)}`)).toBeVisible()

  await app.goOnline()
  await app.tab('More').click()
  await app.row('Recovery sheets').click()
  await app.row(formatMonth(monthsAgo(1))).click()
  await expect(row(/TD-1 · Not yet credited.*₹1,000.00 outstanding/)).toBeVisible()
  await app.button('Previous month').click()
  await expect(row(/₹3,000.00 of ₹2,500.00, ₹500.00 advance/)).toBeVisible()
  await expect(row(/LOAN-2/)).toHaveCount(0)

  await app.signIn(director, `/recovery/${id}`)
  await expect(row(/LOAN-2/)).toBeVisible()
  await app.expectAccessible()
  await app.page.getByRole('radio', { name: 'Outstanding' }).click()
  await expect(row(/LOAN-2/)).toHaveCount(0)
  await app.button('Previous month').click()
  await expect(row(/LOAN-2.*₹600.00 outstanding/)).toBeVisible()
  await expect(row(/First Saver/)).toHaveCount(0)
  await app.fill({ 'Search by name or number': 'first' })
  await expect(app.text('No deductions match')).toBeVisible()
  if (!app.isWide()) await app.button('Back').click()
  await expect(app.row(/Was ₹600.00 short\s₹500.00 advance/)).toBeVisible()
})
