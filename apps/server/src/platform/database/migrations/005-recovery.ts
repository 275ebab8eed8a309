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
