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
  const { notes, sample, rowCount } = preview
  return (
    <>
      <SectionLabel title="Compare with your books" />
      <ControlTotals totals={preview} />
      {notes.length > 0 && <Notice message={notes.join('\n')} />}
      {children}
      <SectionLabel
        title={sample.length < rowCount ? 'First and last rows, as read' : 'The rows, as read'}
      />
      <RowGroup>
        {sample.map(({ line, title, detail, kind, amount }, index) => (
          <ListRow
            key={index}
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
