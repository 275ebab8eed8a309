import type { Expectation } from './expectations'
import { DATE, unique } from './things'

/** Schemes, transfers, the lock, batches, interest and deposits. */
export const booksExpectations: Record<string, Expectation> = {
  'GET /admin/schemes': ['admin'],
  'POST /admin/schemes': ['admin', () => ({ body: { name: unique('N'), type: 'extra' } })],
  'PATCH /admin/schemes/:id': ['admin', ({ scheme }) => ({ ids: [scheme], body: { day: 5 } })],
  'DELETE /admin/schemes/:id': ['admin', ({ scheme }) => ({ ids: [scheme] })],
  'GET /admin/batches': ['admin'],
  'PUT /admin/lock': ['admin', () => ({ body: { through: '1990-01-01' } })],
  'POST /admin/transfers': [
    'admin',
    ({ account, emptyAccount }) => ({
      body: { fromAccountId: account.id, toAccountId: emptyAccount.id, date: DATE, amount: '1' },
      outsiderGets: 404,
    }),
  ],
  'POST /admin/transactions/:id/reversal': [
    'admin',
    ({ transaction }) => ({ ids: [transaction], body: { date: DATE, reason: 'A' } }),
  ],
}
