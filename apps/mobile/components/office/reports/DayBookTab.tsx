import { useState, type ReactElement } from 'react'
import type { DayEntry } from '@coop/contracts'
import { entryDetails, type CalendarDate } from '@coop/domain'
import { WIDE_PANE } from '@/components/member/history/HistoryList'
import { ListRow, Money, PagedList, RowGroup, Sheet, TableHeader } from '@/components/ui'
import { wholeList } from '@/hooks/data/usePagedQuery'
import { useDayBook, useDayEntries } from '@/hooks/data/useReports'
import { useFormat } from '@/hooks/ui/useFormat'
import { useTextRoom } from '@/hooks/ui/usePane'
import { AuditDownloads, type ReportTabProps } from './AuditDownloads'
import { dayColumns, DaysRow } from './DaysRow'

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

export function DayBookTab({ range, header }: ReportTabProps): ReactElement {
  const format = useFormat()
  const dayBook = useDayBook(range)
  const [opened, setOpened] = useState<CalendarDate>()
  const asTable = useTextRoom() >= WIDE_PANE
  const days = dayBook.data?.items
  const hasLoans = !!days?.some(({ loans }) => loans.credits !== '0.00' || loans.debits !== '0.00')
  return (
    <>
      <PagedList
        query={wholeList(dayBook, days)}
        keyOf={({ date }) => date}
        tableHeader={asTable && <TableHeader columns={dayColumns} />}
        renderRow={(day) => (
          <DaysRow
            title={format.date(day.date)}
            days={[day]}
            {...{ hasLoans, asTable }}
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
                <DaysRow title="Total for the period" days={days} {...{ hasLoans, asTable }} />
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
