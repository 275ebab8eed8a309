const nets = ['payment', 'withdrawal', 'interest', 'dividend', 'fee', 'transfer']

const addNets = (table: string): string =>
  nets
    .map((net) => `alter table ${table} add column "${net}Net" integer not null default 0;`)
    .join('\n')

const opening = (side: string, accountId: string): string =>
  `coalesce((select ${side} from openings where "accountId" = ${accountId}), 0)`

const CATEGORY = `case when id in (select id from openings) then 'opening'
  when kind = 'credit' then 'payment' else 'withdrawal' end`

const withCategory = (entry: string): string => `"${entry}" =
  substr("${entry}", 1, length("${entry}") - 1) || ',"forMonth":null,"category":"' || case
    when "transactionId" in (select id from openings) then 'opening'
    when "${entry}" like '%"kind":"credit"%' then 'payment' else 'withdrawal' end || '"}'`

// Its conversion makes the schemes, and the totals of the batches.
const CHANGED_AT = `case when version = 1 then "postedAt" else coalesce((
    select max("correctedAt") from corrections
    where "societyId" = transactions."societyId" and "transactionId" = transactions.id
  ), "postedAt") end`

export const script = `
alter table societies add column "lockedThrough" text;

alter table members add column "employeeNo" text;
alter table members add column "employeeKey" text;
create unique index members_by_employee_no on members ("societyId", "employeeKey")
  where "employeeKey" is not null;

alter table members add column "editedSinceImport" integer not null default 0;
update members set "editedSinceImport" = 1, "importId" = replace("importId", '/edited', '')
  where "importId" like '%/edited';
alter table accounts add column "editedSinceImport" integer not null default 0;
update accounts set "editedSinceImport" = 1, "importId" = replace("importId", '/edited', '')
  where "importId" like '%/edited';

-- Its totals move in the same write as its accounts, so reading them costs the same for any number.
create table schemes (
  id text primary key,
  "societyId" text not null references societies (id),
  name text not null,
  "nameKey" text not null,
  type text not null,
  "numberPrefix" text,
  compulsory integer not null,
  "monthlyAmount" integer,
  "ratePercent" text,
  method text,
  day integer,
  "roundTo" text not null,
  "activeAccounts" integer not null,
  "closedAccounts" integer not null,
  balance integer not null,
  unique ("societyId", id),
  unique ("societyId", "nameKey", type)
) strict;
drop table "schemeTotals";

alter table accounts add column "schemeId" text references schemes (id);
alter table accounts add column "monthlyAmount" integer;
alter table accounts add column "firstMonth" text;
alter table accounts add column "ratePercent" text;
alter table accounts add column "termMonths" integer;
alter table accounts add column principal integer;
alter table accounts add column instalments integer;
alter table accounts add column repayment text;
${addNets('accounts')}
create index accounts_by_scheme on accounts ("schemeId", "numberKey");

create table batches (
  id text primary key,
  "societyId" text not null references societies (id),
  kind text not null,
  "sourceId" text not null,
  title text not null,
  totals text not null,
  "postedById" text,
  "postedBy" text not null,
  "postedAt" integer not null,
  "undoneBy" text,
  "undoneAt" integer
) strict;
create index batches_by_society on batches ("societyId", id);
create index batches_by_source on batches ("sourceId");

insert into batches
  (id, "societyId", kind, "sourceId", title, totals, "postedBy", "postedAt", "undoneBy", "undoneAt")
select id, "societyId", 'import', id, "fileName", '[]', "importedBy", "importedAt", "undoneBy",
  "undoneAt"
from imports;
drop index imports_once;
create index imports_by_fingerprint on imports ("societyId", kind, fingerprint);
alter table imports drop column "importedBy";
alter table imports drop column "importedAt";
alter table imports drop column "undoneBy";
alter table imports drop column "undoneAt";

insert into batches
  (id, "societyId", kind, "sourceId", title, totals, "postedById", "postedBy", "postedAt")
select sheet.id, sheet."societyId", 'sheet', sheet.id, sheet.month, '[]', members.id,
  coalesce(members."fullName", sheet."uploadedBy"), coalesce(credit."postedAt", sheet."uploadedAt")
from "recoverySheets" as sheet
left join transactions as credit on credit.id =
  (select min(id) from transactions where "sheetId" = sheet.id)
left join members on members.id = credit."postedBy"
where sheet."postedOn" is not null;

-- An imported balance is the account's opening entry, unless a row has since been put before it.
create table openings (
  "accountId" text primary key,
  id text not null unique,
  day text not null,
  credit integer not null,
  debit integer not null
) strict;
insert into openings
select brought."accountId", brought.id, substr(cast(position as varchar), 1, 8),
  case brought.kind when 'credit' then amount else 0 end,
  case brought.kind when 'debit' then amount else 0 end
from imports cross join transactions as brought
where imports.kind = 'accounts' and brought."importId" = imports.id
  and position = (select min(position) from transactions where "accountId" = brought."accountId");

drop index transactions_by_kind;
drop index transactions_by_import;
drop index transactions_by_sheet;
alter table transactions rename column "importId" to "batchId";
alter table transactions add column category text not null default '';
alter table transactions add column "countsAs" text not null default '';
alter table transactions add column "forMonth" text;
alter table transactions add column "pairedId" text;
alter table transactions add column "reversesId" text;
alter table transactions add column "reversedById" text;
alter table transactions add column "changedAt" integer not null default 0;
alter table transactions add column "changedIn" integer not null default 0;
${addNets('transactions')}

update transactions set
  category = ${CATEGORY},
  "countsAs" = ${CATEGORY},
  "creditsAfter" = "creditsAfter" - ${opening('credit', 'transactions."accountId"')},
  "paymentNet" = "creditsAfter" - ${opening('credit', 'transactions."accountId"')},
  "withdrawalNet" = "balanceAfter" - "creditsAfter" + ${opening('debit', 'transactions."accountId"')},
  "batchId" = coalesce("batchId", "sheetId"),
  "forMonth" = (select month from "recoverySheets" where id = transactions."sheetId"),
  "changedAt" = ${CHANGED_AT},
  -- Below every revision, so that none is new to its member, and in the order of their changes.
  "changedIn" = ${CHANGED_AT} - 10000000000000;

update accounts set
  credits = credits - ${opening('credit', 'accounts.id')},
  "paymentNet" = credits - ${opening('credit', 'accounts.id')},
  "withdrawalNet" = balance - credits + ${opening('debit', 'accounts.id')},
  "balanceDate" = coalesce((
    select substr(day, 1, 4) || '-' || substr(day, 5, 2) || '-' || substr(day, 7, 2)
    from openings where "accountId" = accounts.id
  ), "balanceDate"),
  revision = revision + 1;

update corrections set ${withCategory('oldEntry')}, ${withCategory('newEntry')};
drop table openings;

create index transactions_by_batch on transactions ("batchId", "accountId", position)
  where "batchId" is not null;
create index transactions_by_sheet on transactions ("sheetId", "accountId")
  where "sheetId" is not null;
-- Most entries are payments. Leaving them out of these spares a sheet or a run a page for each account.
create index transactions_debits on transactions ("accountId", position, category)
  where kind = 'debit';
create index transactions_by_category on transactions ("accountId", category, position)
  where category not in ('payment', 'withdrawal');
create index transactions_by_change on transactions ("accountId", "changedIn", position);

drop index corrections_by_society;
create index corrections_by_society on corrections ("societyId", id)
  where action not in ('undo_import', 'undo_batch') or "accountId" is null;
`
