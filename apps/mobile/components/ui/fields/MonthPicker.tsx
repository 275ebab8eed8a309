import { useState, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { addMonths, formatMonth, monthName, type Month } from '@coop/domain'
import { useTextScale } from '@/hooks/ui/useTextScale'
import { Button } from '../controls/Button'
import { Stepper } from '../controls/Stepper'
import { Card } from '../display/Card'
import { Text } from '../display/Text'
import { Sheet } from '../overlays/Sheet'
import { SelectButton } from './SelectField'

interface MonthPickerProps {
  /** Empty while no month is chosen. */
  value: Month
  from?: Month
  to: Month
  /** Its year shows first while no month is chosen. */
  near?: Month
  onChange: (month: Month) => void
}

const EARLIEST: Month = '1950-01'

const yearOf = (month: Month): number => Number(month.slice(0, 4))

/** A year's twelve months, with arrows to the other years. */
export function MonthPicker(props: MonthPickerProps): ReactElement {
  const { value, from = EARLIEST, to, near = to, onChange } = props
  const [year, setYear] = useState(yearOf(value || near))
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index))
  const cell = useTextScale() > 1.5 ? 'w-1/3' : 'w-1/4'
  return (
    <Card className="px-1.5 pb-1.5 pt-0.5">
      <Stepper
        label={String(year)}
        unit="year"
        onPrevious={year > yearOf(from) ? () => setYear(year - 1) : undefined}
        onNext={year < yearOf(to) ? () => setYear(year + 1) : undefined}
      />
      <View className="flex-row flex-wrap">
        {months.map((month) => {
          const selected = month === value
          const disabled = !selected && (month < from || month > to)
          return (
            <Pressable
              key={month}
              role="button"
              aria-label={formatMonth(month)}
              aria-current={selected}
              accessibilityState={{ selected }}
              disabled={disabled}
              onPress={() => onChange(month)}
              className={`min-h-11 items-center justify-center rounded-control active:bg-selected ${cell} ${selected ? 'bg-primary' : 'bg-transparent'} ${disabled ? 'opacity-30' : 'opacity-100'}`}
            >
              <Text strong={selected}>{monthName(month).slice(0, 3)}</Text>
            </Pressable>
          )
        })}
      </View>
    </Card>
  )
}

interface MonthInputProps extends MonthPickerProps {
  label: string
  /** Offers to choose no month, which is the value '', in these words. */
  none?: string
  invalid?: boolean
  disabled?: boolean
}

/** Looks like a field, and opens the picker in a sheet. */
export function MonthInput(props: MonthInputProps): ReactElement {
  const { label, none, invalid, disabled, ...picker } = props
  const [open, setOpen] = useState(false)
  const choose = (month: Month): void => {
    picker.onChange(month)
    setOpen(false)
  }
  return (
    <>
      <SelectButton
        {...{ label, invalid, disabled }}
        chosen={picker.value ? formatMonth(picker.value) : none}
        onPress={() => setOpen(true)}
      />
      <Sheet title={label} visible={open} onClose={() => setOpen(false)}>
        <MonthPicker {...picker} onChange={choose} />
        {none !== undefined && (
          <Button variant="secondary" label={none} onPress={() => choose('')} />
        )}
      </Sheet>
    </>
  )
}
