import { useState, type ReactElement } from 'react'
import { bookNames, bookOf, books, laterStartsNote, sumFigures, type Book } from '@coop/domain'
import { Chips, SearchField, Text } from '@/components/ui'
import { wholeList } from '@/hooks/data/usePagedQuery'
import { useMembersReport, useSchemesReport, type AuditReport } from '@/hooks/data/useReports'
import { AuditDownloads, type ReportTabProps } from './AuditDownloads'
import { FigureList, type FigureLine } from './FigureList'

const NO_ACCOUNTS = {
  title: 'No accounts in this period',
  message: 'Open or import accounts, or choose a later period.',
}
const bookOptions = books.map((value) => ({ value, label: bookNames[value] }))

interface BookView {
  book: Book
  schemes: ReturnType<typeof useSchemesReport>
  /** The book's schemes, under their total. Undefined while they load. */
  lines: FigureLine[] | undefined
  header: ReactElement
}

/** Savings and loans are shown one at a time, and a society with no loans gets no such choice. */
function useBookView(report: AuditReport, { range, header }: ReportTabProps): BookView {
  const schemes = useSchemesReport(range)
  const [chosen, setBook] = useState<Book>('savings')
  const { items, laterStarts = 0 } = schemes.data ?? {}
  const hasLoans = items?.some(({ type }) => bookOf(type) === 'loans')
  const book = hasLoans === false ? 'savings' : chosen
  const own = items
    ?.filter(({ type }) => bookOf(type) === book)
    .map((line) => ({ ...line, key: line.schemeId, name: line.schemeName }))
  const total = { key: 'total', name: `Total ${book}`, isTotal: true, ...sumFigures(own ?? []) }
  return {
    book,
    schemes,
    lines: own?.length ? [total, ...own] : own,
    header: (
      <>
        {header}
        <AuditDownloads report={report} range={range}>
          {hasLoans && (
            <Chips label="Accounts" options={bookOptions} value={book} onChange={setBook} />
          )}
        </AuditDownloads>
        {laterStarts > 0 && (
          <Text variant="caption" tone="muted">
            {laterStartsNote(laterStarts)}
          </Text>
        )}
      </>
    ),
  }
}

export function SchemesTab(props: ReportTabProps): ReactElement {
  const { book, schemes, lines, header } = useBookView('schemes', props)
  const query = wholeList(schemes, lines)
  return <FigureList title="Scheme" empty={NO_ACCOUNTS} {...{ book, query, header }} />
}

export function MembersTab(props: ReportTabProps): ReactElement {
  const { book, lines, header } = useBookView('members', props)
  const [q, setQ] = useState('')
  const members = useMembersReport({ ...props.range, book, q })
  const total = (!q && lines?.slice(0, 1)) || []
  const items = members.items?.map((line) => {
    return { ...line, key: line.memberId, name: line.fullName, caption: line.membershipNo }
  })
  return (
    <FigureList
      book={book}
      title="Member"
      query={{ ...members, items: items && [...total, ...items] }}
      empty={q ? { title: 'No member found', message: 'Try another name or number.' } : NO_ACCOUNTS}
      header={
        <>
          {header}
          <SearchField label="Search by name or number" value={q} onChange={setQ} />
        </>
      }
    />
  )
}
