export const script = `
create table "matchedColumns" (
  "societyId" text not null references societies (id),
  kind text not null,
  shape text not null,
  uses text not null,
  "usedAt" integer not null,
  primary key ("societyId", kind, shape)
) strict;
`
