import { samplePdf, samplePhoto } from '../apps/server/test/uploads'
import { expect, test } from './support/fixtures'
import { saverWith } from './support/history'

const loan = { type: 'loan', subject: 'Roof repair', details: 'I need 60,000' } as const
const question = { status: 'info_requested', remark: 'Over how many months?' } as const

test('a reply goes beside the request, and an open form undoes nothing @phone', async ({
  app,
  society,
}) => {
  const member = await society.addMember()
  const own = member.api.applications
  const params = await own.create({ body: loan })
  await app.signIn(member, `/applications/${params.id}/edit`)
  await app.fill({ Subject: 'A new roof' })
  await own.update({ params, body: { details: 'I need 70,000' } })
  await society.admin.api.applications.decide({ params, body: question })
  await app.button('Send changes').click()
  await expect(app.text(/the office asked: “Over how many months\?”/)).toBeVisible()
  expect((await own.get({ params })).status).toBe('info_requested')
  await app.button('Send changes').click()
  await expect(app.text(/Before this it read:\s+Loan · Roof repair\s+I need 70,000/)).toBeVisible()

  await society.admin.api.applications.decide({ params, body: question })
  await app.button('Refresh').click()
  await app.button('Edit').click()
  await app.button('Send changes').click()
  await expect(app.text('Nothing was changed')).toBeVisible()
  await app.button('Reply').click()
  await app.button('Send reply').click()
  await expect(app.text('Write your reply, or attach a file')).toBeVisible()
  await app.fill({ 'Your reply': '24 months' })
  await app.expectAccessible()
  await app.button('Send reply').click()
  await expect(app.text('Replied')).toBeVisible()

  await app.signIn(society.admin, `/admin/applications/${params.id}`)
  await expect(app.heading('A new roof')).toBeVisible()
  await expect(app.text(/^I need 70,000$/)).toBeVisible()
  await expect(app.text('The member replied: 24 months')).toBeVisible()
})

test('when a file fails, the form says what has gone out and can take it back @phone', async ({
  app,
  society,
}) => {
  await app.page.route(/\/attachments?$/, (route) => route.abort())
  const { applications, news } = society.admin.api
  await app.signIn(society.admin, '/applications/new')
  await app.fill({ Subject: 'Roof repair', Details: 'I need 60,000' })
  await app.page.getByRole('radio', { name: 'Loan' }).click()
  await app.chooseFile('quote.pdf', samplePdf())
  await app.button('Submit').click()
  await expect(app.button('Retry upload')).toBeVisible()
  await app.button('Back').click()
  await expect(app.page.getByRole('dialog')).toContainText('has gone to the office, but quote.pdf')
  await app.answer('Stay')
  await app.button('Withdraw the application').click()
  await expect(app.row('Roof repair')).toContainText('Withdrawn')
  expect((await applications.mine()).items).toMatchObject([{ status: 'withdrawn' }])

  await app.page.goto('/admin/news/new')
  await app.fill({ Title: 'Meeting', Text: 'See the agenda' })
  await app.chooseFile('agenda.pdf', samplePdf())
  await app.button('Publish').click()
  await expect(app.text(/The post is published, but agenda.pdf/)).toBeVisible()
  await app.button('Delete the post').click()
  await expect(app.text('No news yet')).toBeVisible()
  expect((await news.list()).items).toEqual([])
})

test("when a director's photo fails, the form can finish or take the director back @tablet", async ({
  app,
  society,
}) => {
  const directors = async () => (await society.admin.api.board.list()).items
  const add = async (name: string, photo: Buffer) => {
    await app.signIn(society.admin, '/admin/board/new')
    await app.fill({ Name: name, Position: 'Director', 'Term starts': '01/04/2025' })
    await app.chooseFile('me.png', photo, 'image/png')
    await app.button('Save').click()
  }
  await add('First Director', Buffer.from('not a photo'))
  await expect(app.text(/The director is on the list, but me.png was refused/)).toBeVisible()
  await app.button('Delete the director').click()
  await expect.poll(directors).toEqual([])

  await app.page.route('**/photo', (route) => route.abort(), { times: 1 })
  await add('Second Director', samplePhoto())
  await app.button('Retry upload').click()
  await expect(app.heading('Second Director')).toBeVisible()
  expect(await directors()).toMatchObject([{ photo: expect.any(String) }])
})

test('the office answers a question with its entry beside it @tablet', async ({ app, society }) => {
  const member = await society.addMember()
  const account = await society.openAccount(member.member.id)
  const row = await society.post(account.id, '2026-03-05', '500')
  await app.signIn(member, `/applications/new?transactionId=${row.id}`)
  await expect(app.field('Subject')).toHaveValue(/^About the entry of 5 Mar 2026/)
  await app.button('Submit').click()
  await expect(app.heading('Status history')).toBeVisible()

  await app.signIn(society.admin, '/admin/applications')
  await app.row(/500\.00/).click()
  await expect(app.heading('Transaction')).toBeVisible()
  await society.admin.api.ledger.remove({ params: row, query: { version: 1 } })
  await app.page.goto('/admin/applications')
  await expect(app.text('The office has deleted this entry since.')).toBeVisible()
  await expect(app.text(/500\.00/)).toBeVisible()
  await app.page.getByRole('radio', { name: 'Answer' }).click()
  await app.fill({ Remark: 'It was a mistake, and is removed.' })
  await app.button('Save decision').click()
  await expect(app.text('Answered')).toBeVisible()
})

test('Back from a question returns to its entry, and asks first if text would be lost @phone', async ({
  app,
  society,
}) => {
  const { saver, id, posted } = await saverWith(society, [['2025-03-01', '500', 'March deposit']])
  await app.signIn(saver, `/accounts/${id}/transactions/${posted[0]!.id}`)
  await app.button('Ask about this entry').click()
  await expect(app.field('Subject')).toHaveValue('About the entry of 1 Mar 2025')
  await app.button('Back').click()
  await app.button('Ask about this entry').click()
  await app.fill({ Details: 'This should be 600' })
  await app.button('Back').click()
  await app.answer('Keep editing')
  await app.button('Submit').click()
  await expect(app.heading('The entry in question')).toBeVisible()
  await app.row('March deposit').click()
  await expect(app.button('Ask about this entry')).toBeVisible()
})
