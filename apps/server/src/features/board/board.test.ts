import type { NewDirector } from '@coop/contracts'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { fileForm, samplePdf, samplePhoto } from '../../../test/uploads'
import { refusalOf, useServer } from '../../../test/use-server'

const server = await useServer()

async function boardroom() {
  const society = await server.addSociety()
  const { board } = society.admin.api
  const add = (name: string, more: Partial<NewDirector> = {}) =>
    board.create({ body: { name, position: 'Director', termFrom: '2025-04-01', ...more } })
  return { society, board, add }
}

test('directors keep their order across pages, and move one place at a time', async () => {
  const { society, board, add } = await boardroom()
  const { api } = await society.addMember()
  async function order() {
    const first = await api.board.list({ query: { limit: 2 } })
    const rest = await api.board.list({ query: { cursor: first.nextCursor! } })
    return [...first.items, ...rest.items].map(({ name }) => name).join('')
  }
  const a = await add('A', { sortOrder: 5 })
  const b = await add('B', { sortOrder: 5 })
  await add('C', { sortOrder: 5 })
  const d = await add('D')
  expect(await order()).toBe('ABCD')
  await board.move({ params: b, body: { direction: 'down' } })
  await board.move({ params: a, body: { direction: 'up' } })
  await board.move({ params: d, body: { direction: 'down' } })
  expect(await order()).toBe('ACBD')
  await board.move({ params: d, body: { direction: 'up' } })
  await board.remove({ params: a })
  expect(await order()).toBe('CDB')

  expect((await refusalOf(api.board.remove({ params: b }))).status).toBe(403)
  const stranger = (await boardroom()).board
  expect((await stranger.list()).items).toEqual([])
  expect((await refusalOf(stranger.update({ params: b, body: { name: 'X' } }))).status).toBe(404)
})

test('a term cannot end before it starts, on adding or on editing either end', async () => {
  const { board, add } = await boardroom()
  expect((await refusalOf(add('A', { termTo: '2025-03-31' }))).fields).toHaveProperty('termTo')
  const params = await add('A', { termTo: '2026-03-31', phone: '+91 98765 43210' })
  const late = board.update({ params, body: { termFrom: '2026-04-01' } })
  expect((await refusalOf(late)).fields).toHaveProperty('termTo')
  expect(await board.update({ params, body: { termTo: '' } })).toEqual({ ...params, termTo: null })
})

test("a photo is made small and upright, and loses the camera's notes", async () => {
  const { board, add } = await boardroom()
  const params = await add('A')
  const setPhoto = (name: string, bytes: Buffer) =>
    board.setPhoto({ params, form: fileForm(name, bytes) })
  // Black on the left and white on the right, with a note to turn it clockwise.
  const sideways = await sharp({
    create: { width: 600, height: 1200, channels: 3, background: 'black' },
  })
    .extend({ right: 600, background: 'white' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
  const { photo } = await setPhoto('me.jpg', sideways)
  const portrait = sharp(Buffer.from(photo!.replace('data:image/webp;base64,', ''), 'base64'))
  const { width, height, exif } = await portrait.metadata()
  expect([width, height, exif]).toEqual([224, 224, undefined])
  const pixels = await portrait.greyscale().raw().toBuffer()
  expect(pixels[223]).toBeLessThan(20)
  expect(pixels.at(-224)).toBeGreaterThan(235)

  const huge = await sharp({
    create: { width: 8001, height: 8000, channels: 3, background: 'black' },
  })
    .jpeg({ quality: 1, optimiseCoding: false })
    .toBuffer()
  for (const bytes of [samplePdf(), samplePhoto().subarray(0, 45), huge]) {
    expect((await refusalOf(setPhoto('me.png', bytes))).code).toBe('file_refused')
  }
  expect((await board.list()).items[0]?.photo).toBe(photo)
  await board.removePhoto({ params })
  expect((await board.get({ params })).photo).toBeNull()
})

test('a phone number needs digits', async () => {
  const { board } = (await server.addSociety()).admin.api
  const director = { name: 'Sample Chair', position: 'Chair', termFrom: '2025-04-01' }
  for (const phone of ['---', '(..)', '+ 1 -']) {
    const refusal = await refusalOf(board.create({ body: { ...director, phone } }))
    expect(Object.keys(refusal.fields)).toEqual(['phone'])
  }
})
