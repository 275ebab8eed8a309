import { randomBytes } from 'node:crypto'
import { readdir, readFile, writeFile } from 'node:fs/promises'
import { request } from 'node:http'
import { join } from 'node:path'
import { documentKinds, limits } from '@coop/contracts'
import { describe, expect, it } from 'vitest'
import { download } from '../../../test/files'
import { signIn } from '../../../test/society'
import { fileForm, samplePdf } from '../../../test/uploads'
import { refusalOf, useServer } from '../../../test/use-server'
import { HOUR_MS, MINUTE_MS } from '../../platform/clock'
import { filesDir, writeEncrypted } from '../../platform/files/folder'
import { sweepFiles, writeWithFile } from '../../platform/files/store'
import { authenticate } from '../sessions/service'

const server = await useServer({ LOG_LEVEL: 'silent' })
const society = await server.addSociety()
const { admin } = society
const asha = await society.addMember({ fullName: 'Sample Saver' })
const folder = filesDir(server.platform.settings.dataDir)

const usual = { title: 'Annual report', category: 'financial_report' }
const upload = (fields = {}, bytes: Buffer | string = samplePdf(), name = 'a.pdf') =>
  admin.api.documents.upload({ form: fileForm(name, bytes, { ...usual, ...fields }) })
const linkTo = (id: string, { api } = asha) => api.documents.link({ params: { id } })
const statusOf = async (url: string) => (await fetch(server.url + url)).status

async function storedKeys() {
  await server.platform.background.settled()
  return (await readdir(folder).catch(() => [])).sort()
}

it('lists by tab what is the society’s or the member’s own, newest first, page by page', async () => {
  const own = await server.addSociety()
  const [member, director] = [await own.addMember(), await own.addMember({ role: 'board' })]
  const add = (title: string, category: string, memberId = '') =>
    own.admin.api.documents.upload({
      form: fileForm('a.pdf', samplePdf(), { title, category, memberId }),
    })
  await add('Report', 'financial_report')
  const receipt = await add('Receipt', 'receipt', member.member.id)
  await add('Form', 'form')
  await add('Audit', 'financial_report')
  const titles = async ({ api } = member, query = {}) =>
    (await api.documents.list({ query })).items.map((item) => item.title)

  expect(await titles(member, { tab: 'reports' })).toEqual(['Audit', 'Receipt', 'Report'])
  expect(await titles(member, { tab: 'forms' })).toEqual(['Form'])
  expect(await titles(director)).toEqual(['Audit', 'Form', 'Report'])
  const { nextCursor: cursor } = await member.api.documents.list({ query: { limit: 2 } })
  expect(await titles(member, { cursor })).toEqual(['Receipt', 'Report'])
  expect((await refusalOf(linkTo(receipt.id, director))).status).toBe(404)
  expect((await refusalOf(linkTo(receipt.id, admin))).status).toBe(404)

  const query = { q: `receipt ${member.member.membershipNo}` }
  expect((await own.admin.api.documents.search({ query })).items).toEqual([receipt])
  const body = { category: 'notice', memberId: null } as const
  await own.admin.api.documents.update({ params: { id: receipt.id }, body })
  expect(await titles(director, { tab: 'forms' })).toEqual(['Form', 'Receipt'])
})

describe('a signed link', () => {
  it('gives the bytes as an attachment with a safe name, and holds no token', async () => {
    const bytes = Buffer.concat([samplePdf(), randomBytes(300_000)])
    const { id } = await upload({ title: '../वार्षिक "report" (1)' }, bytes)
    const link = await linkTo(id)
    expect(link.url).toMatch(/^\/api\//)
    expect(link.url).not.toContain(asha.token)
    expect(link.fileName).toBe('वार्षिक report (1).pdf')
    const response = await fetch(server.url + link.url)
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-length': String(bytes.length),
      'content-disposition': expect.stringMatching(/^attachment; filename="_+ report \(1\).pdf"/),
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    })
    expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true)
  })

  it('names the period, which even a long title does not push out', async () => {
    const { id } = await upload({ title: 'Annual report '.repeat(8), periodLabel: '2025-26' })
    expect((await linkTo(id)).fileName).toMatch(/^2025-26 Annual report/)
  })

  it('is refused once altered, and after five minutes', async () => {
    const [{ id }, other] = [await upload(), await upload()]
    const { url } = await linkTo(id)
    const altered = [
      url.replace(id, other.id),
      url.replace('expires=', 'expires=9'),
      url.slice(0, -1),
      `${url}&x=1`,
      url.split('?')[0]!,
    ]
    expect(await Promise.all(altered.map(statusOf))).toEqual([403, 403, 403, 403, 403])
    server.clock.advance(4 * MINUTE_MS)
    expect(await statusOf(url)).toBe(200)
    server.clock.advance(MINUTE_MS)
    expect(await (await fetch(server.url + url)).json()).toHaveProperty(
      'error.code',
      'link_expired'
    )
  })

  it('dies with its session, and with the right to the file', async () => {
    const { id } = await upload({ memberId: asha.member.id })
    const second = await signIn(server.url, society.code, asha.member.username!)
    const deputy = await society.addMember({ role: 'admin' })
    const urls = await Promise.all([second, deputy].map(async (who) => (await linkTo(id, who)).url))
    expect(await Promise.all(urls.map(statusOf))).toEqual([200, 200])
    await second.api.auth.logout()
    await admin.api.members.update({ params: { id: deputy.member.id }, body: { role: 'board' } })
    expect(await Promise.all(urls.map(statusOf))).toEqual([401, 404])
  })
})

