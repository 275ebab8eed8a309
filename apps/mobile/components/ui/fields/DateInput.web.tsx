import type { ReactElement } from 'react'
import { View } from 'react-native'
import { isCalendarDate } from '@coop/domain'
import { useFormat } from '@/hooks/ui/useFormat'
import type { DateInputProps } from './dateInputProps'
import { Text } from '../display/Text'

export function DateInput(props: DateInputProps): ReactElement {
  const { label, value, onChange, mode = 'date', min, max = '2999-12-31', invalid, onEnter } = props
  const format = useFormat()
  return (
    <View className="gap-1">
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        {...(mode === 'date' && { min, max })}
        onChange={(event) => onChange(event.target.value)}
        onKeyDown={(event) => event.key === 'Enter' && onEnter?.()}
        className={`min-h-12 w-full rounded-control border border-solid bg-transparent px-3 font-regular text-base text-ink outline-none focus-within:bg-selected/40 ${invalid ? 'border-debit' : 'border-outline focus-within:border-ink'}`}
      />
      {/* The browser orders the digits its own way, which may not be the society's. */}
      {mode === 'date' && isCalendarDate(value) && (
        <Text variant="caption" tone="muted" aria-hidden>
          {format.date(value)}
        </Text>
      )}
    </View>
  )
}
