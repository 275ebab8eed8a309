import { expect, test } from 'vitest'
import { usePayrollServer } from '../../../test/payroll-society'

const { setUp } = await usePayrollServer()

test.each([undefined, '2026-01'])('a large payment for %s is never ahead', async (forMonth) => {
  const { society, openLoan, closeMonth, read } = await setUp()
  const loan = await openLoan()
  await closeMonth('2026-01', [loan, '0'])
  await society.post(loan.id, '2026-02-10', '5120', { forMonth })
  expect(await read(loan)).toMatchObject({ balance: '-7000.00', behind: '0.00' })
  await closeMonth('2026-02')
  await closeMonth('2026-03', [loan, '0'])
  expect((await read(loan)).behind).toBe('1060.00')
})

test.each([undefined, '2026-01', '2026-02'])(
  'a payment for %s that is reversed in a later month pays nothing',
  async (forMonth) => {
    const { society, api, openLoan, closeMonth, read } = await setUp()
    const loan = await openLoan()
    await closeMonth('2026-01', [loan, '0'])
    const cheque = await society.post(loan.id, '2026-02-25', '1120', { forMonth })
    await society.post(loan.id, '2026-03-01', '100')
    await api.ledger.reverse({ params: cheque, body: { date: '2026-03-02', reason: 'Bounced' } })
    expect((await read(loan)).behind).toBe('1020.00')
  }
)

test('a transfer lowers what a loan is behind, until it is reversed', async () => {
  const { society, api, openLoan, openThrift, closeMonth, read } = await setUp()
  const [loan, thrift] = [await openLoan(), await openThrift()]
  await society.post(thrift.id, '2026-01-01', '5000')
  await closeMonth('2026-01', [loan, '0'])
  const accounts = { fromAccountId: thrift.id, toAccountId: loan.id }
  const { to } = await api.ledger.transfer({
    body: { ...accounts, date: '2026-02-10', amount: '620' },
  })
  expect(await read(loan)).toMatchObject({ behind: '500.00', nextDeduction: { amount: '1615.00' } })
  await api.ledger.reverse({ params: to, body: { date: '2026-03-02', reason: 'Wrong member' } })
  expect((await read(loan)).nextDeduction?.amount).toBe('2240.00')
})
