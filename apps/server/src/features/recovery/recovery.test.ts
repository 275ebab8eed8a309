import { describe, expect, test } from 'vitest'
import { sheetsOf } from '../../../test/sheets'
import { fileForm } from '../../../test/uploads'
import { refusalOf, useServer } from '../../../test/use-server'
import { BATCH_ROWS } from '../../platform/database/row-sets'

const server = await useServer()
server.clock.set('2026-06-15T06:00:00Z')

/** Members 0073 (accounts TD-0073 and SC-0073) and 74 (TD-74), neither yet registered. */
async function setUp() {
  const society = await server.addSociety()
  const { api } = society.admin
  const asha = await society.addPendingMember({ membershipNo: '0073', fullName: 'Asha Rao' })
  const ben = await society.addPendingMember({
    membershipNo: '74',
    fullName: 'Ben Paul',
    email: 'private@example.org',
  })
  const thrift = await society.openAccount(asha.id, { accountNo: 'TD-0073' })
  const shares = await society.openAccount(asha.id, { accountNo: 'SC-0073', schemeName: 'Shares' })
  const bens = await society.openAccount(ben.id, { accountNo: 'TD-74' })
  const historyOf = async ({ id }: { id: string }) =>
    (await api.history.transactions({ params: { id } })).items
  return {
    ...{ society, api, asha, ben, thrift, shares, bens, historyOf },
    ...sheetsOf(society),
    credits: async (account: { id: string }) =>
      (await historyOf(account)).map((row) => `${row.date} ${row.amount} v${row.version}`),
    rowsOf: async ({ id }: { id: string }, query = {}) =>
      (await api.recovery.rows({ params: { id }, query })).items,
    change: ({ id }: { id: string }, body: object) => api.accounts.update({ params: { id }, body }),
    waiting: async () => (await api.recovery.officeList()).items.filter((s) => s.waiting).length,
  }
}

const march = ['0073,TD-0073,2500,2500', '0073,SC-0073,500,300', '74,TD-74,1000,1200']

