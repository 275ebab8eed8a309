import * as make from './things'
import { DATE, unique, type Things } from './things'

/** Who in the society gets through. `owner` holds the things that the call names. */
export const audiences = {
  members: ['owner', 'colleague', 'board', 'admin'],
  owner: ['owner'],
  ownerAndAdmin: ['owner', 'admin'],
  ownerAndReviewers: ['owner', 'board', 'admin'],
  reviewers: ['board', 'admin'],
  admin: ['admin'],
} as const

export interface Call {
  /** Fill the address's parameters, in order. */
  ids?: { id: string | null }[]
  query?: string
  body?: object
  /** It names the society's things outside its address, so an outsider gets this status. */
  outsiderGets?: number
}

export type Expectation = [keyof typeof audiences, ((things: Things) => Call)?]

type Named = Exclude<keyof Things, 'owner'>
const on =
  (name: Named, call: Call = {}) =>
  (things: Things) => ({ ids: [things[name]], ...call })
const given = (call: Call) => () => call
const onAttachment = (things: Things) => ({ ids: [things.application, things.attachment] })

const entry = { date: DATE, kind: 'credit', amount: '5' }
const application = { type: 'other', subject: 'A', details: 'B' }

export const openToAll = [
  'GET /health',
  'GET /openapi.json',
  'POST /setup',
  'POST /auth/register',
  'POST /auth/login',
  'GET /auth/options',
  'POST /auth/forgot',
  'POST /auth/reset',
]

/** They act on the caller's own session, which a successful call would spoil for later ones. */
export const ownSessionOnly = ['POST /auth/logout', 'POST /auth/change-password']

