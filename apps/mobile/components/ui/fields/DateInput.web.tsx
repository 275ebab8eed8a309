import Calendar from 'lucide-react-native/icons/calendar'
import { useRef, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { isCalendarDate } from '@coop/domain'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useFormat } from '@/hooks/ui/useFormat'
import { dateInDigits, datePatterns, readTypedDate } from '@/lib/dateBox'
import { IconButton } from '../controls/IconButton'
import { Text } from '../display/Text'
import type { DateInputProps } from './dateInputProps'
import { inputBox } from './Input'

const typing =
  'w-full min-w-0 self-stretch rounded-control bg-transparent px-3 font-regular text-base text-ink outline-none placeholder:text-muted'

/** The keyboard stays in the date's box, where Enter saves the form and Tab goes to the next field. */
function CalendarButton(props: DateInputProps & { onOpen: () => void }): ReactElement {
  const { label, value, onChange, min, max } = props
  const picker = useRef<HTMLInputElement>(null)
  return (
    <View>
      <input
        ref={picker}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={isCalendarDate(value) ? value : ''}
        {...{ min, max }}
        onChange={(event) => onChange(event.target.value)}
        className="pointer-events-none absolute inset-0 w-full opacity-0"
      />
      <IconButton
        icon={Calendar}
        label={`${label}: open the calendar`}
        tabIndex={-1}
        onPress={() => {
          props.onOpen()
          picker.current?.showPicker()
        }}
      />
    </View>
  )
}

/**
 * A date is typed as text, because the browser's own date box orders the digits by the browser's
 * language and not the society's. Text that is no date is passed on, for the form to refuse.
 */
export function DateInput(props: DateInputProps): ReactElement {
  const { label, value, onChange, mode = 'date', invalid, onEnter } = props
  const { society } = useIdentity()
  const format = useFormat()
  const box = useRef<HTMLInputElement>(null)
  const [focused, setFocused] = useState(false)
  const [typed, setTyped] = useState<{ text: string; value: string }>()
  const isDate = mode === 'date'
  const type = (text: string): void => {
    const read = (isDate && readTypedDate(text, society)) || text.trim()
    setTyped({ text, value: read })
    onChange(read)
  }
  return (
    <View className="gap-1">
      <View className={inputBox({ invalid, focused })}>
        <input
          ref={box}
          type={isDate ? 'text' : 'time'}
          autoComplete="off"
          aria-label={label}
          aria-invalid={invalid}
          placeholder={datePatterns[society.dateOrder]}
          value={typed?.value === value ? typed.text : dateInDigits(value, society.dateOrder)}
          onChange={(event) => type(event.target.value)}
          onKeyDown={(event) => {
            if (event.key !== 'Enter') return
            event.preventDefault()
            onEnter?.()
          }}
          onFocus={(event) => {
            setFocused(true)
            event.target.select()
          }}
          onBlur={() => {
            setFocused(false)
            setTyped(undefined)
          }}
          className={typing}
        />
        {isDate && <CalendarButton {...props} onOpen={() => box.current?.focus()} />}
      </View>
      {isCalendarDate(value) && (
        <Text variant="caption" tone="muted" aria-hidden>
          {format.date(value)}
        </Text>
      )}
    </View>
  )
}
