import { MailDev } from 'maildev'
import { codeOf } from '../apps/server/src/platform/database/failures'
import { OperatorError } from '../apps/server/src/platform/refusal'

// Even when a phone may reach the server, only this computer may read the mail.
const LOOPBACK = '127.0.0.1'

export interface Inbox {
  smtpUrl: string
  pageUrl: string
}

/** A mail server that only shows its letters on a web page. It ends with the process. */
export async function startInbox(port: number, mailDirectory: string): Promise<Inbox> {
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new OperatorError('INBOX_PORT must be a number from 0 to 65535')
  }
  const addresses = { ip: LOOPBACK, smtp: 0, webIp: LOOPBACK, web: port }
  const maildev = new MailDev({ ...addresses, mailDirectory, maxEmails: 200, silent: true })
  const { smtp, api } = await maildev.start().catch((error: unknown) => {
    if (codeOf(error) !== 'EADDRINUSE') throw error
    throw new OperatorError(
      `Port ${port} is in use. Stop the program that has it, or set INBOX_PORT to another.`
    )
  })
  return {
    smtpUrl: `smtp://${LOOPBACK}:${smtp.getPort()}`,
    pageUrl: `http://${LOOPBACK}:${api?.getPort()}`,
  }
}
