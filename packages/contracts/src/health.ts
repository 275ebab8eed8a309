import { z } from 'zod'
import { defineEndpoints } from './endpoint'

export const healthEndpoints = defineEndpoints({
  check: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the server and its database are ready',
    access: 'public',
    reply: z.object({ status: z.literal('ready'), lowSpace: z.boolean() }),
  },
})
