import { PASSWORD, type TestSociety } from '../apps/server/test/society'
import type { App } from './support/app'
import { expect, test } from './support/fixtures'

const shownCode = (app: App) => app.text(/^[2-9A-Z]{8}$/).innerText()

const backOnPhone = async (app: App) => app.isWide() || app.button('Back').click()

async function addAndManageMember(app: App, society: TestSociety) {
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
  await app.row('Add, edit and give access').click()
  await app.button('Add member').click()
  await app.fill({ 'Membership number': 'admin', 'Full name': 'Sample Saver' })
  await app.button('Save member').click()
  await expect(app.text('Sample Secretary already has the number ADMIN')).toBeVisible()
  await app.fill({ 'Membership number': '0037' })
  await app.loseNextAnswer('**/api/admin/members')
  await app.button('Save member').click()
  await expect(app.text("Couldn't reach the server")).toBeVisible()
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
  await app.loseNextAnswer('**/api/admin/members/*')
  await app.answer('Delete')
  await expect(app.text('Sample Director deleted')).toBeVisible()
  await app.page.getByRole('radio', { name: 'All' }).click()
  await expect(app.row('Sample Secretary')).toBeVisible()
  await expect(app.row('Sample Director')).toBeHidden()
}

async function openAndManageAccount(app: App, society: TestSociety) {
  const { api } = society.admin
  await society.addPendingMember({ fullName: 'Sample Saver' })
  await app.row('Open, close and correct').click()
  await app.button('Add account').click()
  await app.button('Add a scheme').click()
  await app.fill({ Name: 'Shares', 'Account numbers start with': 'SC-' })
  await app.answer('Add scheme')
  await app.button('Member: choose').click()
  await app.field('Search members').fill('saver')
  await expect(app.row('Sample Secretary')).toBeHidden()
  await app.row('Sample Saver').click()
  await expect(app.field('Account number')).toHaveValue(/^SC-M\d+$/)
  await app.fill({ 'Account number': 'SC-1', 'Opened on': '2026-01-01' })
  await app.expectAccessible()
  await app.loseNextAnswer('**/api/admin/accounts')
  await app.button('Open account').click()
  await expect(app.text("Couldn't reach the server")).toBeVisible()
  await app.button('Open account').click()

  await app.button('Edit account').click()
  await app.fill({ 'Account number': 'SC-2' })
  await app.answer('Save')
  await expect(app.text(/^SC-2/)).toBeVisible()
  await app.expectAccessible()

  const [account] = (await api.accounts.search({ query: {} })).items
  const row = await society.post(account!.id, '2026-02-01', '500')
  await app.button('Edit account').click()
  await app.button('Delete account').click()
  await app.answer('Delete')
  await app.answer('Close instead')
  await expect(app.button('Post a transaction')).toBeHidden()
  await app.button('Reopen account').click()
  await expect(app.button('Post a transaction')).toBeVisible()

  await api.ledger.remove({ params: { id: row.id }, query: { version: 1 } })
  await app.button('Edit account').click()
  await app.button('Delete account').click()
  await app.answer('Delete')
  await expect(app.text('Add one, or bring them all in')).toBeVisible()
}

test('a member and an account are each added, changed in every way and deleted', async ({
  app,
  society,
}) => {
  await app.signIn(society.admin, '/admin')
  await addAndManageMember(app, society)
  await app.button('Back').click()
  await openAndManageAccount(app, society)
})

test('Admin shows totals and what is waiting, and its settings take effect @phone', async ({
  app,
  society,
}) => {
  const pending = await society.addPendingMember({ fullName: 'Sample Saver' })
  const { id } = await society.openAccount(pending.id)
  await society.post(id, '2026-03-31', '125000')
  await society.post(id, '2026-04-01', '0.50')
  await app.signIn(society.admin, '/admin')
  await expect(app.text('₹1,25,000.50')).toBeVisible()
  await app.expectAccessible()

  await app.row('1 member yet to register').click()
  await expect(app.row('Sample Secretary')).toBeHidden()
  await app.row('Sample Saver').click()
  await app.row('Thrift Deposit').click()
  await expect(app.button('Edit account')).toBeVisible()
  await app.button('Back').click()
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
