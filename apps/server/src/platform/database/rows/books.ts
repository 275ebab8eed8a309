import type { Correction } from '@coop/contracts'
import type {
  AccountStatus,
  AccountType,
  CalendarDate,
  Category,
  CountedCategory,
  InterestMethod,
  MinorUnits,
  Month,
  Nets,
  Position,
  Rate,
  Repayment,
  Rounding,
  Totals,
  TransactionKind,
} from '@coop/domain'

export interface AccountRow extends Totals {
  id: string
  societyId: string
  memberId: string
  accountNo: string
  /** `numberKeyOf(accountNo)`. */
  numberKey: string
  schemeId: string
  /** This and `type` are copies of the scheme's. */
  schemeName: string
  searchText: string
  type: AccountType
  openedOn: CalendarDate
  balanceDate: CalendarDate | null
  status: AccountStatus
  /** The account's own terms. `termsInForce` adds its scheme's. */
  monthlyAmount: MinorUnits | null
  firstMonth: Month | null
  ratePercent: Rate | null
  termMonths: number | null
  /** Null unless the office has typed over what is worked out. */
  maturesOn: CalendarDate | null
  maturityValue: MinorUnits | null
  principal: MinorUnits | null
  instalments: number | null
  repayment: Repayment | null
  /** How many posting numbers have been handed out. */
  postings: number
  /** No row lies beyond it, though a deletion can leave none at it. */
  lastPosition: Position
  revision: number
  /** The import that made the row. */
  importId: string | null
  editedSinceImport: number
}

export interface SchemeRow {
  id: string
  societyId: string
  name: string
  /** `nameKeyOf(name)`. */
  nameKey: string
  type: AccountType
  numberPrefix: string | null
  compulsory: number
  monthlyAmount: MinorUnits | null
  ratePercent: Rate | null
  method: InterestMethod | null
  day: number | null
  roundTo: Rounding
  activeAccounts: number
  closedAccounts: number
  /** It can outgrow a safe integer, so it is read as text. */
  balance: MinorUnits
}

/** Its `Nets`, like its balance and credits, are running totals up to and including this row. */
export interface TransactionRow extends Nets {
  accountId: string
  /** Holds the date too: see `dateAt`. */
  position: Position
  id: string
  societyId: string
  kind: TransactionKind
  amount: MinorUnits
  category: Category
  countsAs: CountedCategory
  forMonth: Month | null
  balanceAfter: MinorUnits
  creditsAfter: MinorUnits
  reference: string | null
  description: string | null
  searchText: string
  version: number
  batchId: string | null
  sheetId: string | null
  pairedId: string | null
  reversesId: string | null
  reversedById: string | null
  postedBy: string
  postedAt: number
  /** When it was posted or last corrected. */
  changedAt: number
  /** The account's revision that last changed it. Unlike a time, this follows the order of commits. */
  changedIn: number
}

/** How far a member has looked at an account: entries changed in a later revision are new. */
export interface SeenAccountRow {
  accountId: string
  societyId: string
  revision: number
  seenAt: number
}

export interface CorrectionRow {
  id: string
  societyId: string
  action: Correction['action']
  accountId: string | null
  accountNo: string | null
  memberId: string | null
  /** Set when that member is deleted. */
  formerMemberName: string | null
  transactionId: string | null
  /** An `Entry` as JSON. */
  oldEntry: string | null
  newEntry: string | null
  reason: string | null
  correctedById: string
  correctedBy: string
  correctedAt: number
  searchText: string
}
