import type { CalendarDate } from '@coop/domain'

export interface DateInputProps {
  label: string
  /** "2026-03-31", or "09:30" in time mode. Empty for none. */
  value: string
  onChange: (value: string) => void
  mode?: 'date' | 'time'
  min?: CalendarDate
  max?: CalendarDate
  invalid?: boolean
  clearable?: boolean
  onEnter?: () => void
}
