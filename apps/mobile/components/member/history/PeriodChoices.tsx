import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { z } from 'zod'
import { dateRangeSchema } from '@coop/contracts'
import {
  ALL_TIME,
  firstDayOf,
  formatPeriod,
  formatRange,
  monthOf,
  monthPeriod,
  rangeOf,
  type CalendarDate,
  type DateRange,
  type Period,
} from '@coop/domain'
import {
  DateField,
  Form,
  ListRow,
  MonthPicker,
  RowGroup,
  SectionLabel,
  type Icon,
} from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useYearChoices, type PeriodChoice } from '@/hooks/ui/useYearChoices'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { colors } from '@/lib/theme'

const customRangeSchema = z
  .object({ from: z.string(), to: z.string() })
  .transform(({ from, to }): DateRange => ({ from: from || undefined, to: to || undefined }))
  .pipe(dateRangeSchema)

export interface PeriodProps {
  period: Period
  /** From the account's opening, if there is one, to today. */
  lifetime: DateRange & { to: CalendarDate }
  onChange: (period: Period) => void
}

export function CustomRange({ period, onChange }: Omit<PeriodProps, 'lifetime'>): ReactElement {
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

interface ChoiceRowProps {
  title: string
  subtitle?: string
  icon?: Icon
  chosen: boolean
  onPress: () => void
}

export function ChoiceRow({ chosen, ...row }: ChoiceRowProps): ReactElement {
  const tick = chosen ? <Check size={20} color={colors.link} /> : null
  return <ListRow {...row} selected={chosen} value={tick} />
}

export function PeriodChoices(props: PeriodProps): ReactElement {
  const { period, lifetime, onChange } = props
  const { dateOrder } = useIdentity().society
  // Going from a past year to months stays in that year.
  const { to = lifetime.to } = rangeOf(period)
  const choices: PeriodChoice[] = [['All time', ALL_TIME], ...useYearChoices(lifetime)]
  const nameOf = (choice: Period): string => formatPeriod(choice, dateOrder)
  const captionOf = (choice: Period): string =>
    formatRange({ from: lifetime.from, ...rangeOf(choice) }, dateOrder)
  return (
    <>
      <RowGroup>
        {choices.map(([title, choice]) => (
          <ChoiceRow
            key={title}
            title={title}
            subtitle={captionOf(choice) === title ? undefined : captionOf(choice)}
            chosen={nameOf(choice) === nameOf(period)}
            onPress={() => onChange(choice)}
          />
        ))}
      </RowGroup>
      <SectionLabel title="One month" />
      <MonthPicker
        value={period.kind === 'month' ? period.month : ''}
        from={lifetime.from && monthOf(lifetime.from)}
        to={monthOf(lifetime.to)}
        near={monthOf(to < lifetime.to ? to : lifetime.to)}
        onChange={(month) => onChange(monthPeriod(firstDayOf(month)))}
      />
      <SectionLabel title="Your own dates" />
      <CustomRange {...props} />
    </>
  )
}
