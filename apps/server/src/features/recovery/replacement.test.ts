import { expect, test } from 'vitest'
import { march, useSheetServer } from '../../../test/sheet-society'
import { refusalOf } from '../../../test/use-server'

const { setUp } = await useSheetServer()

test('replacing applies just the differences, as corrections', async () => {
  const { society, api, ben, replace, uploadAndPost, credits, thrift, shares, bens } = await setUp()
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
