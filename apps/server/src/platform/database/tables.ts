import type {
  BatchKind,
  Correction,
  Director,
  DocumentCategory,
  DocumentTab,
  FileExtension,
  ImportKind,
  NewsType,
} from '@coop/contracts'
import type {
  AccountStatus,
  AccountType,
  ApplicationAction,
  ApplicationStatus,
  ApplicationType,
  CalendarDate,
  Category,
  CountedCategory,
  Decimal,
  InterestMethod,
  MemberStatus,
  MinorUnits,
  Month,
  Nets,
  Position,
  Rate,
  Repayment,
  Role,
  Rounding,
  Totals,
  TransactionKind,
} from '@coop/domain'

// The rows of every table, as the latest migration leaves them.

export interface SocietyRow {
  id: string
  /** In capitals. */
  code: string
  name: string
  currency: string
  locale: string
  timeZone: string
  yearStarts: number
  activationRequired: number
  address: string | null
  registrationNo: string | null
  lockedThrough: CalendarDate | null
  createdAt: number
}

export interface MemberRow {
  id: string
  societyId: string
  membershipNo: string
  /** `numberKeyOf(membershipNo)`. */
  numberKey: string
  employeeNo: string | null
  /** `fold(employeeNo)`. */
  employeeKey: string | null
  fullName: string
  email: string | null
  phone: string | null
  username: string | null
  usernameKey: string | null
  searchText: string
  role: Role
  status: MemberStatus
  passwordHash: string | null
  activationHash: string | null
  activationExpiresAt: number | null
  signInWasReset: number
  /** The import that made the row. */
  importId: string | null
  editedSinceImport: number
  createdAt: number
}

export interface SessionRow {
  id: string
  societyId: string
  memberId: string
  tokenHash: string
  /** Such a session is kept so that its phone can be told to wipe itself. */
  endedByDisabling: number
  lastSeenAt: number
}

export interface ResetCodeRow {
  societyId: string
  memberId: string
  codeHash: string
  attemptsLeft: number
  expiresAt: number
}

export interface MailFailureRow {
  id: string
  societyId: string
  recipient: string
  subject: string
  cause: string
  failedAt: number
}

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

export interface BatchRow {
  id: string
  societyId: string
  kind: BatchKind
  /** The import, sheet or run. */
  sourceId: string
  title: string
  /** `BatchTotal[]` as JSON. */
  totals: string
  postedById: string | null
  postedBy: string
  postedAt: number
  undoneBy: string | null
  undoneAt: number | null
}

export interface InterestRunRow {
  id: string
  societyId: string
  schemeId: string
  category: 'interest' | 'dividend'
  fromMonth: Month
  toMonth: Month
  date: CalendarDate
  ratePercent: Rate
  method: InterestMethod
  day: number | null
  roundTo: Rounding
  payToSchemeId: string | null
}

