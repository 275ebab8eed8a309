import { addDays, addMonths, lastDayOf, monthOf, rangeOf, todayIn, yearPeriod } from '@coop/domain'
import { expect, test } from './support/fixtures'

const today = todayIn('Asia/Kolkata', Date.now())
const lastYear = addMonths(monthOf(rangeOf(yearPeriod(today, 4)).from!), -12)

test('the office pays a year’s interest, and the member reads how it was worked out @phone', async ({
  app,
  otherApp,
  society,
}) => {
  const { api } = society.admin
  const saver = await society.addMember()
  const { id: schemeId } = await api.schemes.create({
    body: { name: 'Thrift', type: 'deposit', method: 'monthly_lowest' },
  })
  const account = await society.openAccount(saver.member.id, { schemeId })
  await society.post(account.id, '2020-01-01', '12000')

  await app.signIn(society.admin, '/admin')
  await app.row('Pay interest and dividends').click()
  await app.button('Start a run').click()
  await app.button('Preview').click()
  await expect(app.text('Enter the rate, such as 7.25')).toBeVisible()
  await app.fill({ Rate: '101' })
  await expect(app.text('Enter a rate from 0 to 100')).toBeVisible()
  await app.fill({ Rate: '10' })
  await expect(app.text(/At 10%, ₹10,000.00 held from day 1 .* earns ₹83.33/)).toBeVisible()
  await app.button('Preview').click()
  await expect(app.text('₹1,200.00')).toBeVisible()
  await app.expectAccessible()
  await app.loseNextAnswer('**/api/admin/interest-runs')
  await app.button('Post 1 entry').click()
  await expect(app.text("Couldn't reach the server")).toBeVisible()
  await app.button('Post 1 entry').click()
  await expect(app.text('Posted by Sample Secretary')).toBeVisible()

  await society.post(account.id, addDays(lastDayOf(addMonths(lastYear, 5)), 1), '1200')
  await app.button('Recalculate').click()
  await app.answer('Post 1 difference, ₹60.00 in all')
  await expect(app.text('₹1,260.00')).toBeVisible()

  await otherApp.signIn(saver, `/accounts/${account.id}`)
  await otherApp.row('Interest recalculated').click()
  await otherApp.button('How was this worked out?').click()
  for (const words of ['For April: ₹12,000.00 × 10% ÷ 12', '₹13,200.00', 'Added by this entry']) {
    await expect(otherApp.text(words)).toBeVisible()
  }
  await otherApp.expectAccessible()

  await app.button('Undo run').click()
  await app.answer('Undo run')
  await expect(app.text('Undone by Sample Secretary')).toBeVisible()
  expect((await api.accounts.get({ params: account })).balance).toBe('13200.00')
})

test('matured deposits are paid out and renewed from one list @tablet', async ({
  app,
  society,
}) => {
  const { admin, openAccount, post } = society
  for (const accountNo of ['FD-1', 'FD-2']) {
    const terms = {
      accountNo,
      schemeName: 'Fixed',
      openedOn: '2024-01-31',
      termMonths: 12,
      ratePercent: '8.5',
    }
    await post((await openAccount(admin.member.id, terms)).id, '2024-01-31', '100000')
  }
  await app.signIn(admin, '/admin')
  await app.row(/deposits? maturing soon/).click()
  await app.button('Pay out FD-1').click()
  await expect(app.field('Interest to credit')).toHaveValue('8774.80')
  await app.answer('Pay out and close')
  await expect(app.button('Pay out FD-1')).toBeHidden()

  await app.button('Renew FD-2').click()
  await expect(app.field('Interest to credit')).toHaveValue('8774.80')
  await app.fill({ 'New account number': 'FD-3', 'New term': '120', 'New rate': '8' })
  await app.expectAccessible()
  await app.answer('Renew')
  await expect(app.text('Nothing matures soon')).toBeVisible()
  const { items } = await admin.api.accounts.search()
  expect(items.map((each) => `${each.status} ${each.balance}`)).toEqual([
    'closed 0.00',
    'closed 0.00',
    'active 108774.80',
  ])
})
