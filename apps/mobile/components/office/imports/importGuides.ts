import type { ImportKind } from '@coop/contracts'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Users from 'lucide-react-native/icons/users'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ColumnHelp } from '@/components/office/tables/ColumnGuide'
import type { Icon } from '@/components/ui'

export const IMPORTS = '/admin/imports'

interface ImportGuide {
  title: string
  noun: string
  icon: Icon
  summary: string
  advice: string
  columns: ColumnHelp[]
  next?: ImportKind
}

export const importGuides: Record<ImportKind, ImportGuide> = {
  members: {
    title: 'Members',
    noun: 'member',
    icon: Users,
    summary: 'Step 1 · names and numbers',
    advice: 'One row for each new member. Each gets an activation code to register with.',
    columns: [
      { name: 'membershipNo', hint: 'As in your register. 0073 is not 73.' },
      { name: 'fullName', hint: 'The name that the member will see' },
      { name: 'email', hint: 'For the activation code and forgotten passwords', optional: true },
      { name: 'phone', hint: 'With or without the country code', optional: true },
    ],
    next: 'accounts',
  },
  accounts: {
    title: 'Accounts',
    noun: 'account',
    icon: Wallet,
    summary: 'Step 2 · with opening balances',
    advice:
      'One row for each account. If its history will follow, give the balance from just before that history starts.',
    columns: [
      { name: 'membershipNo', hint: 'A member who is already here' },
      { name: 'accountNo', hint: 'Different for every account' },
      { name: 'schemeName', hint: 'Such as Thrift Deposit' },
      { name: 'type', hint: 'deposit, contribution or extra' },
      { name: 'openedOn', hint: 'Such as 1 Apr 2019' },
      { name: 'openingBalance', hint: 'The balance brought forward', optional: true },
      { name: 'balanceDate', hint: 'The day of that balance, if not openedOn', optional: true },
    ],
    next: 'transactions',
  },
  transactions: {
    title: 'Transactions',
    noun: 'transaction',
    icon: ArrowLeftRight,
    summary: 'Step 3 · history, oldest first',
    advice: 'One row for each credit or debit. With several files, start with the oldest.',
    columns: [
      { name: 'accountNo', hint: 'An account that is already here' },
      { name: 'date', hint: 'Such as 5 Mar 2026' },
      { name: 'kind', hint: 'credit or debit' },
      { name: 'amount', hint: 'Or, in place of kind and amount, the two columns debit and credit' },
      { name: 'reference', hint: 'A receipt or voucher number', optional: true },
      { name: 'description', hint: 'What the member will read', optional: true },
    ],
  },
}
