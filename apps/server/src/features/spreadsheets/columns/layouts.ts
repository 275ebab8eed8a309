import { accountNoField, emailField, membershipNoField, phoneField } from '@coop/contracts'
import { employeeNoField, newMemberSchema, newTransactionSchema } from '@coop/contracts'
import { schemeNameField, type TableKind } from '@coop/contracts'
import { SCHEMES, type Column, type Layout } from './layout'

/** Headings, parted by commas. */
const known = (headings: string): string[] => headings.split(', ')

const optional = <const Type extends 'text' | 'number' | 'date' | 'amount'>(
  type: Type,
  label: string,
  headings: string
): { type: Type; label: string; aliases: string[]; optional: true } => {
  return { type, label, aliases: known(headings), optional: true }
}

/** Columns that mean nothing unless the file also has the one that is named. */
function onlyWith<Columns extends Layout['columns']>(name: string, columns: Columns): Columns {
  const marked = Object.entries(columns).map(([key, column]) => [
    key,
    { ...column, onlyWith: name },
  ])
  return Object.fromEntries(marked) as Columns
}

const membershipNo = {
  type: 'number',
  label: 'Membership number',
  aliases: known('member no, membership id, member id, mem no, memb no, m no, membership'),
  rule: membershipNoField,
} as const satisfies Column

const accountNo = {
  type: 'number',
  label: 'Account number',
  aliases: known('scheme account no, account id, account'),
  rule: accountNoField,
} as const satisfies Column

const employeeNo = {
  ...optional(
    'number',
    'Employee number',
    'emp no, emp id, emp code, employee id, employee code, staff no'
  ),
  rule: employeeNoField,
} as const satisfies Column

const kind = {
  type: 'choice',
  label: 'Credit or debit',
  optional: true,
  aliases: known('dr/cr, cr/dr, debit/credit, credit/debit'),
  choices: { credit: ['cr', 'deposit'], debit: ['dr', 'withdrawal'] },
} as const satisfies Column

const total = {
  ...optional('amount', "The row's total", 'total amount, grand total, total deduction'),
  isCheck: true,
} as const satisfies Column

/** What a register and a list of accounts can both say of their accounts. */
const accountDetails = {
  openedOn: optional('date', 'Opened on', 'opening date, date opened, date of opening, opened'),
  balanceDate: optional(
    'date',
    'Date of the balance',
    'opening balance date, balance as on, balance as of, as on, as of'
  ),
  instalments: optional(
    'number',
    'Loan: instalments left',
    'instalments left, installments left, remaining instalments, balance instalments'
  ),
  ratePercent: optional('text', 'Yearly rate', 'loan rate, interest rate, rate of interest, rate'),
  firstMonth: optional('text', 'First month to collect', 'first month'),
  repayment: {
    type: 'choice',
    label: 'Loan: kind of repayment',
    optional: true,
    choices: {
      equal_principal: ['equalprincipal'],
      equal_instalments: ['equalinstalments', 'equalinstallments', 'emi'],
    },
  },
} as const satisfies Layout['columns']

const members = {
  columns: {
    membershipNo,
    fullName: {
      type: 'text',
      label: 'Name',
      aliases: known("member name, member's name, name of member, name of the member, name"),
      rule: newMemberSchema.shape.fullName,
    },
    email: { ...optional('text', 'E-mail', 'email address, email id'), rule: emailField },
    phone: {
      ...optional('number', 'Phone', 'phone no, mobile, mobile no, telephone, contact no'),
      rule: phoneField,
    },
    employeeNo,
    ...onlyWith(SCHEMES, { ...accountDetails, total }),
  },
  schemes: 'any',
  identity: ['membershipNo', 'fullName', 'email', 'phone'],
} as const satisfies Layout

