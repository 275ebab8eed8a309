import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { AccountCorrections } from '@/components/member/history/AccountCorrections'
import { AccountView } from '@/components/member/history/AccountView'
import { TransactionView } from '@/components/member/history/TransactionView'

const BASE = '/accounts'

export function AccountScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <AccountView key={id} base={BASE} accountId={id} />
}

export function TransactionScreen(): ReactElement {
  const { id, transactionId } = useLocalSearchParams<{ id: string; transactionId: string }>()
  return <TransactionView base={BASE} accountId={id} transactionId={transactionId} />
}

export function CorrectionsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <AccountCorrections base={BASE} accountId={id} />
}
