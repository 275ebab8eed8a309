import { expect, test } from 'vitest'
import { usePayrollServer } from '../../../test/payroll-society'
import { refusalOf } from '../../../test/use-server'

const { setUp, download } = await usePayrollServer()

test('preparing again refreshes only the rows that nobody has touched', async () => {
  const { api, openThrift, prepare, edit, post, rowOf, rowsOf } = await setUp()
  const open = (accountNo: string) => openThrift({ accountNo })
  const [plain, edited, removed, closed] = [
    await open('A'),
    await open('B'),
    await open('C'),
    await open('D'),
  ]
  const sheet = await prepare('2026-05')
  expect(sheet).toMatchObject({ unansweredRows: 4, dueAmount: '6000.00', recoveredAmount: '0.00' })
  expect((await refusalOf(post(sheet, '2026-06-05'))).message).toMatch(
    /^4 deductions have no answer/
  )

  await edit(sheet, edited, { dueAmount: '900' })
  await api.recovery.removeRow({
    params: { id: sheet.id, rowId: (await rowOf(sheet, removed))!.id },
  })
  await api.accounts.update({ params: closed, body: { status: 'closed' } })
  for (const params of [plain, edited])
    await api.accounts.update({ params, body: { monthlyAmount: '2000' } })
  await open('E')
  expect(await prepare('2026-05')).toMatchObject({ id: sheet.id, dueAmount: '4400.00' })
  expect((await rowsOf(sheet)).map((row) => `${row.accountNo} ${row.dueAmount}`)).toEqual([
    'A 2000.00',
    'B 900.00',
    'E 1500.00',
  ])

  await edit(sheet, plain, { recoveredAmount: '0' })
  const answered = await api.recovery.allRecovered({ params: sheet })
  expect(answered).toMatchObject({ unansweredRows: 0, recoveredAmount: '2400.00' })
  const reopened = await api.recovery.undoAllRecovered({ params: sheet })
  expect(reopened).toMatchObject({ unansweredRows: 2, recoveredAmount: '0.00' })
  expect(await rowOf(sheet, plain)).toMatchObject({ answered: true })
  await api.recovery.allRecovered({ params: sheet })
  await post(sheet, '2026-06-05')
  expect((await refusalOf(api.recovery.undoAllRecovered({ params: sheet }))).status).toBe(409)
  expect((await refusalOf(prepare('2026-05'))).status).toBe(409)
})

test('on a posted sheet, a row is edited, removed and added as a correction', async () => {
  const { api, openThrift, closeMonth, prepare, edit, rowOf, read } = await setUp()
  const thrift = await openThrift()
  const sheet = await closeMonth('2026-05')
  const june = await prepare('2026-06')
  const { id: rowId, version } = (await rowOf(sheet, thrift))!
  const outcome = await edit(
    sheet,
    thrift,
    { recoveredAmount: '1000', version },
    { reason: 'Slip' }
  )
  expect(outcome).toMatchObject({ creditsChanged: 1, netAmount: '-500.00', shortfall: '500.00' })
  expect(await read(thrift)).toMatchObject({ balance: '1000.00', behind: '500.00' })
  expect((await edit(sheet, thrift, { recoveredAmount: '1000', version })).netAmount).toBe('0.00')
  expect((await rowOf(june, thrift))?.dueAmount).toBe('1500.00')
  expect((await refusalOf(edit(sheet, thrift, { recoveredAmount: '1', version }))).code).toBe(
    'stale_version'
  )
  expect((await refusalOf(edit(sheet, thrift, { interest: '5' }))).fields).toHaveProperty(
    'interest'
  )

  await api.recovery.removeRow({ params: { id: sheet.id, rowId } })
  expect(await read(thrift)).toMatchObject({ balance: '0.00', behind: '0.00' })
  const add = (more = {}) =>
    api.recovery.addRow({ params: sheet, body: { accountId: thrift.id, ...more } })
  expect((await refusalOf(add())).fields).toHaveProperty('recoveredAmount')
  await add({ recoveredAmount: '1500' })
  expect((await refusalOf(add({ recoveredAmount: '1500' }))).status).toBe(409)
  expect((await api.batches.list()).items).toMatchObject([
    { kind: 'sheet', sourceId: sheet.id, totals: [{ entries: 1, credits: '1500.00' }] },
  ])
})

