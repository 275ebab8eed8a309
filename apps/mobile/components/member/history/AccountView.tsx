import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Account, HeldAccount } from '@coop/contracts'
import { lifetimeOf } from '@coop/domain'
import { accountCaption, accountStatusNames } from '@/components/member/accounts/accountLooks'
import { Screen } from '@/components/layout'
import { PaymentsTab } from '@/components/member/payments/PaymentsTab'
import { StatementButton } from '@/components/member/statements/StatementButton'
import { Card, Hero, QueryState, SegmentedTabs, Skeleton, SkeletonRows } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useHistoryRows } from '@/hooks/data/useHistoryRows'
import { usePaneWidth, useTextRoom } from '@/hooks/ui/usePane'
import { usePeriodSummary, type PeriodSummary } from '@/hooks/data/usePeriodSummary'
import { useRecentHistory, type AccountState } from '@/hooks/data/useRecentHistory'
import { isGone } from '@/lib/errors'
import { CorrectionsLink } from './AccountCorrections'
import { NarrowControls, WideControls } from './HistoryControls'
import { HistoryList, WIDE_PANE } from './HistoryList'
import { HistoryNotes } from './HistoryNotes'
import { CARD_INSET, GUTTER, SummaryChart } from './SummaryParts'
import { transactionHref } from './TransactionRow'
import { useFilters, type Filters } from './useFilters'

const CHART_SHARE = 0.56
/** More letters than two lines of a phone's header hold beside a labelled button. */
const LONG_NAME = 28
const ROOM_FOR_LABEL = 350

const tabs = [
  { value: 'history', label: 'History' },
  { value: 'payments', label: 'Payments' },
] as const

/** The balance, with the chart beside it in a wide pane. */
function Balance({ account, chart }: { account: Account; chart?: PeriodSummary }): ReactElement {
  const format = useFormat()
  const chartWidth = Math.round((usePaneWidth() - 2 * GUTTER) * CHART_SHARE)
  return (
    <View className="flex-row gap-3">
      <Hero
        label="Balance"
        amount={account.balance}
        badge={accountStatusNames[account.status]}
        caption={`Opened ${format.date(account.openedOn)}`}
        className="flex-1"
      />
      {chart && (
        <Card className="justify-center" style={{ width: chartWidth }}>
          <SummaryChart {...chart} width={chartWidth - 2 * CARD_INSET} />
        </Card>
      )}
    </View>
  )
}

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
  const lifetime = lifetimeOf(account, useFormat().today())
  const rows = useHistoryRows(account.id, recent, filters.filter)
  const summary = usePeriodSummary(account.id, recent.data, filters.range)
  // With no rows and none on their way, the list's own message says why.
  const hasHistory = recent.data ? recent.data.items.length > 0 : recent.isFetching
  const corrections = recent.data?.hasCorrections && (
    <CorrectionsLink base={base} accountId={account.id} />
  )
  const Controls = isWide ? WideControls : NarrowControls
  // On a phone, a search needs all the room above the keyboard.
  const makesRoom = !isWide && tab === 'history' && hasHistory && filters.searching

  const top = (
    <>
      {!makesRoom && above}
      {!makesRoom && (
        <Balance account={account} chart={isWide && hasHistory ? summary : undefined} />
      )}
      <SegmentedTabs
        label="Account"
        options={tabs}
        value={tab}
        onChange={setTab}
        autoFocus={chosenTab !== undefined}
      />
    </>
  )
  if (tab === 'payments') {
    const hrefOf = (id: string): string => transactionHref(base, account.id, id)
    return <PaymentsTab account={account} balance={recent} header={top} hrefOf={hrefOf} />
  }
  const notes = <HistoryNotes account={account} recent={recent} rows={rows} summary={summary} />
  const header = (
    <>
      {top}
      {!hasHistory && notes}
      {hasHistory ? (
        <Controls {...{ filters, lifetime, summary, corrections, notes }} />
      ) : (
        corrections
      )}
    </>
  )
  return <HistoryList {...{ rows, filters, base, header }} beforeBooks={!!summary.booksStart} />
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

/** An account's balance, history and payments, as its holder and the office both see them. */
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
      subtitle={account && accountCaption(account)}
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
