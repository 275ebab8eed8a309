import { z } from 'zod'

export const PASSWORD_HINT = 'At least 8 characters, with a letter and a digit'

export const repeatField = { repeatPassword: z.string() }

/** Use as `.check(repeats('password'))` on a shape that has `repeatField`. */
export function repeats<Name extends string>(
  name: Name
): z.core.$ZodCheck<Record<Name | 'repeatPassword', string>> {
  return z.refine((values) => values.repeatPassword === values[name], {
    path: ['repeatPassword'],
    error: "The two passwords don't match",
  })
}