/** How an interest or dividend entry was worked out. */
export interface WorkingRow {
  transactionId: string
  societyId: string
  /** Null for the interest of a deposit that was paid out. */
  runId: string | null
  /** The account that earned it, which may not be the one that was paid. */
  accountId: string
  paidToId: string
  /** As it was posted. It is below zero where a recalculation took some back. */
  amount: MinorUnits
  /** JSON, whose shape the feature that posted it knows. */
  figures: string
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

export interface StoredFileRow {
  /** Random. It is the file's name in the folder too. */
  key: string
  societyId: string
  name: string
  extension: FileExtension
  sizeBytes: number
  /** Null while a record holds the file. Otherwise, when it may be removed. */
  discardAfter: number | null
}

export interface DocumentRow {
  id: string
  societyId: string
  /** Null means the whole society. */
  memberId: string | null
  category: DocumentCategory
  /** Follows from the category, and is stored so that a tab is one stretch of an index. */
  tab: DocumentTab
  title: string
  periodLabel: string | null
  searchText: string
  fileKey: string
  uploadedAt: number
}

export interface ImportRow {
  id: string
  societyId: string
  kind: ImportKind
  fileName: string
  /** Of the file's values, not its bytes. */
  fingerprint: string
  /** `ImportTotals` as JSON. */
  totals: string
}

export interface CodeBatchRow {
  id: string
  societyId: string
  members: number
  madeAt: number
}

export interface SheetRecord {
  id: string
  societyId: string
  month: Month
  /** Rises with every change to the sheet or its rows. */
  version: number
  rowCount: number
  unansweredRows: number
  outstandingRows: number
  /** Totals are text, since a sum over a sheet can outgrow an integer. */
  dueAmount: Decimal
  recoveredAmount: Decimal
  outstanding: Decimal
  shortfall: Decimal
  advance: Decimal
  /** A name, which outlives the member. */
  uploadedBy: string
  uploadedAt: number
  /** The date of its first posting. A row that was credited later has a date of its own. */
  postedOn: CalendarDate | null
  /** A JSON list of the ids of the accounts whose rows the office has taken off. */
  removedAccounts: string
}

export interface SheetRowRecord {
  sheetId: string
  /** The rows' order. It counts from 1, with gaps only where rows were removed. */
  place: number
  /** In the uploaded file. */
  line: number
  id: string
  societyId: string
  month: Month
  memberId: string
  /** Null while its number is no account of its member. Once set, it survives renumbering. */
  accountId: string | null
  /** As the file had it. */
  accountNo: string
  numberKey: string
  searchText: string
  due: MinorUnits
  recovered: MinorUnits
  /** 0 or 1, like the other switches. Until it is answered, `recovered` is zero. */
  answered: number
  arrears: MinorUnits
  /** Null unless it charges a loan, like the principal that it was worked out on. */
  interest: MinorUnits | null
  interestOn: MinorUnits | null
  /** The month's own amount, and what earlier months fell short by, when the row was first made. */
  usual: MinorUnits
  carried: MinorUnits
  /** By hand, so that preparing again leaves it alone. */
  edited: number
  posted: number
  /** The account's opening balance counts it, so it is never posted. */
  isHistory: number
  /** It was saved before its member had an account with its number. */
  linkedLater: number
  /** The payment that it is matched to was for this month already, and stays so if let go. */
  matchHadMonth: number
  /** What it recovered beyond what a loan owed, and the account that takes that. */
  excess: MinorUnits
  excessAccountId: string | null
  /** The sheet's version when its amounts last changed. */
  version: number
}

export interface NewsRow {
  id: string
  societyId: string
  type: NewsType
  title: string
  eventDate: number | null
  publishedAt: number
  authorId: string
  attachmentKey: string | null
  body: string
}

export type DirectorRow = Director & { societyId: string }

export interface ApplicationRow {
  id: string
  societyId: string
  memberId: string
  type: ApplicationType
  subject: string
  status: ApplicationStatus
  /** `isWaiting(status)`, stored so that the office's queue is one stretch of an index. */
  waiting: 0 | 1
  version: number
  submittedAt: number
  updatedAt: number
  details: string
  /** The entry that it asks about. No foreign key, since the question outlives the entry. */
  transactionId: string | null
  /** JSON: that entry as it was when the member asked. */
  entry: string | null
}

export interface ApplicationStepRow {
  societyId: string
  applicationId: string
  /** The version that the application reached by this change. */
  version: number
  action: ApplicationAction
  status: ApplicationStatus
  remark: string | null
  reply: string | null
  /** JSON: the type, subject and details that an edit replaced. */
  earlierText: string | null
  changedById: string | null
  /** The author's name at the time. */
  changedBy: string
  changedAt: number
}

export interface AttachmentRow {
  societyId: string
  applicationId: string
  uploadKey: string
  id: string
  fileKey: string
}

export interface Tables {
  migrations: { name: string }
  serverKey: { fingerprint: string }
  societies: SocietyRow
  members: MemberRow
  sessions: SessionRow
  resetCodes: ResetCodeRow
  attempts: { id: string; subject: string; madeAt: number }
  mailFailures: MailFailureRow
  accounts: AccountRow
  schemes: SchemeRow
  batches: BatchRow
  interestRuns: InterestRunRow
  workings: WorkingRow
  transactions: TransactionRow
  seenAccounts: SeenAccountRow
  corrections: CorrectionRow
  idempotencyKeys: { societyId: string; keyHash: string; requestHash: string; resultId: string }
  storedFiles: StoredFileRow
  documents: DocumentRow
  imports: ImportRow
  matchedColumns: { societyId: string; kind: string; shape: string; uses: string; usedAt: number }
  codeBatches: CodeBatchRow
  recoverySheets: SheetRecord
  recoveryRows: SheetRowRecord
  news: NewsRow
  directors: DirectorRow
  applications: ApplicationRow
  applicationSteps: ApplicationStepRow
  attachments: AttachmentRow
}
