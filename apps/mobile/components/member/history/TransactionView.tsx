import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { messages, type Account, type Transaction, type TransactionDetail } from '@coop/contracts'
import { Screen } from '@/components/layout'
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
  SectionLabel,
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
import { CORRECTED, isCorrected, kindLooks } from './TransactionRow'

const NARROW_WIDTH = 592

function Headline({ row }: { row: Transaction }): ReactElement {
  const { name, icon } = kindLooks[row.kind]
  const width = Math.min(usePaneWidth(), NARROW_WIDTH) - HERO_MARGINS
  return (
    <Card className="items-center gap-1.5 py-5">
      <IconTile icon={icon} tone={row.kind} size={48} />
      <LargeMoney amount={row.amount} kind={row.kind} width={width} />
      <Text selectable variant="large" className="max-w-full text-center">
        {row.description ?? name}
      </Text>
      {isCorrected(row) && <Badge {...CORRECTED} />}
    </Card>
  )
}

function Facts({ row, account }: { row: Transaction; account?: Account }): ReactElement {
  const format = useFormat()
  return (
    <>
      <RowGroup>
        <DetailRow label="Date" value={format.date(row.date)} />
        <DetailRow label="Kind" value={kindLooks[row.kind].name} />
        {account && (
          <DetailRow label="Account" value={`${account.schemeName} · ${account.accountNo}`} />
        )}
        {row.reference !== null && <DetailRow label="Reference" value={row.reference} />}
        {row.sheetId !== null && <DetailRow label="Source" value="Recovery sheet" />}
      </RowGroup>
      <RowGroup>
        <DetailRow label="Balance before" value={<Money amount={balanceBefore(row)} />} />
        <DetailRow label="Balance after" value={<Money strong amount={row.balanceAfter} />} />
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
    <>
      <RowGroup>
        <DetailRow label="Posted by" value={detail.postedByName ?? 'A former administrator'} />
        <DetailRow label="Posted on" value={format.dateTime(detail.postedAt)} />
      </RowGroup>
      {detail.corrections.length > 0 && (
        <View className="gap-3">
          <SectionLabel title="Corrections" />
          <RowGroup>
            {detail.corrections.map((correction) => (
              <CorrectionRow key={correction.id} correction={correction} />
            ))}
          </RowGroup>
        </View>
      )}
    </>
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
  const { account } = useRecentHistory(accountId)
  const query = {
    ...{ error, isFetching, refetch },
    data: detail ?? listed?.row,
    dataUpdatedAt: detail ? dataUpdatedAt : (listed?.updatedAt ?? 0),
  }
  return (
    <Screen title="Transaction" back={`${base}/${accountId}`} narrow>
      <QueryState query={query}>
        {(row) => (
          <>
            <Headline row={row} />
            {detail && children?.(detail)}
            <Facts row={row} account={detail?.account ?? account} />
            <ReceiptButton transaction={row} />
            <Trail detail={detail} loading={isFetching} />
          </>
        )}
      </QueryState>
    </Screen>
  )
}
