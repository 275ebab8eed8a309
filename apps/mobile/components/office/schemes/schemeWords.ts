import type { Scheme } from '@coop/contracts'
import { countOf, type AccountType, type InterestMethod, type Rounding } from '@coop/domain'

export const SCHEMES = '/admin/schemes'

export const accountsOfScheme = (id: string): string => `/admin/accounts?schemeId=${id}`

export const typeHints: Record<AccountType, string> = {
  deposit: 'Savings that a member can take out. The balance can never go below zero.',
  contribution: 'Share capital or a fund. The balance can go below zero, after a warning.',
  extra: 'Anything else. The balance can go below zero, after a warning.',
  loan: 'Money that a member owes. It is never counted with their savings.',
}

export const methodWords: Record<InterestMethod, { name: string; hint: string; day?: string }> = {
  daily: { name: 'Each day’s balance', hint: 'Money earns from the day that it is paid in.' },
  monthly_lowest: {
    name: 'Each month’s lowest balance',
    hint: 'Money earns for a month only if it stays to the end of that month.',
    day: 'Money counts if it is in by day',
  },
  on_day: {
    name: 'The balance on one day of each month',
    hint: 'That day’s balance earns for the whole month.',
    day: 'The balance is taken on day',
  },
  closing: {
    name: 'The balance at the end of the period',
    hint: 'The last day’s balance earns for the whole period, as a dividend on shares often does.',
  },
}

export const roundingNames: Record<Rounding, string> = {
  '0.01': 'Two decimals',
  '1.00': 'A whole amount',
}

/** "12 accounts · 3 closed". */
export function accountCounts(scheme: Pick<Scheme, 'activeAccounts' | 'closedAccounts'>): string {
  const { activeAccounts, closedAccounts } = scheme
  if (closedAccounts === 0) return countOf(activeAccounts, 'account')
  if (activeAccounts === 0) return countOf(closedAccounts, 'closed account')
  return `${countOf(activeAccounts, 'account')} · ${countOf(closedAccounts, 'closed', 'closed')}`
}

export const hasAccounts = (scheme: Scheme): boolean =>
  scheme.activeAccounts + scheme.closedAccounts > 0
