import { isDeepStrictEqual } from 'node:util'

/** The row with the fields that a PATCH gave. Null clears a field; undefined leaves it. */
export function withChanges<Row extends object>(row: Row, changes: Partial<Row>): Row {
  const given = Object.entries(changes).filter(
    ([name, value]) => name !== 'seen' && value !== undefined
  )
  return { ...row, ...Object.fromEntries(given) }
}

/** For a row that an import may have made: undoing the import must not take an edit with it. */
export function withEdits<Row extends { editedSinceImport: number }>(
  row: Row,
  changes: Partial<Row>
): Row {
  const edited = withChanges(row, changes)
  if (isDeepStrictEqual(edited, { ...row })) return row
  return { ...edited, editedSinceImport: 1 }
}
