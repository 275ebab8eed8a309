import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Account } from '@coop/contracts'
import { accountRules, formatRate, shownBalance } from '@coop/domain'
import { BalanceChart } from '@/components/member/history/BalanceChart'
import { LargeMoney } from '@/components/ui'
import { HERO_MARGINS, HeroCard, HeroLine } from '@/components/ui/display/Hero'
import { useIdentity } from '@/hooks/data/useIdentity'
import type { PeriodSummary } from '@/hooks/data/usePeriodSummary'
import { useFormat } from '@/hooks/ui/useFormat'
import { usePaneWidth } from '@/hooks/ui/usePane'
import { HeroProgress, isFixedDeposit } from './HeroProgress'

const CHART_SHARE = 0.56
const GAP = 16

interface AccountHeroProps {
  account: Account
  /** Left out for an account with no history to draw. */
  chart?: PeriodSummary
  isWide: boolean
}

/** The balance with its chart: under it on a phone, and beside it in a wide pane. */
export function AccountHero({ account, isWide, ...props }: AccountHeroProps): ReactElement {
  const chart = isFixedDeposit(account) ? undefined : props.chart
  const { type, ratePercent } = account
  const isOwn = useIdentity().member.id === account.memberId
  const { isSavings, balanceLabel } = accountRules[type]
  const label =
    (isOwn || isSavings ? balanceLabel : 'Owed') +
    (ratePercent ? ` · ${formatRate(ratePercent)}` : '')
  const amount = shownBalance(type, account.balance)
  const opened = `Opened ${useFormat().date(account.openedOn)}`
  const width = usePaneWidth() - HERO_MARGINS
  if (isWide && chart) {
    const chartWidth = Math.round(width * CHART_SHARE)
    return (
      <HeroCard className="flex-row items-center gap-4">
        <View className="flex-1 gap-1">
          <HeroLine parts={[label]} />
          <LargeMoney amount={amount} width={width - chartWidth - GAP} />
          <HeroLine parts={[opened]} />
          <HeroProgress account={account} />
        </View>
        <BalanceChart {...chart} width={chartWidth} hasAxes />
      </HeroCard>
    )
  }
  return (
    <HeroCard className="gap-0.5">
      <HeroLine parts={[label, opened]} />
      <LargeMoney amount={amount} width={width} />
      {chart && <BalanceChart {...chart} width={width} hasAxes={false} />}
      <HeroProgress account={account} />
    </HeroCard>
  )
}
