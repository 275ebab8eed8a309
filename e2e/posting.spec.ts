import type { TestSociety } from '../apps/server/test/society'
import type { App } from './support/app'
import { expect, test } from './support/fixtures'

async function accountWith(society: TestSociety, balance: string, more = {}) {
  const holder = await society.addMember({ fullName: 'Sample Saver' })
  const account = await society.openAccount(holder.member.id, { accountNo: 'TD-42', ...more })
  const row = await society.post(account.id, '2026-01-10', balance, { description: 'First' })
  const balances = async () => {
    const page = await holder.api.history.transactions({ params: { id: account.id }, query: {} })
    return page.items.map((item) => item.balanceAfter)
  }
  return { holder, account, row, balances }
}

/** The figure beside a label of the posting form. */
const figure = (app: App, label: string) => app.text(label).locator('..')

const choose = (app: App, name: string) => app.page.getByRole('radio', { name }).last().click()

test('check 4, Transaction posting: a debit of 250.00 on 1,000.00 leaves 750.00', async ({
  app,
  society,
}) => {
  const { holder, account, balances } = await accountWith(society, '1000')
  await app.signIn(society.admin, `/admin/accounts/${account.id}`)
  await app.button('Post a transaction').click()
  await choose(app, 'Debit')
  await app.fill({ Amount: '250', Description: 'Withdrawal' })
  await expect(app.page.getByRole('dialog')).toContainText('Sample Saver')
  await expect(figure(app, 'New balance')).toContainText('₹750.00')
  await app.expectAccessible()
  await app.button('Post debit').click()
  await expect(app.row(/Withdrawal.*₹750\.00/)).toBeVisible()

  await app.signIn(holder, '/accounts')
  await expect(app.row('Thrift Deposit')).toContainText('₹750.00')
  await app.row('Thrift Deposit').click()
  await expect(app.row(/Withdrawal.*₹750\.00/)).toBeVisible()
  expect(await balances()).toEqual(['750.00', '1000.00'])
})

test('check 5, Overdraw: a debit of 150.00 on a deposit of 100.00 is refused', async ({
  app,
  society,
}) => {
  const { account, balances } = await accountWith(society, '100')
  await app.signIn(society.admin, `/admin/accounts/${account.id}`)
  await app.button('Post a transaction').click()
  await choose(app, 'Debit')
  await app.fill({ Amount: '150' })
  await expect(app.text('A deposit can’t go below zero')).toBeVisible()
  await app.button('Post debit').click()
  await expect(app.text(/This would take TD-42 below zero on .*₹50\.00/)).toBeVisible()
  await expect(app.field('Amount')).toHaveValue('150')
  expect(await balances()).toEqual(['100.00'])
})

