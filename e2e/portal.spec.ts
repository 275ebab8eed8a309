import type { Route } from '@playwright/test'
import { fileForm, samplePdf, samplePhoto } from '../apps/server/test/uploads'
import { expect, test, type App } from './support/fixtures'

const chip = (app: App, name: string) => app.page.getByRole('radio', { name, exact: true })

/** `page.goBack` would wait for a navigation that the app holds up. */
async function pressBrowserBack({ page }: App) {
  const browser = await page.context().newCDPSession(page)
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory')
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id })
}

/** On a tablet the first item has opened by itself. */
async function openFirst(app: App, name: string) {
  if (!app.isWide()) await app.row(name).click()
  await expect(app.heading(name)).toBeVisible()
}

test('check 8, Application review: a rejection needs a remark, which the member then sees', async ({
  app,
  society,
}) => {
  const member = await society.addMember()
  await app.signIn(member, '/applications')
  await app.button('New application').click()
  await app.fill({ Subject: 'Roof repair', Details: '<b>Over two years.</b>' })
  await app.button('Submit').click()
  await expect(app.text('Choose a type')).toBeVisible()
  await app.page.getByRole('radio', { name: 'Loan' }).click()
  await app.chooseFile('roof.png', samplePhoto(3 * 2 ** 20))
  await app.button('Submit').click()
  await expect(app.heading('Status history')).toBeVisible()

  await app.signIn(society.admin, '/admin/applications')
  await openFirst(app, 'Roof repair')
  await expect(app.text('<b>Over two years.</b>')).toBeVisible()
  await expect(app.text('3.0 MB')).toBeVisible()
  await chip(app, 'Reject').click()
  await app.button('Save decision').click()
  await expect(app.text('Add a remark that tells the member why')).toBeVisible()
  expect((await member.api.applications.mine()).items[0]?.status).toBe('submitted')
  await app.expectAccessible()
  await app.fill({ Remark: 'A loan is already running' })
  await app.button('Save decision').click()
  await expect(app.button('Change decision')).toBeVisible()

  await app.signIn(member, '/applications')
  await openFirst(app, 'Roof repair')
  await expect(app.text('Remark from the office: A loan is already running')).toBeVisible()
  await expect(app.button('Withdraw')).toHaveCount(0)
})

test('check 10, Isolation: nothing of another society is in the news', async ({
  app,
  society,
  server,
}) => {
  const body = { type: 'news', body: 'Text' } as const
  await society.admin.api.news.create({ body: { ...body, title: 'Our picnic' } })
  const other = await server.addSociety()
  const { id } = await other.admin.api.news.create({ body: { ...body, title: 'Their picnic' } })
  await app.signIn(await society.addMember(), '/news')
  await expect(app.page.getByRole('button', { name: /picnic/ })).toHaveText([/^Our picnic/])
  await app.page.goto(`/news/${id}`)
  await expect(app.text('Not found')).toBeVisible()
  await expect(app.page.getByText('Their picnic')).toHaveCount(0)
})

test('check 11, New news item: a refresh raises a notification, and the item tops the list', async ({
  app,
  otherApp: office,
  society,
}) => {
  await society.admin.api.news.create({ body: { type: 'news', title: 'Old item', body: 'Text' } })
  // A browser without a screen shows no notifications, so they are collected instead.
  const notified: string[] = []
  await app.page.exposeFunction('collect', (text: string) => notified.push(text))
  await app.page.addInitScript(`window.Notification = class {
    static permission = 'granted'
    constructor(title, { body }) { collect(title + ': ' + body) }
  }`)
  await app.signIn(await society.addMember())
  await expect(app.row('Old item')).toBeVisible()
  await app.tab('News').click()

  await office.signIn(society.admin, '/admin/news/new')
  await chip(office, 'Event').click()
  await office.fill({ Title: 'New item', Text: 'All are welcome', 'Event time': '10:30' })
  await office.button('Publish').click()
  await expect(office.text('Choose the date too, or clear the time')).toBeVisible()
  await office.fill({ 'Event date': '2031-01-24' })
  await office.button('Publish').click()
  await expect(office.heading('New item')).toBeVisible()

  expect(notified).toEqual([])
  await app.button('Refresh').click()
  await app.expectRowOrder(app.page.getByRole('button', { name: / item/ }), [
    /^New item.*On 24 Jan 2031, 10:30\sam/,
    /^Old item/,
  ])
  await expect.poll(() => notified).toEqual(['New event: New item'])
  await app.goOffline()
  await app.row('New item').click()
  await expect(app.text('All are welcome')).toBeVisible()
  await app.expectAccessible()
})

