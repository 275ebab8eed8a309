import type { ReactNode } from 'react'
import { transactionHref } from '@/components/member/history/TransactionRow'
import { ListRow, RowGroup, SectionLabel } from '@/components/ui'
import { usePaidElsewhere } from '@/hooks/data/usePaidElsewhere'
import { useRecentHistory } from '@/hooks/data/useRecentHistory'
import { useFormat } from '@/hooks/ui/useFormat'

const names = { interest: 'Interest', dividend: 'Dividend' }

/** What an account earned that its own history never shows, such as a dividend paid into thrift. */
export function PaidElsewhere({ accountId, base }: { accountId: string; base: string }): ReactNode {
  const format = useFormat()
  const { data } = usePaidElsewhere(accountId, useRecentHistory(accountId).isOwn)
  if (!data?.items.length) return null
  return (
    <>
      <SectionLabel title="Latest earnings" />
      <RowGroup>
        {data.items.map((paid) => (
          <ListRow
            key={paid.transactionId}
            href={transactionHref(base, paid.accountId, paid.transactionId)}
            title={`${names[paid.category]}, ${format.date(paid.date)}`}
            subtitle={`Posted to ${paid.accountNo}`}
            value={format.money(paid.amount)}
          />
        ))}
      </RowGroup>
    </>
  )
}
