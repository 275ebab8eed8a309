export const script = `
alter table "recoveryRows" add column "matchHadMonth" integer not null default 0;
`
