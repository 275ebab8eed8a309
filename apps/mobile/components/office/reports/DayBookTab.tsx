import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { BookDay, DayEntry } from '@coop/contracts'
import {
  bookNames,
  books,
  countOf,
  entryDetails,
  sumDecimals,
  type Book,
  type CalendarDate,
} from '@coop/domain'
import { ListRow, Money, PagedList, RowGroup, Sheet, Text } from '@/components/ui'
import { wholeList } from '@/hooks/data/usePagedQuery'
import { useDayBook, useDayEntries } from '@/hooks/data/useReports'
import { useFormat } from '@/hooks/ui/useFormat'
import { AuditDownloads, type ReportTabProps } from './AuditDownloads'

function entryRow(entry: DayEntry): ReactElement {
  const details = [entry.accountNo, entryDetails(entry.type, entry), entry.reference]
  return (
    <ListRow
      title={entry.fullName}
      subtitle={details.filter(Boolean).join(' · ')}
      value={<Money strong amount={entry.amount} kind={entry.kind} />}
    />
  )
}

function DayEntries({ date }: { date: CalendarDate }): ReactElement {
  return (
    <PagedList
      query={useDayEntries(date)}
      keyOf={({ id }) => id}
      renderRow={entryRow}
      empty={{ title: 'No entries on this day' }}
    />
  )
}

interface DaysRowProps {
  title: string
  days: BookDay[]
  /** Whether each amount says which book it is in. */
  hasLoans: boolean
  onPress?: () => void
}

/** The credits and debits of some days. A side with nothing on it is left out. */
function DaysRow({ title, days, hasLoans, onPress }: DaysRowProps): ReactElement {
  const sidesOf = (book: Book): ReactElement[] =>
    (['credit', 'debit'] as const).flatMap((kind) => {
      const amount = sumDecimals(days.map((day) => day[book][`${kind}s`]))
      if (amount === '0.00') return []
      return (
        <View key={book + kind} className="flex-row flex-wrap items-center justify-end gap-x-2">
          {hasLoans && (
            <Text variant="caption" tone="muted">
              {bookNames[book]}
            </Text>
          )}
          <Money strong amount={amount} kind={kind} />
        </View>
      )
    })
  const entries = days.reduce((sum, day) => sum + day.entries, 0)
  const subtitle = countOf(entries, 'transaction')
  return <ListRow {...{ title, subtitle, onPress }} value={books.flatMap(sidesOf)} />
}

export function DayBookTab({ range, header }: ReportTabProps): ReactElement {
  const format = useFormat()
  const dayBook = useDayBook(range)
  const [opened, setOpened] = useState<CalendarDate>()
  const days = dayBook.data?.items
  const hasLoans = !!days?.some(({ loans }) => loans.credits !== '0.00' || loans.debits !== '0.00')
  return (
    <>
      <PagedList
        query={wholeList(dayBook, days)}
        keyOf={({ date }) => date}
        renderRow={(day) => (
          <DaysRow
            title={format.date(day.date)}
            days={[day]}
            hasLoans={hasLoans}
            onPress={() => setOpened(day.date)}
          />
        )}
        empty={{ title: 'No transactions in this period', message: 'Choose another period.' }}
        header={
          <>
            {header}
            <AuditDownloads report="dayBook" range={range} />
            {!!days?.length && (
              <RowGroup>
                <DaysRow title="Total for the period" days={days} hasLoans={hasLoans} />
              </RowGroup>
            )}
          </>
        }
      />
      <Sheet
        title={opened ? format.date(opened) : ''}
        visible={!!opened}
        scroll={false}
        onClose={() => setOpened(undefined)}
      >
        {opened && <DayEntries date={opened} />}
      </Sheet>
    </>
  )
}
