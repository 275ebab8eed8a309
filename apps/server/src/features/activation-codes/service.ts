import { limits, type CodeBatch, type CodeBatches } from '@coop/contracts'
import { countOf, todayIn } from '@coop/domain'
import { DAY_MS, toInstant } from '../../platform/clock'
import type { Context, Scope } from '../../platform/context'
import { csvStream, type CsvRow } from '../../platform/csv'
import type { Tx } from '../../platform/database/database'
import type { CodeBatchRow } from '../../platform/database/tables'
import { insertRows } from '../../platform/database/row-sets'
import type { Download } from '../../platform/download'
import { newId } from '../../platform/ids'
import { forEachPaced } from '../../platform/pacing'
import { renderPdf } from '../../platform/pdf/render'
import { Refusal } from '../../platform/refusal'
import {
  batchCodeOf,
  countPendingMembers,
  mailInvitations,
  withNewCode,
  type Invitation,
} from '../members/service'
import * as queries from './queries'
import type { Slip, SlipsInput } from './slips.thread'

/** Long enough to outlast a lost reply or a jammed printer. After it, codes can only be replaced. */
const AVAILABLE_MS = DAY_MS

function toBatch({ id, members, madeAt }: CodeBatchRow): CodeBatch {
  return {
    id,
    members,
    madeAt: toInstant(madeAt),
    availableUntil: toInstant(madeAt + AVAILABLE_MS),
  }
}

/** Notes that codes were made with this batch id, so that they can be worked out again. */
export async function keepCodeBatch(
  tx: Tx,
  { caller, clock }: Context,
  id: string,
  members: number
): Promise<CodeBatch> {
  const row = { id, societyId: caller.societyId, members, madeAt: clock.now() }
  await insertRows(tx, 'codeBatches', [row])
  return toBatch(row)
}

export function dropCodeBatch(tx: Tx, scope: Scope, id: string): Promise<void> {
  return queries.deleteBatches(tx, scope, id)
}

export function listCodeBatches({ db, caller, clock }: Context): Promise<CodeBatches> {
  return db.scan(async (read) => {
    const rows = await queries.selectBatches(read, caller, { since: clock.now() - AVAILABLE_MS })
    return { pendingMembers: await countPendingMembers(read, caller), batches: rows.map(toBatch) }
  })
}

export async function reissueAllCodes(context: Context): Promise<CodeBatch> {
  const { db, caller } = context
  const id = newId()
  const invitations: Invitation[] = []
  const batch = await db.write(caller.societyId, async (tx) => {
    for await (const rows of queries.pendingMembers(tx, caller)) {
      const start = invitations.length
      await forEachPaced(rows, (row) => invitations.push(withNewCode(context, row, id)))
      await queries.saveCodes(
        tx,
        invitations.slice(start).map(({ row }) => row)
      )
    }
    if (invitations.length === 0) throw new Refusal('refused', 'No member is waiting to register')
    await queries.deleteBatches(tx, caller)
    return keepCodeBatch(tx, context, id, invitations.length)
  })
  mailInvitations(context, caller.society, invitations)
  return batch
}

/** A code that has since been used or replaced is left out. */
async function* slipsOf(context: Context, batch: CodeBatchRow): AsyncGenerator<Slip[]> {
  const { db, caller } = context
  for await (const rows of queries.pendingMembers(db.read, caller)) {
    const slips: Slip[] = []
    await forEachPaced(rows, (row) => {
      const activationCode = batchCodeOf(context, row, batch.id)
      if (!activationCode) return
      const validUntil = todayIn(caller.society.timeZone, row.activationExpiresAt ?? 0)
      slips.push({
        membershipNo: row.membershipNo,
        fullName: row.fullName,
        activationCode,
        validUntil,
      })
    })
    yield slips
  }
}

async function* csvRowsOf(context: Context, batch: CodeBatchRow): AsyncGenerator<CsvRow[]> {
  const { code } = context.caller.society
  for await (const slips of slipsOf(context, batch)) {
    yield slips.map(({ membershipNo, fullName, activationCode, validUntil }) => [
      membershipNo,
      fullName,
      code,
      activationCode,
      { date: validUntil },
    ])
  }
}

async function printSlips(context: Context, batch: CodeBatchRow): Promise<Buffer> {
  const slips: Slip[] = []
  for await (const some of slipsOf(context, batch)) slips.push(...some)
  return renderPdf('slips', { society: context.caller.society, slips } satisfies SlipsInput)
}

export async function codesDownload(
  context: Context,
  id: string,
  format: 'csv' | 'pdf'
): Promise<Download> {
  const { db, caller, clock } = context
  const since = clock.now() - AVAILABLE_MS
  const [batch] = await queries.selectBatches(db.read, caller, { since, id })
  if (!batch) throw new Refusal('not_found', 'These codes are no longer shown. Make new ones.')
  if (format === 'csv') {
    const header = ['membershipNo', 'fullName', 'societyCode', 'activationCode', 'validUntil']
    const content: Download['content'] = () =>
      csvStream({ header, batches: csvRowsOf(context, batch) }, caller.society.moneyStyle)
    return { name: 'Activation codes', extension: format, content }
  }
  if (batch.members > limits.printedSlips) {
    const most = countOf(limits.printedSlips, 'slip')
    throw new Refusal('limit_exceeded', `A PDF holds at most ${most}. Use the CSV.`)
  }
  return { name: 'Activation slips', extension: format, content: () => printSlips(context, batch) }
}
