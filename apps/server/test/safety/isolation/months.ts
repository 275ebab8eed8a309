import type { Expectation } from './expectations'
import { DATE, unusedMonth } from './things'

const loan = 'principal=1200&instalments=12&repayment=equal_principal'

/** Prepared sheets and their rows, who is behind, and loans. */
export const monthsExpectations: Record<string, Expectation> = {
  'GET /accounts/:id/schedule': ['ownerAndAdmin', ({ account }) => ({ ids: [account] })],
  'GET /admin/loan-schedule': [
    'admin',
    ({ account }) => ({
      query: `${loan}&ratePercent=9&openedOn=${DATE}&schemeId=${account.schemeId}`,
      outsiderGets: 404,
    }),
  ],
  'GET /admin/behind': ['admin'],
  'GET /admin/behind/link': ['admin'],
  'POST /admin/recovery-sheets/prepare': ['admin', () => ({ body: { month: unusedMonth() } })],
  'POST /admin/recovery-sheets/:id/all-recovered': ['admin', ({ sheet }) => ({ ids: [sheet] })],
  'DELETE /admin/recovery-sheets/:id/all-recovered': ['admin', ({ sheet }) => ({ ids: [sheet] })],
  'POST /admin/recovery-sheets/:id/undo': ['admin', ({ postedSheet }) => ({ ids: [postedSheet] })],
  'GET /admin/recovery-sheets/:id/payroll/link': ['admin', ({ sheet }) => ({ ids: [sheet] })],
  'POST /admin/recovery-sheets/:id/rows': [
    'admin',
    ({ sheet, account }) => ({ ids: [sheet], body: { accountId: account.id, dueAmount: '5' } }),
  ],
  'PATCH /admin/recovery-sheets/:id/rows/:rowId': [
    'admin',
    ({ sheet, sheetRow }) => ({ ids: [sheet, sheetRow], body: { dueAmount: '5' } }),
  ],
  'DELETE /admin/recovery-sheets/:id/rows/:rowId': [
    'admin',
    ({ sheet, sheetRow }) => ({ ids: [sheet, sheetRow] }),
  ],
}