test('a row whose credit is reversed recovers nothing, and no longer changes', async () => {
  const { api, openThrift, closeMonth, edit, replace, rowOf, read, paymentIn } = await setUp()
  const thrift = await openThrift()
  const sheet = await closeMonth('2026-05')
  const id = (await rowOf(sheet, thrift))!.transactionId!
  await api.ledger.reverse({ params: { id }, body: { date: '2026-06-20', reason: 'Refunded' } })

  expect(await read(thrift)).toMatchObject({ balance: '0.00', behind: '1500.00' })
  expect(await api.payments.behind()).toMatchObject({ count: 1, total: '1500.00' })
  expect(await paymentIn(thrift, '2026-05')).toMatchObject({
    status: 'not_recovered',
    isReversed: true,
  })
  const nothing = { recoveredAmount: '0.00' }
  expect(await api.recovery.officeGet({ params: sheet })).toMatchObject({
    ...nothing,
    schemes: [nothing],
  })
  const { items } = await api.recovery.rows({ params: sheet, query: { outstandingOnly: true } })
  expect(items).toMatchObject([{ ...nothing, outstanding: '1500.00' }])
  for (const step of [
    () => edit(sheet, thrift, { recoveredAmount: '700' }),
    () => edit(sheet, thrift, { dueAmount: '700' }),
    () => replace('2026-05', ['1,TD-1,1500,700']),
    () => api.recovery.undo({ params: sheet }),
  ]) {
    expect((await refusalOf(step())).message).toMatch(/reversed/)
  }
  expect((await replace('2026-05', ['1,TD-1,1500,0'])).differences.count).toBe(0)
})

test('E3: nothing of a sheet that was posted in locked books can change', async () => {
  const { api, openThrift, closeMonth, edit, replace } = await setUp()
  const thrift = await openThrift()
  const sheet = await closeMonth('2026-05')
  await api.ledger.lock({ body: { through: '2026-07-31' } })
  for (const step of [
    () => edit(sheet, thrift, { recoveredAmount: '700' }),
    () => edit(sheet, thrift, { dueAmount: '700' }),
    () => replace('2026-05', ['1,TD-1,1500,700']),
    () => api.recovery.redate({ params: sheet, body: { date: '2026-08-01' } }),
    () => api.recovery.undo({ params: sheet }),
    () => api.recovery.remove({ params: sheet }),
    () => closeMonth('2026-06', [thrift, '0']),
  ]) {
    expect((await refusalOf(step())).code).toBe('books_locked')
  }
})

test("payroll's list has a line for each member and a column for each scheme", async () => {
  const { society, api, member, openThrift, openLoan, prepare } = await setUp()
  await api.members.update({ params: member, body: { employeeNo: 'E-7' } })
  await Promise.all([
    openThrift({ firstMonth: '2026-01' }),
    openLoan(),
    openLoan({ accountNo: 'LN-2' }),
  ])
  const other = await society.addPendingMember({ membershipNo: '2', fullName: 'Ben Paul' })
  await society.openAccount(other.id, { monthlyAmount: '800' })
  const sheet = await prepare('2026-01')
  expect(sheet.schemes).toMatchObject([
    { schemeName: 'Surety Loan', rowCount: 2, dueAmount: '2240.00', interest: '240.00' },
    { schemeName: 'Thrift Deposit', dueAmount: '2300.00' },
  ])
  expect(await download(await api.recovery.payrollLink({ params: sheet }))).toEqual([
    'Membership No,Employee No,Name,Surety Loan,Thrift Deposit,Total',
    '1,E-7,Asha Rao,2240.00,1500.00,3740.00',
    '2,,Ben Paul,,800.00,800.00',
  ])
})
