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

const changedTo = (status: ApplicationStatus): string =>
  `This application changed after you opened it. Its status is “${status.replace('_', ' ')}”.`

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
      throw new Refusal('stale_version', `${changedTo(row.status)} Read it again, then decide.`)
    }
    await changeApplication(tx, context, row, { status, remark })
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
    const row = await requireApplication(tx, caller, id)
    const decision = latestDecision(await queries.selectStatusChanges(tx, caller, [id]))
    if (!decision) throw new Refusal('refused', 'There is no decision yet to add a remark to')
    if (remark !== undefined && remark !== decision.remark) {
      if (version !== undefined && version !== row.version) {
        const now = decision.remark
          ? `The remark now reads: “${decision.remark}”`
          : 'It has no remark.'
        throw fieldRefusal(
          'stale_version',
          'remark',
          `${changedTo(row.status)} Save again to keep your own remark. ${now}`
        )
      }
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
