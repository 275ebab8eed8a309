export const script = `
create table imports (
  id text primary key,
  "societyId" text not null references societies (id),
  kind text not null,
  "fileName" text not null,
  fingerprint text not null,
  totals text not null,
  postings integer not null,
  "importedBy" text not null,
  "importedAt" integer not null,
  "undoneBy" text,
  "undoneAt" integer
) strict;
create index imports_by_society on imports ("societyId", id);
create unique index imports_once on imports ("societyId", kind, fingerprint)
  where "undoneAt" is null;

create table "codeBatches" (
  id text primary key,
  "societyId" text not null references societies (id),
  members integer not null,
  "madeAt" integer not null
) strict;
create index code_batches_by_age on "codeBatches" ("societyId", "madeAt");
`