/** Stated here apart from the contracts, so that a wrong role there is caught. */
export const expectations: Record<string, Expectation> = {
  'GET /me': ['members'],
  'GET /home': ['members'],
  'GET /activity': ['members'],
  'POST /activity/seen': ['members'],
  'GET /accounts': ['members'],
  'GET /accounts/:id': ['ownerAndAdmin', on('account')],
  'GET /accounts/:id/transactions': ['ownerAndAdmin', on('account')],
  'GET /accounts/:id/summary': ['ownerAndAdmin', on('account')],
  'GET /accounts/:id/recent': ['ownerAndAdmin', on('account')],
  'GET /accounts/:id/payments': ['ownerAndAdmin', on('account')],
  'GET /accounts/:id/corrections': ['ownerAndAdmin', on('account')],
  'GET /accounts/:id/statement/link': ['ownerAndAdmin', on('account', { query: 'format=csv' })],
  'GET /transactions/:id': ['ownerAndAdmin', on('transaction')],
  'GET /transactions/:id/receipt/link': ['ownerAndAdmin', on('transaction')],

  'GET /recovery-sheets': ['members'],
  'GET /recovery-sheets/:id': ['members', on('sheet')],
  'GET /recovery-sheets/:id/rows': ['members', on('sheet')],
  'GET /board': ['members'],
  'GET /board/:id': ['members', on('director')],
  'GET /news': ['members'],
  'GET /news/:id': ['members', on('news')],
  'GET /news/:id/attachment/link': ['members', on('news')],
  'GET /documents': ['members'],
  'GET /documents/:id': ['ownerAndAdmin', on('document')],
  'GET /documents/:id/link': ['ownerAndAdmin', on('document')],

  'GET /applications': ['members'],
  'POST /applications': ['members', given({ body: application })],
  'GET /applications/review': ['reviewers'],
  'GET /applications/:id': ['ownerAndReviewers', on('application')],
  'PATCH /applications/:id': ['owner', on('application', { body: application })],
  'POST /applications/:id/reply': ['owner', on('application', { body: { reply: 'A' } })],
  'POST /applications/:id/withdraw': ['owner', on('application')],
  'POST /applications/:id/attachments': ['owner', on('application', { body: make.pdfForm() })],
  'DELETE /applications/:id/attachments/:attachmentId': ['owner', onAttachment],
  'GET /applications/:id/attachments/:attachmentId/link': ['ownerAndReviewers', onAttachment],

  'GET /admin/overview': ['admin'],
  'GET /admin/mail': ['admin'],
  'GET /admin/server-status': ['admin'],
  'GET /admin/corrections': ['admin'],
  'GET /admin/reports/corrections/link': ['admin'],
  'GET /admin/corrections/:id': ['admin', on('correction')],
  'PATCH /admin/society': ['admin', given({ body: { yearStarts: 1 } })],
  'GET /admin/reports/balances/link': ['admin', given({ query: `date=${DATE}` })],
  'GET /admin/reports/transactions/link': ['admin'],

  'GET /admin/members': ['admin', given({ query: `q=${make.PRIVATE}` })],
  'POST /admin/members': ['admin', () => ({ body: { membershipNo: unique('N'), fullName: 'N' } })],
  'GET /admin/members/next-number': ['admin'],
  'GET /admin/members/:id': ['admin', on('pending')],
  'PATCH /admin/members/:id': ['admin', on('pending', { body: { role: 'admin' } })],
  'DELETE /admin/members/:id': ['admin', on('pending')],
  'POST /admin/members/:id/reset-sign-in': ['admin', on('pending')],
  'POST /admin/members/:id/activation-code': ['admin', on('pending')],
  'GET /admin/activation-codes': ['admin'],
  'POST /admin/activation-codes': ['admin'],
  'GET /admin/activation-codes/:id/link': ['admin', on('imported', { query: 'format=csv' })],

  'GET /admin/accounts': ['admin', ({ account }) => ({ query: `memberId=${account.memberId}` })],
  'POST /admin/accounts': [
    'admin',
    ({ account }) => ({ body: { ...account, accountNo: unique('N') }, outsiderGets: 404 }),
  ],
  'GET /admin/accounts/:id/outlook': ['admin', on('account', { query: `date=${DATE}` })],
  'PATCH /admin/accounts/:id': ['admin', on('account', { body: { status: 'closed' } })],
  'DELETE /admin/accounts/:id': ['admin', on('emptyAccount')],
  'POST /admin/accounts/:id/transactions': ['admin', on('account', { body: entry })],
  'PATCH /admin/transactions/:id': ['admin', on('transaction', { body: { ...entry, version: 1 } })],
  'DELETE /admin/transactions/:id': ['admin', on('transaction', { query: 'version=1' })],

  'POST /admin/spreadsheets': ['admin', given({ body: make.csvForm('membershipNo,fullName') })],
  'GET /admin/spreadsheets/:id/columns': ['admin', on('spreadsheet', { query: 'kind=members' })],
  'GET /admin/imports': ['admin'],
  'GET /admin/imports/progress': ['admin'],
  'GET /admin/imports/template/link': ['admin', given({ query: 'kind=members' })],
  'GET /admin/imports/:id': ['admin', on('imported')],
  'POST /admin/imports/:id/undo': ['admin', on('imported')],
  'POST /admin/imports/members': [
    'admin',
    () => ({ body: make.csvForm('membershipNo,fullName', `${unique('N')},N`) }),
  ],
  'POST /admin/imports/accounts': [
    'admin',
    ({ pending }) => ({
      body: make.csvForm(
        'membershipNo,accountNo,schemeName,type,openedOn',
        `${pending.membershipNo},${unique('N')},N,extra,${DATE}`
      ),
      outsiderGets: 422,
    }),
  ],
  'POST /admin/imports/transactions': [
    'admin',
    ({ account }) => ({
      body: make.csvForm('accountNo,date,kind,amount', `${account.accountNo},${DATE},credit,9`),
      outsiderGets: 422,
    }),
  ],

  'GET /admin/recovery-sheets': ['admin'],
  'POST /admin/recovery-sheets': [
    'admin',
    ({ owner, account }) => ({
      query: `month=${make.unusedMonth()}&confirm=true`,
      body: make.sheetForm(owner, account.accountNo),
      outsiderGets: 422,
    }),
  ],
  'GET /admin/recovery-sheets/:id': ['admin', on('sheet')],
  'POST /admin/recovery-sheets/:id/post': ['admin', on('sheet', { body: { date: DATE } })],
  'PATCH /admin/recovery-sheets/:id': [
    'admin',
    on('postedSheet', { body: { date: '2026-01-16' } }),
  ],
  'GET /admin/recovery-sheets/:id/removal': ['admin', on('postedSheet')],
  'GET /admin/recovery-sheets/:id/next/link': ['admin', on('sheet')],
  'DELETE /admin/recovery-sheets/:id': ['admin', on('postedSheet')],

  'POST /admin/news': ['admin', given({ body: { type: 'news', title: 'A', body: 'B' } })],
  'PATCH /admin/news/:id': ['admin', on('news', { body: { title: 'A' } })],
  'DELETE /admin/news/:id': ['admin', on('news')],
  'PUT /admin/news/:id/attachment': ['admin', on('news', { body: make.pdfForm() })],
  'DELETE /admin/news/:id/attachment': ['admin', on('news')],

  'POST /admin/board': ['admin', given({ body: { name: 'A', position: 'B', termFrom: DATE } })],
  'PATCH /admin/board/:id': ['admin', on('director', { body: { name: 'A' } })],
  'POST /admin/board/:id/move': ['admin', on('director', { body: { direction: 'up' } })],
  'DELETE /admin/board/:id': ['admin', on('director')],
  'PUT /admin/board/:id/photo': ['admin', on('director', { body: make.photoForm() })],
  'DELETE /admin/board/:id/photo': ['admin', on('director')],

  'GET /admin/documents': ['admin'],
  'POST /admin/documents': [
    'admin',
    ({ owner }) => ({ body: make.documentForm('A', owner.member.id), outsiderGets: 404 }),
  ],
  'PATCH /admin/documents/:id': ['admin', on('document', { body: { memberId: null } })],
  'PUT /admin/documents/:id/file': ['admin', on('document', { body: make.pdfForm() })],
  'DELETE /admin/documents/:id': ['admin', on('document')],

  'POST /admin/applications/:id/decision': [
    'admin',
    on('application', { body: { status: 'approved' } }),
  ],
  'PATCH /admin/applications/:id': ['admin', on('decided', { body: { remark: 'A' } })],
  'DELETE /admin/applications/:id': ['admin', on('application')],
}
