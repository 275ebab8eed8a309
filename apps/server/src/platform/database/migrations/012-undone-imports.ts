// The rows of an undone import are listed with their accounts. The society's list has one entry
// for the whole file, and its index leaves the rows out so that a page never has to skip them.
export const script = `
update corrections set action = 'undo_import', reason = null
  where action = 'delete' and reason = 'An import was undone';
drop index corrections_by_society;
create index corrections_by_society on corrections ("societyId", id)
  where action <> 'undo_import' or "accountId" is null;
`
