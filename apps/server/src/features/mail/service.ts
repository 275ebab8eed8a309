import type { MailStatus, Society } from '@coop/contracts'
import { DAY_MS, toInstant } from '../../platform/clock'
import type { Context, Platform } from '../../platform/context'
import { newId } from '../../platform/ids'
import type { Letter } from '../../platform/mail'
import { insertFailure, selectFailures } from './queries'

export type SocietyLetter = Omit<Letter, 'fromName'>

const FAILURES_KEPT_MS = 30 * DAY_MS

async function deliver(platform: Platform, society: Society, letter: SocietyLetter): Promise<void> {
  const { mailer, db, clock, log } = platform
  try {
    await mailer?.send({ ...letter, fromName: society.name })
  } catch (error) {
    log.error({ err: error }, 'Could not send a mail')
    const failure = {
      id: newId(),
      societyId: society.id,
      recipient: letter.to,
      subject: letter.subject,
      cause: error instanceof Error ? error.message : String(error),
      failedAt: clock.now(),
    }
    await db.write(society.id, (tx) => insertFailure(tx, failure, clock.now() - FAILURES_KEPT_MS))
  }
}

/** Sends after the reply, so that a slow or broken mail server changes no answer. */
export function sendMail(
  platform: Platform,
  society: Society,
  letters: Iterable<SocietyLetter>
): void {
  if (!platform.mailer) return
  platform.background.run('send mail', async () => {
    for (const letter of letters) await deliver(platform, society, letter)
  })
}

export async function mailStatus({ db, caller, clock, mailer }: Context): Promise<MailStatus> {
  const failures = await selectFailures(db.read, caller, clock.now() - FAILURES_KEPT_MS)
  return {
    configured: mailer !== null,
    failures: failures.map((row) => ({ ...row, failedAt: toInstant(row.failedAt) })),
  }
}
