export const script = `
create table "serverKey" (fingerprint text primary key) strict;

create table societies (
  id text primary key,
  code text not null unique,
  name text not null,
  currency text not null,
  locale text not null,
  "timeZone" text not null,
  "yearStarts" integer not null,
  "activationRequired" integer not null,
  "createdAt" integer not null
) strict;

create table members (
  id text primary key,
  "societyId" text not null references societies (id),
  "membershipNo" text not null,
  "numberKey" text not null,
  "fullName" text not null,
  email text,
  phone text,
  username text,
  "usernameKey" text,
  "searchText" text not null,
  role text not null,
  status text not null,
  "passwordHash" text,
  "activationHash" text,
  "activationExpiresAt" integer,
  "signInWasReset" integer not null,
  "importId" text,
  "createdAt" integer not null,
  unique ("societyId", id),
  unique ("societyId", "numberKey"),
  unique ("societyId", "usernameKey")
) strict;
create index members_by_status on members ("societyId", status, "numberKey");

create table "memberTerms" (
  "societyId" text not null,
  term text not null,
  "numberKey" text not null,
  "previousTerm" text not null,
  primary key ("societyId", term, "numberKey"),
  foreign key ("societyId", "numberKey") references members ("societyId", "numberKey")
    on update cascade on delete cascade
) strict, without rowid;
create index terms_by_member on "memberTerms" ("societyId", "numberKey", term);

create table sessions (
  id text primary key,
  "societyId" text not null,
  "memberId" text not null,
  "tokenHash" text not null unique,
  "endedByDisabling" integer not null,
  "lastSeenAt" integer not null,
  foreign key ("societyId", "memberId") references members ("societyId", id) on delete cascade
) strict;
create index sessions_by_member on sessions ("societyId", "memberId");

create table "resetCodes" (
  "societyId" text not null,
  "memberId" text not null,
  "codeHash" text not null,
  "attemptsLeft" integer not null,
  "expiresAt" integer not null,
  primary key ("societyId", "memberId"),
  foreign key ("societyId", "memberId") references members ("societyId", id) on delete cascade
) strict;

-- It has no society: names that exist nowhere are counted too.
create table attempts (
  id text primary key,
  subject text not null,
  "madeAt" integer not null
) strict;
create index attempts_by_subject on attempts (subject, "madeAt");
create index attempts_by_age on attempts ("madeAt");

create table "mailFailures" (
  id text primary key,
  "societyId" text not null references societies (id),
  recipient text not null,
  subject text not null,
  cause text not null,
  "failedAt" integer not null
) strict;
create index mail_failures_by_age on "mailFailures" ("societyId", "failedAt");
`
