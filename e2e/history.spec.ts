import { addDays } from '@coop/domain'
import type { TestSociety } from '../apps/server/test/society'
import { expect, test, type App } from './support/fixtures'

type Row = [date: string, amount: string, description?: string]

async function saverWith(society: TestSociety, rows: Row[]) {
  const saver = await society.addMember()
  const account = await society.openAccount(saver.member.id, { openedOn: '2025-01-01' })
  const posted = []
  for (const [date, amount, description] of rows) {
    posted.push(await society.post(account.id, date, amount, { description }))
  }
  return { saver, id: account.id, posted }
}

/** Credits of 10, one a day from 1 January 2025. */
const daily = (count: number) =>
  Array.from({ length: count }, (_, day): Row => [
    addDays('2025-01-01', day),
    '10',
    `Day ${day + 1}`,
  ])

const rowsOf = (app: App) =>
  app.page.getByRole('button', { name: /(Credit|Debit) of .*, balance / })
const chartOf = (app: App) => app.page.getByRole('img', { name: /^Balance chart/ })
const figure = (app: App, label: string) => app.text(new RegExp(`^${label}$`)).locator('..')
const scrollerOf = (app: App) => chartOf(app).locator('xpath=ancestor::div[@tabindex="0"][1]')

/** The line and the area under it fill the plot, and have only level and upright edges. */
async function expectSteps(app: App) {
  const paths = chartOf(app).locator('path')
  await expect(paths).toHaveCount(2)
  const plot = (await app.page.getByTestId('chart-pointer').boundingBox())!
  const area = (await paths.first().boundingBox())!
  expect(Math.abs(area.width - plot.width)).toBeLessThan(3)
  expect(Math.abs(area.y + area.height - (plot.y + plot.height))).toBeLessThan(4)
  for (const path of await paths.all()) {
    const corners = [...(await path.getAttribute('d'))!.matchAll(/[ML]\s*([\d.]+)\s+([\d.]+)/g)]
    const slopes = corners.slice(1).filter(([, x, y], at) => {
      const [, lastX, lastY] = corners[at]!
      return Math.abs(+x! - +lastX!) > 0.1 && Math.abs(+y! - +lastY!) > 0.1
    })
    expect([corners.length > 30, slopes.length]).toEqual([true, 0])
  }
}

async function chooseDates(app: App, From: string, To: string) {
  await app.row(/^Period|^[A-Z][a-z]+ \d{4}$|^Financial year/).click()
  await app.fill({ From, To })
  await app.answer('Show these dates')
}

async function search(app: App, text: string) {
  if (!(await app.field('Search history').isVisible())) await app.button('Search').click()
  await app.field('Search history').fill(text)
}

test('a period drives the summary, the chart and the list together', async ({ app, society }) => {
  const { saver } = await saverWith(society, [
    ['2025-03-01', '12345678.5', '<b>x</b>'],
    ['2025-04-30', '500', '=1+1'],
    ['2025-05-31', '500', 'Salary recovery, May'],
    ['2025-06-10', '-200', 'Withdrawal'],
  ])
  const closed = await society.openAccount(saver.member.id, { schemeName: 'Old Fund' })
  await society.post(closed.id, '2020-02-01', '77')
  await society.admin.api.accounts.update({ params: { id: closed.id }, body: { status: 'closed' } })

  await app.signIn(saver)
  await expect(app.text('Total across 1 active account')).toBeVisible()
  await expect(figure(app, 'Deposits')).toContainText('₹1,23,46,478.50')
  await app.expectAccessible()
  await app.tab('Accounts').click()
  await expect(app.heading('Closed accounts')).toBeVisible()
  if (!app.isWide()) await app.row('Thrift Deposit').click()

  // H5 and F8: the browser speaks American English.
  await expect(app.row('<b>x</b>, Credit of ₹1,23,45,678.50 on 1 Mar 2025')).toContainText(
    '<b>x</b>'
  )
  await expect(app.row('=1+1')).toContainText('=1+1')
  await expect(app.heading('June 2025')).toBeVisible()
  await app.expectAccessible()

  await chooseDates(app, '2025-05-20', '2025-05-10')
  await expect(app.text('The end date is before the start date')).toBeVisible()
  await app.fill({ To: '2025-05-31' })
  await app.answer('Show these dates')
  await app.row('Period: 20 May 2025 – 31 May 2025').click()
  await app.row(/^Month/).click()
  await expect(rowsOf(app)).toHaveCount(1)
  await expect(figure(app, 'Opening')).toContainText('₹1,23,46,178.50')
  await expect(figure(app, 'Closing')).toContainText('₹1,23,46,678.50')
  await expect(chartOf(app)).toHaveAccessibleName(/to ₹1,23,46,678.50 on 31 May 2025/)
  await app.page.getByTestId('chart-pointer').hover({ position: { x: 1, y: 30 } })
  await expect(chartOf(app)).toContainText('1 May 2025₹1,23,46,178.50')

  await expectSteps(app)

  await app.button('Next month').click()
  await app.page.getByRole('radio', { name: 'Debits' }).click()
  await expect(rowsOf(app)).toHaveAccessibleName(/^Withdrawal.*balance ₹1,23,46,478.50$/)
  await app.button('Next month').click()
  await app.page.getByRole('radio', { name: 'All' }).click()
  await expect(app.text('No transactions in this period')).toBeVisible()
  await search(app, '500')
  await app.button('Search all time').click()
  await expect(rowsOf(app)).toHaveCount(2)
})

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
  await app.row('balance ₹400.00, corrected').click()
  await expect(figure(app, 'Balance before')).toContainText('₹500.00')
  await expect(figure(app, 'Posted by')).toContainText('Sample Secretary')
  await expect(app.text('Amount changed from ₹110.00 to ₹100.00')).toBeVisible()
  await app.expectAccessible()

  await app.button('Back').click()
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
  const balance = app.text(/^Opened /).locator('..')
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
  await app.button('Corrections').click()
  await expect(app.text('Deleted: Twice over')).toBeVisible()
  await app.button('Back').click()
  await expect(balance).toContainText('₹601.00')

  await app.page.route('**/payments?*', (route) => route.fulfill({ status: 500 }))
  await accounts.update({ params: { id }, body: { status: 'closed' } })
  await app.button('Statement').click()
  await app.answer('Close')
  await expect(balance).toContainText('Closed')
  await app.tab('Payments').press('Enter')
  await expect(app.tab('Payments')).toBeFocused()
  await expect(app.text(/^This list is from .* The balance above is newer/)).toBeVisible()
  await app.page.unroute('**/payments?*')
  await app.row('Try again').click()
  await expect(app.row('March 2025')).toContainText('₹600.00')
  await app.button('Back').click()
  await expect(app.heading('Closed accounts')).toBeVisible()
})

