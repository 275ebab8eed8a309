import { expect, test } from 'vitest'
import { usePayrollServer } from '../../../test/payroll-society'
import { refusalOf } from '../../../test/use-server'

const { setUp } = await usePayrollServer()

const topicsOf = ({ questions }: { questions: { topic: string }[] }) =>
  questions.map(({ topic }) => topic)

test("a new number is in doubt where one of the member's accounts is left out", async () => {
  const { openThrift, upload } = await setUp()
  await openThrift({ accountNo: 'TD-0002' })
  const refusal = await refusalOf(upload('2026-05', ['1,TD-002O,1500,1500']))
  expect([refusal.code, refusal.rows]).toMatchObject([
    'confirmation_required',
    [{ line: 2, message: 'Asha Rao has no account TD-002O, and the sheet leaves out TD-0002' }],
  ])
  await upload('2026-05', ['1,TD-0002,1500,1500', '1,CAR,900,900'])
  expect(topicsOf(await upload('2026-06', ['1,CAR,900,800']))).toEqual([])
})

test('a date before the month, and an amount far above what is due, are asked about', async () => {
  const { openThrift, upload, post, edit, read } = await setUp()
  const thrift = await openThrift()
  const sheet = await upload('2026-05', ['1,TD-1,2500,250000'])
  const preview = await post(sheet, '2025-04-05', { dryRun: true })
  expect(topicsOf(preview)).toEqual(['posting_date', 'large_amount'])
  expect((await refusalOf(post(sheet, '2026-06-05'))).code).toBe('confirmation_required')
  expect((await read(thrift)).balance).toBe('0.00')

  await edit(sheet, thrift, { recoveredAmount: '2500' })
  await post(sheet, '2026-06-05')
  const slip = edit(sheet, thrift, { recoveredAmount: '25000' })
  expect((await refusalOf(slip)).code).toBe('confirmation_required')
})

test('a credit that is matched to its month is not credited again, or doubted for the next', async () => {
  const { society, api, openThrift, upload, post, read, paymentIn } = await setUp()
  const thrift = await openThrift()
  await society.post(thrift.id, '2026-10-03', '1500')
  const credit = await society.post(thrift.id, '2026-11-03', '1500')
  const october = await upload('2026-10', ['1,TD-1,1500,1500'])
  const matched = await api.recovery.post({
    params: october,
    body: { date: '2026-11-03', match: true },
  })
  expect(matched).toMatchObject({ creditsAdded: 0, netAmount: '0.00', matched: { count: 1 } })
  expect(await read(thrift)).toMatchObject({ balance: '3000.00', behind: '0.00' })
  expect(await paymentIn(thrift, '2026-10')).toMatchObject({
    status: 'credited',
    transactionId: credit.id,
  })

  const november = await upload('2026-11', ['1,TD-1,1500,1500'], { confirm: true })
  expect((await api.recovery.officeGet({ params: november })).suggestedDate).toBe('2026-12-03')
  expect(await post(november, '2026-12-03')).toMatchObject({ creditsAdded: 1, questions: [] })

  // The credit was never the sheet's to take back.
  await api.recovery.remove({ params: october })
  expect((await read(thrift)).balance).toBe('4500.00')
  const released = await api.history.transaction({ params: credit })
  expect(released).toMatchObject({ forMonth: null, sheetId: null })
})

test('a month that the opening balance counts is matched to it', async () => {
  const { society, api, openThrift, upload, read, paymentIn } = await setUp()
  const thrift = await openThrift()
  await society.post(thrift.id, '2026-09-01', '9000', { category: 'opening' })
  const sheet = await upload('2026-05', ['1,TD-1,1500,1500'])
  await api.recovery.post({ params: sheet, body: { date: '2026-06-05', match: true } })
  expect(await read(thrift)).toMatchObject({ balance: '9000.00', behind: '0.00' })
  expect(await paymentIn(thrift, '2026-05')).toMatchObject({ status: 'credited', isHistory: true })
  expect((await api.recovery.officeGet({ params: sheet })).waiting).toBe(false)
})
