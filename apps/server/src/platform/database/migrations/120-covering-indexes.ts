// SQLite passes over an index that lacks a column which the query names, and may then read each
// account or sheet whole. So these hold all that their queries ask for.
export const script = `
drop index transactions_for_a_month;
create index transactions_for_a_month on transactions
  ("accountId", "forMonth", "sheetId", kind, category, amount, "reversesId", "reversedById")
  where "forMonth" is not null and "sheetId" is null;

drop index transactions_by_sheet;
create index transactions_by_sheet on transactions ("sheetId", "accountId", position, kind, amount)
  where "sheetId" is not null;

drop index transactions_reversed_by_sheet;
create index transactions_reversed_by_sheet on transactions
  ("sheetId", "reversedById", kind, "forMonth")
  where "sheetId" is not null and "reversedById" is not null;
`
