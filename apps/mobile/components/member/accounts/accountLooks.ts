import Gift from 'lucide-react-native/icons/gift'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import Landmark from 'lucide-react-native/icons/landmark'
import PiggyBank from 'lucide-react-native/icons/piggy-bank'
import type { Account } from '@coop/contracts'
import { accountRules, type AccountStatus, type AccountType } from '@coop/domain'
import type { Icon } from '@/components/ui/display/icon'

export const accountLooks: Record<AccountType, { name: string; icon: Icon }> = {
  deposit: { name: accountRules.deposit.name, icon: PiggyBank },
  contribution: { name: accountRules.contribution.name, icon: Landmark },
  extra: { name: accountRules.extra.name, icon: Gift },
  loan: { name: accountRules.loan.name, icon: HandCoins },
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
