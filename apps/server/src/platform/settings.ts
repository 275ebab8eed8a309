import { join, resolve } from 'node:path'
import envPaths from 'env-paths'
import { z } from 'zod'
import { OperatorError } from './refusal'

export interface Settings {
  host: string
  port: number
  dataDir: string
  keyFile: string
  databaseUrl?: string
  smtpUrl?: string
  mailFrom?: string
  tlsCertFile?: string
  tlsKeyFile?: string
  trustProxy?: string
  logLevel: string
}

const PORT_MESSAGE = 'must be a number from 0 to 65535'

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
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.email('must be an e-mail address').optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
})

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
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    tlsCertFile: values.TLS_CERT_FILE,
    tlsKeyFile: values.TLS_KEY_FILE,
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
  }
}
