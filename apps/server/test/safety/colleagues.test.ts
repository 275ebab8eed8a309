import { expect, test } from 'vitest'
import { PASSWORD } from '../society'
import { fileForm, samplePdf } from '../uploads'
import { refusalOf, useServer } from '../use-server'

const server = await useServer()

test('an edit is refused only where a field is no longer as its author saw it', async () => {
  const society = await server.addSociety()
  const { api } = society.admin
  const member = await society.addPendingMember({ fullName: 'Old' })
  const account = await society.openAccount(member.id, { schemeName: 'Old' })
  const news = await api.news.create({ body: { type: 'news', title: 'Old', body: 'Text' } })
  const director = await api.board.create({
    body: { name: 'Old', position: 'Chair', termFrom: '2025-04-01' },
  })
  const document = await api.documents.upload({
    form: fileForm('a.pdf', samplePdf(), { title: 'Old', category: 'form' }),
  })
  await api.societies.update({ body: { name: 'Old' } })

  const edits: [string, (body: object) => Promise<object>][] = [
    ['fullName', (body) => api.members.update({ params: member, body })],
    ['schemeName', (body) => api.accounts.update({ params: account, body })],
    ['title', (body) => api.news.update({ params: news, body })],
    ['name', (body) => api.board.update({ params: director, body })],
    ['title', (body) => api.documents.update({ params: document, body })],
    ['name', (body) => api.societies.update({ body })],
  ]
  for (const [field, update] of edits) {
    const edit = (to: string, from: string) => update({ [field]: to, seen: { [field]: from } })
    await edit('Theirs', 'Old')
    expect(await edit('Theirs', 'Old')).toMatchObject({ [field]: 'Theirs' })
    expect(await refusalOf(edit('Mine', 'Old'))).toMatchObject({
      status: 409,
      code: 'stale_version',
      fields: { [field]: expect.stringContaining('It now reads: “Theirs”') },
      current: { [field]: 'Theirs' },
    })
    expect(await edit('Mine', 'Theirs')).toMatchObject({ [field]: 'Mine' })
    expect(await update({ [field]: 'Unguarded' })).toMatchObject({ [field]: 'Unguarded' })
  }
})

test("one administrator's file never reaches the readers that another chose", async () => {
  const society = await server.addSociety()
  const { documents } = society.admin.api
  const { id: memberId } = await society.addPendingMember()
  const form = (more: object) =>
    fileForm('a.pdf', samplePdf(), { title: 'Slip', category: 'receipt', ...more })
  const params = await documents.upload({ form: form({ memberId }) })
  const seen = { memberId, fileKey: params.fileKey }
  const replace = (seen: string) => documents.replaceFile({ params, form: form({ seen }) })

  const { fileKey } = await replace(JSON.stringify(seen))
  const widening = documents.update({ params, body: { memberId: null, seen } })
  expect((await refusalOf(widening)).current).toEqual({ fileKey })

  await documents.update({ params, body: { memberId: null } })
  const replacing = replace(JSON.stringify({ memberId, fileKey }))
  expect((await refusalOf(replacing)).current).toEqual({ memberId: null })
  expect((await refusalOf(replace('{'))).status).toBe(400)
})

test("a remark is not written over a colleague's", async () => {
  const society = await server.addSociety()
  const { applications } = society.admin.api
  const params = await applications.create({ body: { type: 'other', subject: 'A', details: 'B' } })
  const { version } = await applications.decide({ params, body: { status: 'approved' } })
  const edit = (remark: string) => applications.editRemark({ params, body: { remark, version } })
  await edit('Theirs')
  expect((await edit('Theirs')).version).toBe(version + 1)
  expect((await refusalOf(edit('Mine'))).fields.remark).toContain('“Theirs”')
})

test('a member or an account sent again under its key is made once, with the same code', async () => {
  const { admin, visitor, code } = await server.addSociety()
  const details = { membershipNo: '7', fullName: 'Sample Saver', email: 'retry@example.org' }
  const add = (body = details) => admin.api.members.create({ body, idempotencyKey: 'member' })
  const member = await add()
  expect(await add()).toEqual(member)
  expect(await refusalOf(add({ ...details, fullName: 'Other' }))).toMatchObject({
    code: 'idempotency_key_reused',
    current: { id: member.id },
  })
  await visitor.auth.register({
    body: { ...member, societyCode: code, username: 'saver', password: PASSWORD },
  })
  expect((await refusalOf(add())).message).toContain('used or replaced')

  const body = {
    memberId: member.id,
    accountNo: 'TD-7',
    schemeName: 'Thrift',
    type: 'deposit',
    openedOn: '2020-01-01',
  } as const
  const open = () => admin.api.accounts.create({ body, idempotencyKey: 'account' })
  expect(await open()).toEqual(await open())
})