describe('uploading', () => {
  test('acceptance 7: every fault is listed at once, and no sheet is saved', async () => {
    const { api, upload } = await setUp()
    const refusal = await refusalOf(
      upload('2026-03', [
        '0073,TD-0073,2500,2500',
        '9999,TD-9999,100,100',
        '73,SC-0073,100,100',
        '0073,TD-74,100,100',
        '0073,td-0073,100,100',
        '0073,SC73,100,100',
        '74,TD-74,-1,-2',
        '74,LOAN-1,5,5',
        '74,loan-1,5,5',
        '8888,TD-1,100,',
      ])
    )
    expect(refusal.status).toBe(422)
    expect(refusal.rows.map(({ line, column, message }) => `${line} ${column} ${message}`)).toEqual(
      [
        '3 membershipNo No member has the number 9999.',
        expect.stringMatching(/^4 membershipNo .*Did you mean 0073\?/),
        '5 accountNo TD-74 belongs to another member.',
        '6 accountNo td-0073 is also on line 2',
        '7 accountNo This member has no account SC73. Did you mean SC-0073?',
        "8 due The amount due can't be negative",
        "8 recovered The amount recovered can't be negative",
        '10 accountNo loan-1 is also on line 9',
        expect.stringMatching(/^11 recovered /),
        '11 membershipNo No member has the number 8888.',
      ]
    )
    expect((await api.recovery.list()).items).toEqual([])
  })

  test('a preview saves nothing, an upload moves no money, and a month has one sheet', async () => {
    const { api, upload, replace, credits, thrift, rowsOf } = await setUp()
    const lines = [...march, '74,LOAN-1,900,900']
    const totals = { rowCount: 4, dueAmount: '4900.00', recoveredAmount: '4900.00' }
    const preview = await upload('2026-03', lines, { dryRun: true })
    expect(preview).toMatchObject({ ...totals, outstandingRows: 1, replaces: null })
    expect(preview).toMatchObject({ outstanding: '0.00', shortfall: '200.00', advance: '200.00' })
    expect(preview.notPosted.items).toMatchObject([{ line: 5, accountNo: 'LOAN-1' }])
    expect((await api.recovery.list()).items).toEqual([])

    const sheet = await upload('2026-03', lines)
    expect(await credits(thrift)).toEqual([])
    expect((await refusalOf(upload('2026-03', march))).status).toBe(409)
    expect((await refusalOf(replace('2026-03', ['1,X,1,1']))).status).toBe(422)
    expect((await refusalOf(replace('2026-03', march, { version: 2 }))).code).toBe('stale_version')
    expect((await refusalOf(upload('2027-07', march))).fields).toHaveProperty('month')
    expect(await rowsOf(sheet)).toHaveLength(4)

    expect(await replace('2026-03', march)).toMatchObject({ id: sheet.id, creditsAdded: 0 })
    expect((await rowsOf(sheet)).map((row) => row.outstanding)).toEqual([
      '0.00',
      '200.00',
      '-200.00',
    ])
  })

  test('a sheet longer than one batch is posted, corrected and deleted whole', async () => {
    const { api, replace, uploadAndPost, credits, bens } = await setUp()
    const loans = Array.from({ length: BATCH_ROWS }, (_, at) => `74,L${at},1,1`)
    const sheet = await uploadAndPost('2026-03', [...loans, '', ...march], '2026-04-05')
    expect(sheet).toMatchObject({ creditsAdded: 3, notPosted: { count: BATCH_ROWS } })
    expect(sheet.notPosted.items).toHaveLength(200)
    await replace('2026-03', [...loans, '74,TD-74,1000,900'])
    expect(await credits(bens)).toEqual(['2026-04-05 900.00 v2'])
    await api.recovery.remove({ params: { id: sheet.id } })
    expect(await credits(bens)).toEqual([])
  })

  test('totals stay exact where a number could not hold them', async () => {
    const { upload } = await setUp()
    const lines = Array.from({ length: 101 }, (_, at) => `74,L${at},999999999999.99,0.01`)
    expect((await upload('2026-03', lines)).outstanding).toBe('100999999999997.98')
  })

  test("next month's sheet has today's numbers, no closed account, and reads back", async () => {
    const { api, upload, change, shares, bens, rowsOf } = await setUp()
    const { id } = await upload('2026-03', march)
    await change(shares, { status: 'closed' })
    await change(bens, { accountNo: '00740' })
    const link = await api.recovery.nextSheetLink({ params: { id } })
    expect(link.fileName).toMatch(/2026-04\.csv$/)
    const bytes = new Uint8Array(await (await fetch(server.url + link.url)).arrayBuffer())
    const form = fileForm(link.fileName, bytes)
    expect(
      await rowsOf(await api.recovery.upload({ query: { month: '2026-04' }, form }))
    ).toMatchObject([
      { membershipNo: '0073', accountNo: 'TD-0073', dueAmount: '2500.00' },
      { accountId: bens.id, accountNo: '00740', dueAmount: '1000.00', recoveredAmount: '1000.00' },
    ])
  })
})

test('members see their own rows, the board all, and other societies none', async () => {
  const { society, upload, rowsOf } = await setUp()
  const member = await society.addMember({ membershipNo: '80' })
  const director = await society.addMember({ role: 'board' })
  const outsider = (await server.addSociety()).admin
  const sheet = await upload('2026-03', [...march, '80,LOAN-80,700,650'])
  await upload('2026-02', march)
  const params = { id: sheet.id }

  expect((await member.api.recovery.list()).items).toMatchObject([
    { month: '2026-03', rowCount: 1, dueAmount: '700.00', ownRows: [{ outstanding: '50.00' }] },
    { month: '2026-02', rowCount: 0, dueAmount: '0.00', ownRows: [] },
  ])
  expect((await member.api.recovery.rows({ params })).items).toMatchObject([{ membershipNo: '80' }])
  expect((await member.api.recovery.rows({ params, query: { q: 'asha' } })).items).toEqual([])
  expect(await director.api.recovery.get({ params })).toMatchObject({ dueAmount: '4700.00' })
  const first = await director.api.recovery.rows({ params, query: { limit: 3 } })
  const rest = await rowsOf(sheet, { cursor: first.nextCursor })
  expect([first.items.length, rest.length]).toEqual([3, 1])

  const found = async (query: object) => (await rowsOf(sheet, query)).map((row) => row.accountNo)
  expect(await found({ outstandingOnly: true })).toEqual(['SC-0073', 'LOAN-80'])
  expect(await found({ q: 'RAO shares' })).toEqual(['SC-0073'])
  expect(await found({ q: 'loan-8' })).toEqual(['LOAN-80'])
  expect(await found({ q: 'private' })).toEqual([])
  expect(await found({ q: '%' })).toEqual([])

  const body = { date: '2026-04-05' }
  expect((await refusalOf(director.api.recovery.post({ params, body }))).status).toBe(403)
  expect((await refusalOf(outsider.api.recovery.rows({ params }))).status).toBe(404)
  expect((await refusalOf(outsider.api.recovery.post({ params, body }))).status).toBe(404)
  expect((await outsider.api.recovery.list()).items).toEqual([])
})

