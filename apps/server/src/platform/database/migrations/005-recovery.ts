import type { CalendarDate, Decimal, MinorUnits, Month } from '@coop/domain'

export const script = `
create table "recoverySheets" (
  id text primary key,
  "societyId" text not null references societies (id),
  month text not null,
  version integer not null,
  "rowCount" integer not null,
  "outstandingRows" integer not null,
  "dueAmount" text not null,
  "recoveredAmount" text not null,
  outstanding text not null,
  shortfall text not null,
  advance text not null,
  "uploadedBy" text not null,
  "uploadedAt" integer not null,
  "postedOn" text,
  unique ("societyId", id),
  unique ("societyId", month)
) strict;

-- Stored in the file's order. A row outlives an empty account, and keeps its member from deletion.
create table "recoveryRows" (
  "sheetId" text not null,
  place integer not null,
  line integer not null,
  id text not null,
  "societyId" text not null,
  month text not null,
  "memberId" text not null,
  "accountId" text references accounts (id) on delete set null,
  "accountNo" text not null,
  "numberKey" text not null,
  "searchText" text not null,
  due integer not null check (due >= 0),
  recovered integer not null check (recovered >= 0),
  primary key ("sheetId", place),
  foreign key ("societyId", "sheetId") references "recoverySheets" ("societyId", id),
  foreign key ("societyId", "memberId") references members ("societyId", id)
) strict, without rowid;
create index recovery_rows_by_member on "recoveryRows" ("societyId", "memberId", month);
create unique index recovery_rows_by_account on "recoveryRows" ("accountId", month)
  where "accountId" is not null;
create index recovery_rows_unlinked on "recoveryRows" ("memberId", "numberKey", month)
  where "accountId" is null;
`

export interface SheetRecord {
  id: string
  societyId: string
  month: Month
  /** Rises with each replacement, posting and change of date. */
  version: number
  rowCount: number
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
}

export interface SheetRowRecord {
  sheetId: string
  /** Counts from 1 without gaps, so that a page is a known stretch of the key. */
  place: number
  /** In the uploaded file. */
  line: number
  id: string
  societyId: string
  month: Month
  memberId: string
  /** Null until an upload or a posting finds the account. From then on it survives renumbering. */
  accountId: string | null
  /** As the file had it. */
  accountNo: string
  numberKey: string
  searchText: string
  due: MinorUnits
  recovered: MinorUnits
}

declare module '../tables' {
  interface Tables {
    recoverySheets: SheetRecord
    recoveryRows: SheetRowRecord
  }
}
