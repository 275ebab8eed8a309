import type { ImportKind, ImportTotals } from '@coop/contracts'
import { countOf } from '@coop/domain'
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
    summary: 'Step 1 · a list, or your whole register',
    advice:
      'One row for each member. If the file has a column for each scheme, their accounts and balances come in too. Each new member gets an activation code.',
    columns: [
      { name: 'Membership number', hint: 'As in your register. 0073 is not 73.' },
      { name: 'Name', hint: 'The name that the member will see' },
      { name: 'E-mail', hint: 'For the activation code and forgotten passwords', optional: true },
      { name: 'Phone', hint: 'With or without the country code', optional: true },
      { name: 'Employee number', hint: 'The member’s number in payroll', optional: true },
      {
        name: 'A column for each scheme',
        hint: 'The balance, or what is owed on a loan',
        optional: true,
      },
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
      { name: 'Membership number', hint: 'A member who is already here' },
      { name: 'Account number', hint: 'Different for every account' },
      { name: 'Scheme name', hint: 'Such as Thrift Deposit' },
      { name: 'Type of scheme', hint: 'deposit, contribution, extra or loan' },
      { name: 'Opened on', hint: 'Such as 1 Apr 2019' },
      { name: 'Balance', hint: 'Brought forward, or owed on a loan', optional: true },
      {
        name: 'Date of the balance',
        hint: 'If not the day the account was opened',
        optional: true,
      },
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
      { name: 'Account number', hint: 'An account that is already here' },
      { name: 'Date', hint: 'Such as 5 Mar 2026' },
      {
        name: 'Amount',
        hint: 'With a minus sign or Dr for a debit, or as two columns: debit and credit',
      },
      { name: 'Reference', hint: 'A receipt or voucher number', optional: true },
      { name: 'Description', hint: 'What the member will read', optional: true },
      { name: 'Category', hint: 'Such as interest, dividend or fee', optional: true },
      {
        name: 'Running balance',
        hint: 'Compared with the rows, to catch a mistake',
        optional: true,
      },
    ],
  },
}

/** "1,200 members and 3,470 accounts". */
export function contentsOf({
  kind,
  rowCount,
  schemes,
}: ImportTotals & { kind: ImportKind }): string {
  const rows = countOf(rowCount, importGuides[kind].noun)
  if (kind !== 'members' || schemes.length === 0) return rows
  const accounts = countOf(
    schemes.reduce((sum, scheme) => sum + scheme.accounts, 0),
    'account'
  )
  return rowCount > 0 ? `${rows} and ${accounts}` : accounts
}
