import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { tmpdir } from 'node:os'
import { buffer } from 'node:stream/consumers'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { expect, it } from 'vitest'
import { spooled } from './spool'

async function* pieces(count: number, failure?: Error) {
  for (let made = 0; made < count; made++) yield await nextTurn(randomBytes(50_000))
  if (failure) throw failure
}

async function pouring(source: AsyncIterable<Buffer>) {
  let poured!: Promise<void>
  const stream = spooled(tmpdir(), (drain) => (poured = drain(source)))
  await once(stream, 'readable')
  return { stream, poured }
}

it('lets the source finish before anything is read', async () => {
  const { stream, poured } = await pouring(pieces(40))
  await poured
  expect((await buffer(stream)).length).toBe(2_000_000)
})

it('stops the source when the reader leaves', async () => {
  const { stream, poured } = await pouring(pieces(Infinity))
  stream.destroy()
  await expect(poured).rejects.toThrow()
})

it('fails the reader when the source fails, so that half never passes for whole', async () => {
  const { stream } = await pouring(pieces(3, new Error('lost')))
  await expect(buffer(stream)).rejects.toThrow('lost')
})