for (const timezoneId of ['America/Chicago', 'Asia/Kolkata', 'Pacific/Kiritimati']) {
  test.describe(`H3: from ${timezoneId}`, () => {
    test.use({ timezoneId })
    test("dates and today are the society's @phone", async ({ app, society }) => {
      const { saver, id } = await saverWith(society, [['2026-03-01', '500']])
      await app.page.clock.setFixedTime('2026-03-31T18:00:00Z')
      await app.signIn(saver, `/accounts/${id}`)
      await expect(rowsOf(app)).toContainText('1 Mar 2026')
      await app.row(/^Period/).click()
      await app.row(/^Month ?March 2026/).click()
      await expect(chartOf(app)).toHaveAccessibleName(/on 1 Mar 2026 to .* on 31 Mar 2026/)
      await expect(app.button('Next month')).toBeDisabled()

      await app.page.clock.setFixedTime('2026-03-31T19:00:00Z')
      await app.page.getByRole('radio', { name: 'Credits' }).click()
      await app.button('Next month').click()
      await expect(chartOf(app)).toHaveAccessibleName('Balance chart: ₹500.00 on 1 Apr 2026.')
    })
  })
}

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
  await expect(figure(app, 'Money in')).toContainText('+₹1,300.00')
  await expect(app.text(/Only history from 1 Feb 2025 on is saved/)).toBeVisible()

  await chooseDates(app, '2025-03-01', '2025-03-02')
  await expect(figure(app, 'Opening')).toContainText('₹590.00')
  await expect(rowsOf(app)).toHaveCount(2)
  await expect(app.text(/Only history from/)).toBeHidden()

  await chooseDates(app, '2025-01-30', '2025-02-02')
  await expect(app.text(/The chart and figures start there/)).toBeVisible()
  await expect(figure(app, 'Money in')).toContainText('+₹20.00')
  await app.expectAccessible()
  await app.row('Day 33').click()
  await expect(figure(app, 'Balance before')).toContainText('₹320.00')
  await app.button('Back').click()

  await app.tab('Payments').click()
  await expect(app.text('₹310.00')).toBeVisible()
  await app.tab('History').click()

  await app.goOnline()
  await expect(figure(app, 'Money in')).toContainText('+₹40.00')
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
  await app.button('Back').click()
  await app.button('Refresh').click()
  await app.row('₹800.00').click()
  await expect(app.text(/has changed since\. The balance above is newer/)).toBeVisible()
  await expect(app.text(/^Couldn't load — try again · Last updated/)).toBeVisible()
})

test('Back goes back once in a browser that is slow to do it @phone', async ({ app, society }) => {
  const { saver } = await saverWith(society, [])
  await app.page.addInitScript(() => {
    const go = history.go.bind(history)
    history.go = (steps) => void setTimeout(() => go(steps), 300)
  })
  await app.signIn(saver)
  await app.tab('Accounts').click()
  await app.row('Thrift Deposit').click()
  await expect(app.text('No transactions yet')).toBeInViewport()
  await app.button('Back').click()
  await app.page.waitForURL('/accounts')
  await app.page.waitForTimeout(1000)
  await expect(app.heading('Accounts')).toBeVisible()
})

test('rotation keeps the account, the filter and the row in view @tablet', async ({
  app,
  society,
}) => {
  const { saver, id } = await saverWith(society, daily(150))
  await app.signIn(saver, `/accounts/${id}`)
  await app.page.getByRole('radio', { name: 'Credits' }).click()
  await expect(app.text(/^Details$/)).toBeVisible()

  const scroller = scrollerOf(app)
  await expect(async () => {
    await scroller.evaluate((list) => (list.scrollTop = list.scrollHeight))
    await expect(app.row('Day 1,')).toBeInViewport({ timeout: 500 })
  }).toPass({ timeout: 15_000 })
  expect(await app.page.locator('*').count()).toBeLessThan(1500)

  await scroller.evaluate((list) => (list.scrollTop -= 1600))
  await expect(app.row('Day 45,')).toBeInViewport()
  await expect(app.page.getByText(/^Details$/).last()).toBeInViewport()
  for (const size of [
    { width: 820, height: 1180 },
    { width: 1180, height: 820 },
  ]) {
    await app.page.setViewportSize(size)
    await expect(app.row('Day 45,')).toContainText(size.width < 1000 ? '· Credit' : /^14 Feb/)
    await expect(app.row('Day 45,')).toBeInViewport()
  }
  await expect(app.page.getByRole('radio', { name: 'Credits' })).toBeChecked()
})
