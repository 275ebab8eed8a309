import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { addMonths, isCalendarDate, monthOf } from '@coop/domain'
import { MonthField } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import type { AccountControl } from './accountValues'

const MONTHS_AHEAD = 12

export function FirstMonthField({ control }: { control: AccountControl }): ReactElement {
  const today = useFormat().today()
  const openedOn = useWatch({ control, name: 'openedOn' })
  return (
    <MonthField
      control={control}
      name="firstMonth"
      label="First salary month"
      none="The next recovery sheet"
      from={monthOf(isCalendarDate(openedOn) ? openedOn : today)}
      to={addMonths(monthOf(today), MONTHS_AHEAD)}
    />
  )
}
