import { z } from 'zod'
import { newPasswordField, passwordField, societyCodeField, usernameField } from './credentials'
import { defineEndpoints } from './endpoint'
import { clearable, line } from './fields'
import { membershipNoField } from './members'
import { memberSchema, identitySchema, sessionSchema } from './records/identity'

export const registrationSchema = z.object({
  societyCode: societyCodeField,
  membershipNo: membershipNoField,
  username: usernameField,
  password: newPasswordField,
  activationCode: clearable(line('Activation code', 20)),
})
export type Registration = z.infer<typeof registrationSchema>

/** Looser than at registration: any wrong name must get the one generic answer. */
export const signInNameSchema = z.object({
  societyCode: line('Society code', 64),
  username: line('Username', 64),
})
export type SignInName = z.infer<typeof signInNameSchema>

export const loginSchema = signInNameSchema.extend({ password: passwordField })
export type Login = z.infer<typeof loginSchema>

export const passwordResetSchema = signInNameSchema.extend({
  code: z
    .string('Enter the 6-digit code')
    .trim()
    .regex(/^\d{6}$/, 'Enter the 6-digit code'),
  newPassword: newPasswordField,
})
export type PasswordReset = z.infer<typeof passwordResetSchema>

export const passwordChangeSchema = z.object({
  currentPassword: passwordField,
  newPassword: newPasswordField,
})
export type PasswordChange = z.infer<typeof passwordChangeSchema>

export const authEndpoints = defineEndpoints({
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Choose a username and password for a pending membership',
    access: 'public',
    idempotent: true,
    body: registrationSchema,
    reply: memberSchema,
    status: 201,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Start a session',
    access: 'public',
    body: loginSchema,
    reply: sessionSchema,
  },
  options: {
    method: 'GET',
    path: '/auth/options',
    summary: 'Whether this server can e-mail a reset code',
    access: 'public',
    reply: z.object({ sendsMail: z.boolean() }),
  },
  forgot: {
    method: 'POST',
    path: '/auth/forgot',
    summary: 'Ask for a reset code by e-mail; the reply is the same for every name',
    access: 'public',
    body: signInNameSchema,
    status: 202,
  },
  reset: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a new password with a reset code, ending every session',
    access: 'public',
    idempotent: true,
    body: passwordResetSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/auth/change-password',
    summary: 'Change the password, ending the other sessions',
    access: 'member',
    idempotent: true,
    body: passwordChangeSchema,
  },
  logout: { method: 'POST', path: '/auth/logout', summary: 'End this session', access: 'member' },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in member and their society',
    access: 'member',
    reply: identitySchema,
  },
})
