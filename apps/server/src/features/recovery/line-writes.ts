import { chunks } from '@coop/domain'
import { sql } from 'kysely'
import type { Tx } from '../../platform/database/database'
import { BATCH_ROWS, insertRows, rowSet } from '../../platform/database/row-sets'
import type { SheetRecord, SheetRowRecord } from '../../platform/database/tables'
import { forEachPaced } from '../../platform/pacing'
import type { Line } from './line-queries'

/** A row as it is saved and as it is to be. Null where it is added, or removed. */
export interface RowEdit {
  before: Line | null
  after: Line | null
}

const changeable = [
  ...['line', 'due', 'recovered', 'answered', 'arrears', 'interest', 'interestOn'],
  ...['usual', 'carried', 'edited', 'posted', 'isHistory', 'matchHadMonth'],
  ...['excess', 'excessAccountId', 'version'],
] as const

export function changesRow({ before, after }: RowEdit): boolean {
  if (!before || !after) return true
  return before.place !== after.place || changeable.some((name) => before[name] !== after[name])
}

function recordOf(line: Line): SheetRowRecord {
  const { membershipNo: _no, fullName: _name, currentNo: _number, ...withScheme } = line
  const { schemeId: _id, schemeName: _scheme, accountType: _type, ...record } = withScheme
  return record
}

async function updateRows(tx: Tx, sheet: SheetRecord, edits: [Line, Line][]): Promise<void> {
  const names = changeable.filter((name) => edits.some(([from, to]) => from[name] !== to[name]))
  if (names.length === 0) return
  const given = edits.map(([, after]) =>
    Object.fromEntries([...names, 'place' as const].map((name) => [name, after[name]]))
  )
  // A column that is null throughout arrives as text.
  const sets = names.map((name) => {
    const type = sql.raw(name === 'excessAccountId' ? 'text' : 'bigint')
    return sql`${sql.id(name)} = cast(given.${sql.id(name)} as ${type})`
  })
  await sql`
    update "recoveryRows" set ${sql.join(sets)} from ${rowSet(tx, given)} as given
    where "sheetId" = ${sheet.id} and "recoveryRows".place = given.place`.execute(tx)
}

/** A row that changes its place is taken out and put back, since another may be in the way. */
export async function writeRows(tx: Tx, sheet: SheetRecord, edits: RowEdit[]): Promise<void> {
  const leaving: { place: number }[] = []
  const entering: Line[] = []
  const staying: [Line, Line][] = []
  await forEachPaced(edits, ({ before, after }) => {
    const stays = before && after && before.place === after.place
    if (stays) staying.push([before, after])
    if (before && !stays) leaving.push({ place: before.place })
    if (after && !stays) entering.push(after)
  })
  for (const batch of chunks(leaving, BATCH_ROWS)) {
    await sql`delete from "recoveryRows" where "sheetId" = ${sheet.id}
      and place in (select place from ${rowSet(tx, batch)} as given)`.execute(tx)
  }
  for (const batch of chunks(staying, BATCH_ROWS)) await updateRows(tx, sheet, batch)
  for (const batch of chunks(entering, BATCH_ROWS)) {
    await insertRows(tx, 'recoveryRows', batch.map(recordOf))
  }
}
