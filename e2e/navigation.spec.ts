import { expect, test } from './support/fixtures'
import { saverWith } from './support/history'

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

test('Back returns to the section that opened a detail @phone', async ({ app, society }) => {
  const { saver } = await saverWith(society, [['2025-03-01', '500', 'March deposit']])
  await society.admin.api.news.create({ body: { type: 'news', title: 'Picnic', body: 'Text' } })
  const visitFromHome = async (row: string, heading: string) => {
    await app.row(row).click()
    await expect(app.heading(heading)).toBeVisible()
    await app.button('Back').click()
    await expect(app.heading('Sample Member')).toBeVisible()
  }
  await app.signIn(saver)
  await visitFromHome('Picnic', 'Picnic')
  await visitFromHome('March deposit', 'Transaction')

  // Each section is left as it was found.
  await app.tab('News').click()
  await expect(app.heading('News & Events')).toBeVisible()
  await app.tab('Accounts').click()
  await app.row('Thrift Deposit').click()
  await app.tab('Home').click()
  await visitFromHome('March deposit', 'Transaction')
  await app.tab('Accounts').dblclick()
  expect(await app.page.evaluate(() => String(getSelection()))).toBe('')
  await app.row('Thrift Deposit').click()
  await app.row('March deposit').click()
  await app.button('Back').click()
  await expect(app.heading('Thrift Deposit')).toBeVisible()
})

test("the browser's Back retraces every tab, and Admin's Back returns to its opener @phone", async ({
  app,
  society,
}) => {
  await app.signIn(society.admin)
  const visits = ['Accounts', 'News', 'Home', 'Accounts', 'More']
  for (const tab of visits) {
    await app.tab(tab).click()
    await expect(app.tab(tab)).toHaveAttribute('aria-selected', 'true')
  }
  for (const tab of ['Home', ...visits].reverse().slice(1)) {
    await app.page.goBack()
    await expect(app.tab(tab)).toHaveAttribute('aria-selected', 'true')
  }

  for (const [tab, path] of Object.entries({ Home: '/', More: '/more' })) {
    await app.tab(tab).click()
    await app.row(/^Admin/).click()
    await expect(app.heading('Admin')).toBeVisible()
    await app.button('Back').click()
    await app.page.waitForURL(path)
  }
})

test('an empty list has no blank pane, a lost record has a way on, and a toast covers nothing @tablet', async ({
  app,
  society,
}) => {
  await app.signIn(society.admin, '/admin/news')
  const empty = await app.text('No news yet').boundingBox()
  expect(empty!.x).toBeGreaterThan(app.page.viewportSize()!.width / 3)

  await app.button(/^(New|Add)/).click()
  await app.fill({ Title: 'Picnic', Text: 'A long day out.\n'.repeat(60) })
  await app.button('Publish').click()
  const toast = await app.page.getByRole('alert').filter({ hasText: 'Published' }).boundingBox()
  const scroller = app.page
    .locator('[tabindex="0"]')
    .filter({ has: app.button('Delete') })
    .last()
  const { y, height } = (await scroller.boundingBox())!
  expect(y + height).toBeLessThanOrEqual(toast!.y)

  await app.page.goto(`/admin/news/${crypto.randomUUID()}`)
  await app.button('Go to the list').click()
  await expect(app.heading('Picnic')).toBeVisible()
})

// In the second browser, since the first fails a test for any error in the page.
test('a wrong address and a crash each have a way on @phone', async ({
  otherApp: app,
  society,
}) => {
  await app.signIn(await society.addMember({ fullName: 'Sample Member' }), '/nothing/here')
  await expect(app.text('Page not found')).toBeVisible()
  await app.button('Go to the start').click()
  await expect(app.text('No scheme accounts yet.')).toBeVisible()

  await app.page.goto('/nothing/here')
  // Until the page is loaded again, Home fails as it draws the member's initials.
  await app.page.evaluate(() => {
    const { toUpperCase } = String.prototype
    String.prototype.toUpperCase = function () {
      if (String(this) === 'SM') throw new Error('A fault while drawing')
      return toUpperCase.call(this)
    }
  })
  await app.button('Go to the start').click()
  await expect(app.text('Something went wrong')).toBeVisible()
  await app.expectAccessible()
  await app.button('Try again').click()
  await expect(app.text(/^(Page not found|No scheme accounts yet\.)$/)).toBeVisible()
})
