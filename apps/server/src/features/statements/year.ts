import { limits, type YearProgress, type YearStatementQuery } from '@coop/contracts'
import { rangeOf, yearPeriod, type DateRange } from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { Download } from '../../platform/download'
import { issueFor } from '../../platform/pdf/issue'
import { renderInParts, renderPdf } from '../../platform/pdf/render'
import { found } from '../../platform/refusal'
import { readInTurn } from '../../platform/report-files'
import { spooled } from '../../platform/spool'
import { findMemberById } from '../members/service'
import {
  allHoldings,
  countHolders,
  holdingsOf,
  reportScope,
  type Holding,
  type ReportScope,
} from '../figures/service'
import { readLedger, stretchOf } from './ledger'
import { hasMoreRowsThan } from './queries'
import type { YearIssue } from './year-page'
import type { YearStatementInput } from './year-statement.thread'

type YearScope = ReportScope & Required<DateRange>

/** With no `from`, the financial year that `to` is in. */
function yearScope(context: Context, range: DateRange): YearScope {
  const scope = reportScope(context, range)
  const year = rangeOf(yearPeriod(scope.to, context.caller.society.yearStarts))
  return { ...scope, from: scope.from ?? year.from ?? scope.to }
}

/** The accounts share the limit of a PDF. One with more entries than its share is not listed. */
async function readLedgers(
  db: Db,
  scope: YearScope,
  { accounts }: Holding
): Promise<YearStatementInput['ledgers']> {
  const share = Math.floor(limits.pdfStatementRows / accounts.length)
  const ledgers: YearStatementInput['ledgers'] = {}
  for (const { id, openedOn, balanceDate } of accounts) {
    const account = { societyId: scope.societyId, id, openedOn, balanceDate }
    if (await hasMoreRowsThan(db, stretchOf(account, scope), share)) continue
    ledgers[id] = await readLedger(db, account, scope)
  }
  return ledgers
}

export async function describeYearStatement(
  context: Context,
  { memberId, ...range }: YearStatementQuery
): Promise<Download> {
  const { db, caller } = context
  const id = memberId ?? caller.member.id
  const mayAsk = id === caller.member.id || caller.member.role === 'admin'
  const member = found(mayAsk ? await findMemberById(db.read, caller, id) : undefined, 'member')
  const { numberKey, membershipNo, fullName } = member
  const period = yearScope(context, range)
  const read = async (reader: Db): Promise<YearStatementInput> => {
    const holdings = await holdingsOf(reader, period, [{ id, numberKey, membershipNo, fullName }])
    const holding = found(holdings[0], 'member')
    const ledgers = await readLedgers(reader, period, holding)
    return { ...issueFor(context), period, holding, ledgers }
  }
  return {
    name: `Year statement ${membershipNo} ${period.from} to ${period.to}`,
    extension: 'pdf',
    content: async () => renderPdf('year-statement', await db.scan(read)),
  }
}

/** By session, and in this server's memory alone. */
const printing = new Map<string, YearProgress>()

export function yearProgress({ caller }: Context): { progress: YearProgress | null } {
  return { progress: printing.get(caller.sessionId) ?? null }
}

/** A batch counts as done when the next is asked for, by which time it has been drawn. */
async function* counted(context: Context, db: Db, scope: YearScope): AsyncGenerator<Holding[]> {
  const { sessionId } = context.caller
  const progress = { done: 0, total: await countHolders(db, scope) }
  printing.set(sessionId, progress)
  try {
    for await (const holdings of allHoldings(db, scope)) {
      yield holdings
      progress.done += holdings.length
    }
  } finally {
    printing.delete(sessionId)
  }
}

export function describeYearStatements(context: Context, range: DateRange): Download {
  const period = yearScope(context, range)
  const issue: YearIssue = { ...issueFor(context), period }
  return {
    name: `${context.caller.society.code} Year statements ${period.from} to ${period.to}`,
    extension: 'pdf',
    content: () =>
      spooled(context.settings.dataDir, (drain) =>
        readInTurn(context, (db) =>
          drain(renderInParts('year-statements', issue, counted(context, db, period)))
        )
      ),
  }
}
