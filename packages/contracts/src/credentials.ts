import { z } from 'zod'
import { line } from './fields'

export const societyCodeField = z
  .string('Society code is required')
  .trim()
  .regex(/^[a-z\d]{6,10}$/i, 'A society code has 6 to 10 letters or digits')

export const usernameField = line('Username', 64).regex(
  /^\S{3,}$/,
  'A username has at least 3 characters and no spaces'
)

export const newPasswordField = z
  .string('Password is required')
  .min(8, 'A password has at least 8 characters')
  .max(200, 'A password has at most 200 characters')
  .regex(/\p{L}/u, 'A password needs at least one letter')
  .regex(/\p{Nd}/u, 'A password needs at least one digit')

/** A password being checked rather than chosen, so no rule is given away. */
export const passwordField = z
  .string('Password is required')
  .min(1, 'Password is required')
  .max(200, 'A password has at most 200 characters')
