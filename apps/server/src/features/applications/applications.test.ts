import { limits, type NewApplication, type NewDecision } from '@coop/contracts'
import { describe, expect, test } from 'vitest'
import { fileForm, samplePdf, samplePhoto } from '../../../test/uploads'
import { refusalOf, useServer } from '../../../test/use-server'
import { countApplicationsToDecide } from './service'

const server = await useServer()
const society = await server.addSociety()
const office = society.admin.api.applications
const member = await society.addMember()
const own = member.api.applications
const other = (await society.addMember()).api.applications
const board = (await society.addMember({ role: 'board' })).api.applications

const loan: NewApplication = { type: 'loan', subject: 'Roof repair', details: 'Over two years.' }

async function submit() {
  const params = { id: (await own.create({ body: loan })).id }
  return {
    params,
    decide: (status: NewDecision['status'], remark?: string, version?: number) =>
      office.decide({ params, body: { status, remark, version } }),
    attach: (bytes: Buffer | string, idempotencyKey?: string, name = 'proof.pdf') =>
      own.attach({ params, form: fileForm(name, bytes), idempotencyKey }),
    read: () => own.get({ params }),
  }
}

const statusOf = async (call: Promise<unknown>) => (await refusalOf(call)).status

describe('statuses', () => {
  test('a request for information needs a remark, and an edit answers it', async () => {
    const { params, decide, read } = await submit()
    await decide('under_review')
    for (const status of ['rejected', 'info_requested'] as const) {
      const refusal = await refusalOf(decide(status, '  '))
      expect([refusal.status, Object.keys(refusal.fields)]).toEqual([422, ['remark']])
    }
    await decide('info_requested', 'Send a quote')
    await decide('info_requested', 'Send a quote')
    const edited = await own.update({ params, body: { details: 'Quote: 40,000' } })
    expect(edited).toMatchObject({ status: 'submitted', subject: loan.subject })
    await decide('approved')

    const { history, adminRemark } = await read()
    expect(history.map(({ status, remark }) => [status, remark])).toEqual([
      ['submitted', null],
      ['under_review', null],
      ['info_requested', 'Send a quote'],
      ['submitted', null],
      ['approved', null],
    ])
    expect(adminRemark).toBeNull()
  })

  test.each(['under_review', 'approved', 'rejected'] as const)(
    'once it is %s, the member can change nothing',
    async (status) => {
      const { params, decide, attach, read } = await submit()
      const attachmentId = (await attach(samplePdf())).id
      const decided = await decide(status, 'Noted')
      expect(await statusOf(own.update({ params, body: { subject: 'More' } }))).toBe(422)
      expect(await statusOf(own.withdraw({ params }))).toBe(422)
      expect(await statusOf(attach(samplePdf()))).toBe(422)
      expect(await statusOf(own.detach({ params: { ...params, attachmentId } }))).toBe(422)
      expect(await read()).toEqual(decided)
    }
  )

  test('what is withdrawn stays withdrawn', async () => {
    const { params, decide } = await submit()
    const withdrawn = await own.withdraw({ params })
    expect(await own.withdraw({ params })).toEqual(withdrawn)
    expect(await statusOf(decide('approved'))).toBe(422)
    expect(await statusOf(own.update({ params, body: {} }))).toBe(422)
  })

  test('a decision on text or files that have since changed is refused', async () => {
    const { params, decide, attach } = await submit()
    const { version } = await own.update({ params, body: { details: 'Over ten years.' } })
    expect((await refusalOf(decide('approved', '', 1))).code).toBe('stale_version')
    await attach(samplePdf())
    expect((await refusalOf(decide('approved', '', version))).code).toBe('stale_version')
    expect((await decide('approved', '', version + 1)).status).toBe('approved')
  })

  test('a remark can be reworded, but not taken from a rejection', async () => {
    const { params, decide } = await submit()
    const reword = (remark: string) => office.editRemark({ params, body: { remark } })
    expect(await statusOf(reword('Early'))).toBe(422)
    await decide('rejected', 'Too son')
    expect(await statusOf(reword(''))).toBe(422)
    expect((await reword('Too soon')).adminRemark).toBe('Too soon')
  })
})

test("a retry makes no second application, and one member's key is not another's", async () => {
  const attempt = { body: loan, idempotencyKey: 'form-1' }
  const [first, again] = await Promise.all([own.create(attempt), own.create(attempt)])
  expect(again).toEqual(first)
  expect((await other.create(attempt)).id).not.toBe(first.id)
})

