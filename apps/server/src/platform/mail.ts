import { createTransport } from 'nodemailer'
import { isLoopback } from './loopback'
import { keepInOutbox } from './outbox'
import type { Settings } from './settings'

/** Plain text only, so that nothing a user typed can become markup. */
export interface Letter {
  fromName: string
  to: string
  subject: string
  text: string
  /** Without a mail server, a letter waits in the outbox until this time. Any other is dropped. */
  outboxUntil?: number
}

export interface Mailer {
  /** False while there is no mail server. */
  configured: boolean
  send(letter: Letter): Promise<void>
}

const SMTP_TIMEOUT_MS = 15_000

function senderAddress({ mailFrom, smtpUrl }: Settings): string {
  const smtp = new URL(smtpUrl ?? 'smtp://localhost')
  const user = decodeURIComponent(smtp.username)
  return mailFrom ?? (user.includes('@') ? user : `no-reply@${smtp.hostname}`)
}

/** Verified TLS for any other machine, unless the URL makes that choice itself. */
export function smtpOptions(url: string): { url: string; requireTLS?: true } {
  const { hostname, searchParams } = new URL(url)
  const chosen = searchParams.has('requireTLS') || searchParams.get('ignoreTLS') === 'true'
  return chosen || isLoopback(hostname) ? { url } : { url, requireTLS: true }
}

export function createMailer(settings: Settings): Mailer {
  const { smtpUrl, dataDir } = settings
  const address = senderAddress(settings)
  const compose = ({ fromName, to, subject, text }: Letter): object => ({
    to,
    subject,
    text,
    from: { name: fromName, address },
  })

  if (smtpUrl) {
    const smtp = createTransport({
      ...smtpOptions(smtpUrl),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    })
    return { configured: true, send: async (letter) => void (await smtp.sendMail(compose(letter))) }
  }
  const composer = createTransport({ streamTransport: true, buffer: true })
  return {
    configured: false,
    async send(letter) {
      if (letter.outboxUntil === undefined) return
      const { message } = await composer.sendMail(compose(letter))
      await keepInOutbox(dataDir, message as Buffer, letter.outboxUntil)
    },
  }
}
