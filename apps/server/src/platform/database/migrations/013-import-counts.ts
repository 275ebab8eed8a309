export const script = `
alter table imports drop column postings;
`
