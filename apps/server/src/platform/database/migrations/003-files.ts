export const script = `
create table "storedFiles" (
  key text primary key,
  "societyId" text not null references societies (id),
  name text not null,
  extension text not null,
  "sizeBytes" integer not null,
  "discardAfter" integer,
  unique ("societyId", key)
) strict;
create index stored_files_to_discard on "storedFiles" ("discardAfter")
  where "discardAfter" is not null;

create table documents (
  id text primary key,
  "societyId" text not null references societies (id),
  "memberId" text,
  category text not null,
  tab text not null,
  title text not null,
  "periodLabel" text,
  "searchText" text not null,
  "fileKey" text not null unique,
  "uploadedAt" integer not null,
  foreign key ("societyId", "memberId") references members ("societyId", id),
  foreign key ("societyId", "fileKey") references "storedFiles" ("societyId", key)
) strict;
create index documents_by_society on documents ("societyId", id);
create index documents_by_reader on documents ("societyId", "memberId", tab, id);
`
