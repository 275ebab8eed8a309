export const script = `
alter table societies add column address text;
alter table societies add column "registrationNo" text;
`
