import { z } from 'zod'
import { defineEndpoints } from './endpoint'

const backupStatusSchema = z.object({
  /** Nightly backups are not set up, have made no good one yet, have missed a night, or work. */
  state: z.enum(['off', 'none', 'overdue', 'good']),
  lastGoodAt: z.iso.datetime().nullable(),
})
export type BackupStatus = z.infer<typeof backupStatusSchema>

const serverStatusSchema = z.object({ backup: backupStatusSchema, lowSpace: z.boolean() })
export type ServerStatus = z.infer<typeof serverStatusSchema>

export const healthEndpoints = defineEndpoints({
  check: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the server and its database are ready',
    access: 'public',
    reply: z.object({ status: z.literal('ready'), lowSpace: z.boolean() }),
  },
  serverStatus: {
    method: 'GET',
    path: '/admin/server-status',
    summary: 'What the office should know about the server, such as its last good backup',
    access: 'admin',
    reply: serverStatusSchema,
  },
})
