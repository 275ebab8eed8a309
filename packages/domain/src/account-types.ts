import type { Category } from './categories'
import { MAX_MONEY, toDecimal, toMinor, type Decimal, type MinorUnits } from './money'

export const accountTypes = ['deposit', 'contribution', 'extra', 'loan'] as const
export type AccountType = (typeof accountTypes)[number]

export interface AccountRules {
  name: string
  /** The range that every running balance must stay in. */
  lowest: MinorUnits
  highest: MinorUnits
  /** Whether it is part of a savings total. Otherwise its balance is shown as what is owed. */
  isSavings: boolean
  balanceLabel: string
  categoryNames: Record<Category, string>
}

const savings = {
  highest: MAX_MONEY,
  isSavings: true,
  balanceLabel: 'Balance',
  categoryNames: {
    opening: 'Opening balance',
    payment: 'Paid in',
    withdrawal: 'Paid out',
    interest: 'Interest',
    dividend: 'Dividend',
    fee: 'Fee',
    transfer: 'Transfer',
    reversal: 'Reversal',
  },
}

export const accountRules: Record<AccountType, AccountRules> = {
  deposit: { ...savings, name: 'Deposit', lowest: 0 },
  contribution: { ...savings, name: 'Contribution', lowest: -MAX_MONEY },
  extra: { ...savings, name: 'Extra', lowest: -MAX_MONEY },
  loan: {
    name: 'Loan',
    lowest: -MAX_MONEY,
    highest: 0,
    isSavings: false,
    balanceLabel: 'You owe',
    categoryNames: {
      ...savings.categoryNames,
      opening: 'Owed at the start',
      payment: 'Repayment',
      withdrawal: 'Loan paid out',
      interest: 'Interest charged',
    },
  },
}

/** Null stands for a number on a sheet that is no account. */
export function isLoan(type: AccountType | null): boolean {
  return type !== null && !accountRules[type].isSavings
}

export function allowsBalance(type: AccountType, balance: MinorUnits): boolean {
  const { lowest, highest } = accountRules[type]
  return balance >= lowest && balance <= highest
}

/** A balance as people read it: what a loan owes is a positive figure. */
export function shownBalance(type: AccountType, balance: Decimal): Decimal {
  return accountRules[type].isSavings ? balance : toDecimal(-toMinor(balance))
}
