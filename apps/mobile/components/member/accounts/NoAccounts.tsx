import { router } from 'expo-router'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactElement } from 'react'
import { EmptyState } from '@/components/ui/states/EmptyState'
import { useIdentity } from '@/hooks/data/useIdentity'

const forMember = { message: "They will show here once your society's office opens them." }
const forOffice = {
  message: 'This screen is for your own accounts. The society’s books are under Admin.',
  action: { label: 'Open Admin', onPress: () => router.navigate('/admin') },
}

export function NoAccounts(): ReactElement {
  const words = useIdentity().member.role === 'admin' ? forOffice : forMember
  return <EmptyState icon={Wallet} title="No scheme accounts yet." {...words} />
}
