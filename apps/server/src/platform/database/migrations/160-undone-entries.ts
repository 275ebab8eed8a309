// An undone batch's entries have no page any more, so nothing looks their corrections up by entry.
export const script = `
drop index corrections_by_transaction;
create index corrections_by_transaction on corrections ("societyId", "transactionId", id)
  where action not in ('undo_import', 'undo_batch') or "accountId" is null;
`
