import type { CalendarDate, Decimal, MinorUnits, Month } from '@coop/domain'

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
