import { readdir, stat, statfs } from 'node:fs/promises'
import { request, type IncomingMessage } from 'node:http'
import { join } from 'node:path'
import { limits } from '@coop/contracts'
import { expect, onTestFinished, test } from 'vitest'
import { filesDir } from '../../src/platform/files/folder'
import type { Person } from '../society'
import { fileForm, samplePdf, samplePhoto } from '../uploads'
import { refusalOf, useServer } from '../use-server'

const MB = 1024 * 1024
const server = await useServer({ LOG_LEVEL: 'silent' })
const { settings } = server.platform
const society = await server.addSociety()
const { admin } = society
const patiently = { timeout: 30_000 }

async function storedSizes() {
  const folder = filesDir(settings.dataDir)
  const names = await readdir(folder).catch(() => [])
  return Promise.all(names.map(async (name) => (await stat(join(folder, name))).size))
}

async function apply({ api }: Person) {
  const body = { type: 'other', subject: 'Papers', details: 'Attached' } as const
  const { id } = await api.applications.create({ body })
  const attach = (bytes: Buffer = samplePdf(), idempotencyKey?: string) =>
    api.applications.attach({ params: { id }, form: fileForm('a', bytes), idempotencyKey })
  return { id, attach, path: `/applications/${id}/attachments` }
}

/** Declares 9.9 MB, sends the first 100 kB, and stays connected. */
function beginUpload({ token }: Person, path: string) {
  const sending = request(`${server.url}/api${path}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': Math.round(9.9 * MB),
    },
  })
  sending.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a.png"\r\n\r\n')
  sending.write(samplePhoto(100_000))
  const answer = new Promise<IncomingMessage>((resolve) => sending.on('response', resolve))
  const drop = () => void sending.on('error', () => undefined).destroy()
  onTestFinished(drop)
  return { answer, drop }
}

const addDocument = () =>
  admin.api.documents.upload({
    form: fileForm('a.pdf', samplePdf(), { title: 'Rules', category: 'notice' }),
  })

test("of one member's 102 unfinished uploads, three are read, onto the disk", async () => {
  const [member, neighbour] = [await society.addMember(), await society.addMember()]
  const { path, attach } = await apply(member)
  const uploads = Array.from({ length: 102 }, () => beginUpload(member, path))
  const answers: string[] = []
  for (const { answer } of uploads) {
    void answer.then((reply) => answers.push(`${reply.statusCode} ${reply.headers['retry-after']}`))
  }
  await expect.poll(() => answers, patiently).toEqual(Array(62).fill('429 5'))
  const arrived = async () => (await storedSizes()).map((size) => size > 90_000)
  await expect.poll(arrived, patiently).toEqual([true, true, true])
  await (await apply(neighbour)).attach()

  for (const { drop } of uploads) drop()
  await expect.poll(() => attach(), patiently).toHaveProperty('id')
  await expect.poll(storedSizes, patiently).toHaveLength(2)
})

test('30 documents sent at once are all saved', async () => {
  const saved = await Promise.all(Array.from({ length: 30 }, addDocument))
  expect(new Set(saved.map(({ id }) => id)).size).toBe(30)
})

test('the server reads ten uploads from offices at once, and members still have room', async () => {
  const uploads = []
  for (let made = 0; made < 4; made++) {
    const clerk = await society.addMember({ role: 'admin' })
    uploads.push(...[1, 2, 3].map(() => beginUpload(clerk, '/admin/imports/members')))
  }
  expect((await Promise.race(uploads.map(({ answer }) => answer))).statusCode).toBe(429)
  await (await apply(await society.addMember())).attach()
  for (const { drop } of uploads) drop()
  await expect.poll(addDocument, patiently).toHaveProperty('id')
})

test("a member's attachments take at most 200 MB, until the office deletes some", async () => {
  const member = await society.addMember()
  const [old, recent] = [await apply(member), await apply(member)]
  await old.attach()
  await member.api.applications.withdraw({ params: { id: old.id } })
  // Recorded as far larger than it is, which saves sending 199 MB.
  await server.platform.db.write(member.society.id, (tx) =>
    tx
      .updateTable('storedFiles')
      .set({ sizeBytes: limits.memberAttachmentBytes - MB })
      .where(
        'key',
        'in',
        tx.selectFrom('attachments').select('fileKey').where('applicationId', '=', old.id)
      )
      .execute()
  )

  expect((await beginUpload(member, recent.path).answer).statusCode).toBe(422)
  expect((await refusalOf(recent.attach(samplePhoto(MB + 1)))).message).toContain('200 MB in all')
  const last = await recent.attach(samplePhoto(MB), 'key')
  expect(await recent.attach(samplePhoto(MB), 'key')).toEqual(last)
  expect((await refusalOf(recent.attach())).code).toBe('limit_exceeded')
  await (await apply(await society.addMember())).attach()

  await admin.api.applications.remove({ params: { id: old.id } })
  expect(await recent.attach()).toHaveProperty('id')
})

test('uploads stop at the reserve, and the books, sign-in and clearing up go on', async () => {
  const member = await society.addMember()
  const { id, path, attach } = await apply(member)
  const { bavail, bsize } = await statfs(settings.dataDir)
  onTestFinished(() => void (settings.diskReserveBytes = undefined))
  settings.diskReserveBytes = 0
  expect(await society.visitor.health.check()).toEqual({ status: 'ready', lowSpace: false })

  settings.diskReserveBytes = bavail * bsize * 0.7
  expect(await society.visitor.health.check()).toEqual({ status: 'ready', lowSpace: true })
  expect(await admin.api.health.serverStatus()).toMatchObject({ lowSpace: true })
  await attach()

  settings.diskReserveBytes = bavail * bsize * 2
  expect((await beginUpload(member, path).answer).statusCode).toBe(507)
  expect((await refusalOf(addDocument())).message).toContain('nearly full')
  const account = await society.openAccount((await society.addMember()).member.id)
  expect((await society.post(account.id, '2026-01-01', '5')).balanceAfter).toBe('5.00')
  await admin.api.applications.remove({ params: { id } })
})
