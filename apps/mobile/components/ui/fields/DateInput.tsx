import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import Calendar from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { Platform, Pressable, View } from 'react-native'
import { calendarDate } from '@coop/domain'
import { useFormat } from '@/hooks/ui/useFormat'
import { dismissKeyboard } from '@/lib/device/keyboard'
import { colors } from '@/lib/theme'
import { Button } from '../controls/Button'
import type { DateInputProps } from './dateInputProps'
import { IconButton } from '../controls/IconButton'
import { inputBox } from './Input'
import { Sheet } from '../overlays/Sheet'
import { Text } from '../display/Text'

interface Picker {
  mode: 'date' | 'time'
  value: Date
  minimumDate: Date | undefined
  maximumDate: Date | undefined
}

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

/** The wheel of iOS is too wide for a column of a form, and reports every date that it passes. */
function Wheel({ picker, onDone }: { picker: Picker; onDone: (at: Date) => void }): ReactElement {
  const [value, setValue] = useState(picker.value)
  return (
    <>
      <View className="-mx-4 items-center">
        <DateTimePicker
          {...picker}
          value={value}
          display="spinner"
          themeVariant="dark"
          onValueChange={(_, picked) => setValue(picked)}
        />
      </View>
      <Button label="Done" onPress={() => onDone(value)} />
    </>
  )
}

export function DateInput(props: DateInputProps): ReactElement {
  const { label, value, onChange, mode = 'date', min, max, invalid, clearable } = props
  const { Glyph, toPicker, fromPicker } = modes[mode]
  const format = useFormat()
  const [picking, setPicking] = useState(false)
  const shown = value && mode === 'date' ? format.date(value) : value
  const start = value || (mode === 'date' ? format.today() : '09:00')
  const picker: Picker = {
    mode,
    // The wheel shows the nearest date that is allowed, and does not say so.
    value: toPicker(min && start < min ? min : max && start > max ? max : start),
    minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59:59`) : undefined,
  }
  const choose = (at: Date): void => {
    setPicking(false)
    onChange(fromPicker(at))
  }
  const open = (): void => {
    dismissKeyboard()
    // As a component, Android's dialog would jump back to `value` each time the form is redrawn.
    if (Platform.OS === 'ios') setPicking(true)
    else DateTimePickerAndroid.open({ ...picker, onValueChange: (_, at) => choose(at) })
  }
  return (
    <>
      <View className={inputBox({ invalid, focused: picking })}>
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={shown}
          onPress={open}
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
      <Sheet title={label} visible={picking} onClose={() => setPicking(false)}>
        <Wheel picker={picker} onDone={choose} />
      </Sheet>
    </>
  )
}
