import { randomBytes } from 'node:crypto'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { expect, it } from 'vitest'
import { withBacklog } from './backlog'

async function* pieces(count: number, failure?: Error) {
  for (let made = 0; made < count; made++) yield await nextTurn(randomBytes(50_000))
  if (failure) throw failure
}

function pouring(source: AsyncIterable<Buffer>) {
  let poured!: Promise<void>
  const stream = withBacklog((pour) => (poured = pour(Readable.from(source))))
  return { stream, poured }
}

it('lets the source finish before anything is read', async () => {
  const { stream, poured } = pouring(pieces(40))
  await poured
  expect((await buffer(stream)).length).toBe(2_000_000)
})

it('stops the source when the reader leaves', async () => {
  const { stream, poured } = pouring(pieces(Infinity))
  stream.destroy()
  await expect(poured).rejects.toThrow()
})

it('fails the reader when the source fails, so that half never passes for whole', async () => {
  await expect(buffer(pouring(pieces(3, new Error('lost'))).stream)).rejects.toThrow('lost')
})
