import { expect, onTestFinished, test } from 'vitest'
import { usePayrollServer } from '../../../test/payroll-society'

const { server, setUp, download } = await usePayrollServer()

test('P1: a missed month is behind, and is added to the next', async () => {
  const { openThrift, closeMonth, prepare, rowOf, read, paymentIn } = await setUp()
  const thrift = await openThrift()
  await closeMonth('2026-05', [thrift, '0'])
  const next = { month: '2026-06', amount: '3000.00', arrears: '1500.00' }
  expect(await read(thrift)).toMatchObject({ oldestShortMonth: '2026-05', nextDeduction: next })

  const june = await prepare('2026-06')
  expect(await rowOf(june, thrift)).toMatchObject({ dueAmount: '3000.00', arrears: '1500.00' })
  expect(await read(thrift)).toMatchObject({ behind: '1500.00', nextDeduction: next })
  expect(await paymentIn(thrift, '2026-06')).toMatchObject({ status: 'due', due: '3000.00' })
})

test.each([
  ['3000', false],
  ['1500', false],
  ['3000', true],
  ['1500', true],
])('P2: June says %s is due, prepared first: %s', async (due, isPrepared) => {
  const { openThrift, closeMonth, prepare, replace, post, rowOf, read, paymentIn } = await setUp()
  const thrift = await openThrift()
  await closeMonth('2026-05', [thrift, '0'])
  if (isPrepared) await prepare('2026-06')
  await post(await replace('2026-06', [`1,TD-1,${due},3000`]), '2026-07-05')
  expect(await read(thrift)).toMatchObject({ behind: '0.00', oldestShortMonth: null })
  expect(await paymentIn(thrift, '2026-05')).toMatchObject({
    status: 'made_up',
    madeUpIn: '2026-06',
  })
  expect(await paymentIn(thrift, '2026-06')).toMatchObject({
    status: 'credited',
    outstanding: '0.00',
    paidFor: ['2026-05'],
  })
  expect((await rowOf(await prepare('2026-07'), thrift))?.dueAmount).toBe('1500.00')
})

test('a sheet that is not posted yet promises no deduction to an account that it leaves out', async () => {
  const { api, openThrift, openLoan, closeMonth, prepare, read, paymentIn } = await setUp()
  await openThrift()
  await closeMonth('2026-05')
  await prepare('2026-06')
  const thrift = await openThrift({ accountNo: 'TD-2', firstMonth: '2026-06' })
  const loan = await openLoan({ firstMonth: '2026-06' })
  const nextMonths = async () => [
    (await read(thrift)).nextDeduction?.month,
    (await read(loan)).nextDeduction?.month,
    (await api.loans.schedule({ params: loan })).items[0]?.month,
  ]
  expect(await paymentIn(thrift, '2026-06')).toMatchObject({ status: 'not_recovered', due: null })
  expect(await nextMonths()).toEqual(['2026-07', '2026-07', '2026-07'])

  await prepare('2026-06')
  expect(await nextMonths()).toEqual(['2026-06', '2026-06', '2026-06'])
})

test('P3: a payment at the counter for the month clears it, until it is reversed', async () => {
  const { society, api, openThrift, closeMonth, prepare, rowOf, read, paymentIn } = await setUp()
  const thrift = await openThrift()
  await closeMonth('2026-05', [thrift, '0'])
  await society.post(thrift.id, '2026-06-08', '700')
  expect((await read(thrift)).behind).toBe('1500.00')
  const paid = await society.post(thrift.id, '2026-06-10', '1500', { forMonth: '2026-05' })
  expect((await read(thrift)).behind).toBe('0.00')
  expect(await paymentIn(thrift, '2026-05')).toMatchObject({
    status: 'credited',
    transactionId: paid.id,
  })
  expect((await rowOf(await prepare('2026-06'), thrift))?.dueAmount).toBe('1500.00')

  await api.ledger.reverse({ params: paid, body: { date: '2026-06-12', reason: 'Bounced' } })
  expect((await paymentIn(thrift, '2026-05'))?.status).toBe('not_recovered')
  expect((await rowOf(await prepare('2026-06'), thrift))?.dueAmount).toBe('3000.00')
})

test('P4: a new member is on the next sheet, and earlier rows never count', async () => {
  const { society, api, openThrift, uploadAndPost, prepare, rowsOf, read } = await setUp()
  const thrift = await openThrift({ monthlyAmount: null, firstMonth: null })
  const may = await uploadAndPost('2026-05', ['1,TD-1,1500,0'], '2026-06-05')
  expect((await read(thrift)).behind).toBeNull()
  const body = { monthlyAmount: '1500', compulsory: true, numberPrefix: 'TD-' }
  await api.schemes.update({ params: { id: thrift.schemeId }, body })
  expect(await read(thrift)).toMatchObject({ firstMonth: '2026-06', behind: '0.00' })

  const now = new Date(server.clock.now()).toISOString()
  onTestFinished(() => server.clock.set(now))
  server.clock.set('2026-06-10T06:00:00Z')
  const joiner = await society.addPendingMember({ membershipNo: '2' })
  expect(await rowsOf(await prepare('2026-06'))).toMatchObject([
    { accountNo: 'TD-1', dueAmount: '1500.00', answered: false },
    { accountNo: 'TD-2', dueAmount: '1500.00', memberId: joiner.id },
  ])
  expect((await download(await api.recovery.nextSheetLink({ params: may }))).at(-1)).toMatch(/TD-2/)
})

