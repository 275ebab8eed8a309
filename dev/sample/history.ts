import {
  addMonths,
  dateParts,
  groupBy,
  lastDayOf,
  monthOf,
  type CalendarDate,
  type ChosenCategory,
  type MinorUnits,
  type Month,
} from '@coop/domain'
import { searchAccounts } from '../../apps/server/src/features/accounts/service'
import {
  applyChanges,
  editTransaction,
  postTransaction,
  type LedgerEntry,
} from '../../apps/server/src/features/ledger/service'
import type { Context } from '../../apps/server/src/platform/context'
import { demoAccounts, OPENED_ON, type DemoAccount } from './society'
import type { DemoSpan, DemoStep } from './timeline'

const RUPEE: MinorUnits = 100

function entry(
  date: CalendarDate,
  rupees: number,
  description: string,
  category?: ChosenCategory
): LedgerEntry {
  const kind = rupees < 0 ? 'debit' : 'credit'
  const reference = `${rupees < 0 ? 'PV' : 'RC'}-${date.replaceAll('-', '').slice(2)}`
  return { date, kind, amount: Math.abs(rupees) * RUPEE, reference, description, category }
}

/** What happens to an account in its nth month, salary recoveries aside. */
function entriesIn(month: Month, age: number, account: DemoAccount): LedgerEntry[] {
  const { month: monthNo } = dateParts(lastDayOf(month))
  const spread = Number(account.membershipNo) % 7
  const when = (happens: boolean, ...details: Parameters<typeof entry>): LedgerEntry[] =>
    happens ? [entry(...details)] : []

  if (account.type === 'deposit') {
    return [
      ...when(age === 0, OPENED_ON, 24_000 + spread * 1500, 'Brought forward', 'opening'),
      ...when(age > 6 && age % 8 === spread, `${month}-18`, -8000, 'Withdrawal'),
      ...when(age % 19 === 11 + spread, `${month}-12`, 5000, 'Cash deposit at the office'),
    ]
  }
  if (account.type === 'contribution') {
    return when(age === 0, OPENED_ON, 10_000, 'Brought forward', 'opening')
  }
  return [
    ...when(age === 0, OPENED_ON, 6000, 'Brought forward', 'opening'),
    ...when(monthNo === 10, `${month}-10`, -9500, 'Festival payout'),
  ]
}

function entriesFor(account: DemoAccount, { after, today }: DemoSpan): LedgerEntry[] {
  const entries: LedgerEntry[] = []
  for (let age = 0; addMonths(monthOf(OPENED_ON), age) <= monthOf(today); age++) {
    entries.push(...entriesIn(addMonths(monthOf(OPENED_ON), age), age, account))
  }
  return entries.filter(({ date }) => date > after && date <= today)
}

/** Deposits and withdrawals. Withdrawals rely on the salary recoveries. */
export async function historySteps(admin: Context, span: DemoSpan): Promise<DemoStep[]> {
  const { items } = await searchAccounts(admin, { status: 'active', limit: 200 })
  const changes = demoAccounts.flatMap((account) => {
    const accountId = items.find((item) => item.accountNo === account.accountNo)?.id
    if (!accountId) return []
    return entriesFor(account, span).map((entry) => ({ action: 'post', accountId, entry }) as const)
  })
  return [...groupBy(changes, ({ entry }) => entry.date)].map(([date, ofDay]) => ({
    date,
    run: (then) => then.db.write(then.caller.societyId, (tx) => applyChanges(tx, then, ofDay)),
  }))
}

/** Gives a member a corrected row, so that one can be seen. */
export function correctionStep(memberId: string, today: CalendarDate): DemoStep {
  const date = `${addMonths(monthOf(today), -3)}-22`
  const slip = {
    date,
    kind: 'credit',
    description: 'Cheque deposit',
    reference: 'CHQ-104377',
  } as const
  async function run(admin: Context): Promise<void> {
    const { items } = await searchAccounts(admin, { memberId, q: 'thrift', limit: 1 })
    for (const { id } of items) {
      const mistyped = await postTransaction(admin, id, { ...slip, amount: '3580' })
      const reason = 'Two digits were swapped'
      await editTransaction(admin, mistyped.id, {
        version: mistyped.version,
        amount: '3850',
        reason,
      })
    }
  }
  return { date, run }
}
