import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { clearable, dateField, lockSchema } from '@coop/contracts'
import { addDays, firstDayOf, isCalendarDate, monthOf, rangeOf, yearPeriod } from '@coop/domain'
import { Chips, DateField, Form, SheetRow, Text, TextField } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useSetLock } from '@/hooks/data/useOffice'
import { useFormat } from '@/hooks/ui/useFormat'
import { useZodForm } from '@/hooks/ui/useZodForm'

const schema = lockSchema.extend({ through: clearable(dateField) })

function LockForm({ onDone }: { onDone: () => void }): ReactElement {
  const { lockedThrough, yearStarts } = useIdentity().society
  const today = useFormat().today()
  const endOfMonth = addDays(firstDayOf(monthOf(today)), -1)
  const endOfYear = addDays(rangeOf(yearPeriod(today, yearStarts)).from ?? today, -1)
  const form = useZodForm(schema, { through: lockedThrough ?? endOfYear, reason: '' })
  const { control } = form
  const through = useWatch({ control, name: 'through' }) ?? ''
  const { save } = useSetLock()
  const movesBack = (through === '' || isCalendarDate(through)) && through < (lockedThrough ?? '')
  const usual = [
    { value: endOfYear, label: 'End of last year' },
    ...(endOfMonth === endOfYear ? [] : [{ value: endOfMonth, label: 'End of last month' }]),
    ...(lockedThrough ? [{ value: '', label: 'No lock' }] : []),
  ]
  const backLabel = through === '' ? 'Take the lock off' : 'Move the lock back'
  return (
    <Form
      form={form}
      submitLabel={movesBack ? backLabel : 'Lock the books'}
      submitVariant={movesBack ? 'danger' : 'primary'}
      onSubmit={(values) => save({ ...values, through: values.through ?? null }).then(onDone)}
    >
      <Text tone="muted">
        Nobody can then add, change or delete an entry dated on or before this day. A mistake in
        those days is put right with a reversal on a later date.
      </Text>
      <Chips
        label="Usual dates"
        options={usual}
        value={through}
        onChange={(date) => form.setValue('through', date, { shouldDirty: true })}
      />
      <DateField control={control} name="through" label="Locked through" max={today} />
      {movesBack && (
        <TextField
          control={control}
          name="reason"
          label="Reason"
          hint="It is listed in Corrections"
        />
      )}
    </Form>
  )
}

/** Says how far the books are locked, and opens the form that moves the lock. */
export function BooksLock(): ReactElement {
  const { lockedThrough } = useIdentity().society
  const format = useFormat()
  return (
    <SheetRow
      icon={lockedThrough ? Lock : LockOpen}
      title={
        lockedThrough ? `Books locked through ${format.date(lockedThrough)}` : 'Lock the books'
      }
      subtitle={
        lockedThrough ? 'No entry up to that day can change' : 'Keep a checked period from changing'
      }
      sheetTitle="Lock the books"
    >
      {(close) => <LockForm onDone={close} />}
    </SheetRow>
  )
}
