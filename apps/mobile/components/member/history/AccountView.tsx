import { useState, type ReactElement, type ReactNode } from 'react'
import { Animated, View } from 'react-native'
import type { Account, HeldAccount } from '@coop/contracts'
import { AccountHero } from '@/components/member/accounts/AccountHero'
import { accountStatusNames, isSavings } from '@/components/member/accounts/accountLooks'
import { DetailsTab } from '@/components/member/accounts/DetailsTab'
import { Screen } from '@/components/layout'
import { PaymentsTab } from '@/components/member/payments/PaymentsTab'
import { StatementButton } from '@/components/member/statements/StatementButton'
import { QueryState, SegmentedTabs, Skeleton, SkeletonRows } from '@/components/ui'
import { useHistoryRows } from '@/hooks/data/useHistoryRows'
import { useBreakpoint } from '@/hooks/ui/useBreakpoint'
import { useTextRoom } from '@/hooks/ui/usePane'
import { usePeriodSummary } from '@/hooks/data/usePeriodSummary'
import { useRecentHistory, type AccountState } from '@/hooks/data/useRecentHistory'
import { isGone } from '@/lib/errors'
import { CorrectionsLink } from './AccountCorrections'
import { WIDE_PANE } from './HistoryList'
import { HistoryTab } from './HistoryTab'
import { transactionHref } from './TransactionRow'
import { useFilters, type Filters } from './useFilters'
import { useGlide } from './useGlide'

/** More letters than two lines of a phone's header hold beside a labelled button. */
const LONG_NAME = 28
const ROOM_FOR_LABEL = 350

const tabs = [
  { value: 'history', label: 'History' },
  { value: 'payments', label: 'Payments' },
  { value: 'details', label: 'Details' },
] as const

interface AccountBodyProps {
  account: Account
  recent: AccountState['recent']
  filters: Filters
  base: string
  above: ReactNode
}

function AccountBody({ account, recent, filters, base, above }: AccountBodyProps): ReactElement {
  const [chosenTab, setTab] = useState<(typeof tabs)[number]['value']>()
  const tab = chosenTab ?? 'history'
  const isWide = useTextRoom() >= WIDE_PANE
  const rows = useHistoryRows(account.id, recent, filters.filter)
  const summary = usePeriodSummary(account.id, recent.data, filters.range)
  // With no rows and none on their way, the list's own message says why.
  const hasHistory = recent.data ? recent.data.items.length > 0 : recent.isFetching
  const corrections = recent.data?.hasCorrections && (
    <CorrectionsLink base={base} accountId={account.id} />
  )
  // On a phone, a search needs all the room above the keyboard.
  const makesRoom = !isWide && tab === 'history' && hasHistory && filters.searching
  // On a phone, Payments opens on its own answer instead of the balance.
  const isPhone = !useBreakpoint().isWide
  const isFolded = makesRoom || (isPhone && tab === 'payments')
  const glide = useGlide(isFolded)

  const header = (
    <>
      {!makesRoom && above}
      <Animated.View style={glide.style}>
        {!isFolded && (
          <View onLayout={glide.onHeroLayout}>
            <AccountHero
              account={account}
              chart={hasHistory && isSavings(account) ? summary : undefined}
              isWide={isWide}
            />
          </View>
        )}
        <SegmentedTabs
          label="Account"
          options={tabs}
          value={tab}
          onChange={setTab}
          autoFocus={chosenTab !== undefined}
        />
      </Animated.View>
    </>
  )
  if (tab === 'payments') {
    const hrefOf = (id: string): string => transactionHref(base, account.id, id)
    return <PaymentsTab account={account} balance={recent} header={header} hrefOf={hrefOf} />
  }
  const shared = { account, recent, base, header, corrections }
  if (tab === 'details') return <DetailsTab {...shared} />
  return <HistoryTab {...shared} {...{ rows, summary, filters, hasHistory, isWide }} />
}

export interface AccountViewProps {
  accountId: string
  /** The list's address, under which the account, its rows and its corrections lie. */
  base: string
  /** More buttons for the header. */
  actions?: (account: HeldAccount) => ReactNode
  /** Drawn above the balance. */
  above?: (account: HeldAccount) => ReactNode
}

/** An account's balance, history, payments and details, as its holder and the office both see them. */
export function AccountView({ accountId, base, actions, above }: AccountViewProps): ReactElement {
  const { recent, account: known } = useRecentHistory(accountId)
  const filters = useFilters()
  const account = isGone(recent.error) ? undefined : known
  const needsRoom = actions !== undefined || (account?.schemeName.length ?? 0) > LONG_NAME
  const isCrowded = useTextRoom() < (needsRoom ? WIDE_PANE : ROOM_FOR_LABEL)
  const held = account && recent.data?.account
  return (
    <Screen
      title={account?.schemeName ?? 'Account'}
      subtitle={account && `${account.accountNo} · ${accountStatusNames[account.status]}`}
      back={base}
      scroll={!account}
      actions={
        account && (
          <>
            <StatementButton
              account={account}
              range={filters.range}
              compact={isCrowded}
              secondary={!!actions}
            />
            {held && actions?.(held)}
          </>
        )
      }
    >
      {account ? (
        <AccountBody {...{ account, recent, filters, base }} above={held && above?.(held)} />
      ) : (
        <QueryState query={recent} skeleton={<Loading />}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  )
}

function Loading(): ReactElement {
  return (
    <>
      <Skeleton className="h-28" />
      <SkeletonRows />
    </>
  )
}