test('being ahead does not lower the next demand, and covers a later short month', async () => {
  const { openThrift, closeMonth, read, paymentIn } = await setUp()
  const thrift = await openThrift()
  await closeMonth('2026-05', [thrift, '2000'])
  expect(await read(thrift)).toMatchObject({
    behind: '-500.00',
    nextDeduction: { amount: '1500.00' },
  })
  expect((await paymentIn(thrift, '2026-05'))?.status).toBe('advance')
  await closeMonth('2026-06', [thrift, '1000'])
  expect((await read(thrift)).behind).toBe('0.00')
  expect(await paymentIn(thrift, '2026-06')).toMatchObject({
    status: 'made_up',
    madeUpIn: '2026-05',
  })
})

test('a deposit with a term is asked for nothing after it', async () => {
  const { openThrift, prepare, rowsOf } = await setUp()
  await openThrift({ openedOn: '2026-05-10', termMonths: 3 })
  const counts = []
  for (const month of ['04', '05', '07', '08'])
    counts.push((await rowsOf(await prepare(`2026-${month}`))).length)
  expect(counts).toEqual([0, 1, 1, 0])
})

test('who is behind is listed by amount or age, and can be downloaded', async () => {
  const { api, openThrift, closeMonth } = await setUp()
  const [old, large] = [await openThrift(), await openThrift({ accountNo: 'TD-2' })]
  await openThrift({ accountNo: 'TD-3' })
  await closeMonth('2026-05', [old, '1400'])
  await closeMonth('2026-06', [old, '1400'], [large, '0'])

  const first = await api.payments.behind({ query: { limit: 1 } })
  expect(first).toMatchObject({ count: 2, total: '1700.00', items: [{ accountNo: 'TD-2' }] })
  expect(
    await api.payments.behind({ query: { limit: 1, cursor: first.nextCursor! } })
  ).toMatchObject({
    items: [{ behind: '200.00', oldestShortMonth: '2026-05', shortMonths: 2 }],
    nextCursor: null,
  })
  expect(
    (await download(await api.payments.behindLink({ query: { order: 'age' } }))).slice(1)
  ).toEqual([
    '1,Asha Rao,TD-1,Thrift Deposit,200.00,"2026-05",2',
    '1,Asha Rao,TD-2,Thrift Deposit,1500.00,"2026-06",1',
  ])
})

test('one payment at the counter makes up several months, in the month that it was paid', async () => {
  const { society, openThrift, closeMonth, read, paymentIn } = await setUp()
  const thrift = await openThrift()
  await closeMonth('2026-05', [thrift, '0'])
  await closeMonth('2026-06', [thrift, '0'])
  await society.post(thrift.id, '2026-08-10', '3000', { forMonth: '2026-05' })
  expect((await read(thrift)).behind).toBe('0.00')
  expect(await paymentIn(thrift, '2026-06')).toMatchObject({
    status: 'made_up',
    madeUpIn: '2026-08',
  })
})

test("a row after a deposit's term collects its arrears, and adds nothing", async () => {
  const { openThrift, closeMonth, uploadAndPost, read, paymentIn } = await setUp()
  const thrift = await openThrift({ openedOn: '2026-05-01', termMonths: 1, ratePercent: '7' })
  await closeMonth('2026-05', [thrift, '0'])
  expect(await read(thrift)).toMatchObject({ behind: '1500.00', nextDeduction: null })
  await uploadAndPost('2026-06', ['1,TD-1,1500,1500'], '2026-07-05')
  expect((await read(thrift)).behind).toBe('0.00')
  expect((await paymentIn(thrift, '2026-05'))?.status).toBe('made_up')
})

test('a month that was made up before the account had terms is not asked for again', async () => {
  const { api, openThrift, uploadAndPost, read, paymentIn } = await setUp()
  const params = await openThrift({ monthlyAmount: undefined, firstMonth: undefined })
  await uploadAndPost('2026-05', ['1,TD-1,1500,0'], '2026-06-05')
  await uploadAndPost('2026-06', ['1,TD-1,3000,3000'], '2026-07-05')
  await uploadAndPost('2026-07', ['1,TD-1,1500,1000'], '2026-08-05')
  await api.accounts.update({ params, body: { monthlyAmount: '1500', firstMonth: '2026-05' } })
  expect(await read(params)).toMatchObject({ behind: '500.00', oldestShortMonth: '2026-07' })
  expect((await paymentIn(params, '2026-05'))?.status).toBe('made_up')
})
