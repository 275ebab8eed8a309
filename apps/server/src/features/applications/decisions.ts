import { remarkProblem, type Application, type NewDecision, type Remark } from '@coop/contracts'
import { isDecidable, isDecision, isLoan, type ApplicationStatus } from '@coop/domain'
import type { Caller, Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { AccountRow, ApplicationRow } from '../../platform/database/tables'
import { discardFile } from '../../platform/files/store'
import { fieldRefusal, Refusal } from '../../platform/refusal'
import { hasOtherActiveAdmin } from '../members/service'
import * as queries from './queries'
import { changeApplication, readApplication, remarkOf, requireApplication } from './records'

function checkRemark(status: ApplicationStatus, remark: string | null): void {
  const problem = remarkProblem(status, remark)
  if (problem) throw fieldRefusal('refused', 'remark', problem)
}

const changedTo = (status: ApplicationStatus): string =>
  `This application changed after you opened it. Its status is “${status.replace('_', ' ')}”.`

async function requireDecidable(tx: Tx, caller: Caller, id: string): Promise<ApplicationRow> {
  const row = await requireApplication(tx, caller, id)
  if (row.memberId === caller.member.id && (await hasOtherActiveAdmin(tx, caller, row.memberId))) {
    throw new Refusal(
      'refused',
      'This is your own application. Ask another administrator to decide it.'
    )
  }
  return row
}

export function decideApplication(
  context: Context,
  id: string,
  { status, remark = null, version }: NewDecision
): Promise<Application> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const row = await requireDecidable(tx, caller, id)
    checkRemark(status, remark)
    const last = (await queries.selectSteps(tx, caller, [id])).at(-1)
    const isRetry = last?.status === status && last.remark === remark
    if (isRetry) return readApplication(tx, caller, id)
    if (!isDecidable(row.status)) {
      throw new Refusal('refused', 'The member has withdrawn this application')
    }
    if (version !== undefined && version !== row.version) {
      throw new Refusal('stale_version', `${changedTo(row.status)} Read it again, then decide.`)
    }
    await changeApplication(tx, context, row, { status, step: { action: 'status', remark } })
    return readApplication(tx, caller, id)
  })
}

export function editRemark(
  context: Context,
  id: string,
  { remark, version }: Remark
): Promise<Application> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const row = await requireDecidable(tx, caller, id)
    const steps = await queries.selectSteps(tx, caller, [id])
    const decision = steps.findLast(({ status }) => isDecision(status))
    if (!decision) throw new Refusal('refused', 'There is no decision yet to add a remark to')
    const current = remarkOf(steps)
    if (remark !== undefined && remark !== current) {
      if (version !== undefined && version !== row.version) {
        const now = current ? `The remark now reads: “${current}”` : 'It has no remark.'
        throw fieldRefusal(
          'stale_version',
          'remark',
          `${changedTo(row.status)} Save again to keep your own remark. ${now}`
        )
      }
      checkRemark(decision.status, remark)
      await changeApplication(tx, context, row, { step: { action: 'remark', remark } })
    }
    return readApplication(tx, caller, id)
  })
}

export function deleteApplication(context: Context, id: string): Promise<void> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const row = await requireApplication(tx, caller, id)
    for (const { fileKey } of await queries.selectAttachments(tx, caller, [id])) {
      await discardFile(tx, context, fileKey)
    }
    await queries.deleteApplicationRow(tx, row)
  })
}

/** An approved application is lent on once, whoever else still has its form open. */
export async function recordLoan(
  tx: Tx,
  caller: Caller,
  id: string,
  loan: AccountRow
): Promise<void> {
  const row = await requireApplication(tx, caller, id)
  if (row.loanNo) {
    throw new Refusal('already_exists', `${row.loanNo} is already opened for this application`)
  }
  if (row.status !== 'approved') throw new Refusal('refused', changedTo(row.status))
  if (!isLoan(loan.type) || loan.memberId !== row.memberId) {
    throw new Refusal('refused', `This application can open only a loan for ${row.memberName}`)
  }
  await queries.updateApplicationRow(tx, { ...row, loanId: loan.id })
}
