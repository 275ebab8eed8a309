// Its conversion takes the accents out of the stored search texts, and writes those of corrections.
export const script = `
drop table "memberTerms";
drop table "accountTerms";

alter table corrections add column "memberId" text;
alter table corrections add column "formerMemberName" text;
alter table corrections add column "searchText" text not null default '';
update corrections set "memberId" = (select "memberId" from accounts where id = "accountId");
`
