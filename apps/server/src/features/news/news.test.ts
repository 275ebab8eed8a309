import { limits, type NewNewsItem } from '@coop/contracts'
import { expect, test } from 'vitest'
import { fileForm, samplePdf, samplePhoto } from '../../../test/uploads'
import { refusalOf, useServer } from '../../../test/use-server'

const server = await useServer()

async function newsroom(overrides = {}) {
  const society = await server.addSociety(overrides)
  const { news } = society.admin.api
  const publish = (title: string, more: Partial<NewNewsItem> = {}, idempotencyKey?: string) =>
    news.create({ body: { type: 'news', title, body: 'Text', ...more }, idempotencyKey })
  return { society, news, publish }
}

const titles = (items: { title: string }[]) => items.map((item) => item.title).join('')

test('the list is newest first and paged, Home has the latest three, and an edit keeps its place', async () => {
  const { society, news, publish } = await newsroom()
  const { api } = await society.addMember()
  const first = await publish('A')
  for (const title of 'BCD') await publish(title)
  const last = await publish('E', {}, 'retry')
  expect(await publish('E', {}, 'retry')).toEqual(last)
  await news.update({ params: first, body: { title: 'a' } })

  const page = await api.news.list({ query: { limit: 3 } })
  const rest = await api.news.list({ query: { cursor: page.nextCursor! } })
  expect([titles(page.items), titles(rest.items), rest.nextCursor]).toEqual(['EDC', 'Ba', null])
  await news.remove({ params: last })
  expect(titles((await api.home.get()).news)).toBe('DCB')
  expect((await refusalOf(api.news.remove({ params: first }))).status).toBe(403)
})

test("another society's news is out of reach, even for its administrator", async () => {
  const item = await (await newsroom()).publish('Ours')
  const { society, news } = await newsroom()
  expect((await news.list()).items).toEqual([])
  expect((await society.admin.api.home.get()).news).toEqual([])
  const params = { id: item.id }
  const calls = [
    () => news.get({ params }),
    () => news.update({ params, body: { title: 'Theirs' } }),
    () => news.attach({ params, form: fileForm('a.pdf', samplePdf()) }),
    () => news.remove({ params }),
  ]
  for (const call of calls) expect((await refusalOf(call())).status).toBe(404)
})

test("an event's time is the society's unless it names an offset", async () => {
  const { news, publish } = await newsroom()
  const eventAt = async (eventDate: string) => (await publish('AGM', { eventDate })).eventDate
  expect(await eventAt('2027-01-24T10:30')).toBe('2027-01-24T05:00:00.000Z')
  expect(await eventAt('2027-01-24')).toBe('2027-01-23T18:30:00.000Z')
  expect(await eventAt('2027-01-24T10:30:00-06:00')).toBe('2027-01-24T16:30:00.000Z')
  expect(await eventAt('2027-01-24T10:30:00.000Z')).toBe('2027-01-24T10:30:00.000Z')
  for (const bad of ['2027-02-30', '2027-01-24T25:00', 'tomorrow']) {
    expect((await refusalOf(eventAt(bad))).fields).toHaveProperty('eventDate')
  }
  const params = await publish('AGM', { eventDate: '2027-01-24' })
  expect((await news.update({ params, body: { title: 'B' } })).eventDate).toBe(params.eventDate)
  expect((await news.update({ params, body: { eventDate: null } })).eventDate).toBeNull()
})

test('a title has at most 120 characters, and the text 10,000', async () => {
  const { publish } = await newsroom()
  await publish('t'.repeat(120), { body: 'b'.repeat(10_000) })
  const { fields } = await refusalOf(publish('t'.repeat(121), { body: 'b'.repeat(10_001) }))
  expect(Object.keys(fields)).toEqual(['title', 'body'])
})

test('an attachment is judged by content, can be replaced, and goes with its item', async () => {
  const { society, news, publish } = await newsroom()
  const params = { id: (await publish('Notice')).id }
  const attach = (name: string, bytes: Buffer | string) =>
    news.attach({ params, form: fileForm(name, bytes) })
  expect((await refusalOf(news.attachmentLink({ params }))).status).toBe(404)
  expect((await refusalOf(attach('a.pdf', '<html>'))).code).toBe('file_refused')
  expect((await refusalOf(attach('a.png', samplePhoto(limits.attachmentBytes + 1)))).status).toBe(
    413
  )

  await attach('old.png', samplePhoto())
  const { attachment } = await attach('Agenda.pdf', samplePdf('agenda'))
  expect(attachment).toMatchObject({ name: 'Agenda.pdf', mimeType: 'application/pdf' })
  const { url } = await (await society.addMember()).api.news.attachmentLink({ params })
  expect(await (await fetch(server.url + url)).text()).toContain('agenda')

  await news.remove({ params })
  expect((await fetch(server.url + url)).status).toBe(404)
  await server.platform.background.settled()
  expect(await server.platform.db.read.selectFrom('storedFiles').selectAll().execute()).toEqual([])
})
