import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Gift from 'lucide-react-native/icons/gift'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import Landmark from 'lucide-react-native/icons/landmark'
import PiggyBank from 'lucide-react-native/icons/piggy-bank'
import type { Account } from '@coop/contracts'
import { accountRules, countOf, type AccountStatus, type AccountType } from '@coop/domain'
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

export const isSavings = (account: Account): boolean => accountRules[account.type].isSavings

/** Loans come last, so that the accounts in the total stand together. */
export function activeAccounts(accounts: Account[]): Account[] {
  const active = accounts.filter(isActive)
  return [...active.filter(isSavings), ...active.filter((account) => !isSavings(account))]
}

export function accountIcon({ type, termMonths }: Account): Icon {
  return termMonths === null ? accountLooks[type].icon : CalendarClock
}

/** What a member's total counts: "3 active accounts", or beside a loan "3 savings accounts". */
export function totalledAccounts(accounts: Account[]): string {
  const active = accounts.filter(isActive)
  const saved = active.filter(isSavings).length
  return countOf(saved, saved < active.length ? 'savings account' : 'active account')
}
