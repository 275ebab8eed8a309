import { fileForm, samplePdf } from '../apps/server/test/uploads'
import { expect, test } from './support/fixtures'

test("a colleague's changes are kept, or shown before they are replaced @phone", async ({
  app,
  society,
}) => {
  const { api } = society.admin
  const post = await api.news.create({
    body: { type: 'event', title: 'Meeting', body: 'At the hall', eventDate: '2026-03-01T18:30' },
  })
  await app.signIn(society.admin, `/admin/news/${post.id}/edit`)
  await app.fill({ Title: 'My title' })
  const theirs = {
    title: 'Their title',
    body: 'At the school',
    eventDate: '2026-03-02T18:30:00.000Z',
  }
  await api.news.update({ params: post, body: theirs })
  await api.news.attach({ params: post, form: fileForm('agenda.pdf', samplePdf()) })
  await app.button('Save').click()
  await expect(app.text('It now reads: “Their title”')).toBeVisible()
  await expect(app.field('Title')).toHaveValue('My title')
  await app.page.setViewportSize({ width: 390, height: 500 })
  await app.loseNextAnswer('**/api/admin/news/*')
  await app.field('Title').press('Enter')
  await expect(app.text("Couldn't reach the server")).toBeInViewport()
  await app.button('Save').click()
  await expect(app.heading('My title')).toBeVisible()
  expect(await api.news.get({ params: post })).toMatchObject({
    ...theirs,
    title: 'My title',
    attachment: { name: 'agenda.pdf' },
  })

  // A form that got no answer is typed over with the next member, who must not replace the first.
  await app.signIn(society.admin, '/admin/members/new')
  await app.fill({ 'Membership number': '0001', 'Full name': 'First Saver' })
  await app.loseNextAnswer('**/api/admin/members')
  await app.button('Save member').click()
  await expect(app.text("Couldn't reach the server")).toBeVisible()
  await app.button('Back').click()
  await expect(app.text('This may already be saved')).toBeVisible()
  await app.answer('Stay')
  await app.fill({ 'Membership number': '0002', 'Full name': 'Second Saver' })
  await app.button('Save member').click()
  await expect(app.button('Done')).toBeVisible()
  expect((await api.members.list({ query: { q: 'saver' } })).items).toHaveLength(2)

  const params = await api.applications.create({
    body: { type: 'other', subject: 'Pass book', details: 'Mine is full' },
  })
  await app.signIn(society.admin, `/admin/applications/${params.id}`)
  await app.page.getByRole('radio', { name: 'Reject', exact: true }).click()
  await app.fill({ Remark: 'No longer issued' })
  await api.applications.decide({ params, body: { status: 'approved' } })
  await app.button('Save decision').click()
  await expect(app.text('Its status is “approved”')).toBeVisible()
  await expect(app.button('Change decision')).toBeVisible()
  await app.button('Save decision').click()
  await expect(app.text('Decision saved')).toBeVisible()
  expect((await api.applications.get({ params })).adminRemark).toBe('No longer issued')
})
