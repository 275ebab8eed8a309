import type { Account, Home } from '@coop/contracts'
import { monthName, sumMoney, toDecimal, toMinor, type Decimal } from '@coop/domain'
import { isActive } from '@/components/member/accounts/accountLooks'
import type { HeroFigure } from '@/components/ui/display/Hero'

export const OWED = 'You owe'
const MOST_FIGURES = 3
const typeTotals = [
  { type: 'deposit', label: 'Deposits' },
  { type: 'contribution', label: 'Contributions' },
  { type: 'extra', label: 'Extras' },
] as const

const sumOf = (amounts: Decimal[]): Decimal => toDecimal(sumMoney(amounts.map(toMinor)))
const isZero = (amount: Decimal): boolean => !/[1-9]/.test(amount)

/** All that will be asked for in the next salary month. */
function nextDeduction(accounts: Account[]): HeroFigure[] {
  const deductions = accounts.flatMap((account) => account.nextDeduction ?? [])
  const [next] = deductions.map(({ month }) => month).sort()
  const amounts = deductions.filter(({ month }) => month === next).map(({ amount }) => amount)
  return next ? [{ label: `Due in ${monthName(next)}`, amount: sumOf(amounts) }] : []
}

/** Many societies credit interest on the year's last day, so last year stands in until then. */
function earned({ earnedThisYear, earnedLastYear }: Home): HeroFigure {
  const figureOf = ({ interest, dividend }: Home['earnedThisYear'], year: string): HeroFigure => ({
    label: `${isZero(dividend) ? 'Interest' : 'Earned'} ${year}`,
    amount: sumOf([interest, dividend]),
  })
  const thisYear = figureOf(earnedThisYear, 'this year')
  return isZero(thisYear.amount) ? figureOf(earnedLastYear, 'last year') : thisYear
}

/** What the member earned, has to pay and owes. The totals by type join them if all of those fit. */
export function heroFigures(home: Home): HeroFigure[] {
  const active = home.accounts.filter(isActive)
  const applying = [
    earned(home),
    ...nextDeduction(active),
    { label: OWED, amount: home.owed },
  ].filter(({ amount }) => !isZero(amount))
  const byType = typeTotals
    .filter(({ type }) => active.some((account) => account.type === type))
    .map(({ type, label }) => ({ label, amount: home.totalsByType[type] }))
  const joins = byType.length > 1 && applying.length + byType.length <= MOST_FIGURES
  return joins || applying.length === 0 ? [...applying, ...byType] : applying
}
