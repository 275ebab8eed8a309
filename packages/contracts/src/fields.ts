import { isCalendarDate, isMonth, isRate, MAX_MONEY, parseDecimal } from '@coop/domain'
import { z } from 'zod'
import { valuesSchema } from './errors'

// Control characters and half surrogate pairs cannot be stored alike by both databases.
const NOT_IN_A_LINE = /[\p{Cc}\p{Cs}]/u
const NOT_IN_PROSE = /[^\P{Cc}\t\n\r]|\p{Cs}/u

function boundedText(label: string, max: number, forbidden: RegExp): z.ZodString {
  return z
    .string(`${label} is required`)
    .trim()
    .max(max, `${label} can have at most ${max} characters`)
    .refine((text) => !forbidden.test(text), `${label} has a character that can't be saved`)
}

/** One required line of text, trimmed. */
export function line(label: string, max: number): z.ZodString {
  return boundedText(label, max, NOT_IN_A_LINE).min(1, `${label} is required`)
}

/** Required text that may have line breaks. */
export function prose(label: string, max: number): z.ZodString {
  return boundedText(label, max, NOT_IN_PROSE).min(1, `${label} can't be left empty`)
}

/** Lets a field be left out (no change), or be null or blank (both mean none). */
export function clearable(
  field: z.ZodType<string, string>
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return z
    .string('Expected text')
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(field.nullable())
    .optional()
}

export function choice<const Values extends readonly [string, ...string[]]>(
  values: Values
): z.ZodEnum<{ [Value in Values[number]]: Value }> {
  return z.enum(values, `Choose one of: ${values.join(', ')}`)
}

export const idField = z.guid('Choose one from the list').toLowerCase()
export const dateField = z.string('Enter a date').refine(isCalendarDate, 'Enter a real date')
export const monthField = z.string('Choose a month').refine(isMonth, {
  error: ({ input }) => (input ? 'Give the month as YYYY-MM' : 'Choose a month'),
})
export const versionField = z.int('Give the version that this change started from').min(1)
/** What an edit's author last read. If one of these has changed since, the edit is refused. */
export const seenField = valuesSchema.optional()
export const emailField = z.email('Enter an e-mail address such as name@example.org').max(254)
export const phoneField = z
  .string()
  .regex(
    /^(?=(\D*\d){3})\+?[\d ().-]{3,25}$/,
    'Enter a phone number with digits, such as +91 98765 43210'
  )

/** A switch in a query string. */
export const flagField = z.union([z.boolean(), z.stringbool()], 'Give true or false').default(false)

export const amountField = z
  .string('Give the amount as text, such as "1234.50"')
  .superRefine((text, context) => {
    const units = parseDecimal(text)
    if (units === null) context.addIssue('Enter an amount with at most two decimals')
    else if (units <= 0) context.addIssue('The amount must be more than zero')
    else if (units > MAX_MONEY) context.addIssue('An amount can be at most 999,999,999,999.99')
  })

/** An amount that may be zero. */
export const amountOrZeroField = z
  .string('Give the amount as text, such as "1234.50"')
  .superRefine((text, context) => {
    const issue = parseDecimal(text) === 0 ? null : amountField.safeParse(text).error?.issues[0]
    if (issue) context.addIssue(issue.message)
  })

export function countField(label: string, most: number): z.ZodInt {
  const message = `${label} must be a whole number from 1 to ${most}`
  return z.int(message).min(1, message).max(most, message)
}

export const rateField = z
  .string('Enter a rate, such as 7.25')
  .refine(isRate, 'Enter a rate from 0 to 100, with at most four decimals')

export const searchField = boundedText('A search', 100, NOT_IN_A_LINE).optional()

export const dateRangeFields = { from: dateField.optional(), to: dateField.optional() }

/** Use as `.check(datesInOrder)` on any shape that has `dateRangeFields`. */
export const datesInOrder = z.refine<{ from?: string; to?: string }>(
  ({ from, to }) => !from || !to || from <= to,
  { path: ['to'], error: 'The end date is before the start date' }
)