describe('posting', () => {
  test('credits each row once, even from several devices at once', async () => {
    const { api, upload, post, credits, historyOf, thrift, shares, bens, waiting } = await setUp()
    const sheet = await upload('2026-03', [...march.slice(0, 2), '74,TD-74,1000,0'])
    const preview = await post(sheet, '2026-04-05', { dryRun: true })
    expect(preview).toMatchObject({ creditsAdded: 2, netAmount: '2800.00', postedOn: null })
    expect([await credits(thrift), await waiting()]).toEqual([[], 1])
    expect((await api.reports.overview()).sheetsToPost).toBe(1)
    expect((await refusalOf(post(sheet, '2026-06-16'))).fields).toHaveProperty('date')

    const presses = [1, 2, 3].map(() => post(sheet, '2026-04-05', { version: preview.version }))
    const added = (await Promise.all(presses)).map((outcome) => outcome.creditsAdded)
    expect(added.sort()).toEqual([0, 0, 2])
    expect(await post(sheet, '2026-04-09')).toMatchObject({ postedOn: '2026-04-05' })
    expect(await credits(shares)).toEqual(['2026-04-05 300.00 v1'])
    expect([await credits(bens), await waiting()]).toEqual([[], 0])

    const [credit] = await historyOf(thrift)
    expect(credit).toMatchObject({ description: 'Salary recovery, March', sheetId: sheet.id })
    const byHand = api.ledger.remove({ params: { id: credit!.id }, query: { version: 1 } })
    expect((await refusalOf(byHand)).code).toBe('managed_by_sheet')
  })

  test('refuses a sheet that was replaced after its preview', async () => {
    const { upload, post, replace } = await setUp()
    const sheet = await upload('2026-03', march)
    await replace('2026-03', ['74,TD-74,1000,9000'])
    const late = post(sheet, '2026-04-05', { version: sheet.version })
    expect((await refusalOf(late)).code).toBe('stale_version')
  })

  test('asks first where a credit seems to be there already', async () => {
    const { society, upload, post, credits, thrift, shares, bens } = await setUp()
    await society.post(thrift.id, '2026-04-07', '2500')
    await society.post(shares.id, '2026-02-28', '300')
    await society.post(bens.id, '2026-04-05', '1199')
    const sheet = await upload('2026-03', march)
    expect((await post(sheet, '2026-04-05', { dryRun: true })).alreadyThere.items).toMatchObject([
      { accountNo: 'TD-0073', message: 'The same amount was credited on 7 Apr 2026' },
    ])
    expect((await refusalOf(post(sheet, '2026-04-05'))).code).toBe('confirmation_required')
    expect(await credits(thrift)).toHaveLength(1)
    expect((await post(sheet, '2026-04-05', { confirm: true })).creditsAdded).toBe(3)
  })

  test('asks first where an opening balance may count the month already', async () => {
    const { upload, post, change, thrift, shares } = await setUp()
    await change(thrift, { balanceDate: '2026-05-01' })
    await change(shares, { balanceDate: '2026-04-01' })
    const refusal = await refusalOf(post(await upload('2026-03', march), '2026-06-01'))
    expect([refusal.code, refusal.rows]).toMatchObject([
      'confirmation_required',
      [{ line: 2, message: 'It may be part of the opening balance of 1 May 2026' }],
    ])
  })

  test('one blocked row stops them all, and is listed with its remedy', async () => {
    const { upload, post, credits, change, thrift, shares, bens } = await setUp()
    const sheet = await upload('2026-03', march)
    await change(shares, { status: 'closed' })
    await change(bens, { openedOn: '2026-04-10' })
    expect((await post(sheet, '2026-04-05', { dryRun: true })).blocked.items).toMatchObject([
      { line: 3, message: expect.stringMatching(/is closed. Reopen it.*without this row/) },
      { line: 4, message: expect.stringMatching(/opened, on 10 Apr 2026. Choose a later date/) },
    ])
    const refusal = await refusalOf(post(sheet, '2026-04-05'))
    expect([refusal.status, refusal.rows.length, await credits(thrift)]).toEqual([422, 2, []])
    await change(shares, { status: 'active' })
    expect((await post(sheet, '2026-04-10')).creditsAdded).toBe(3)
  })

  test('posting again credits rows that have an account by then, on a date of their own', async () => {
    const { society, api, ben, asha, post, replace, uploadAndPost, credits, thrift, waiting } =
      await setUp()
    const lines = [...march, '74,RD-74,400,400', '74,RD-75,50,50']
    const sheet = await uploadAndPost('2026-03', lines, '2026-04-05')
    expect(sheet.notPosted.count).toBe(2)
    const others = await society.openAccount(asha.id, { accountNo: 'RD-75' })
    expect(await waiting()).toBe(0)
    const late = await society.openAccount(ben.id, { accountNo: 'rd-74', openedOn: '2026-05-01' })
    expect(await waiting()).toBe(1)

    const replaced = await replace('2026-03', lines.slice(0, 4))
    expect(replaced).toMatchObject({ creditsAdded: 0, notPosted: { count: 1 } })
    expect(await post(sheet, '2026-05-02')).toMatchObject({ creditsAdded: 1 })
    expect([await credits(others), await waiting()]).toEqual([[], 0])

    const params = { id: sheet.id }
    await api.recovery.redate({ params, body: { date: '2026-04-06' } })
    await api.recovery.redate({ params, body: { date: '2026-05-03', from: '2026-05-02' } })
    expect(await credits(thrift)).toEqual(['2026-04-06 2500.00 v2'])
    expect(await credits(late)).toEqual(['2026-05-03 400.00 v2'])
    expect(await api.recovery.officeGet({ params })).toMatchObject({
      postedOn: '2026-04-06',
      postings: [
        { date: '2026-04-06', credits: 3, amount: '4000.00' },
        { date: '2026-05-03', credits: 1, amount: '400.00' },
      ],
    })
  })
})

