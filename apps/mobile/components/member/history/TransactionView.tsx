import type { ReactElement, ReactNode } from 'react'
import {
  messages,
  type Account,
  type HeldAccount,
  type Transaction,
  type TransactionDetail,
} from '@coop/contracts'
import { accountRules, formatMonth, shownBalance } from '@coop/domain'
import { Screen } from '@/components/layout'
import { AskAboutEntryButton } from '@/components/member/applications/AskAboutEntryButton'
import { HowWorkedOut } from '@/components/member/interest/HowWorkedOut'
import { ReceiptButton } from '@/components/member/statements/ReceiptButton'
import {
  Badge,
  Card,
  DetailRow,
  IconTile,
  LargeMoney,
  Money,
  QueryState,
  RowGroup,
  Skeleton,
  Text,
} from '@/components/ui'
import { HERO_MARGINS } from '@/components/ui/display/Hero'
import { useFormat } from '@/hooks/ui/useFormat'
import { usePaneWidth } from '@/hooks/ui/usePane'
import { useRecentHistory } from '@/hooks/data/useRecentHistory'
import { useAccountTransaction, useListedTransaction } from '@/hooks/data/useTransaction'
import { balanceBefore } from '@/lib/savedHistory'
import { useOnline } from '@/store/connectivity'
import type { AccountAddress } from './AccountCorrections'
import { CorrectionRow } from './CorrectionRow'
import { enteredLate, kindNames, lookOf } from './entryLooks'
import { LinkedEntries } from './LinkedEntries'

const NARROW_WIDTH = 592

interface EntryProps {
  row: Transaction
  account: Account
}

function Headline({ row, account: { type } }: EntryProps): ReactElement {
  const { icon, tone, sign, marks } = lookOf(row, type)
  const width = Math.min(usePaneWidth(), NARROW_WIDTH) - HERO_MARGINS
  return (
    <Card className="items-center gap-1.5 py-5">
      <IconTile icon={icon} tone={tone} size={48} />
      <LargeMoney amount={row.amount} kind={sign} tone={tone} width={width} />
      <Text selectable variant="large" className="max-w-full text-center">
        {row.description ?? accountRules[type].categoryNames[row.category]}
      </Text>
      {marks.map((mark) => (
        <Badge key={mark.label} {...mark} />
      ))}
    </Card>
  )
}

/** `holder` is for the office, which reads many members' entries. */
function Facts({ row, account, holder }: EntryProps & { holder?: HeldAccount }): ReactElement {
  const format = useFormat()
  const { type, schemeName, accountNo } = account
  const { isSavings, categoryNames } = accountRules[type]
  const balance = isSavings ? 'Balance' : 'Owed'
  const entered = enteredLate(row, format)
  return (
    <>
      <RowGroup>
        <DetailRow label="Date" value={format.date(row.date)} />
        {entered && <DetailRow label="Entered later, on" value={format.date(entered)} />}
        <DetailRow label="Kind" value={kindNames[row.kind]} />
        <DetailRow label="Category" value={categoryNames[row.category]} />
        {row.forMonth && <DetailRow label="For salary month" value={formatMonth(row.forMonth)} />}
        {holder && (
          <DetailRow label="Member" value={`${holder.memberName} · ${holder.membershipNo}`} />
        )}
        <DetailRow label="Account" value={`${schemeName} · ${accountNo}`} />
        {row.reference !== null && <DetailRow label="Reference" value={row.reference} />}
        {row.sheetId !== null && <DetailRow label="Source" value="Recovery sheet" />}
      </RowGroup>
      <RowGroup>
        {row.category !== 'opening' && (
          <DetailRow
            label={`${balance} before`}
            value={<Money amount={shownBalance(type, balanceBefore(row))} />}
          />
        )}
        <DetailRow
          label={`${balance} after`}
          value={<Money strong amount={shownBalance(type, row.balanceAfter)} />}
        />
      </RowGroup>
    </>
  )
}

function Trail({ detail, loading }: { detail?: TransactionDetail; loading: boolean }): ReactNode {
  const format = useFormat()
  const online = useOnline()
  if (!detail) {
    if (loading) return <Skeleton className="h-[90px]" />
    const note = `${messages.needsInternet} to show who posted this, and any corrections.`
    return !online && <Text tone="muted">{note}</Text>
  }
  return (
    <RowGroup>
      <DetailRow label="Posted by" value={detail.postedByName ?? 'A former administrator'} />
      <DetailRow label="Posted on" value={format.dateTime(detail.postedAt)} />
    </RowGroup>
  )
}

export interface TransactionViewProps extends AccountAddress {
  transactionId: string
  /** Drawn under the amount, once the server has answered: the office's buttons. */
  children?: (detail: TransactionDetail) => ReactNode
}

export function TransactionView(props: TransactionViewProps): ReactElement {
  const { base, accountId, transactionId, children } = props
  const {
    data: detail,
    error,
    isFetching,
    refetch,
    dataUpdatedAt,
  } = useAccountTransaction(accountId, transactionId)
  const listed = useListedTransaction(accountId, transactionId)
  const { account: known, isOwn } = useRecentHistory(accountId)
  const [row, account] = [detail ?? listed?.row, detail?.account ?? known]
  const query = {
    ...{ error, isFetching, refetch },
    data: row && account && { row, account },
    dataUpdatedAt: detail ? dataUpdatedAt : (listed?.updatedAt ?? 0),
  }
  return (
    <Screen title="Transaction" back={`${base}/${accountId}`} narrow>
      <QueryState query={query}>
        {(entry) => (
          <>
            <Headline {...entry} />
            {detail && children?.(detail)}
            <LinkedEntries row={entry.row} pairedAccount={detail?.pairedAccount} base={base} />
            <HowWorkedOut row={entry.row} accountNo={entry.account.accountNo} />
            {!!detail?.corrections.length && (
              <RowGroup>
                {detail.corrections.map((correction) => (
                  <CorrectionRow key={correction.id} correction={correction} />
                ))}
              </RowGroup>
            )}
            <Facts {...entry} holder={children && detail?.account} />
            <ReceiptButton transaction={entry.row} />
            {isOwn && !children && <AskAboutEntryButton transactionId={transactionId} />}
            <Trail detail={detail} loading={isFetching} />
          </>
        )}
      </QueryState>
    </Screen>
  )
}
