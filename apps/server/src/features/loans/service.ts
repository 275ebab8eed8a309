import type { LoanPreview, Schedule } from '@coop/contracts'
import {
  fullSchedule,
  scheduleOf,
  sumMoney,
  termsProblem,
  toDecimal,
  toMinor,
  type Instalment,
} from '@coop/domain'
import type { Context } from '../../platform/context'
import { fieldRefusal } from '../../platform/refusal'
import { requireAccount } from '../accounts/service'
import { requireScheme } from '../schemes/service'
import { readFirstMonthRule, readProspects } from '../standing/service'

export { followPrincipal } from './payout'

function toSchedule(months: Instalment[]): Schedule {
  return {
    items: months.map(({ month, interest, due, owedAfter }) => ({
      month,
      interest: toDecimal(interest),
      due: toDecimal(due),
      owedAfter: toDecimal(owedAfter),
    })),
    totalInterest: toDecimal(sumMoney(months.map(({ interest }) => interest))),
  }
}

export function getSchedule(context: Context, id: string): Promise<Schedule> {
  return context.db.snapshot(async (db) => {
    await requireAccount(db, context.caller, id)
    const prospect = (await readProspects(db, context, [id])).get(id)
    return toSchedule(prospect ? scheduleOf(prospect.books, prospect.open) : [])
  })
}

export function previewSchedule({ db, caller }: Context, loan: LoanPreview): Promise<Schedule> {
  return db.snapshot(async (read) => {
    const scheme = loan.schemeId ? await requireScheme(read, caller, loan.schemeId) : undefined
    const firstMonthOf = await readFirstMonthRule(read, caller)
    const terms = {
      ...loan,
      principal: toMinor(loan.principal),
      ratePercent: loan.ratePercent ?? scheme?.ratePercent ?? '',
      firstMonth: loan.firstMonth ?? firstMonthOf({ ...loan, type: 'loan' }),
      roundTo: scheme?.roundTo ?? '0.01',
    }
    const problem = termsProblem(terms)
    if (problem) throw fieldRefusal('refused', problem.field, problem.message)
    return toSchedule(fullSchedule(terms))
  })
}