describe('correcting a posted sheet', () => {
  test('replacing applies just the differences, as corrections', async () => {
    const { society, api, ben, replace, uploadAndPost, credits, thrift, shares, bens } =
      await setUp()
    const extra = await society.openAccount(ben.id, { accountNo: 'FF-74' })
    await uploadAndPost('2026-03', march, '2026-04-05')
    const lines = ['74,FF-74,50,50', '0073,SC-0073,500,500', '0073,TD-0073,2600,2500']

    const preview = await replace('2026-03', lines, { dryRun: true })
    const effect = { creditsAdded: 1, creditsChanged: 1, creditsRemoved: 1, netAmount: '-950.00' }
    expect(preview).toMatchObject(effect)
    expect(preview.differences.items.map((row) => `${row.change} ${row.accountNo}`)).toEqual([
      'added FF-74',
      'changed SC-0073',
      'changed TD-0073',
      'removed TD-74',
    ])
    expect(await credits(bens)).toHaveLength(1)

    expect(await replace('2026-03', lines, { reason: 'Payroll slip' })).toMatchObject(effect)
    expect(await Promise.all([thrift, shares, bens, extra].map(credits))).toEqual([
      ['2026-04-05 2500.00 v1'],
      ['2026-04-05 500.00 v2'],
      [],
      ['2026-04-05 50.00 v1'],
    ])
    const reason = 'March 2026 recovery sheet replaced: Payroll slip'
    expect((await api.ledger.societyCorrections()).items).toMatchObject([
      { action: 'delete', accountNo: 'TD-74', reason },
      { action: 'edit', accountNo: 'SC-0073', reason },
    ])
  })

  test('money already withdrawn blocks replacing, redating and deleting alike', async () => {
    const { society, api, replace, uploadAndPost, credits, rowsOf, thrift, bens } = await setUp()
    const sheet = await uploadAndPost('2026-03', march, '2026-04-05')
    const debit = await society.post(bens.id, '2026-04-20', '-1100')
    const params = { id: sheet.id }
    expect((await api.recovery.previewRemoval({ params })).blocked.items).toMatchObject([
      {
        accountNo: 'TD-74',
        message: expect.stringMatching(/20 Apr 2026.*Correct the later debit/),
      },
    ])
    const refusals = await Promise.all([
      refusalOf(replace('2026-03', ['0073,TD-0073,1,1', '74,TD-74,1000,1000'])),
      refusalOf(api.recovery.redate({ params, body: { date: '2026-04-21' } })),
      refusalOf(api.recovery.remove({ params })),
    ])
    expect(refusals.map(({ code }) => code)).toEqual(['overdraft', 'overdraft', 'overdraft'])
    expect(await credits(thrift)).toEqual(['2026-04-05 2500.00 v1'])
    expect(await rowsOf(sheet)).toHaveLength(3)

    await api.ledger.remove({ params: { id: debit.id }, query: { version: 1 } })
    const unposted = api.recovery.remove({ params, query: { version: 1 } })
    expect((await refusalOf(unposted)).code).toBe('stale_version')
    await api.recovery.remove({ params })
    expect([await credits(thrift), (await api.recovery.list()).items]).toEqual([[], []])
    expect((await api.ledger.societyCorrections()).items).toHaveLength(4)
  })
})

