import { readFile } from 'node:fs/promises'
import { PASSWORD } from '../apps/server/test/society'
import type { App } from './support/app'
import { expect, test } from './support/fixtures'

const shownCode = (app: App) => app.text(/^[2-9A-Z]{8}$/).innerText()

const backOnPhone = async (app: App) => app.isWide() || app.button('Back').click()

test('a member is added, edited, let in, reset, disabled and deleted', async ({ app, society }) => {
  const register = (activationCode: string) =>
    society.visitor.auth.register({
      body: {
        societyCode: society.code,
        membershipNo: '0073',
        username: 'saver',
        password: PASSWORD,
        activationCode,
      },
    })
  await app.signIn(society.admin, '/admin')
  await app.row('Add, edit and let in').click()
  await app.button('Add member').click()
  await app.fill({ 'Membership number': 'admin', 'Full name': 'Sample Saver' })
  await app.button('Save member').click()
  await expect(app.text('Sample Secretary already has the number ADMIN')).toBeVisible()
  await app.fill({ 'Membership number': '0073' })
  await app.button('Save member').click()
  await register(await shownCode(app))
  await app.expectAccessible()
  await app.button('Done').click()

  await app.button('Edit member').click()
  await app.fill({ 'Full name': 'Sample Director' })
  await app.page.getByRole('radio', { name: 'Board member' }).click()
  await app.answer('Save')
  await expect(app.heading('Sample Director')).toBeVisible()
  await app.expectAccessible()

  await app.button('Reset sign-in').click()
  await app.answer('Reset sign-in')
  const first = await shownCode(app)
  await app.answer('Done')
  await app.button('New activation code').click()
  await app.answer('New activation code')
  const second = await shownCode(app)
  await app.answer('Done')
  await expect(register(first)).rejects.toMatchObject({ status: 422 })
  await register(second)

  await app.button('Disable').click()
  await app.answer('Disable')
  await expect(app.button('Enable')).toBeVisible()
  await backOnPhone(app)
  await app.page.getByRole('radio', { name: 'Disabled' }).click()
  await expect(app.row('Sample Secretary')).toBeHidden()
  await app.row(/Sample Director.*Board member.*Disabled/).click()
  await app.button('Enable').click()
  await expect(app.button('Reset sign-in')).toBeVisible()

  await app.button('Delete member').click()
  await app.answer('Delete')
  await expect(app.text('Sample Director deleted')).toBeVisible()
  await app.page.getByRole('radio', { name: 'All' }).click()
  await expect(app.row('Sample Secretary')).toBeVisible()
  await expect(app.row('Sample Director')).toBeHidden()
})

test('an account is opened, edited, closed in place of deleting, reopened and deleted', async ({
  app,
  society,
}) => {
  const { api } = society.admin
  await society.addPendingMember({ fullName: 'Sample Saver' })
  await app.signIn(society.admin, '/admin/accounts')
  await app.button('Add account').click()
  await app.button('Member: choose').click()
  await app.field('Search members').fill('saver')
  await expect(app.row('Sample Secretary')).toBeHidden()
  await app.row('Sample Saver').click()
  await app.fill({ 'Account number': 'SC-1', 'Scheme name': 'Shares', 'Opened on': '2026-01-01' })
  await app.expectAccessible()
  await app.button('Open account').click()

  await app.button('Edit account').click()
  await app.fill({ 'Scheme name': 'Share Capital' })
  await app.answer('Save')
  await expect(app.heading('Share Capital')).toBeVisible()
  await app.expectAccessible()

  const [account] = (await api.accounts.search({ query: {} })).items
  const row = await society.post(account!.id, '2026-02-01', '500')
  await app.button('Delete account').click()
  await app.answer('Delete')
  await app.answer('Close instead')
  await expect(app.button('Post a transaction')).toBeHidden()
  await app.button('Reopen account').click()
  await expect(app.button('Post a transaction')).toBeVisible()

  await api.ledger.remove({ params: { id: row.id }, query: { version: 1 } })
  await app.button('Delete account').click()
  await app.answer('Delete')
  await expect(app.text('No accounts yet')).toBeVisible()
})

test('Admin shows totals and what is waiting, and its settings take effect @phone', async ({
  app,
  society,
}) => {
  const pending = await society.addPendingMember({ fullName: 'Sample Saver' })
  await society.post((await society.openAccount(pending.id)).id, '2026-01-05', '125000.50')
  await app.signIn(society.admin, '/admin')
  await expect(app.text('₹1,25,000.50')).toBeVisible()
  await app.expectAccessible()

  await app.row('1 member yet to register').click()
  await expect(app.row('Sample Secretary')).toBeHidden()
  await app.row('Sample Saver').click()
  await app.button('Delete member').click()
  await app.answer('Delete')
  await app.answer('Disable instead')
  await expect(app.button('Enable')).toBeVisible()
  await app.button('Back').click()
  await app.button('Back').click()
  await expect(app.row('yet to register')).toBeHidden()

  await app.row('Mail is not set up').click()
  await expect(app.text('SMTP_URL')).toBeVisible()
  await app.expectAccessible()
  await app.button('Back').click()

  await app.row('Settings').click()
  await app.fill({ Currency: 'USD', 'Number and date format': 'en-US' })
  await app.button('Save settings').click()
  await expect(app.text("The currency can't change once money is posted")).toBeVisible()
  await app.expectAccessible()
  await app.fill({ Currency: 'INR' })
  await app.button('Save settings').click()
  await expect(app.text('Settings saved')).toBeVisible()
  await app.button('Back').click()
  await expect(app.text('₹125,000.50')).toBeVisible()

  await app.row('Settings').click()
  await app.goOffline()
  await expect(app.button('Needs internet')).toBeDisabled()
})

test('the auditor’s files download, and dates out of order do not @tablet', async ({
  app,
  society,
}) => {
  const { id } = await society.openAccount(society.admin.member.id)
  await society.post(id, '2026-03-31', '100')
  await society.post(id, '2026-04-01', '25')
  const download = async (name: string) => {
    const [file] = await Promise.all([app.page.waitForEvent('download'), app.button(name).click()])
    return (await readFile(await file.path(), 'utf8')).trim().split('\n').slice(1)
  }
  await app.signIn(society.admin, '/admin/reports')
  await app.fill({ 'As of': '2026-03-31', From: '2026-04-01', To: '2026-03-01' })
  await expect(app.text('The end date is before the start date')).toBeVisible()
  await expect(app.button('Download transactions')).toBeDisabled()
  await app.expectAccessible()
  await app.fill({ To: '2026-04-30' })
  expect(await download('Download balances')).toEqual([
    expect.stringContaining('2026-03-31,100.00'),
  ])
  expect(await download('Download transactions')).toEqual([
    expect.stringContaining(',25.00,125.00'),
  ])
})
