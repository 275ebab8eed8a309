import { newAccountSchema } from '@coop/contracts'
import { isMonth, monthsNamedIn, type CellHabits } from '@coop/domain'
import type { AccountDetails } from '../accounts/service'
import type { Row, RowProblems } from '../spreadsheets/service'

type TermCells = Pick<
  Row<'members'>,
  'line' | 'instalments' | 'ratePercent' | 'repayment' | 'firstMonth'
> &
  Partial<Pick<Row<'accounts'>, 'monthlyAmount' | 'termMonths'>>

export type Terms = Omit<AccountDetails, 'memberId' | 'accountNo' | 'openedOn'>

export const termColumns = ['instalments', 'ratePercent', 'repayment', 'firstMonth'] as const

/** The terms that a row gives, checked by the rules of the account's form. */
export function termsIn(row: TermCells, habits: CellHabits, problems: RowProblems): Terms {
  const { line, monthlyAmount, repayment, firstMonth } = row
  const check = <Value>(
    name: 'ratePercent' | 'instalments' | 'termMonths',
    value: Value
  ): Value => {
    const issue = newAccountSchema.shape[name].safeParse(value).error?.issues[0]
    if (issue) problems.add(line, name, issue.message)
    return value
  }
  const count = (name: 'instalments' | 'termMonths'): number | null =>
    row[name] && row[name] !== '0' ? check(name, Number(row[name])) : null
  const rate = row.ratePercent?.replace(/\s*%$/, '').replace(',', '.')

  const months = firstMonth ? monthsNamedIn(firstMonth, '', habits).filter(isMonth) : []
  if (firstMonth && months.length !== 1) {
    problems.add(line, 'firstMonth', 'Write the month as April 2026 or 2026-04')
  }
  if ((monthlyAmount ?? 0) < 0) problems.add(line, 'monthlyAmount', "This can't be negative")
  return {
    ...{ monthlyAmount, repayment, firstMonth: months[0] },
    ratePercent: rate ? check('ratePercent', rate) : null,
    instalments: count('instalments'),
    termMonths: count('termMonths'),
  }
}
