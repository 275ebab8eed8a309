import { expect, test } from './support/fixtures'
import {
  chartOf,
  chooseDates,
  daily,
  figure,
  figuresOf,
  rowsOf,
  saverWith,
  search,
} from './support/history'

test('L3: after corrections the list, Home and the chart agree', async ({ app, society }) => {
  const { saver, id, posted } = await saverWith(society, [
    ['2025-03-01', '500'],
    ['2025-03-02', '70', 'Twice over'],
    ['2025-03-03', '70'],
    ['2025-03-04', '-110', 'Withdrawal'],
  ])
  await app.signIn(saver, `/accounts/${id}`)
  await expect(rowsOf(app)).toHaveCount(4)

  const { ledger } = society.admin.api
  const [, second, third, last] = posted.map((row) => ({ id: row.id }))
  for (const params of [second!, third!]) await ledger.remove({ params, query: { version: 1 } })
  await ledger.edit({ params: last!, body: { version: 1, amount: '100', reason: 'Misread' } })
  await app.tab('Home').click()
  await app.button('Refresh').click()
  await expect(figure(app, 'Deposits')).toContainText('₹400.00')

  await app.tab('Accounts').click()
  await expect(rowsOf(app)).toHaveCount(2)
  await expect(chartOf(app)).toHaveAccessibleName(/to ₹400.00 on/)
  await app.row(/balance ₹400.00.*corrected/).click()
  await expect(figure(app, 'Balance before')).toContainText('₹500.00')
  await expect(figure(app, 'Posted by')).toContainText('Sample Secretary')
  await expect(app.text('Amount changed from ₹110.00 to ₹100.00')).toBeVisible()
  await app.expectAccessible()

  await app.button('Back').click()
  await app.tab('Details').click()
  await app.button('Corrections').click()
  await expect(app.text('Deleted: Twice over')).toBeVisible()
  await app.expectAccessible()
})

test('whichever screen first sees a change, the others follow @phone', async ({ app, society }) => {
  const { saver, id, posted } = await saverWith(society, [
    ['2025-03-01', '500', 'Misread'],
    ['2025-03-02', '70', 'Twice over'],
  ])
  const { ledger, accounts } = society.admin.api
  const [first, second] = posted.map((row) => ({ id: row.id }))
  const balance = app.text(/^Opened /).locator('../..')
  const saved = app.page.waitForResponse('**/payments?*')
  await app.signIn(saver, `/accounts/${id}`)
  await (await saved).finished()

  await ledger.edit({ params: first!, body: { version: 1, amount: '600' } })
  await app.row('Misread').press('Enter')
  await expect(figure(app, 'Balance after')).toContainText('₹600.00')
  await app.button('Back').press('Enter')
  await expect(balance).toContainText('₹670.00')
  await expect(app.row('Misread')).toBeFocused()

  await ledger.remove({ params: second!, query: { version: 1 } })
  await app.row('Twice over').click()
  await expect(app.text('Not found')).toBeVisible()
  await app.button('Back').click()
  await expect(balance).toContainText('₹600.00')

  await society.post(id, '2025-01-01', '1')
  await figuresOf(app).click()
  await app.button('Corrections').click()
  await expect(app.text('Deleted: Twice over')).toBeVisible()
  await app.button('Back').click()
  await expect(balance).toContainText('₹601.00')

  await app.page.route('**/payments?*', (route) => route.fulfill({ status: 500 }))
  await accounts.update({ params: { id }, body: { status: 'closed' } })
  await app.button('Statement').click()
  await app.answer('Close')
  await expect(app.text(/ · Closed$/)).toBeVisible()
  await app.tab('Payments').press('Enter')
  await expect(app.tab('Payments')).toBeFocused()
  await expect(app.text(/^This list is from .* The balance is newer/)).toBeVisible()
  // The app may ask again by itself, and an answer to that would take the button away.
  const release = await app.hold('**/payments?*')
  await app.row('Try again').click()
  release()
  await expect(app.row('March 2025')).toContainText('₹600.00')
  await app.button('Back').click()
  await expect(app.heading('Closed accounts')).toBeVisible()
})

test('an account never opened is there offline, and says what is missing @phone', async ({
  app,
  society,
}) => {
  const { saver } = await saverWith(society, daily(130))
  const saved = app.page.waitForResponse('**/payments?*')
  await app.signIn(saver)
  await (await saved).finished()
  await app.goOffline()
  await app.tab('Accounts').click()
  await app.row('Thrift Deposit').click()
  await expect(app.text(/^Offline · Last updated/)).toBeVisible()
  await expect(figuresOf(app)).toContainText('+₹1,300.00')
  await expect(app.text(/Only history from 1 Feb 2025 on is saved/)).toBeVisible()

  await chooseDates(app, '2025-03-01', '2025-03-02')
  await figuresOf(app).click()
  await expect(figure(app, 'Opening')).toContainText('₹590.00')
  await expect(rowsOf(app)).toHaveCount(2)
  await expect(app.text(/Only history from/)).toBeHidden()

  await chooseDates(app, '2025-01-30', '2025-02-02')
  await expect(app.text(/The chart and figures start there/)).toBeVisible()
  await expect(figuresOf(app)).toContainText('+₹20.00')
  await app.expectAccessible()
  await app.row('Day 33').click()
  await expect(figure(app, 'Balance before')).toContainText('₹320.00')
  await app.button('Back').click()

  await app.tab('Payments').click()
  await expect(app.text('₹310.00')).toBeVisible()
  await app.tab('History').click()

  await app.goOnline()
  await expect(figuresOf(app)).toContainText('+₹40.00')
  await expect(rowsOf(app)).toHaveCount(4)
  await expect(app.text(/Only history from/)).toBeHidden()

  // A search that fails is tried twice, and then waits to be asked.
  let tries = 0
  await app.page.route('**/transactions?*', (route) => {
    tries++
    return route.fulfill({ status: 500 })
  })
  await search(app, 'nowhere')
  await expect(app.text(/^Couldn't load — try again$/)).toBeVisible()
  await app.page.waitForTimeout(1000)
  expect(tries).toBe(2)
})

test('H7: a failing server never shows as a zero balance @phone', async ({ app, society }) => {
  const { saver, id } = await saverWith(society, [['2025-03-01', '750']])
  const failing = /\/api\/(home|accounts)/
  await app.page.route(failing, (route) => route.fulfill({ status: 500 }))
  await app.signIn(saver, '/accounts')
  await expect(app.text("Couldn't load — try again")).toBeVisible()
  await expect(app.text('0.00')).toBeHidden()

  await app.page.unroute(failing)
  await app.button('Try again').click()
  await app.row('Thrift Deposit').click()
  await expect(rowsOf(app)).toHaveCount(1)

  // Home learns of a new row, but the history cannot be fetched.
  await society.post(id, '2025-03-02', '50')
  await app.page.route('**/recent', (route) => route.fulfill({ status: 500 }))
  await app.button('Refresh').click()
  await expect(app.text('₹800.00')).toBeVisible()
  await expect(app.text(/has changed since\. The balance above is newer/)).toBeVisible()
  await expect(app.text(/^Couldn't load — try again · Last updated/)).toBeVisible()
})
