import { join, resolve } from 'node:path'
import envPaths from 'env-paths'
import { z } from 'zod'
import { OperatorError } from './refusal'

export interface Settings {
  host: string
  port: number
  dataDir: string
  keyFile: string
  /** Uploads are refused before they leave less than this free. */
  diskReserveBytes?: number
  databaseUrl?: string
  smtpUrl?: string
  mailFrom?: string
  tls?: { certFile: string; keyFile: string }
  /** The addresses of the proxies in front, or true for one on this machine or network. */
  trustProxy: boolean | string[]
  logLevel: string
  nightlyBackup?: { dir: string; passphraseFile: string }
}

const PORT_MESSAGE = 'must be a number from 0 to 65535'

function proxiesIn(text: string): Settings['trustProxy'] {
  if (/^(true|1)$/i.test(text)) return true
  if (/^(false|0)$/i.test(text)) return false
  return text.split(',').map((address) => address.trim())
}

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])

const trustProxySchema = z
  .string()
  .transform(proxiesIn)
  .refine(
    (proxies) =>
      typeof proxies === 'boolean' ||
      proxies.every((address) => proxyAddress.safeParse(address).success && !/\/0$/.test(address)),
    "must be true, or the proxy's addresses, such as 127.0.0.1 or 10.0.0.0/24"
  )

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65_535, PORT_MESSAGE)
    .default(3000),
  COOP_DATA_DIR: z.string().optional(),
  COOP_KEY_FILE: z.string().optional(),
  COOP_BACKUP_DIR: z.string().optional(),
  COOP_BACKUP_PASSPHRASE_FILE: z.string().optional(),
  COOP_DISK_RESERVE_MB: z
    .string()
    .regex(/^\d+$/, 'must be a whole number of megabytes')
    .transform((megabytes) => Number(megabytes) * 1024 * 1024)
    .optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.email('must be an e-mail address').optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: trustProxySchema.default(false),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('info'),
})

function tlsFiles(certFile?: string, keyFile?: string): Settings['tls'] {
  if (certFile && keyFile) return { certFile, keyFile }
  if (certFile || keyFile) throw new OperatorError('Set TLS_CERT_FILE and TLS_KEY_FILE together.')
  return undefined
}

function nightlyBackup(dir?: string, passphraseFile?: string): Settings['nightlyBackup'] {
  if (dir && passphraseFile) return { dir: resolve(dir), passphraseFile: resolve(passphraseFile) }
  if (!dir && !passphraseFile) return undefined
  throw new OperatorError('Set COOP_BACKUP_DIR and COOP_BACKUP_PASSPHRASE_FILE together.')
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const parsed = environmentSchema.safeParse(given)
  if (!parsed.success) {
    const faults = parsed.error.issues.map((issue) => `${issue.path.join('')} ${issue.message}`)
    throw new OperatorError(faults.join('\n'))
  }
  const values = parsed.data
  const folders = envPaths('coop-portal', { suffix: '' })
  return {
    host: values.HOST,
    port: values.PORT,
    dataDir: resolve(values.COOP_DATA_DIR ?? folders.data),
    keyFile: resolve(values.COOP_KEY_FILE ?? join(folders.config, 'server.key')),
    diskReserveBytes: values.COOP_DISK_RESERVE_MB,
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    tls: tlsFiles(values.TLS_CERT_FILE, values.TLS_KEY_FILE),
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    nightlyBackup: nightlyBackup(values.COOP_BACKUP_DIR, values.COOP_BACKUP_PASSPHRASE_FILE),
  }
}
