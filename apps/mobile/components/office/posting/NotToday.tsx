import type { ReactNode } from 'react'
import { isCalendarDate, type CalendarDate } from '@coop/domain'
import { Button, Notice } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useToday } from '@/hooks/ui/useToday'

interface NotTodayProps {
  date: string
  onChange: (today: CalendarDate) => void
}

/** Marks the date of a new entry when it is not today, as in a form left open overnight. */
export function NotToday({ date, onChange }: NotTodayProps): ReactNode {
  const format = useFormat()
  const today = useToday()
  if (date === today || !isCalendarDate(date)) return null
  return (
    <Notice kind="warning" message={`The date is ${format.date(date)}, which is not today.`}>
      <Button
        className="self-start"
        variant="secondary"
        label="Use today’s date"
        onPress={() => onChange(today)}
      />
    </Notice>
  )
}
