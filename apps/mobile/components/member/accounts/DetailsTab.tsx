import { useMemo, type ReactElement, type ReactNode } from 'react'
import { ScrollView } from 'react-native'
import type { Account } from '@coop/contracts'
import { formatRate, rangeOf, toMinor, yearPeriod } from '@coop/domain'
import { MaturityCard } from '@/components/member/interest/MaturityCard'
import { PaidElsewhere } from '@/components/member/interest/PaidElsewhere'
import { LoanDetails } from '@/components/member/loans/LoanDetails'
import { DetailRow, RowGroup } from '@/components/ui'
import { usePullToRefresh } from '@/components/ui/lists/usePullToRefresh'
import { useIdentity } from '@/hooks/data/useIdentity'
import { usePeriodSummary } from '@/hooks/data/usePeriodSummary'
import type { AccountState } from '@/hooks/data/useRecentHistory'
import { useScreenData } from '@/hooks/data/useScreenData'
import { useFormat } from '@/hooks/ui/useFormat'
import { accountLooks, accountStatusNames, isSavings } from './accountLooks'

interface DetailsTabProps {
  account: Account
  recent: AccountState['recent']
  /** The address of the list of accounts. */
  base: string
  /** The hero and the tabs, which scroll with the details. */
  header: ReactNode
  /** A link to the account's corrections, if it has any. */
  corrections: ReactNode
}

/** Only those that apply to this account. A loan has terms of another kind. */
function SavingsTerms({ account, recent }: Pick<DetailsTabProps, 'account' | 'recent'>): ReactNode {
  const format = useFormat()
  const { yearStarts } = useIdentity().society
  const thisYear = useMemo(
    () => rangeOf(yearPeriod(format.today(), yearStarts)),
    [format, yearStarts]
  )
  const { summary, partialFrom } = usePeriodSummary(account.id, recent.data, thisYear)
  const { ratePercent, monthlyAmount } = account
  const earned = (category: 'interest' | 'dividend'): string | null => {
    const amount = partialFrom ? undefined : summary?.byCategory[category]
    return amount && toMinor(amount) !== 0 ? format.money(amount) : null
  }
  const terms = Object.entries({
    Rate: ratePercent && formatRate(ratePercent),
    'Monthly amount': monthlyAmount && format.money(monthlyAmount),
    'Interest this year': earned('interest'),
    'Dividend this year': earned('dividend'),
  }).flatMap(([label, value]) => (value ? <DetailRow key={label} {...{ label, value }} /> : []))
  return terms.length > 0 && <RowGroup>{terms}</RowGroup>
}

function Facts({ account }: { account: Account }): ReactElement {
  const format = useFormat()
  return (
    <RowGroup>
      <DetailRow label="Scheme" value={account.schemeName} />
      <DetailRow label="Account number" value={account.accountNo} />
      <DetailRow label="Type" value={accountLooks[account.type].name} />
      <DetailRow label="Opened" value={format.date(account.openedOn)} />
      <DetailRow label="Status" value={accountStatusNames[account.status]} />
    </RowGroup>
  )
}

/** An account's terms, then the facts that every account has. It scrolls itself. */
export function DetailsTab(props: DetailsTabProps): ReactElement {
  const { account, recent, base, header, corrections } = props
  useScreenData(recent)
  return (
    <ScrollView
      refreshControl={usePullToRefresh()}
      tabIndex={0}
      contentContainerClassName="gap-3 px-4 pb-6"
    >
      {header}
      <MaturityCard account={account} />
      {isSavings(account) && <SavingsTerms account={account} recent={recent} />}
      <LoanDetails account={account} />
      <Facts account={account} />
      {corrections}
      {isSavings(account) && <PaidElsewhere accountId={account.id} base={base} />}
    </ScrollView>
  )
}