test('a member retries an upload, answers a request and withdraws @phone', async ({
  app,
  society,
}) => {
  const member = await society.addMember()
  await app.signIn(member, '/applications')
  await app.button('New application').press('Enter')
  await app.fill({ Subject: 'A false start' })
  await pressBrowserBack(app)
  await app.answer('Discard')
  await expect(app.button('New application')).toBeFocused()
  await app.page.keyboard.press('Enter')
  await app.fill({ Subject: 'New address', Details: 'I have moved.' })
  await app.page.getByRole('radio', { name: 'Address change' }).click()
  await pressBrowserBack(app)
  await app.answer('Keep editing')
  await app.chooseFile('notes.txt', Buffer.from('Text'))
  await expect(app.text("notes.txt can't be used. Choose a photo or a PDF.")).toBeVisible()
  for (const name of ['a.pdf', 'b.pdf', 'c.pdf']) await app.chooseFile(name, samplePdf(name))
  await expect(app.button('Choose file')).toHaveCount(0)
  await app.loseNextAnswer('**/api/applications')
  await app.button('Submit').click()
  await expect(app.page.getByRole('alert')).toBeVisible()
  await app.fill({ Details: 'I have moved house.' })
  await app.page.route('**/attachments', (route) => route.abort(), { times: 1 })
  await app.button('Submit').click()
  await expect(app.text(/has gone to the office, but a.pdf may not have arrived/)).toBeVisible()
  await app.expectAccessible()
  await app.button('Retry upload').click()
  await expect(app.heading('Status history')).toBeVisible()

  const [params, second] = (await member.api.applications.mine()).items
  expect([params?.details, params?.attachments.length, second]).toEqual([
    'I have moved house.',
    3,
    undefined,
  ])
  const body = { status: 'info_requested', remark: 'Send the lease' } as const
  await society.admin.api.applications.decide({ params: params!, body })
  await app.button('Refresh').click()
  await app.button('Edit').click()
  await expect(app.text('The office asks: Send the lease')).toBeVisible()
  await app.button('Remove b.pdf').click()
  await app.chooseFile('lease.pdf', samplePdf('lease'))
  await app.button('Send changes').click()
  await expect(app.text('Review by the office')).toBeVisible()
  const { attachments } = await member.api.applications.get({ params: params! })
  expect(attachments.map(({ name }) => name)).toEqual(['a.pdf', 'c.pdf', 'lease.pdf'])
  await app.expectAccessible()

  await app.button('Withdraw').click()
  await app.answer('Withdraw')
  await expect(app.button('Edit')).toHaveCount(0)
  await app.button('Back').click()
  await expect(app.row('New address')).toContainText('Withdrawn')

  // A form that is left while it sends asks first, and still tells of its failure.
  const held = new Promise<Route>(
    (hold) => void app.page.route('**/api/applications', hold, { times: 1 })
  )
  await app.button('New application').click()
  await app.fill({ Subject: 'Sent and left', Details: 'Text' })
  await app.page.getByRole('radio', { name: 'Other' }).click()
  await app.button('Submit').click()
  const request = await held
  await app.button('Back').click()
  await app.answer('Leave')
  await expect(app.page.getByLabel('Subject')).toHaveCount(0)
  await request.abort()
  await expect(app.text("Couldn't reach the server")).toBeVisible()
})

test('the board only reads an application; the office rewords and deletes it @tablet', async ({
  app,
  society,
}) => {
  const { api } = await society.addMember()
  const params = await api.applications.create({
    body: { type: 'loan', subject: 'School fees', details: 'For June.' },
  })
  await app.signIn(await society.addMember({ role: 'board' }), '/applications')
  await expect(app.text('No applications yet')).toBeVisible()
  await app.tab('All members').click()
  await expect(app.text('For June.')).toBeVisible()
  await expect(app.button(/^(Edit|Withdraw|Save decision|Delete)$/)).toHaveCount(0)
  await app.expectAccessible()

  await society.admin.api.applications.decide({ params, body: { status: 'approved' } })
  await app.signIn(society.admin, '/admin/applications')
  await expect(app.text('Nothing is waiting')).toBeVisible()
  await chip(app, 'Approved').click()
  await app.button('Edit remark').click()
  await app.fill({ Remark: 'Paid on Friday' })
  await app.answer('Save remark')
  await expect(app.text('Remark from the office: Paid on Friday')).toBeVisible()
  await app.button('Delete').click()
  await app.answer('Delete')
  await expect(app.text('None with this status')).toBeVisible()
})

