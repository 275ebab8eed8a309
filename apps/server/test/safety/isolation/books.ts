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
  'GET /transactions/:id/working': ['ownerAndAdmin', ({ transaction }) => ({ ids: [transaction] })],
  'GET /accounts/:id/paid-elsewhere': ['ownerAndAdmin', ({ account }) => ({ ids: [account] })],
  'GET /admin/interest-runs': ['admin'],
  'POST /admin/interest-runs': [
    'admin',
    ({ run }) => ({ body: { ...run, category: 'dividend' }, outsiderGets: 404 }),
  ],
  'GET /admin/interest-runs/:id': ['admin', ({ run }) => ({ ids: [run] })],
  'GET /admin/interest-runs/:id/entries': ['admin', ({ run }) => ({ ids: [run] })],
  'POST /admin/interest-runs/:id/recalculate': [
    'admin',
    ({ run }) => ({ ids: [run], body: { date: DATE } }),
  ],
  'POST /admin/interest-runs/:id/undo': ['admin', ({ run }) => ({ ids: [run] })],
  'GET /admin/deposits/maturing': ['admin'],
  'GET /admin/accounts/:id/payout': [
    'admin',
    ({ deposit }) => ({ ids: [deposit], query: `date=${DATE}` }),
  ],
  'POST /admin/accounts/:id/payout': [
    'admin',
    ({ deposit }) => ({ ids: [deposit], body: { date: DATE } }),
  ],
  'POST /admin/accounts/:id/renewal': [
    'admin',
    ({ deposit }) => ({
      ids: [deposit],
      body: { date: DATE, accountNo: unique('N'), termMonths: 3, ratePercent: '5' },
    }),
  ],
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
