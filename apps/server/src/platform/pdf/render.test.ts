import { expect, test } from 'vitest'
import { useServer } from '../../../test/use-server'
import { renderInParts, renderPdf } from './render'

const server = await useServer()
const { admin, openAccount, post } = await server.addSociety()

test('when the queue of PDFs is full, a download is told when to come again', async () => {
  const params = await post((await openAccount(admin.member.id)).id, '2026-03-05', '500')
  const { url } = await admin.api.statements.receiptLink({ params })

  // Two files that wait for their first part hold both workers, so nothing behind them can start.
  let finish = () => {}
  const finished = new Promise<void>((resolve) => (finish = resolve))
  async function* noParts() {
    await finished
    yield* []
  }
  const period = { from: '2025-04-01', to: '2026-03-31' }
  const issue = { society: admin.society, issuedAt: server.clock.now(), period }
  const queue = Promise.allSettled([
    ...[1, 2].map(() => renderInParts('year-statements', issue, noParts()).next()),
    ...Array.from({ length: 110 }, () => renderPdf('receipt', null)),
  ])
  const refused = await fetch(new URL(url, server.url))
  finish()
  await queue

  expect(refused.status).toBe(429)
  expect(refused.headers.get('retry-after')).toBe('5')
  expect(refused.headers.get('content-disposition')).toBeNull()
  expect((await fetch(new URL(url, server.url))).status).toBe(200)
})
