export const script = `
create table "seenAccounts" (
  "accountId" text primary key,
  "societyId" text not null,
  revision integer not null,
  "seenAt" integer not null,
  foreign key ("societyId", "accountId") references accounts ("societyId", id) on delete cascade
) strict, without rowid;
`
