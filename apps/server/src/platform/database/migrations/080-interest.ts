export const script = `
alter table accounts add column "maturesOn" text;
alter table accounts add column "maturityValue" integer;
create index accounts_with_a_term on accounts ("societyId", id)
  where "termMonths" is not null and status = 'active';

create table "interestRuns" (
  id text primary key,
  "societyId" text not null,
  "schemeId" text not null,
  category text not null,
  "fromMonth" text not null,
  "toMonth" text not null,
  date text not null,
  "ratePercent" text not null,
  method text not null,
  day integer,
  "roundTo" text not null,
  "payToSchemeId" text,
  unique ("societyId", id),
  foreign key ("societyId", "schemeId") references schemes ("societyId", id),
  foreign key ("societyId", "payToSchemeId") references schemes ("societyId", id)
) strict;

-- A working outlives an entry that is deleted by hand, so that recalculating does not pay it again.
create table workings (
  "transactionId" text primary key,
  "societyId" text not null references societies (id),
  "runId" text,
  "accountId" text not null,
  "paidToId" text not null,
  amount integer not null,
  figures text not null,
  foreign key ("societyId", "runId") references "interestRuns" ("societyId", id)
) strict;
create index workings_by_run on workings ("runId", "transactionId") where "runId" is not null;
`