test('a subject has at most 100 characters, and the details 2,000', async () => {
  const sized = (more: number) => ({
    body: { ...loan, subject: 's'.repeat(100 + more), details: 'd'.repeat(2000 + more) },
  })
  await own.create(sized(0))
  expect(Object.keys((await refusalOf(own.create(sized(1)))).fields)).toEqual([
    'subject',
    'details',
  ])
})

describe('attachments', () => {
  test('they are judged by content and size', async () => {
    const { attach } = await submit()
    expect((await refusalOf(attach('MZ not a PDF'))).code).toBe('file_refused')
    expect(await statusOf(attach(samplePhoto(limits.attachmentBytes + 1)))).toBe(413)
    expect(await attach(samplePhoto(limits.attachmentBytes))).toMatchObject({
      name: 'proof.png',
      mimeType: 'image/png',
      sizeBytes: limits.attachmentBytes,
    })
  })

  test('a retry never doubles one, and of many at once only three get in', async () => {
    const { params, attach, read } = await submit()
    const [first, again] = await Promise.all([attach(samplePdf(), 'a'), attach(samplePdf(), 'a')])
    expect(again).toEqual(first)
    expect(await statusOf(attach(samplePhoto(), 'a'))).toBe(409)
    const outcomes = await Promise.allSettled([1, 2, 3, 4].map(() => attach(samplePdf())))
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(2)
    expect(await attach(samplePdf(), 'a')).toEqual(first)
    await own.detach({ params: { ...params, attachmentId: first.id } })
    await attach(samplePhoto())
    expect((await read()).attachments).toHaveLength(3)
  })

  test('sending one answers a request for information', async () => {
    const { decide, attach, read } = await submit()
    await decide('info_requested', 'Send a quote')
    await attach(samplePdf())
    expect(await read()).toMatchObject({ status: 'submitted', adminRemark: 'Send a quote' })
  })

  test('they go when the application is deleted', async () => {
    const { params, attach, read } = await submit()
    await attach(samplePdf(), undefined, 'doomed.pdf')
    await office.remove({ params })
    expect(await statusOf(read())).toBe(404)
    await server.platform.background.settled()
    const files = await server.platform.db.read.selectFrom('storedFiles').select('name').execute()
    expect(files).not.toContainEqual({ name: 'doomed.pdf' })
  })
})

test('the board reads everything and changes nothing; others see nothing', async () => {
  const { params, attach } = await submit()
  const file = { params: { ...params, attachmentId: (await attach(samplePdf('quote'))).id } }
  expect((await board.review()).items[0]).toEqual(await board.get({ params }))
  expect((await board.mine()).items).toEqual([])
  const { url } = await board.attachmentLink(file)
  expect(await (await fetch(server.url + url)).text()).toContain('quote')
  expect(await statusOf(board.decide({ params, body: { status: 'approved' } }))).toBe(403)
  expect(await statusOf(board.withdraw({ params }))).toBe(403)
  expect(await statusOf(board.detach(file))).toBe(403)
  expect(await statusOf(other.review())).toBe(403)

  const stranger = (await server.addSociety()).admin.api.applications
  expect((await stranger.review()).items).toEqual([])
  for (const outsider of [other, stranger]) {
    expect(await statusOf(outsider.get({ params }))).toBe(404)
    expect(await statusOf(outsider.attachmentLink(file))).toBe(404)
    expect(await statusOf(outsider.withdraw({ params }))).toBe(404)
    const { id } = await outsider.create({ body: loan })
    expect(await statusOf(outsider.attachmentLink({ params: { ...file.params, id } }))).toBe(404)
  }
})

test('the queue holds what waits for the office, page by page', async () => {
  const { api, society: fresh } = (await server.addSociety()).admin
  for (const status of ['under_review', 'info_requested', 'approved', undefined] as const) {
    const params = await api.applications.create({ body: loan })
    if (status) await api.applications.decide({ params, body: { status, remark: 'Noted' } })
  }
  const query = { status: 'waiting', limit: 1 } as const
  const first = await api.applications.review({ query })
  const next = await api.applications.review({ query: { ...query, cursor: first.nextCursor! } })
  const statuses = [...first.items, ...next.items].map(({ status }) => status)
  expect([statuses, next.nextCursor]).toEqual([['submitted', 'under_review'], null])
  expect(await countApplicationsToDecide(server.platform.db.read, { societyId: fresh.id })).toBe(2)
  expect((await api.applications.review({ query: { status: 'approved' } })).items).toHaveLength(1)
})
