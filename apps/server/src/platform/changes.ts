import { isDeepStrictEqual } from 'node:util'

/** The row with the fields that a PATCH gave. Null clears a field; undefined leaves it. */
export function withChanges<Row extends object>(row: Row, changes: Partial<Row>): Row {
  const given = Object.entries(changes).filter(
    ([name, value]) => name !== 'seen' && value !== undefined
  )
  return { ...row, ...Object.fromEntries(given) }
}

/** For a row that an import may have made: it stays the import's only while nothing differs. */
export function withEdits<Row extends { importId: string | null }>(
  row: Row,
  changes: Partial<Row>
): Row {
  const edited = withChanges(row, changes)
  return isDeepStrictEqual(edited, { ...row }) ? row : { ...edited, importId: null }
}
