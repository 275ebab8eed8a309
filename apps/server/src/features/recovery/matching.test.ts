import { expect, test } from 'vitest'
import { MOVES } from '../../../test/imports'
import { usePayrollServer } from '../../../test/payroll-society'
import { fileForm } from '../../../test/uploads'
import { refusalOf } from '../../../test/use-server'

const { setUp } = await usePayrollServer()

const ROW = ['1,TD-1,1500,1500']

async function withHistory(...dates: string[]) {
  const office = await setUp()
  const thrift = await office.openThrift()
  const file = MOVES + dates.map((date) => `TD-1,${date},credit,1500,`).join('\n')
  const { id } = await office.api.imports.transactions({ form: fileForm('history.csv', file) })
  const undoImport = () => office.api.imports.undo({ params: { id: id ?? '' } })
  return { ...office, thrift, undoImport }
}

test('a month whose amount came in with history is not said to be uncredited', async () => {
  const { thrift, upload, paymentsOf, undoImport } = await withHistory('2026-05-31', '2026-07-03')
  for (const month of ['2026-05', '2026-06', '2026-07']) await upload(month, ROW)
  const months = async () => (await paymentsOf(thrift)).filter(({ due }) => due).reverse()
  expect(await months()).toMatchObject([
    { status: 'money_in', creditedOn: '2026-05-31', recovered: '1500.00', otherIn: '0.00' },
    { status: 'money_in', creditedOn: '2026-07-03' },
    { status: 'recovered_not_credited', creditedOn: null },
  ])
  await undoImport()
  expect((await months()).map(({ status }) => status)).toEqual(
    Array(3).fill('recovered_not_credited')
  )
})

test('no date is named where two payments fit, or the opening balance may count the month', async () => {
  const { society, thrift, upload, paymentIn } = await withHistory('2026-08-03', '2026-09-03')
  await society.post(thrift.id, '2026-08-01', '9000', { category: 'opening' })
  for (const month of ['2026-05', '2026-08']) await upload(month, ROW)
  const undated = { status: 'money_in', creditedOn: null }
  expect(await paymentIn(thrift, '2026-05')).toMatchObject({ ...undated, isHistory: true })
  expect(await paymentIn(thrift, '2026-08')).toMatchObject({ ...undated, isHistory: false })
})

test("matching corrects nothing, and the import can be undone after the sheet's posting", async () => {
  const { api, thrift, upload, read, undoImport } = await withHistory('2026-06-03')
  const params = await upload('2026-05', ROW)
  await api.recovery.post({ params, body: { date: '2026-06-03', match: true } })
  const { items } = await api.history.transactions({ params: thrift })
  expect(items).toMatchObject([{ version: 1, forMonth: '2026-05' }])
  expect((await api.ledger.accountCorrections({ params: thrift })).items).toEqual([])

  expect((await refusalOf(undoImport())).message).toContain('May 2026. Undo that posting first')
  await api.recovery.undo({ params })
  await undoImport()
  expect((await read(thrift)).balance).toBe('0.00')
})

test('a payment for the month is asked about whatever its date, and keeps its month', async () => {
  const { society, api, openThrift, upload, post, edit, read } = await setUp()
  const thrift = await openThrift()
  await society.post(thrift.id, '2026-09-10', '1500', { forMonth: '2026-05' })
  const params = await upload('2026-05', ROW)
  expect((await refusalOf(post(params, '2026-06-05'))).code).toBe('confirmation_required')
  await api.recovery.post({ params, body: { date: '2026-06-05', match: true } })
  await edit(params, thrift, { recoveredAmount: '0' })
  expect(await read(thrift)).toMatchObject({ balance: '1500.00', behind: '0.00' })
})
