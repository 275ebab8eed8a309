import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Account } from '@coop/contracts'
import { formatShortMonth, toMinor } from '@coop/domain'
import { ProgressBar } from '@/components/ui'
import { HeroLine } from '@/components/ui/display/Hero'
import { useFormat } from '@/hooks/ui/useFormat'

/** In a loan's hero: how much is paid back, and when it ends. */
export function LoanProgress({ account }: { account: Account }): ReactNode {
  const { money } = useFormat()
  const { loanProgress, principal } = account
  if (!loanProgress || !principal) return null
  const { repaid, endsIn } = loanProgress
  return (
    <View className="mt-1.5 gap-2">
      <ProgressBar onHero label="Repaid" value={toMinor(repaid) / toMinor(principal)} />
      <HeroLine
        parts={[
          `${money(repaid)} of ${money(principal)} repaid`,
          endsIn ? `Ends ${formatShortMonth(endsIn)}` : 'Paid off',
        ]}
      />
    </View>
  )
}
