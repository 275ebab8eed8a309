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

test('a slip that is changed after a lost reply neither alters nor doubles the first @phone', async ({
  app,
  society,
}) => {
  const { account, balances } = await accountWith(society, '100')
  await app.signIn(society.admin, `/admin/accounts/${account.id}`)
  const changeUnanswered = async (amount: string, answer: string) => {
    await app.button('Post a transaction').click()
    await app.fill({ Amount: amount })
    await app.loseNextAnswer('**/api/admin/accounts/*/transactions*')
    await app.button('Post credit').click()
    await expect(app.text('this may already be saved')).toBeVisible()
    await app.fill({ Amount: '9' })
    await app.button('Post credit').click()
    await expect(app.text(`TD-42 now has a credit of ₹${amount}.00`)).toBeVisible()
    await app.answer(answer)
    await expect(app.field('Amount')).toBeHidden()
  }
  await changeUnanswered('1', 'Keep only the first')
  await changeUnanswered('2', 'Post this as well')

  await app.button('Post a transaction').click()
  await app.fill({ Amount: '9' })
  await app.button('Post credit').click()
  await expect(app.text('already has a credit of ₹9.00')).toBeVisible()
  await app.answer('Cancel')
  await expect(app.field('Amount')).toHaveValue('9')
  expect(await balances()).toEqual(['112.00', '103.00', '101.00', '100.00'])
})

test('a row is back-dated, edited past a colleague’s edit, and deleted, all on record @phone', async ({
  app,
  society,
}) => {
  const { account, row, balances } = await accountWith(society, '1000')
  await society.post(account.id, '2026-03-01', '-900')
  await app.signIn(society.admin, `/admin/accounts/${account.id}`)
  await app.button('Post a transaction').click()
  await app.fill({ Amount: '50', Date: '01022026', Description: 'Late slip' })
  await expect(app.text('The date is 1 Feb 2026, which is not today')).toBeVisible()
  await expect(figure(app, 'After this, on 1 Feb 2026')).toContainText('₹1,050.00')
  await expect(figure(app, 'New balance')).toContainText('₹150.00')
  await app.button('Post credit').click()

  await app.row('First').click()
  await app.button('Edit transaction').click()
  await app.fill({ Amount: '800', Description: 'Mine', Reason: 'Misread' })
  await expect(app.text(/would leave −\u2060₹50\.00 on 1 Mar 2026/)).toBeVisible()
  await app.fill({ Amount: '1200' })
  await expect(figure(app, 'New balance')).toContainText('₹350.00')
  const body = { version: 1, reference: 'R-7', description: 'Theirs' }
  await society.admin.api.ledger.edit({ params: { id: row.id }, body })
  await app.button('Save correction').click()
  await expect(app.text('Description is now “Theirs”')).toBeVisible()
  await app.button('Reload').click()
  await expect(app.field('Description')).toHaveValue('Mine')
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

test('a repayment shows what is owed, and one of more than that is refused @phone', async ({
  app,
  society,
}) => {
  const { account, balances } = await accountWith(society, '-1000', {
    schemeName: 'Loan',
    type: 'loan',
  })
  await app.signIn(society.admin, `/admin/accounts/${account.id}`)
  await app.button('Post a transaction').click()
  await app.fill({ Amount: '1000.01' })
  await expect(app.text('This would repay ₹0.01 more than is owed')).toBeVisible()
  await app.button('Post credit').click()
  await expect(app.text('₹0.01 more than TD-42 owes')).toBeVisible()
  await app.fill({ Amount: '400' })
  await expect(figure(app, 'Owed after this')).toContainText('₹600.00')
  await app.button('Post credit').click()
  await expect.poll(balances).toEqual(['-600.00', '-1000.00'])
})
