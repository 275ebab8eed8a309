// The history is made afresh, since SQLite cannot add a foreign key of two columns to a table.
// An earlier line has only its author's name, which gives the author where nobody shares it.
export const script = `
alter table applications add column "transactionId" text;
alter table applications add column entry text;

create table "applicationSteps" (
  "societyId" text not null,
  "applicationId" text not null,
  version integer not null,
  action text not null,
  status text not null,
  remark text,
  reply text,
  "earlierText" text,
  "changedById" text,
  "changedBy" text not null,
  "changedAt" integer not null,
  primary key ("societyId", "applicationId", version),
  foreign key ("societyId", "applicationId") references applications ("societyId", id)
    on delete cascade,
  foreign key ("societyId", "changedById") references members ("societyId", id)
) strict, without rowid;
create index steps_by_author on "applicationSteps" ("societyId", "changedById");

insert into "applicationSteps"
  ("societyId", "applicationId", version, action, status, remark, "changedById", "changedBy", "changedAt")
select step."societyId", "applicationId", version, 'status', status, remark, author.id, "changedBy", "changedAt"
from "statusChanges" as step left join (
  select "societyId", "fullName", min(id) as id from members
  group by "societyId", "fullName" having count(*) = 1
) as author on author."societyId" = step."societyId" and author."fullName" = step."changedBy";
drop table "statusChanges";
`
