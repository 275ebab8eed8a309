import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import type { RunLine, RunOutcome } from '@coop/contracts'
import { countOf, fold } from '@coop/domain'
import { CardList, ListRow, Money, SearchField, Text } from '@/components/ui'
import type { RowAction } from '@/components/ui/lists/RowFrame'

const SEARCHED_FROM = 12

type Line = RunLine & { isLeftOut?: boolean }

export function RunLineRow({ line, ...action }: { line: Line } & RowAction): ReactElement {
  const { memberName, accountNo, note, amount, isLeftOut } = line
  return (
    <ListRow
      {...action}
      title={memberName}
      subtitle={note ? `${accountNo} · ${note}` : accountNo}
      value={<Money strong={!isLeftOut} tone={isLeftOut ? 'muted' : undefined} amount={amount} />}
      note={isLeftOut ? 'not posted' : undefined}
    />
  )
}

/** Those that need a look come first. */
function grouped({ lines, skipped }: RunOutcome): (Line & { heading: string })[] {
  const under = (title: string, rows: Line[]): (Line & { heading: string })[] => {
    const heading = `${title}: ${countOf(rows.length, 'account')}`
    return rows.map((line) => ({ ...line, heading }))
  }
  return [
    ...under(
      'Left out',
      skipped.map((line) => ({ ...line, isLeftOut: true }))
    ),
    ...under(
      'To post, with a note',
      lines.filter((line) => line.note)
    ),
    ...under(
      'To post',
      lines.filter((line) => !line.note)
    ),
  ]
}

/** Every account's figure in a preview. It scrolls itself, with its header. */
export function RunLines({
  preview,
  header,
}: {
  preview: RunOutcome
  header: ReactNode
}): ReactElement {
  const [search, setSearch] = useState('')
  const all = useMemo(() => grouped(preview), [preview])
  const items = useMemo(
    () =>
      search
        ? all.filter((line) => fold(`${line.accountNo} ${line.memberName}`).includes(fold(search)))
        : all,
    [all, search]
  )
  return (
    <CardList
      items={items}
      keyOf={(line) => line.accountId}
      headingOf={(line) => line.heading}
      renderRow={(line) => <RunLineRow line={line} />}
      placeholder={search !== '' && <Text tone="muted">No account or name matches.</Text>}
      header={
        <>
          {header}
          {all.length >= SEARCHED_FROM && (
            <SearchField label="Find an account" value={search} onChange={setSearch} />
          )}
        </>
      }
    />
  )
}
