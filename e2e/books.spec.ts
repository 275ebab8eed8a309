import { readFile } from 'node:fs/promises'
import { expect, test, type App } from './support/fixtures'

async function select(app: App, field: RegExp, option: string | RegExp) {
  await app.button(field).click()
  await app.page.getByRole('dialog').last().getByRole('button', { name: option }).click()
}

test('a compulsory scheme gives a new member an account, which can have its own terms @tablet', async ({
  app,
  society,
}) => {
  const { api } = society.admin
  const earlier = await society.addPendingMember({ membershipNo: '0041' })
  await society.openAccount(earlier.id, { accountNo: 'A-1', schemeName: 'Festival' })
  await app.signIn(society.admin, '/admin/schemes')
  await app.button('Add scheme').click()
  await app.fill({
    Name: 'Thrift',
    'Account numbers start with': 'TD-',
    'Monthly amount': '1,500',
    Rate: '7.25',
  })
  await app.page.getByRole('switch', { name: 'Every member has it' }).click()
  await select(app, /^Interest is worked out on/, 'lowest balance')
  await app.fill({ 'Money counts if it is in by day': '10' })
  await app.expectAccessible()
  await app.field('Rate').press('Enter')
  await expect(app.text('7.25% a year')).toBeVisible()
  expect((await api.schemes.list()).items[1]).toMatchObject({
    monthlyAmount: '1500.00',
    method: 'monthly_lowest',
    day: 10,
  })

  await app.page.goto('/admin/members/new')
  await expect(app.field('Membership number')).toHaveValue('0042')
  await expect(app.text('Thrift TD-0042')).toBeVisible()
  await app.fill({ 'Full name': 'New Saver', 'Employee number': 'E-9' })
  await app.button('Save member').click()
  await app.button('Done').click()
  await expect(app.row(/Thrift.*TD-0042/)).toBeVisible()

  await app.page.goto('/admin')
  await app.row(/^Thrift/).click()
  await expect(app.button('Scheme: Thrift')).toBeVisible()
  await expect(app.row('A-1')).toBeHidden()
  const editTerms = async (values: Record<string, string>, unfold: boolean) => {
    await app.button('Edit account').click()
    if (unfold) await app.button('Set this account’s own terms').click()
    await app.fill(values)
    await app.answer('Save')
    await expect(app.field('Rate')).toBeHidden()
    return (await api.accounts.search({ query: { q: 'TD-0042' } })).items[0]
  }
  expect(await editTerms({ 'Monthly amount': '2000', Rate: '8', Term: '12' }, true)).toMatchObject({
    monthlyAmount: '2000.00',
    ratePercent: '8',
    termMonths: 12,
  })
  expect(await editTerms({ 'Monthly amount': '', Rate: '', Term: '' }, false)).toMatchObject({
    monthlyAmount: '1500.00',
    ownRatePercent: null,
    termMonths: null,
  })
})

test('a transfer, a fee, the lock and a reversal are one action each, and all on record @phone', async ({
  app,
  society,
}) => {
  const { api } = society.admin
  const holder = await society.addPendingMember({ fullName: 'Zoë Saver' })
  const thrift = await society.openAccount(holder.id, { accountNo: 'TD-1' })
  const shares = await society.openAccount(holder.id, { accountNo: 'SC-1', schemeName: 'Shares' })
  await society.post(thrift.id, '2026-03-01', '1000')
  await society.post(thrift.id, '2026-03-20', '300', { description: 'Cheque' })
  const balances = () =>
    Promise.all(
      [thrift, shares].map(async (params) => (await api.accounts.get({ params })).balance)
    )

  await app.signIn(society.admin, `/admin/accounts/${thrift.id}`)
  await app.button('Transfer to another account').click()
  await select(app, /^To:/, 'SC-1')
  await app.fill({ Amount: '600' })
  await app.expectAccessible()
  await app.loseNextAnswer('**/api/admin/transfers')
  await app.answer('Transfer')
  await expect(app.text('this may already be saved')).toBeVisible()
  await app.answer('Transfer')
  await expect(app.text('Transfer posted')).toBeVisible()
  expect(await balances()).toEqual(['700.00', '600.00'])

  await app.row('Transfer to SC-1').click()
  await app.button('Edit transaction').click()
  await app.fill({ Amount: '500', Reason: 'Misheard' })
  await app.answer('Save correction')
  await expect.poll(balances).toEqual(['800.00', '500.00'])
  await app.button('Back').last().click()

  await app.button('Post a transaction').click()
  await app.page.getByRole('dialog').getByRole('radio', { name: 'Debit' }).click()
  await select(app, /^Category: Paid out/, 'Fee')
  await app.fill({ Amount: '25' })
  await app.answer('Post debit')
  await expect
    .poll(async () => (await api.history.summary({ params: thrift })).byCategory.fee)
    .toBe('-25.00')

  await app.page.goto('/admin')
  await app.row('Lock the books').click()
  await app.fill({ 'Locked through': '31032026' })
  // Turning the device keeps the form.
  const size = app.page.viewportSize()!
  await app.page.setViewportSize({ width: app.isWide() ? 600 : 844, height: 600 })
  await app.answer('Lock the books')
  await app.page.setViewportSize(size)
  await expect(app.row('Books locked through 31 Mar 2026')).toBeVisible()

  await app.page.goto(`/admin/accounts/${thrift.id}`)
  await app.row('Cheque').click()
  await expect(app.text('The books are locked through 31 Mar 2026')).toBeVisible()
  await expect(app.button('Edit transaction')).toBeHidden()
  await app.button('Reverse transaction').click()
  await app.fill({ Reason: 'Returned by the bank' })
  await app.answer('Reverse')
  await expect.poll(balances).toEqual(['475.00', '500.00'])
  await expect(app.button('Reverse transaction')).toBeHidden()

  await app.page.goto('/admin/settings')
  await app.row('Books locked through').click()
  await app.page.getByRole('radio', { name: 'No lock' }).click()
  await app.answer('Take the lock off')
  await expect(app.text('Say why the lock is being moved back')).toBeVisible()
  await app.fill({ Reason: 'Audit reopened' })
  await app.answer('Take the lock off')
  await expect(app.row('Keep a checked period')).toBeVisible()

  await app.page.goto('/admin/corrections')
  await expect(app.row('Audit reopened')).toBeVisible()
  await app.field('Search corrections').fill('zoe')
  await expect(app.row('Audit reopened')).toBeHidden()
  await expect(app.row('Zoë Saver · SC-1')).toBeVisible()
  await app.expectAccessible()
  const [file] = await Promise.all([
    app.page.waitForEvent('download'),
    app.button('Download these corrections').click(),
  ])
  expect((await readFile(await file.path(), 'utf8')).match(/Misheard|Audit/g)).toHaveLength(2)
})
