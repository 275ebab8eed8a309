import { remarkProblem, type Application, type NewDecision, type Remark } from '@coop/contracts'
import { isDecidable, type ApplicationStatus } from '@coop/domain'
import type { Context } from '../../platform/context'
import { discardFile } from '../../platform/files/store'
import { fieldRefusal, Refusal } from '../../platform/refusal'
import * as queries from './queries'
import { changeApplication, latestDecision, readApplication, requireApplication } from './records'

function checkRemark(status: ApplicationStatus, remark: string | null): void {
  const problem = remarkProblem(status, remark)
  if (problem) throw fieldRefusal('refused', 'remark', problem)
}

export function decideApplication(
  context: Context,
  id: string,
  { status, remark = null, version }: NewDecision
): Promise<Application> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const row = await requireApplication(tx, caller, id)
    checkRemark(status, remark)
    const last = (await queries.selectStatusChanges(tx, caller, [id])).at(-1)
    const isRetry = last?.status === status && last.remark === remark
    if (isRetry) return readApplication(tx, caller, id)
    if (!isDecidable(row.status)) {
      throw new Refusal('refused', 'The member has withdrawn this application')
    }
    if (version !== undefined && version !== row.version) {
      const message = 'This application changed after you opened it. Read it again, then decide.'
      throw new Refusal('stale_version', message)
    }
    await changeApplication(tx, context, row, { status, remark })
    return readApplication(tx, caller, id)
  })
}

export function editRemark(context: Context, id: string, { remark }: Remark): Promise<Application> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const row = await requireApplication(tx, caller, id)
    const decision = latestDecision(await queries.selectStatusChanges(tx, caller, [id]))
    if (!decision) throw new Refusal('refused', 'There is no decision yet to add a remark to')
    if (remark !== undefined) {
      checkRemark(decision.status, remark)
      await queries.updateRemark(tx, { ...decision, remark })
      await changeApplication(tx, context, row, {})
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
