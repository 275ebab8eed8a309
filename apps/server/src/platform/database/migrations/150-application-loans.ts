export const script = `
alter table applications add column "loanId" text;
`
