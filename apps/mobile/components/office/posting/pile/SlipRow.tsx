import type { ComponentProps, ReactElement } from 'react'
import { amountField } from '@coop/contracts'
import {
  accountRules,
  defaultCategory,
  formatMonth,
  isCalendarDate,
  toDecimal,
  toMinor,
} from '@coop/domain'
import { ListRow, Money } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useToday } from '@/hooks/ui/useToday'
import type { TypedSlip } from './slips'

type SlipRowProps = { slip: TypedSlip } & Pick<ComponentProps<typeof ListRow>, 'badge' | 'href'>

/** A slip as it was typed, even where its amount or date cannot be read. */
export function SlipRow({ slip, ...row }: SlipRowProps): ReactElement {
  const { account, number, values } = slip
  const { amount, kind, date, reference, forMonth, category = defaultCategory(kind) } = values
  const format = useFormat()
  const shownDate = isCalendarDate(date) ? format.date(date) : date
  const names = accountRules[account?.type ?? 'deposit'].categoryNames
  const isAmount = amountField.safeParse(amount).success
  return (
    <ListRow
      {...row}
      title={account?.memberName ?? (number ? `Account ${number}` : 'No account')}
      subtitle={
        [
          account?.accountNo,
          category !== defaultCategory(kind) && names[category],
          forMonth && `For ${formatMonth(forMonth)}`,
          reference,
        ]
          .filter(Boolean)
          .join(' · ') || undefined
      }
      value={isAmount ? <Money strong amount={toDecimal(toMinor(amount))} kind={kind} /> : amount}
      note={date === useToday() ? undefined : `Dated ${shownDate}`}
    />
  )
}
