import DateTimePicker from '@react-native-community/datetimepicker'
import Calendar from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { Keyboard, Platform, Pressable, View } from 'react-native'
import { calendarDate } from '@coop/domain'
import { useFormat } from '@/hooks/useFormat'
import { colors } from '@/lib/theme'
import type { DateInputProps } from './dateInputProps'
import { IconButton } from './IconButton'
import { inputBox } from './Input'
import { Text } from './Text'

// The picker works in the phone's own zone, so values go in and come out as local times.
const modes = {
  date: {
    Glyph: Calendar,
    toPicker: (date: string): Date => new Date(`${date}T12:00:00`),
    fromPicker: (at: Date): string =>
      calendarDate(at.getFullYear(), at.getMonth() + 1, at.getDate()),
  },
  time: {
    Glyph: Clock,
    toPicker: (time: string): Date => new Date(`2000-01-01T${time}:00`),
    fromPicker: (at: Date): string => at.toTimeString().slice(0, 5),
  },
}

export function DateInput(props: DateInputProps): ReactElement {
  const { label, value, onChange, mode = 'date', min, max, invalid, clearable } = props
  const { Glyph, toPicker, fromPicker } = modes[mode]
  const format = useFormat()
  const [picking, setPicking] = useState(false)
  const start = value || (mode === 'date' ? format.today() : '09:00')
  const shown = value && mode === 'date' ? format.date(value) : value
  // Android's picker is a dialog. That of iOS sits in the page, and reports only changes.
  const inline = Platform.OS === 'ios'
  const toggle = (): void => {
    Keyboard.dismiss()
    if (inline && !value) onChange(start)
    setPicking(!picking)
  }
  return (
    <>
      <View className={inputBox({ invalid, focused: picking })}>
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={shown}
          onPress={toggle}
          className="flex-1 flex-row items-center gap-3 self-stretch px-3 active:opacity-70"
        >
          <Glyph size={18} color={colors.link} />
          <Text variant="large" tone={value ? 'ink' : 'muted'} className="shrink">
            {shown || `Choose a ${mode}`}
          </Text>
        </Pressable>
        {clearable && value !== '' && (
          <IconButton icon={X} tone="muted" label={`Clear ${label}`} onPress={() => onChange('')} />
        )}
      </View>
      {picking && (
        <DateTimePicker
          mode={mode}
          value={toPicker(start)}
          minimumDate={min ? new Date(`${min}T00:00:00`) : undefined}
          maximumDate={max ? new Date(`${max}T23:59:59`) : undefined}
          display={inline ? 'spinner' : 'default'}
          themeVariant="dark"
          onValueChange={(_, picked) => {
            setPicking(inline)
            onChange(fromPicker(picked))
          }}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  )
}
