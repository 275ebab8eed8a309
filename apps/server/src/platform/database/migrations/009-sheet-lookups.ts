export const script = `
update "recoveryRows" set "accountId" = null
where "accountId" is not null and "memberId" != (
  select "memberId" from accounts where id = "recoveryRows"."accountId"
);

alter table "recoveryRows" add column "hadAccount" integer not null default 1;
update "recoveryRows" set "hadAccount" = 0
where "accountId" is null and not exists (
  select 1 from accounts
  where "societyId" = "recoveryRows"."societyId" and "numberKey" = "recoveryRows"."numberKey"
);

create index recovery_rows_to_link on "recoveryRows" ("societyId")
  where "accountId" is null and "hadAccount" = 1;
create index recovery_rows_unlinked_text
  on "recoveryRows" ("sheetId", "accountId", "searchText", "memberId") where "accountId" is null;
`