test('the office edits a post and its attachment, and deletes it @tablet', async ({
  app,
  society,
}) => {
  const body = {
    type: 'event',
    title: 'Meeting',
    body: 'Text',
    eventDate: '2031-01-24T18:30',
  } as const
  await society.admin.api.news.create({ body })
  await app.signIn(society.admin, '/admin/news')
  await app.button('Edit').click()
  await expect(app.field('Event time')).toHaveValue('18:30')
  await app.fill({ Title: 'General meeting', 'Event time': '' })
  await app.chooseFile('Agenda.pdf', samplePdf())
  await app.expectAccessible()
  await app.button('Save').click()
  await expect(app.row('General meeting')).toHaveText(/On 24 Jan 2031$/)
  await app.expectAccessible()
  const download = app.page.waitForEvent('download')
  await app.button(/^Download/).click()
  expect((await download).suggestedFilename()).toBe('Agenda.pdf')
  await app.button('Delete').click()
  await app.answer('Delete')
  await expect(app.text('No news yet')).toBeVisible()
})

test('the office adds, orders, edits and deletes directors @tablet', async ({ app, society }) => {
  const body = { name: 'Sample Treasurer', position: 'Treasurer', termFrom: '2024-04-01' }
  await society.admin.api.board.create({ body })
  await app.signIn(society.admin, '/admin/board')
  await app.button('Add director').click()
  await app.fill({ Name: 'Sample Chair', Position: 'Chair', Phone: '+91 00000 00001' })
  await app.fill({ 'Term starts': '2025-04-01', 'Term ends': '2025-03-31' })
  await app.chooseFile('chair.png', samplePhoto())
  await app.button('Save').click()
  await expect(app.text('The term ends before it starts')).toBeVisible()
  await app.expectAccessible()
  await app.fill({ 'Term ends': '2028-03-31' })
  await app.button('Save').click()
  await app.button('Move Sample Chair up').click()
  const rows = app.page.getByRole('button', { name: /^Sample (Chair|Treasurer)/ })
  await app.expectRowOrder(rows, [/Chair.*1 Apr 2025 to 31\sMar\s2028/, /Treasurer/])
  await app.button('Edit').click()
  await app.fill({ Position: 'President' })
  await app.button('Save').click()
  await app.expectRowOrder(rows, [/Sample ChairPresident/, /Treasurer/])
  await app.row(/^Sample Treasurer/).click()
  await expect(app.heading('Sample Treasurer')).toBeVisible()
  await app.button('Delete').click()
  await app.answer('Delete')
  await expect(app.heading('Sample Chair')).toBeVisible()
  await app.expectAccessible()

  await app.signIn(await society.addMember(), '/board')
  await expect(app.button('Call Sample Chair')).toBeVisible()
  await expect(app.page.getByTestId('portrait').first().locator('img')).toHaveJSProperty(
    'naturalWidth',
    224
  )
  await app.expectAccessible()
})

test('lists that were never opened are there offline @phone', async ({ app, society }) => {
  const member = await society.addMember()
  const { board, documents } = society.admin.api
  await board.create({ body: { name: 'Sample Chair', position: 'Chair', termFrom: '2025-04-01' } })
  await documents.upload({
    form: fileForm('a.pdf', samplePdf(), { title: 'Accounts 2025', category: 'financial_report' }),
  })
  await member.api.applications.create({
    body: { type: 'loan', subject: 'School fees', details: 'For June.' },
  })
  const lastList = app.page.waitForResponse('**/api/board')
  await app.signIn(member, '/more')
  await (await lastList).finished()
  await app.goOffline()
  const rows = { Documents: 'Accounts 2025', Applications: 'School fees', Board: 'Sample Chair' }
  for (const [section, row] of Object.entries(rows)) {
    await app.row(section).click()
    await expect(app.row(row)).toBeVisible()
    await expect(app.text(/Offline · Last updated/)).toBeVisible()
    await app.button('Back').click()
  }
})