const accounts = {
  columns: {
    membershipNo,
    accountNo: { ...accountNo, optional: true, filled: true },
    schemeName: {
      ...optional('text', 'Scheme name', 'scheme'),
      filled: true,
      rule: schemeNameField,
    },
    type: {
      type: 'choice',
      label: 'Type of scheme',
      optional: true,
      filled: true,
      aliases: known('account type, scheme type'),
      choices: {
        deposit: ['deposits'],
        contribution: ['contributions'],
        extra: ['extras'],
        loan: ['loans'],
      },
    },
    ...onlyWith('accountNo', {
      openingBalance: {
        ...optional('amount', 'Balance', 'opening bal, op bal, op balance, balance b/f, balance'),
        signed: true,
        isOffered: true,
      },
      side: { ...kind, label: 'Dr or Cr', sideOf: 'openingBalance' },
      monthlyAmount: optional('amount', 'Monthly amount', 'monthly subscription'),
      termMonths: optional('number', 'Term in months', 'term in months'),
    }),
    ...accountDetails,
    openedOn: { ...accountDetails.openedOn, filled: true },
    total: { ...total, onlyWith: SCHEMES },
  },
  either: [[['accountNo', 'schemeName', 'type', 'openedOn'], [SCHEMES]]],
  schemes: 'any',
  identity: known(
    'membershipNo, accountNo, schemeName, type, openedOn, openingBalance, balanceDate'
  ),
} as const satisfies Layout

const transactions = {
  columns: {
    accountNo,
    date: {
      type: 'date',
      label: 'Date',
      aliases: known('transaction date, txn date, posting date, value date'),
    },
    debit: optional(
      'amount',
      'Debit (money out)',
      'debit amount, debits, dr, withdrawal, withdrawals, withdrawal amount, money out, payments'
    ),
    credit: optional(
      'amount',
      'Credit (money in)',
      'credit amount, credits, cr, deposit, deposits, deposit amount, money in, receipts'
    ),
    kind: { ...kind, aliases: [...kind.aliases, 'transaction type', 'type'], sideOf: 'amount' },
    amount: { ...optional('amount', 'Amount', 'transaction amount, txn amount'), signed: true },
    reference: {
      ...optional(
        'text',
        'Reference',
        'reference no, ref, ref no, voucher no, receipt no, cheque no, chq/ref no'
      ),
      rule: newTransactionSchema.shape.reference,
    },
    description: {
      ...optional(
        'text',
        'Description',
        'transaction description, narration, particulars, details, remarks, memo'
      ),
      rule: newTransactionSchema.shape.description,
    },
    category: optional('text', 'Category', 'transaction category'),
    balance: {
      ...optional('amount', 'Running balance', 'running balance, balance after, closing balance'),
      signed: true,
      isCheck: true,
    },
  },
  either: [[['debit', 'credit'], ['kind', 'amount'], ['amount']]],
  identity: known('accountNo, date, kind, amount, debit, credit, reference, description'),
} as const satisfies Layout

const recovery = {
  columns: {
    membershipNo: { ...membershipNo, optional: true, filled: true },
    employeeNo: { ...employeeNo, filled: true },
    accountNo: { ...accountNo, optional: true, filled: true },
    due: { ...optional('amount', 'Due', 'due amount, amount due, demand'), filled: true },
    recovered: {
      ...optional('amount', 'Recovered', 'recovered amount, amount recovered, recovery, deducted'),
      filled: true,
    },
    arrears: {
      ...optional('amount', 'Arrears within what is due', 'arrear'),
      onlyWith: 'accountNo',
    },
    outstanding: {
      ...optional('amount', 'Outstanding', 'outstanding amount'),
      isCheck: true,
      onlyWith: 'due',
    },
    total: { ...total, isCheck: false },
  },
  either: [
    [['membershipNo'], ['employeeNo']],
    [['accountNo', 'due', 'recovered'], [SCHEMES], ['due', 'recovered'], ['recovered'], ['total']],
  ],
  schemes: 'known',
  unread: ['lastMonthShort'],
  identity: [],
} as const satisfies Layout

export const layouts = { members, accounts, transactions, recovery } satisfies Record<
  TableKind,
  Layout
>
