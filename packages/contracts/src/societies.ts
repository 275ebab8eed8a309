import { z } from 'zod'
import { newPasswordField, societyCodeField, usernameField } from './credentials'
import { defineEndpoints } from './endpoint'
import { clearable, emailField, line, prose, seenField } from './fields'
import { societySchema } from './records/identity'
import { instantValue } from './records/values'

const MONTH_MESSAGE = 'Choose a month, 1 to 12'

const settingsSchema = z.object({
  name: line('Society name', 120),
  currency: line('Currency', 3).toUpperCase(),
  locale: line('Locale', 35),
  timeZone: line('Time zone', 64),
  yearStarts: z.int(MONTH_MESSAGE).min(1, MONTH_MESSAGE).max(12, MONTH_MESSAGE),
})

export const societyChangesSchema = settingsSchema
  .extend({
    address: clearable(prose('Address', 300)),
    registrationNo: clearable(line('Registration number', 80)),
    activationRequired: z.boolean('Give true or false'),
    seen: seenField,
  })
  .partial()
export type SocietyChanges = z.infer<typeof societyChangesSchema>

export const newSocietySchema = settingsSchema.extend({
  code: societyCodeField,
  adminName: line('Your name', 120),
  adminUsername: usernameField,
  adminEmail: clearable(emailField),
  adminPassword: newPasswordField,
})
export type NewSociety = z.infer<typeof newSocietySchema>

const mailStatusSchema = z.object({
  configured: z.boolean(),
  /** The newest failures of the last 30 days. */
  failures: z.array(
    z.object({
      id: z.string(),
      recipient: z.string(),
      subject: z.string(),
      cause: z.string(),
      failedAt: instantValue,
    })
  ),
})
export type MailStatus = z.infer<typeof mailStatusSchema>

export const societyEndpoints = defineEndpoints({
  setUp: {
    method: 'POST',
    path: '/setup',
    summary: 'Create the first society and its administrator, with the token printed at start',
    access: 'public',
    body: newSocietySchema.extend({ token: line('The set-up token', 100) }),
    reply: societySchema,
    status: 201,
  },
  update: {
    method: 'PATCH',
    path: '/admin/society',
    summary: "Change the society's settings",
    access: 'admin',
    body: societyChangesSchema,
    reply: societySchema,
  },
  mailStatus: {
    method: 'GET',
    path: '/admin/mail',
    summary: 'Whether mail is set up, and recent failures to send',
    access: 'admin',
    reply: mailStatusSchema,
  },
})
