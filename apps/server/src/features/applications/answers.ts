import { isDeepStrictEqual } from 'node:util'
import type { Application, ApplicationChanges, NewReply } from '@coop/contracts'
import { withChanges } from '../../platform/changes'
import type { Context } from '../../platform/context'
import type { ApplicationRow, ApplicationStepRow } from '../../platform/database/tables'
import { Refusal } from '../../platform/refusal'
import { refuseIfStale } from '../../platform/stale-edits'
import * as queries from './queries'
import { checkDailySteps } from './quota'
import {
  changeApplication,
  checkChangeable,
  questionOf,
  readApplication,
  requireOwn,
} from './records'

/** What the member sends returns the application to the office, so they must have read its question. */
function checkQuestionRead(
  row: ApplicationRow,
  steps: ApplicationStepRow[],
  answering: string | null | undefined
): void {
  const question = questionOf(row, steps)
  if (answering === undefined || question === null || question === answering) return
  throw new Refusal(
    'stale_version',
    `After you opened this form, the office asked: “${question}” Add your answer, then send again.`,
    { current: { question } }
  )
}

export function editApplication(
  context: Context,
  id: string,
  { answering, ...edit }: ApplicationChanges
): Promise<Application> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const row = await requireOwn(tx, caller, id)
    checkChangeable(row)
    checkQuestionRead(row, await queries.selectSteps(tx, caller, [id]), answering)
    const before = { type: row.type, subject: row.subject, details: row.details }
    const after = withChanges(before, edit)
    refuseIfStale(edit, { before, after }, { type: 'The type was changed' })
    if (!isDeepStrictEqual(before, after)) {
      await checkDailySteps(tx, context)
      const step = { action: 'edit', earlierText: JSON.stringify(before) } as const
      await changeApplication(tx, context, row, { ...after, status: 'submitted', step })
    }
    return readApplication(tx, caller, id)
  })
}

export function replyToOffice(
  context: Context,
  id: string,
  { reply, answering }: NewReply
): Promise<Application> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const row = await requireOwn(tx, caller, id)
    const steps = await queries.selectSteps(tx, caller, [id])
    const isRetry = steps.at(-1)?.reply === reply
    if (!isRetry) {
      checkChangeable(row)
      checkQuestionRead(row, steps, answering)
      await checkDailySteps(tx, context)
      const step = { action: 'reply', reply } as const
      await changeApplication(tx, context, row, { status: 'submitted', step })
    }
    return readApplication(tx, caller, id)
  })
}
