import type { TestSociety } from './society'

export const YEAR = { from: '2025-04-01', to: '2026-03-31' }

/** A member whose 2025–26 has an entry of every category, with one on each side of the year. */
export async function memberWithYear(society: TestSociety, fullName = 'Sample Saver') {
  const { admin, addMember, openAccount, post } = society
  const saver = await addMember({ fullName, membershipNo: '0042' })
  const open = (accountNo: string, schemeName: string, type: 'deposit' | 'contribution' | 'loan') =>
    openAccount(saver.member.id, { accountNo, schemeName, type })
  const thrift = await open('TD-42', 'Thrift Deposit', 'deposit')
  const shares = await open('SC-42', 'Share Capital', 'contribution')
  const loan = await open('LN-42', 'Surety Loan', 'loan')

  await post(thrift.id, '2025-03-31', '10000')
  await post(thrift.id, '2025-04-01', '2500', { description: 'March salary' })
  const bounced = await post(thrift.id, '2025-05-05', '700', { reference: 'CHQ 7' })
  const reversal = { date: '2025-05-09', reason: 'Cheque returned' }
  await admin.api.ledger.reverse({ params: { id: bounced.id }, body: reversal })
  await post(thrift.id, '2025-05-09', '-50', { category: 'fee' })
  await post(thrift.id, '2025-08-01', '-1000')
  await post(thrift.id, '2026-03-31', '802.66', { category: 'interest' })
  await post(thrift.id, '2026-03-31', '450', { category: 'dividend' })
  await post(thrift.id, '2026-04-01', '9')
  await post(shares.id, '2025-06-01', '5000', { category: 'opening' })
  const transfer = { fromAccountId: thrift.id, toAccountId: shares.id, amount: '300' }
  await admin.api.ledger.transfer({ body: { ...transfer, date: '2025-09-01' } })
  await post(loan.id, '2025-07-01', '-12000')
  await post(loan.id, '2025-08-01', '-120', { category: 'interest' })
  const repayment = await post(loan.id, '2025-08-01', '1120')
  return { saver, thrift, shares, loan, bounced, repayment }
}
