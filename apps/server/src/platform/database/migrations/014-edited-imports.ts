// An edit used to clear an account's `importId`. Its opening balance still names the import, so
// the account is marked as `editedSince` does, or an undo would leave it behind with no money.
export const script = `
update accounts set "importId" = opening."importId" || '/edited'
from (
  select "accountId", "importId" from imports cross join transactions
  where imports.kind = 'accounts' and transactions."importId" = imports.id
) as opening
where accounts.id = opening."accountId" and accounts."importId" is null;
`