test('slips are posted by keyboard alone, and a lost reply posts once @tablet', async ({
  app,
  society,
}) => {
  const { page } = app
  const { holder, balances } = await accountWith(society, '100')
  await society.openAccount(holder.member.id, { accountNo: 'TD-421' })
  await society.openAccount(holder.member.id, { accountNo: 'X-1', type: 'extra' })
  await app.signIn(society.admin, '/admin/post')
  const slip = async (account: string, amount: string, newBalance: string) => {
    await expect(app.field('Account')).toBeFocused()
    await expect(app.field('Account')).toHaveValue('')
    await page.keyboard.type(`${account}\n${amount}`)
    await expect(figure(app, 'New balance')).toContainText(newBalance)
    await page.keyboard.press('Enter')
  }

  await slip('td-42', '1,000.5', '₹1,100.50')
  await expect(app.row(/Sample Saver.*₹1,100\.50/)).toBeVisible()

  await page.route('**/transactions', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  })
  await slip('TD-42', '500', '₹1,600.50')
  await expect(app.text('this may already be saved')).toBeVisible()
  await page.keyboard.press('Enter')
  await expect(app.text('Just posted: 2')).toBeVisible()
  expect(await balances()).toEqual(['1600.50', '1100.50', '100.00'])
  await slip('TD-42', '500', '₹2,100.50')
  await expect(app.text('Just posted: 3')).toBeVisible()

  // A number that is not exact picks nothing by itself.
  await page.keyboard.type('td-4\n')
  await expect(app.row('TD-421')).toBeVisible()
  await expect(app.field('Account')).toBeFocused()
  await app.expectAccessible()
  // Nor does an amount typed after it, though the two spell TD-421.
  await page.keyboard.type('21\n')
  await expect(app.field('Account')).toBeFocused()
  await expect(app.field('Account')).toHaveValue('td-421')
  await app.field('Account').fill('td-4')
  await expect(app.row(/TD-42 /)).toBeVisible()
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key)
  await expect(app.field('Account')).toHaveValue('TD-421')

  await choose(app, 'Debit')
  await app.field('Account').fill('')
  await slip('x-1', '20', '₹20.00')
  await expect(page.getByRole('dialog')).toContainText('takes X-1 below zero')
  await app.answer('Cancel')
  await app.button('Back').click()
  await app.answer('Keep editing')
  await app.button('Post debit').click()
  await app.answer('Go below zero')
  await expect(app.text('Just posted: 4')).toBeVisible()

  // A slip that is changed after a lost reply neither alters nor doubles the one that arrived.
  await choose(app, 'Credit')
  const changeUnanswered = async (amount: string, newBalance: string) => {
    await app.field('Account').focus()
    await app.loseNextAnswer('**/transactions')
    await slip('TD-42', amount, newBalance)
    await expect(app.text('this may already be saved')).toBeVisible()
    await app.fill({ Amount: '9' })
    await page.keyboard.press('Enter')
    await expect(page.getByRole('dialog')).toContainText(`TD-42 now has a credit of ₹${amount}.00`)
  }
  await changeUnanswered('1', '₹2,101.50')
  await app.answer('Keep only the first')
  await expect(app.text('Just posted: 5')).toBeVisible()
  await changeUnanswered('2', '₹2,103.50')
  await app.answer('Post this as well')
  await expect(app.text('Just posted: 7')).toBeVisible()
  expect((await balances()).slice(0, 4)).toEqual(['2112.50', '2103.50', '2101.50', '2100.50'])
})

test('a row is back-dated, edited past a colleague’s edit, and deleted, all on record @phone', async ({
  app,
  society,
}) => {
  const { account, row, balances } = await accountWith(society, '1000')
  await society.post(account.id, '2026-03-01', '-900')
  await app.signIn(society.admin, `/admin/accounts/${account.id}`)
  await app.button('Post a transaction').click()
  await app.fill({ Amount: '50', Date: '2026-02-01', Description: 'Late slip' })
  await expect(figure(app, 'After this, on 1 Feb 2026')).toContainText('₹1,050.00')
  await expect(figure(app, 'New balance')).toContainText('₹150.00')
  await app.button('Post credit').click()

  await app.row('First').click()
  await app.button('Edit transaction').click()
  await app.fill({ Amount: '800', Reason: 'Misread' })
  await expect(app.text(/would leave −\u2060₹50\.00 on 1 Mar 2026/)).toBeVisible()
  await app.fill({ Amount: '1200' })
  await expect(figure(app, 'New balance')).toContainText('₹350.00')
  const body = { version: 1, reference: 'R-7' }
  await society.admin.api.ledger.edit({ params: { id: row.id }, body })
  await app.button('Save correction').click()
  await app.button('Reload').click()
  await expect(app.field('Reference')).toHaveValue('R-7')
  await app.loseNextAnswer('**/api/admin/transactions/*')
  await app.button('Save correction').click()
  await expect(app.text('Transaction saved')).toBeVisible()
  await expect(app.text('Reason: Misread')).toBeVisible()
  expect(await balances()).toEqual(['350.00', '1250.00', '1200.00'])

  await app.button('Back').last().click()
  await app.row('Late slip').click()
  await app.button('Delete transaction').click()
  await app.fill({ Reason: 'Posted twice' })
  await expect(figure(app, 'New balance')).toContainText('₹300.00')
  await app.loseNextAnswer('**/api/admin/transactions/*')
  await app.answer('Delete')
  await expect(app.text('Transaction deleted')).toBeVisible()
  await expect(app.row(/Debit.*₹300\.00/)).toBeVisible()
  await expect(app.row('Late slip')).toBeHidden()

  await app.page.goto('/admin/corrections')
  await app.row('Reason: Posted twice').click()
  await expect(app.row('Account TD-42')).toBeVisible()
  await app.expectAccessible()
})
