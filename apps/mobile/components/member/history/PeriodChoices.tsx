import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { z } from 'zod'
import { dateRangeSchema } from '@coop/contracts'
import {
  ALL_TIME,
  formatPeriod,
  formatRange,
  monthPeriod,
  rangeOf,
  yearPeriod,
  type DateRange,
  type Period,
} from '@coop/domain'
import { DateField, Form, ListRow, RowGroup, SectionLabel } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { colors } from '@/lib/theme'

const customRangeSchema = z
  .object({ from: z.string(), to: z.string() })
  .transform(({ from, to }): DateRange => ({ from: from || undefined, to: to || undefined }))
  .pipe(dateRangeSchema)

export interface PeriodProps {
  period: Period
  /** From the account's opening to today. */
  lifetime: Required<DateRange>
  onChange: (period: Period) => void
}

function CustomRange({ period, onChange }: PeriodProps): ReactElement {
  const { from = '', to = '' } = rangeOf(period)
  const form = useZodForm(customRangeSchema, { from, to })
  return (
    <Form
      form={form}
      submitLabel="Show these dates"
      needsInternet={false}
      askBeforeLeaving={false}
      onSubmit={(range) =>
        onChange(range.from || range.to ? { kind: 'custom', ...range } : ALL_TIME)
      }
    >
      <DateField control={form.control} name="from" label="From" optional />
      <DateField control={form.control} name="to" label="To" optional />
    </Form>
  )
}

export function PeriodChoices(props: PeriodProps): ReactElement {
  const { period, lifetime, onChange } = props
  const { yearStarts, dateOrder } = useIdentity().society
  // Going from a past year to months, or back, stays in that time.
  const { to = lifetime.to } = rangeOf(period)
  const day = to < lifetime.to ? to : lifetime.to
  const choices: [string, Period][] = [
    ['All time', ALL_TIME],
    ['Month', monthPeriod(day)],
    ['Financial year', yearPeriod(day, yearStarts)],
  ]
  const captionOf = (choice: Period): string => {
    if (choice.kind === 'month') return formatPeriod(choice, dateOrder)
    return formatRange({ from: lifetime.from, ...rangeOf(choice) }, dateOrder)
  }
  return (
    <>
      <RowGroup>
        {choices.map(([title, choice]) => (
          <ListRow
            key={title}
            title={title}
            subtitle={captionOf(choice)}
            selected={choice.kind === period.kind}
            value={choice.kind === period.kind ? <Check size={20} color={colors.link} /> : null}
            onPress={() => onChange(choice)}
          />
        ))}
      </RowGroup>
      <SectionLabel title="Custom range" />
      <CustomRange {...props} />
    </>
  )
}