describe('an upload', () => {
  const oldOffice = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex')
  const jpeg = Buffer.from('ffd8ffe000104a46494600'.padEnd(200, '0'), 'hex')

  it('is judged by its content', async () => {
    expect(await upload({}, jpeg, 'scan.pdf')).toMatchObject({ fileName: 'scan.jpg' })
    expect((await upload({}, oldOffice, 'a.XLS')).mimeType).toBe('application/vnd.ms-excel')
    for (const encoding of ['utf8', 'utf16le'] as const) {
      const text = Buffer.from('\ufeffname,due\r\n', encoding)
      expect((await upload({}, text, 'a.csv')).mimeType).toBe('text/csv')
    }
    const refused = [
      ['<script></script>', 'a.pdf'],
      ['MZ\0\0', 'a.csv'],
      [oldOffice, 'a.msi'],
      ['', 'a.csv'],
    ] as const
    for (const [bytes, name] of refused) {
      expect(await refusalOf(upload({}, bytes, name))).toMatchObject({ code: 'file_refused' })
    }
    expect((await refusalOf(upload({ title: ' ' }))).fields).toEqual({ title: 'Title is required' })
    expect((await refusalOf(admin.api.documents.upload({ form: new FormData() }))).status).toBe(400)
  })

  it('may have 25 MB and not a byte more', async () => {
    const full = Buffer.concat([samplePdf()], limits.documentBytes)
    expect((await upload({}, full)).sizeBytes).toBe(limits.documentBytes)
    expect(await refusalOf(upload({}, Buffer.concat([full], full.length + 1)))).toMatchObject({
      status: 413,
      message: 'A file can be at most 25 MB',
    })
  }, 30_000)

  it.each(['declared', 'chunked'])('is refused before its end, when %s too large', async (how) => {
    const sending = request(`${server.url}/api/admin/documents`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${admin.token}`,
        'content-type': 'multipart/form-data; boundary=b',
        ...(how === 'declared' && { 'content-length': 4 * limits.documentBytes }),
      },
    })
    sending.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n')
    if (how === 'chunked') sending.write(Buffer.alloc(limits.documentBytes + 1000))
    const status = await new Promise((resolve, reject) =>
      sending.on('response', (response) => resolve(response.statusCode)).on('error', reject)
    )
    sending.destroy()
    expect(status).toBe(413)
  })
})

describe('the file store', () => {
  it('holds only ciphertext, and never gives a damaged file as whole', async () => {
    for (const padding of [0, 200_000]) {
      const { id, fileKey } = await upload({}, samplePdf('a secret figure'.padEnd(padding)))
      const stored = await readFile(join(folder, fileKey))
      expect(stored.includes('a secret figure') || stored.includes('%PDF')).toBe(false)
      stored[40]! ^= 1
      await writeFile(join(folder, fileKey), stored)
      await expect(download(server.url, linkTo(id))).rejects.toThrow()
    }
  })

  it('keeps exactly the files that have records', async () => {
    const before = await storedKeys()
    const send = () =>
      admin.api.documents.upload({
        form: fileForm('a.pdf', samplePdf(), usual),
        idempotencyKey: 'k',
      })
    const [first, retry] = await Promise.all([send(), send()])
    expect(retry).toEqual(first)
    expect((await refusalOf(upload({ memberId: first.id }))).status).toBe(404)
    expect(await storedKeys()).toEqual([...before, first.fileKey].sort())

    const params = { id: first.id }
    const form = fileForm('b.pdf', samplePdf('second'), { title: 'Second' })
    const { fileKey, title } = await admin.api.documents.replaceFile({ params, form })
    expect(title).toBe('Second')
    expect(await download(server.url, linkTo(first.id))).toEqual(samplePdf('second'))
    expect(await storedKeys()).toEqual([...before, fileKey].sort())
    await admin.api.documents.remove({ params })
    expect(await storedKeys()).toEqual(before)
  })

  it('clears up after a crash, once no server can still be saving the file', async () => {
    const { platform } = server
    await writeEncrypted(platform, 'unknown', [samplePdf()])
    const before = await storedKeys()
    // A server that dies between the file and its record runs none of its own clearing up.
    const background = { run: () => undefined } as never
    const dying = { ...platform, background, caller: await authenticate(platform, admin.token) }
    const pdf = samplePdf()
    const file = { name: 'a', leastBytes: pdf.length, mostBytes: pdf.length, pieces: [pdf] }
    const die = () => Promise.reject(new Error('Died'))
    await expect(writeWithFile(dying, file, documentKinds, die)).rejects.toThrow('Died')

    await sweepFiles(platform)
    expect(await storedKeys()).toHaveLength(before.length + 1)
    server.clock.advance(HOUR_MS)
    await sweepFiles(platform)
    expect(await storedKeys()).toEqual(before)
  })
})
