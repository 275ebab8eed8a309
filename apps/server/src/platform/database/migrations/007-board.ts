export const script = `
create table directors (
  id text primary key,
  "societyId" text not null references societies (id),
  "sortOrder" integer not null,
  name text not null,
  position text not null,
  phone text,
  email text,
  "termFrom" text not null,
  "termTo" text,
  photo text
) strict;
create index directors_in_order on directors ("societyId", "sortOrder", id);
`
