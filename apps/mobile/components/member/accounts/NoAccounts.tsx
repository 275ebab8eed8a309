import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactElement } from 'react'
import { EmptyState } from '@/components/ui/states/EmptyState'

export function NoAccounts(): ReactElement {
  return (
    <EmptyState
      icon={Wallet}
      title="No scheme accounts yet."
      message="They will show here once your society's office opens them."
    />
  )
}
