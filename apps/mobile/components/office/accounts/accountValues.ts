import type { Control } from 'react-hook-form'
import { z } from 'zod'
import { accountChangesSchema, newAccountSchema, withOwnTerms } from '@coop/contracts'
import type { HeldAccount } from '@coop/contracts'
import type { CalendarDate } from '@coop/domain'

export const accountFormSchema = newAccountSchema.extend({
  memberId: z.string().min(1, 'Choose a member'),
  schemeId: z.string().min(1, 'Choose a scheme'),
  balanceDate: accountChangesSchema.shape.balanceDate,
})

type AccountInput = z.input<typeof accountFormSchema>
export type AccountControl = Control<AccountInput, unknown, z.output<typeof accountFormSchema>>

export function accountValues(saved: HeldAccount | undefined, today: CalendarDate): AccountInput {
  const account = saved && withOwnTerms(saved)
  return {
    memberId: account?.memberId ?? '',
    schemeId: account?.schemeId ?? '',
    accountNo: account?.accountNo ?? '',
    openedOn: account?.openedOn ?? today,
    balanceDate: account?.balanceDate ?? '',
    monthlyAmount: account?.monthlyAmount ?? '',
    firstMonth: account?.firstMonth ?? '',
    ratePercent: account?.ratePercent ?? '',
    termMonths: account?.termMonths ?? null,
    maturesOn: account?.maturesOn ?? '',
    maturityValue: account?.maturityValue ?? '',
    principal: account?.principal ?? '',
    instalments: account?.instalments ?? null,
    repayment: account?.repayment ?? 'equal_principal',
  }
}
