export const script = `
create table applications (
  id text primary key,
  "societyId" text not null,
  "memberId" text not null,
  type text not null,
  subject text not null,
  status text not null,
  waiting integer not null,
  version integer not null,
  "submittedAt" integer not null,
  "updatedAt" integer not null,
  details text not null,
  unique ("societyId", id),
  foreign key ("societyId", "memberId") references members ("societyId", id)
) strict;
create index applications_by_member on applications ("societyId", "memberId", id);
create index applications_by_status on applications ("societyId", status, id);
create index applications_waiting on applications ("societyId", waiting, id);

create table "statusChanges" (
  "societyId" text not null,
  "applicationId" text not null,
  version integer not null,
  status text not null,
  remark text,
  "changedBy" text not null,
  "changedAt" integer not null,
  primary key ("societyId", "applicationId", version),
  foreign key ("societyId", "applicationId") references applications ("societyId", id)
    on delete cascade
) strict, without rowid;

create table attachments (
  "societyId" text not null,
  "applicationId" text not null,
  "uploadKey" text not null,
  id text not null,
  "fileKey" text not null unique,
  primary key ("societyId", "applicationId", "uploadKey"),
  foreign key ("societyId", "applicationId") references applications ("societyId", id)
    on delete cascade,
  foreign key ("societyId", "fileKey") references "storedFiles" ("societyId", key)
) strict, without rowid;
`
