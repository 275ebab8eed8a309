import { chunks, netNames, type Shift, type Totals } from '@coop/domain'
import { sql, type CompiledQuery, type RawBuilder } from 'kysely'
import type { Db } from '../../platform/database/database'
import { BATCH_ROWS, insertion, rowSet, textSet } from '../../platform/database/row-sets'
import type { CorrectionRow } from '../../platform/database/tables'
import { schemeBalanceMove } from '../schemes/service'
import type { WorkedAccount } from './balances'

type Statement = RawBuilder<unknown>
type AccountShift = Shift & { accountId: string }

/** The most that one edit makes. */
const FEW_SHIFTS = 2

/** Each running total, and its column in a transaction's row. */
const runningColumns: [keyof Totals, string][] = [
  ['balance', 'balanceAfter'],
  ['credits', 'creditsAfter'],
  ...netNames.map((name): [keyof Totals, string] => [name, name]),
]

/** Adds to the running totals that any of the shifts moves. */
function moving(shifts: Shift[], by: (name: keyof Totals) => unknown): Statement {
  const moved = runningColumns.filter(([name]) => shifts.some((shift) => shift[name] !== 0))
  return sql.join(
    moved.map(
      ([name, column]) => sql`${sql.id(column)} = ${sql.id('transactions', column)} + ${by(name)}`
    )
  )
}

function shiftOne(shift: AccountShift): Statement {
  return sql`update transactions set ${moving([shift], (name) => shift[name])}
    where "accountId" = ${shift.accountId}
      and position > ${shift.after} and position < ${shift.before}`
}

function shiftMany(db: Db, shifts: AccountShift[]): Statement {
  return sql`with shift as materialized ${rowSet(db, shifts)}
    update transactions set ${moving(shifts, (name) => sql.id('shift', name))}
    from shift
    where transactions."accountId" = shift."accountId"
      and position > shift."after" and position < shift."before"`
}

/** An original says whether it is reversed, so that a list of entries needs no join. */
function reversalMarks(worked: WorkedAccount[]): Statement[] {
  return worked.flatMap(({ steps }) =>
    steps
      .filter(({ row }) => row.reversesId)
      .map(
        ({ action, row }) => sql`
        update transactions
        set "reversedById" = ${action === 'add' ? row.id : null}
        where id = ${row.reversesId}`
      )
  )
}

function saveCounters(db: Db, worked: WorkedAccount[]): Statement {
  const counters = worked.map(({ account, totals, added, postings, balanceDate }) => {
    const lastPosition = Math.max(account.lastPosition, added.at(-1)?.position ?? 0)
    return { id: account.id, ...totals, postings, lastPosition, balanceDate }
  })
  const columns = Object.keys(counters[0] ?? {}).filter((name) => name !== 'id')
  const given = columns.map((name) => sql`${sql.id(name)} = ${sql.id('given', name)}`)
  return sql`update accounts set ${sql.join(given)}, revision = revision + 1
    from ${rowSet(db, counters)} as given where accounts.id = given.id`
}

function* rawStatements(
  db: Db,
  worked: WorkedAccount[],
  corrections: CorrectionRow[]
): Generator<Statement> {
  const removedIds = worked.flatMap(({ steps }) =>
    steps.filter((step) => step.action === 'remove').map((step) => step.row.id)
  )
  for (const ids of chunks(removedIds, BATCH_ROWS)) {
    yield sql`delete from transactions where id in ${textSet(db, ids)}`
  }
  const shifts = worked.flatMap(({ account, shifts }) =>
    shifts.map((shift) => ({ accountId: account.id, ...shift }))
  )
  // A join suits many shifts, but SQLite moves a long stretch much faster without one.
  if (shifts.length <= FEW_SHIFTS) yield* shifts.map(shiftOne)
  else for (const batch of chunks(shifts, BATCH_ROWS)) yield shiftMany(db, batch)

  const added = worked.flatMap((account) => account.added)
  for (const rows of chunks(added, BATCH_ROWS)) yield insertion(db, 'transactions', rows)
  yield* reversalMarks(worked)
  yield saveCounters(db, worked)
  const moves = worked.map(({ account, totals }) => {
    return { schemeId: account.schemeId, by: totals.balance - account.balance }
  })
  yield schemeBalanceMove(db, moves)
  for (const rows of chunks(corrections, BATCH_ROWS)) yield insertion(db, 'corrections', rows)
}

/** All that one slice writes, made ready so that the writer only has to run it. */
export function* statementsFor(
  db: Db,
  worked: WorkedAccount[],
  corrections: CorrectionRow[]
): Generator<CompiledQuery> {
  for (const statement of rawStatements(db, worked, corrections)) yield statement.compile(db)
}
