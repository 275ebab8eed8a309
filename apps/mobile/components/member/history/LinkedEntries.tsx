import type { ReactNode } from 'react'
import type { Transaction, TransactionDetail } from '@coop/contracts'
import { ListRow, RowGroup } from '@/components/ui'
import { categoryIcons } from './entryLooks'
import { transactionHref } from './TransactionRow'

interface LinkedEntriesProps {
  row: Transaction
  pairedAccount: TransactionDetail['pairedAccount'] | undefined
  base: string
}

/** The entries that belong with this one: its reversal or its original, and a transfer's other half. */
export function LinkedEntries({ row, pairedAccount, base }: LinkedEntriesProps): ReactNode {
  const { accountId, reversedById, reversesId, pairedId, kind } = row
  const links = [
    reversedById && {
      href: transactionHref(base, accountId, reversedById),
      icon: categoryIcons.reversal,
      title: 'This entry was reversed',
      subtitle: 'See the reversal and its reason',
    },
    reversesId && {
      href: transactionHref(base, accountId, reversesId),
      icon: categoryIcons.reversal,
      title: 'This takes back another entry',
      subtitle: 'See the original',
    },
    pairedId &&
      pairedAccount && {
        href: transactionHref(base, pairedAccount.id, pairedId),
        icon: categoryIcons.transfer,
        title: `${kind === 'credit' ? 'From' : 'To'} ${pairedAccount.schemeName}`,
        subtitle: `See this transfer in ${pairedAccount.accountNo}`,
      },
  ].flatMap((link) => (link ? <ListRow key={link.href} {...link} /> : []))
  return links.length > 0 && <RowGroup>{links}</RowGroup>
}
