export const script = `
-- An item outlives its author. The long text is last, so that Home need not read past it.
create table news (
  id text primary key,
  "societyId" text not null references societies (id),
  type text not null,
  title text not null,
  "eventDate" integer,
  "publishedAt" integer not null,
  "authorId" text not null,
  "attachmentKey" text unique,
  body text not null,
  foreign key ("societyId", "attachmentKey") references "storedFiles" ("societyId", key)
) strict;
create index news_by_society on news ("societyId", id);
`
