import { mkdir, rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { createTransport } from 'nodemailer'
import { newId } from './ids'
import type { Settings } from './settings'

/** Plain text only, so that nothing a user typed can become markup. */
export interface Letter {
  fromName: string
  to: string
  subject: string
  text: string
}

export interface Mailer {
  /** False while letters go to the outbox folder instead of a mail server. */
  configured: boolean
  send(letter: Letter): Promise<void>
}

const SMTP_TIMEOUT_MS = 15_000

function senderAddress({ mailFrom, smtpUrl }: Settings): string {
  const smtp = new URL(smtpUrl ?? 'smtp://localhost')
  const user = decodeURIComponent(smtp.username)
  return mailFrom ?? (user.includes('@') ? user : `no-reply@${smtp.hostname}`)
}

async function keepInOutbox(dataDir: string, message: Buffer): Promise<void> {
  const outbox = join(dataDir, 'outbox')
  const file = join(outbox, newId())
  await mkdir(outbox, { recursive: true, mode: 0o700 })
  await writeFile(file, message, { mode: 0o600 })
  await rename(file, `${file}.eml`)
}

export function createMailer(settings: Settings): Mailer {
  const { smtpUrl, dataDir } = settings
  const address = senderAddress(settings)
  const compose = ({ fromName, ...letter }: Letter): object => ({
    ...letter,
    from: { name: fromName, address },
  })

  if (smtpUrl) {
    const smtp = createTransport({
      url: smtpUrl,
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
      const { message } = await composer.sendMail(compose(letter))
      await keepInOutbox(dataDir, message as Buffer)
    },
  }
}
