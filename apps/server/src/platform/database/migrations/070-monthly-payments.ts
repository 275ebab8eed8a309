const SHEET_ROW = '"recoveryRows"'

export const script = `
alter table "recoverySheets" add column "unansweredRows" integer not null default 0;
alter table "recoverySheets" add column "removedAccounts" text not null default '[]';

alter table ${SHEET_ROW} add column answered integer not null default 1;
alter table ${SHEET_ROW} add column arrears integer not null default 0;
alter table ${SHEET_ROW} add column interest integer;
alter table ${SHEET_ROW} add column "interestOn" integer;
alter table ${SHEET_ROW} add column usual integer not null default 0;
alter table ${SHEET_ROW} add column carried integer not null default 0;
alter table ${SHEET_ROW} add column edited integer not null default 0;
alter table ${SHEET_ROW} add column posted integer not null default 0;
alter table ${SHEET_ROW} add column "isHistory" integer not null default 0;
alter table ${SHEET_ROW} add column "linkedLater" integer not null default 0;
alter table ${SHEET_ROW} add column excess integer not null default 0;
alter table ${SHEET_ROW} add column "excessAccountId" text;
alter table ${SHEET_ROW} add column version integer not null default 1;

-- A row is now given its account in the write that gives the account that number.
drop index recovery_rows_to_link;
drop index recovery_rows_unlinked_text;
alter table ${SHEET_ROW} drop column "hadAccount";
update ${SHEET_ROW} set "linkedLater" = 1, "accountId" = named.id
from accounts as named
where ${SHEET_ROW}."accountId" is null and named."societyId" = ${SHEET_ROW}."societyId"
  and named."numberKey" = ${SHEET_ROW}."numberKey" and named."memberId" = ${SHEET_ROW}."memberId"
  and not exists (
    select 1 from ${SHEET_ROW} as own
    where own."accountId" = named.id and own.month = ${SHEET_ROW}.month
  );

update ${SHEET_ROW} set posted = 1
where "accountId" is not null
  and "sheetId" in (select id from "recoverySheets" where "postedOn" is not null)
  and (recovered = 0 or exists (
    select 1 from transactions
    where "sheetId" = ${SHEET_ROW}."sheetId" and "accountId" = ${SHEET_ROW}."accountId"
  ));

-- Most rows recover just their own amount. An account's standing is worked out from the others.
create index recovery_rows_unsettled on ${SHEET_ROW} ("accountId", month)
  where posted = 0 or recovered - excess <> due - arrears;

-- SQLite prefers a table's own key to an index that lacks a column which the query names.
create index recovery_rows_waiting on ${SHEET_ROW} ("sheetId", posted, "isHistory", recovered, "accountId")
  where posted = 0 and "isHistory" = 0 and recovered > 0 and "accountId" is not null;
create index transactions_reversed_by_sheet on transactions ("sheetId")
  where "sheetId" is not null and "reversedById" is not null;
create index transactions_for_a_month
  on transactions ("accountId", "forMonth", "sheetId", kind, category, amount)
  where "forMonth" is not null and "sheetId" is null;
`
