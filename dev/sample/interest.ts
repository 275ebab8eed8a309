import type { NewRun } from '@coop/contracts'
import { addMonths, lastDayOf, monthOf, type CalendarDate, type Month } from '@coop/domain'
import { openAccount } from '../../apps/server/src/features/accounts/service'
import { payOut } from '../../apps/server/src/features/deposits/service'
import { postRun } from '../../apps/server/src/features/interest/service'
import { postTransaction } from '../../apps/server/src/features/ledger/service'
import {
  addScheme,
  listSchemes,
  updateScheme,
} from '../../apps/server/src/features/schemes/service'
import type { Context } from '../../apps/server/src/platform/context'
import { found } from '../../apps/server/src/platform/refusal'
import { OPENED_ON } from './society'
import type { DemoSpan, DemoStep } from './timeline'

/** Thrift earns interest each half year. Shares earn a yearly dividend, which is paid into thrift. */
export async function runSteps(admin: Context, { after, today }: DemoSpan): Promise<DemoStep[]> {
  const { items } = await listSchemes(admin)
  const [thrift, shares] = ['Thrift Deposit', 'Share Capital'].map(
    (name) => items.find((scheme) => scheme.name === name)?.id
  )
  if (!thrift || !shares) return []
  if (!after)
    await updateScheme(admin, thrift, { ratePercent: '7.25', method: 'monthly_lowest', day: 10 })

  function runsEndingIn(toMonth: Month, thriftId: string, sharesId: string): NewRun[] {
    const span = (months: number): Pick<NewRun, 'fromMonth' | 'toMonth' | 'date'> => {
      return { fromMonth: addMonths(toMonth, 1 - months), toMonth, date: lastDayOf(toMonth) }
    }
    const interest = { ...span(6), schemeId: thriftId, category: 'interest' } as const
    const terms = { ratePercent: '8', method: 'closing', payToSchemeId: thriftId } as const
    const dividend = { ...span(12), ...terms, schemeId: sharesId, category: 'dividend' } as const
    return { '03': [interest, dividend], '09': [interest] }[toMonth.slice(5)] ?? []
  }
  const steps: DemoStep[] = []
  for (let month = monthOf(OPENED_ON); lastDayOf(month) <= today; month = addMonths(month, 1)) {
    if (lastDayOf(month) <= after) continue
    for (const run of runsEndingIn(month, thrift, shares)) {
      steps.push({
        date: run.date,
        run: (then) => postRun(then, run, { dryRun: false, confirm: true }),
      })
    }
  }
  return steps
}

/** One fixed deposit that has been paid out, and one that matures within two months. */
export async function depositSteps(
  admin: Context,
  memberId: string,
  today: CalendarDate
): Promise<DemoStep[]> {
  const terms = { name: 'Fixed Deposit', numberPrefix: 'FD-', ratePercent: '8.5' }
  const { id: schemeId } = await addScheme(admin, { ...terms, type: 'deposit' })
  const ids = new Map<string, string>()
  const place = (accountNo: string, date: CalendarDate, amount: string): DemoStep => ({
    date,
    async run(then) {
      const account = { schemeId, memberId, accountNo, openedOn: date, termMonths: 12 }
      const { id } = await openAccount(then, account)
      const description = 'Placed for one year'
      await postTransaction(then, id, { date, kind: 'credit', amount, description })
      ids.set(accountNo, id)
    },
  })
  const date = '2024-06-03'
  return [
    place('FD-0042-A', '2023-06-01', '50000'),
    { date, run: (then) => payOut(then, found(ids.get('FD-0042-A'), 'account'), { date }) },
    place('FD-0042', `${addMonths(monthOf(today), -11)}-15`, '100000'),
  ]
}
