import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { HeldAccount } from '@coop/contracts'
import { isActive } from '@/components/member/accounts/accountLooks'
import { AccountCorrections } from '@/components/member/history/AccountCorrections'
import { AccountView } from '@/components/member/history/AccountView'
import { TransactionView } from '@/components/member/history/TransactionView'
import { Screen } from '@/components/layout'
import { DepositActions } from '@/components/office/deposits/DepositActions'
import { PostButton } from '@/components/office/posting/PostButton'
import { TransactionActions } from '@/components/office/posting/TransactionActions'
import { TransferButton } from '@/components/office/posting/TransferForm'
import { ListRow, RowGroup, Stretch } from '@/components/ui'
import { useRecordPaths } from '@/hooks/ui/useRecordPaths'
import { AccountForm } from './AccountForm'
import { ManageAccount, ReopenButton } from './ManageAccount'
import { OFFICE_ACCOUNTS as base } from './OfficeAccountRow'

export function NewAccountScreen(): ReactElement {
  const { showSaved } = useRecordPaths()
  return (
    <Screen title="New account" back={base} narrow>
      <AccountForm onSaved={({ id }) => showSaved(id)} />
    </Screen>
  )
}

/** A long name takes the whole line, and the buttons the next. */
const roomFor = (name: string): number => Math.min(320, Math.max(160, 72 + name.length * 6))

function OfficeBar({ account }: { account: HeldAccount }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <Stretch from={roomFor(account.memberName)} share={9}>
        <RowGroup>
          <ListRow
            href={`/admin/members/${account.memberId}`}
            title={account.memberName}
            subtitle={`Member ${account.membershipNo}`}
          />
        </RowGroup>
      </Stretch>
      <View className="max-w-full grow flex-row flex-wrap gap-2">
        <DepositActions account={account} />
        {isActive(account) ? <TransferButton from={account} /> : <ReopenButton account={account} />}
        <ManageAccount account={account} />
      </View>
    </View>
  )
}

export function OfficeAccountScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <AccountView
      key={id}
      base={base}
      accountId={id}
      actions={(account) => isActive(account) && <PostButton account={account} />}
      above={(account) => <OfficeBar account={account} />}
    />
  )
}

export function OfficeTransactionScreen(): ReactElement {
  const { id, transactionId } = useLocalSearchParams<{ id: string; transactionId: string }>()
  return (
    <TransactionView base={base} accountId={id} transactionId={transactionId}>
      {(detail) => <TransactionActions detail={detail} />}
    </TransactionView>
  )
}

export function OfficeCorrectionsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <AccountCorrections base={base} accountId={id} />
}
