/** The row with the fields that a PATCH gave. Null clears a field; undefined leaves it. */
export function withChanges<Row extends object>(row: Row, changes: Partial<Row>): Row {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined)
  return { ...row, ...Object.fromEntries(given) }
}
