export const script = `
create table accounts (
  id text primary key,
  "societyId" text not null,
  "memberId" text not null,
  "accountNo" text not null,
  "numberKey" text not null,
  "schemeName" text not null,
  "searchText" text not null,
  type text not null,
  "openedOn" text not null,
  "balanceDate" text,
  status text not null,
  balance integer not null,
  credits integer not null,
  postings integer not null,
  "lastPosition" integer not null,
  revision integer not null,
  "importId" text,
  unique ("societyId", id),
  unique ("societyId", "numberKey"),
  foreign key ("societyId", "memberId") references members ("societyId", id)
) strict;
create index accounts_by_member on accounts ("societyId", "memberId", id);
create index accounts_by_status on accounts ("societyId", status, "numberKey");

create table "accountTerms" (
  "societyId" text not null,
  term text not null,
  "numberKey" text not null,
  "previousTerm" text not null,
  primary key ("societyId", term, "numberKey"),
  foreign key ("societyId", "numberKey") references accounts ("societyId", "numberKey")
    on update cascade on delete cascade
) strict, without rowid;
create index terms_by_account on "accountTerms" ("societyId", "numberKey", term);

-- Moved in the same write as the accounts, so that reading it costs the same for any number of them.
create table "schemeTotals" (
  "societyId" text not null references societies (id),
  "schemeName" text not null,
  type text not null,
  "activeAccounts" integer not null,
  "closedAccounts" integer not null,
  balance integer not null,
  primary key ("societyId", "schemeName", type)
) strict, without rowid;

-- Stored in key order, so that a page of history is one stretch of the file.
create table transactions (
  "accountId" text not null,
  position integer not null,
  id text not null unique,
  "societyId" text not null,
  kind text not null,
  amount integer not null check (amount > 0),
  "balanceAfter" integer not null,
  "creditsAfter" integer not null,
  reference text,
  description text,
  "searchText" text not null,
  version integer not null,
  "importId" text,
  "sheetId" text,
  "postedBy" text not null,
  "postedAt" integer not null,
  primary key ("accountId", position),
  foreign key ("societyId", "accountId") references accounts ("societyId", id)
) strict, without rowid;
create index transactions_by_kind on transactions ("accountId", kind, position);
create index transactions_by_import on transactions ("importId", "accountId", position)
  where "importId" is not null;
create unique index transactions_by_sheet on transactions ("sheetId", "accountId")
  where "sheetId" is not null;

-- A correction outlives its transaction, its account and its author.
create table corrections (
  id text primary key,
  "societyId" text not null references societies (id),
  action text not null,
  "accountId" text,
  "accountNo" text,
  "transactionId" text,
  "oldEntry" text,
  "newEntry" text,
  reason text,
  "correctedById" text not null,
  "correctedBy" text not null,
  "correctedAt" integer not null
) strict;
create index corrections_by_society on corrections ("societyId", id);
create index corrections_by_account on corrections ("societyId", "accountId", id);
create index corrections_by_transaction on corrections ("societyId", "transactionId", id);

create table "idempotencyKeys" (
  "societyId" text not null references societies (id),
  "keyHash" text not null,
  "requestHash" text not null,
  "resultId" text not null,
  primary key ("societyId", "keyHash")
) strict, without rowid;
`
