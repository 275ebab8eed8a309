import { expect, test } from 'vitest'
import { march, useSheetServer } from '../../../test/sheet-society'
import { fileForm } from '../../../test/uploads'
import { refusalOf } from '../../../test/use-server'
import { BATCH_ROWS } from '../../platform/database/row-sets'

const { server, setUp } = await useSheetServer()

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
  expect(refusal.rows.map(({ line, column, message }) => `${line} ${column} ${message}`)).toEqual([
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
  ])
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
  expect((await rowsOf(sheet)).map((row) => row.outstanding)).toEqual(['0.00', '200.00', '-200.00'])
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
  expect((await upload('2026-03', lines, { confirm: true })).outstanding).toBe('100999999999997.98')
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
