import { repayments } from '@coop/domain'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import {
  amountField,
  choice,
  countField,
  dateField,
  idField,
  monthField,
  rateField,
} from './fields'
import { moneyValue } from './records/values'

const instalmentSchema = z.object({
  month: z.string(),
  interest: moneyValue,
  due: moneyValue,
  owedAfter: moneyValue,
})

const scheduleSchema = z.object({
  items: z.array(instalmentSchema),
  /** The interest of these months together. */
  totalInterest: moneyValue,
})
export type Schedule = z.infer<typeof scheduleSchema>

/** What opening the loan would be given. The scheme gives the rounding, and the rate if none is. */
export const loanPreviewSchema = z.object({
  schemeId: idField.optional(),
  openedOn: dateField,
  balanceDate: dateField.optional(),
  principal: amountField,
  ratePercent: rateField.optional(),
  instalments: z.coerce.number<number>().pipe(countField('The number of instalments', 600)),
  repayment: choice(repayments),
  firstMonth: monthField.optional(),
})
export type LoanPreview = z.output<typeof loanPreviewSchema>

export const loanEndpoints = defineEndpoints({
  schedule: {
    method: 'GET',
    path: '/accounts/:id/schedule',
    summary: "A loan's months to come, from what is owed today. Other accounts have none",
    access: 'member',
    reply: scheduleSchema,
  },
  preview: {
    method: 'GET',
    path: '/admin/loan-schedule',
    summary: 'The schedule that a loan would have if it were opened with these terms',
    access: 'admin',
    query: loanPreviewSchema,
    reply: scheduleSchema,
  },
})