describe('members and accounts that change later', () => {
  test('rows follow a renumbering, and the old file still makes no difference', async () => {
    const { api, ben, replace, uploadAndPost, change, rowsOf, credits, thrift } = await setUp()
    const sheet = await uploadAndPost('2026-03', march, '2026-04-05')
    await change(thrift, { accountNo: 'NEW-1' })
    expect((await replace('2026-03', march)).differences.count).toBe(0)
    expect((await replace('2026-03', march)).differences.count).toBe(0)
    expect(await credits(thrift)).toEqual(['2026-04-05 2500.00 v1'])
    const both = await refusalOf(replace('2026-03', [...march, '0073,NEW-1,5,5']))
    expect(both.rows).toMatchObject([{ line: 5, message: 'NEW-1 is also on line 2' }])

    await api.members.update({ params: { id: ben.id }, body: { membershipNo: '7400' } })
    expect(await rowsOf(sheet)).toMatchObject([
      { accountNo: 'NEW-1' },
      {},
      { membershipNo: '7400' },
    ])
  })

  test('no row is credited to a deleted account, a new holder, or an account twice', async () => {
    const { society, api, ben, upload, post, change, credits, rowsOf, thrift, shares, bens } =
      await setUp()
    const borrower = await society.addPendingMember({ membershipNo: '90' })
    const sheet = await upload('2026-03', [...march, '74,LOAN-1,9,9', '90,LOAN-2,9,9'])
    await api.accounts.remove({ params: { id: thrift.id } })
    await change(shares, { memberId: ben.id })
    await change(bens, { accountNo: 'LOAN-1' })
    expect(await post(sheet, '2026-04-05')).toMatchObject({
      creditsAdded: 1,
      notPosted: { count: 4 },
    })
    expect([await credits(shares), await credits(bens)]).toEqual([[], ['2026-04-05 1200.00 v1']])
    expect((await api.payments.list({ params: { id: shares.id } })).items).toEqual([])
    expect((await rowsOf(sheet))[0]).toMatchObject({ accountNo: 'TD-0073', accountId: null })
    const removal = api.members.remove({ params: { id: borrower.id } })
    expect((await refusalOf(removal)).code).toBe('has_history')
  })
})
