import Gift from 'lucide-react-native/icons/gift'
import Landmark from 'lucide-react-native/icons/landmark'
import PiggyBank from 'lucide-react-native/icons/piggy-bank'
import type { Account } from '@coop/contracts'
import type { AccountStatus, AccountType } from '@coop/domain'
import type { Icon } from '@/components/ui/display/icon'

export const accountLooks: Record<AccountType, { name: string; icon: Icon }> = {
  deposit: { name: 'Deposit', icon: PiggyBank },
  contribution: { name: 'Contribution', icon: Landmark },
  extra: { name: 'Extra', icon: Gift },
}

export const accountStatusNames: Record<AccountStatus, string> = {
  active: 'Active',
  closed: 'Closed',
}

/** "TD-0042 · Deposit". */
export function accountCaption({ accountNo, type }: Account): string {
  return `${accountNo} · ${accountLooks[type].name}`
}

export const isActive = (account: Account): boolean => account.status === 'active'
