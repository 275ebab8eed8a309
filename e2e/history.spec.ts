import { expect, test, type App } from './support/fixtures'
import {
  chartOf,
  chooseDates,
  daily,
  figure,
  figuresOf,
  rowsOf,
  saverWith,
  search,
  showOnly,
} from './support/history'

const scrollerOf = (app: App) => chartOf(app).locator('xpath=ancestor::div[@tabindex="0"][1]')

/** The line and the area under it fill the plot, and have only level and upright edges. */
async function expectSteps(app: App) {
  const paths = chartOf(app).locator('..').locator('svg').last().locator('path')
  await expect(paths).toHaveCount(2)
  const plot = (await chartOf(app).boundingBox())!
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
  const isTable = app.page.viewportSize()!.width > 1000
  await expect(app.text(isTable ? /^Debit$/ : '10 Jun 2025 · Debit')).toBeVisible()
  await app.expectAccessible()

  await chooseDates(app, '2025-05-20', '2025-05-10')
  await expect(app.text('The end date is before the start date')).toBeVisible()
  await app.fill({ To: '2025-05-31' })
  await app.answer('Show these dates')
  await app.row('Period: 20 May 2025 – 31 May 2025').click()
  await app.button('May 2025').click()
  await expect(app.button('Period: May 2025')).toBeFocused()
  await expect(rowsOf(app)).toHaveCount(1)
  if (!isTable) await figuresOf(app).click()
  await expect(figure(app, 'Opening')).toContainText('₹1,23,46,178.50')
  await expect(figure(app, 'Closing')).toContainText('₹1,23,46,678.50')
  await expect(chartOf(app)).toHaveAccessibleName(/to ₹1,23,46,678.50 on 31 May 2025/)
  await chartOf(app).hover({ position: { x: 1, y: 30 } })
  await expect(app.text(/^₹1,23,46,178.50 on 1 May 2025$/)).toBeVisible()

  await expectSteps(app)

  await app.button('Next month').click()
  await showOnly(app, 'Debits')
  await expect(rowsOf(app)).toHaveAccessibleName(/^Withdrawal.*balance ₹1,23,46,478.50/)
  await app.button('Next month').click()
  await showOnly(app, 'All entries')
  await expect(app.text('No transactions in this period')).toBeVisible()
  await search(app, '500')
  await app.button('Search all time').click()
  await expect(rowsOf(app)).toHaveCount(2)
  if (await app.button('Cancel search').isVisible()) {
    await expect(app.text(/^Opened /)).toBeHidden()
    await app.button('Cancel search').press('Enter')
    await expect(app.text(/^Opened /)).toBeVisible()
    await expect(app.button('Search')).toBeFocused()
  }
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
      await app.button('March 2026').click()
      await expect(chartOf(app)).toHaveAccessibleName(/on 1 Mar 2026 to .* on 31 Mar 2026/)
      await expect(app.button('Next month')).toBeDisabled()

      await app.page.clock.setFixedTime('2026-03-31T19:00:00Z')
      await showOnly(app, 'Credits')
      await app.button('Next month').click()
      await expect(chartOf(app)).toHaveAccessibleName('Balance chart: ₹500.00 on 1 Apr 2026.')
    })
  })
}

test('rotation keeps the account, the filter and the row in view @tablet', async ({
  app,
  society,
}) => {
  const { saver, id } = await saverWith(society, daily(150))
  await saver.api.activity.markSeen({})
  await app.signIn(saver, `/accounts/${id}`)
  await showOnly(app, 'Credits')
  await expect(app.text(/^Debit$/)).toBeVisible()

  const scroller = scrollerOf(app)
  await expect(async () => {
    await scroller.evaluate((list) => (list.scrollTop = list.scrollHeight))
    await expect(app.row('Day 1,')).toBeInViewport({ timeout: 500 })
  }).toPass({ timeout: 15_000 })
  expect(await app.page.locator('*').count()).toBeLessThan(1500)

  await scroller.evaluate((list) => (list.scrollTop -= 1600))
  await expect(app.row('Day 45,')).toBeInViewport()
  await expect(app.page.getByText(/^Debit$/).last()).toBeInViewport()
  // A jump lands on rows not yet measured. A finger goes on scrolling once they are.
  await scroller.evaluate(async (list) => {
    for (let step = 0; step < 12; step++) {
      list.scrollTop -= 1
      await new Promise(requestAnimationFrame)
    }
  })
  for (const size of [
    { width: 820, height: 1180 },
    { width: 1180, height: 820 },
  ]) {
    await app.page.setViewportSize(size)
    await expect(app.row('Day 45,')).toContainText(size.width < 1000 ? '· Credit' : /^14 Feb/)
    await expect(app.row('Day 45,')).toBeInViewport()
  }
  await expect(app.button('Show: Credits')).toBeAttached()
})

test('a turn of the tablet leaves no table header over the balance, and a sheet open @tablet', async ({
  app,
  society,
}) => {
  const { saver, id } = await saverWith(society, daily(40))
  await app.signIn(saver, `/accounts/${id}`)
  const tableHeaders = app.page.getByText(/^Debit$/)
  await expect(async () => {
    await scrollerOf(app).evaluate((list) => (list.scrollTop = 900))
    await expect(tableHeaders.last()).toBeInViewport({ timeout: 500 })
    await expect(chartOf(app)).not.toBeInViewport({ timeout: 500 })
  }).toPass()
  await app.page.setViewportSize({ width: 820, height: 1180 })
  await expect(async () => {
    await scrollerOf(app).evaluate((list) => (list.scrollTop = 0))
    await app.page.waitForTimeout(400)
    await expect(chartOf(app)).toBeInViewport({ timeout: 100 })
  }).toPass()
  await app.row(/^Period/).click()
  await app.page.setViewportSize({ width: 1180, height: 820 })
  await expect(app.row('Day 40,')).toContainText(/^9 Feb/)
  await expect(tableHeaders).toHaveCount(1)
  await expect(app.heading('Period')).toBeVisible()
})

test('History keeps its place after Back, and after a refresh that brings a change @phone', async ({
  app,
  society,
}) => {
  const { saver, id } = await saverWith(society, daily(150))
  await app.signIn(saver, `/accounts/${id}`)
  await expect(async () => {
    await scrollerOf(app).evaluate((list) => (list.scrollTop = list.scrollHeight))
    await expect(app.row('Day 1,')).toBeInViewport({ timeout: 500 })
  }).toPass({ timeout: 15_000 })
  await scrollerOf(app).evaluate((list) => (list.scrollTop -= 600))
  await app.row('Day 15,').click()
  await expect(app.text('Posted by')).toBeVisible()
  await app.button('Back').click()
  await expect(app.row('Day 15,')).toBeInViewport()

  await society.post(id, '2025-01-01', '5')
  await app.button('Refresh').click()
  await expect(app.row(/^Day 15,.*balance ₹155.00/)).toBeInViewport()
})
