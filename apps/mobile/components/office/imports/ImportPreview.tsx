import type { ImportOutcome } from '@coop/contracts'
import type { ReactElement, ReactNode } from 'react'
import { ListRow, Money, Notice, RowGroup, SectionLabel } from '@/components/ui'
import { ControlTotals } from './ControlTotals'

interface ImportPreviewProps {
  preview: ImportOutcome
  /** The button that saves, or the progress of saving. */
  children: ReactNode
}

export function ImportPreview({ preview, children }: ImportPreviewProps): ReactElement {
  const { warning, notes, sample, rowCount } = preview
  return (
    <>
      <SectionLabel title="Compare with your books" />
      <ControlTotals totals={preview} />
      {warning !== null && <Notice kind="warning" message={warning} />}
      {notes.map((note) => (
        <Notice key={note} message={note} />
      ))}
      {children}
      <SectionLabel
        title={sample.length < rowCount ? 'First and last rows, as read' : 'The rows, as read'}
      />
      <RowGroup>
        {sample.map(({ line, title, detail, kind, amount }) => (
          <ListRow
            key={line}
            title={title}
            subtitle={detail}
            value={
              amount === null ? undefined : (
                <Money strong amount={amount} kind={kind ?? undefined} />
              )
            }
            note={`Line ${line}`}
          />
        ))}
      </RowGroup>
    </>
  )
}
