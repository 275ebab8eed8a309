import { expect, test } from 'vitest'
import { march, useSheetServer } from '../../../test/sheet-society'
import { refusalOf } from '../../../test/use-server'

const { setUp } = await useSheetServer()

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
    [
      {
        line: 2,
        message: 'Asha Rao, TD-0073: It may be part of the opening balance of 1 May 2026',
      },
    ],
  ])
})

test('one blocked row stops them all, and is listed with its remedy', async () => {
  const { upload, post, credits, change, thrift, shares, bens } = await setUp()
  const sheet = await upload('2026-03', march)
  await change(shares, { status: 'closed' })
  await change(bens, { openedOn: '2026-04-10' })
  expect((await post(sheet, '2026-04-05', { dryRun: true })).blocked.items).toMatchObject([
    { line: 3, message: expect.stringMatching(/is closed. Reopen it.*remove this row/) },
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
