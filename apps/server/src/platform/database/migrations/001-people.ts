import type { MemberStatus, Role } from '@coop/domain'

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

export interface SocietyRow {
  id: string
  /** In capitals. */
  code: string
  name: string
  currency: string
  locale: string
  timeZone: string
  yearStarts: number
  activationRequired: number
  createdAt: number
}

export interface MemberRow {
  id: string
  societyId: string
  membershipNo: string
  /** `numberKeyOf(membershipNo)`. */
  numberKey: string
  fullName: string
  email: string | null
  phone: string | null
  username: string | null
  usernameKey: string | null
  searchText: string
  role: Role
  status: MemberStatus
  passwordHash: string | null
  activationHash: string | null
  activationExpiresAt: number | null
  signInWasReset: number
  /** The import that made the row, until the row is edited. */
  importId: string | null
  createdAt: number
}

/** One word by which a member or an account is found. */
export interface TermRow {
  societyId: string
  term: string
  numberKey: string
  /** The same owner's term that sorts just before this one, or the empty text. */
  previousTerm: string
}

export interface SessionRow {
  id: string
  societyId: string
  memberId: string
  tokenHash: string
  /** Such a session is kept so that its phone can be told to wipe itself. */
  endedByDisabling: number
  lastSeenAt: number
}

export interface ResetCodeRow {
  societyId: string
  memberId: string
  codeHash: string
  attemptsLeft: number
  expiresAt: number
}

export interface MailFailureRow {
  id: string
  societyId: string
  recipient: string
  subject: string
  cause: string
  failedAt: number
}

declare module '../tables' {
  interface Tables {
    serverKey: { fingerprint: string }
    societies: SocietyRow
    members: MemberRow
    memberTerms: TermRow
    sessions: SessionRow
    resetCodes: ResetCodeRow
    attempts: { id: string; subject: string; madeAt: number }
    mailFailures: MailFailureRow
  }
}
