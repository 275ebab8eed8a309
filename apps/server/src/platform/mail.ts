import { createTransport } from 'nodemailer'
import { isLoopback } from './loopback'
import type { Settings } from './settings'

/** Plain text only, so that nothing a user typed can become markup. */
export interface Letter {
  fromName: string
  to: string
  subject: string
  text: string
}

export interface Mailer {
  send(letter: Letter): Promise<void>
}

const SMTP_TIMEOUT_MS = 15_000

function senderOf(smtpUrl: string): string {
  const { username, hostname } = new URL(smtpUrl)
  const user = decodeURIComponent(username)
  return user.includes('@') ? user : `no-reply@${hostname}`
}

/** Verified TLS for any other machine, unless the URL makes that choice itself. */
export function smtpOptions(url: string): { url: string; requireTLS?: true } {
  const { hostname, searchParams } = new URL(url)
  const chosen = searchParams.has('requireTLS') || searchParams.get('ignoreTLS') === 'true'
  return chosen || isLoopback(hostname) ? { url } : { url, requireTLS: true }
}

/** Null where no mail server is set up. */
export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer | null {
  if (!smtpUrl) return null
  const address = mailFrom ?? senderOf(smtpUrl)
  const smtp = createTransport({
    ...smtpOptions(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })
  return {
    async send({ fromName, to, subject, text }) {
      await smtp.sendMail({ to, subject, text, from: { name: fromName, address } })
    },
  }
}
