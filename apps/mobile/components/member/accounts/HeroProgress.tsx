import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { Account } from '@coop/contracts'
import { daysBetween, formatShortMonth, toMinor } from '@coop/domain'
import { timeToMaturity } from '@/components/member/interest/MaturityCard'
import { ProgressBar } from '@/components/ui'
import { HeroLine } from '@/components/ui/display/Hero'
import { useFormat } from '@/hooks/ui/useFormat'
import { isActive } from './accountLooks'

type BarProps = ComponentProps<typeof ProgressBar> & ComponentProps<typeof HeroLine>

function Bar({ parts, ...bar }: BarProps): ReactElement {
  return (
    <View className="mt-1.5 gap-2">
      <ProgressBar onHero {...bar} />
      <HeroLine parts={parts} />
    </View>
  )
}

/** Until it matures, its balance stands still, and a chart of it would say nothing. */
export const isFixedDeposit = (account: Account): boolean =>
  isActive(account) && account.maturesOn !== null && account.monthlyAmount === null

/** In an account's hero: how much of a loan is paid back, or how near a deposit is to maturity. */
export function HeroProgress({ account }: { account: Account }): ReactNode {
  const { money, today } = useFormat()
  const { loanProgress, principal, openedOn, maturesOn, maturityValue } = account
  if (loanProgress && principal) {
    const { repaid, endsIn } = loanProgress
    const end = endsIn ? `Ends ${formatShortMonth(endsIn)}` : 'Paid off'
    const parts = [`${money(repaid)} of ${money(principal)} repaid`, end]
    return <Bar label="Repaid" value={toMinor(repaid) / toMinor(principal)} parts={parts} />
  }
  if (!isActive(account) || maturesOn === null) return null
  const left = daysBetween(today(), maturesOn)
  const parts = [timeToMaturity(left), !!maturityValue && `${money(maturityValue)} expected`]
  return (
    <Bar label="Term so far" value={1 - left / daysBetween(openedOn, maturesOn)} parts={parts} />
  )
}
