import { useState, type ReactElement, type ReactNode } from 'react'
import { figureColumns, type Book, type FigureColumn, type Figures } from '@coop/domain'
import {
  DetailRow,
  ListRow,
  Money,
  PagedList,
  RowGroup,
  Sheet,
  TableHeader,
  TableRow,
  Text,
  type Column,
  type EmptyStateProps,
} from '@/components/ui'
import type { Paged } from '@/hooks/data/usePagedQuery'
import { useFormat } from '@/hooks/ui/useFormat'
import { useTextRoom } from '@/hooks/ui/usePane'
import { widthInEms } from '@/lib/textWidth'

export interface FigureLine extends Figures {
  key: string
  name: string
  caption?: string
  isTotal?: boolean
}

const TEXT_SIZE = 14
const CELL_GAP = 12
/** For the names, the side rail, and the margins of the screen and the card. */
const ROOM_BESIDE_AMOUNTS = 280

interface LineProps {
  line: FigureLine
  figures: FigureColumn[]
}

function WideRow({ line, figures, columns }: LineProps & { columns: Column[] }): ReactElement {
  const format = useFormat()
  const name = [line.name, line.caption].filter(Boolean).join(' · ')
  const said = figures.map(({ heading, of }) => `${heading} ${format.money(of(line))}`)
  const cells = [
    <Text key="name" strong={line.isTotal} className="max-w-full shrink">
      {name}
    </Text>,
    ...figures.map(({ heading, of }) => (
      <Money key={heading} strong={line.isTotal} amount={of(line)} />
    )),
  ]
  return <TableRow columns={columns} cells={cells} label={[name, ...said].join(', ')} />
}

function Working({ line, figures }: LineProps): ReactElement {
  return (
    <RowGroup>
      {figures.map((figure) => (
        <DetailRow
          key={figure.heading}
          label={figure.heading}
          value={<Money strong={figure === figures.at(-1)} amount={figure.of(line)} />}
        />
      ))}
    </RowGroup>
  )
}

interface FigureListProps {
  book: Book
  /** The heading of the names. */
  title: string
  query: Paged<FigureLine>
  header: ReactNode
  empty: EmptyStateProps
}

/** A table where all its columns fit. Otherwise each line shows its closing, and opens the rest. */
export function FigureList({ book, title, query, header, empty }: FigureListProps): ReactElement {
  const format = useFormat()
  const [opened, setOpened] = useState<FigureLine>()
  const lines = query.items ?? []
  const figures = figureColumns(book, lines)
  const amounts = figures.map(({ heading, of }) => {
    const texts = [heading, ...lines.map((line) => format.money(of(line)))]
    const ems = texts.reduce((most, text) => Math.max(most, widthInEms(text)), 0)
    return { title: heading, width: Math.ceil(ems * TEXT_SIZE), align: 'right' } as const
  })
  const needed = amounts.reduce((sum, { width }) => sum + width + CELL_GAP, ROOM_BESIDE_AMOUNTS)
  const isWide = useTextRoom() >= needed
  const columns = [{ title }, ...amounts]
  const closing = figures.at(-1)
  const narrowRow = (line: FigureLine): ReactElement => (
    <ListRow
      title={line.name}
      subtitle={line.caption}
      selected={line.isTotal}
      value={closing && <Money strong amount={closing.of(line)} />}
      note={closing?.heading}
      onPress={() => setOpened(line)}
    />
  )
  return (
    <>
      <PagedList
        {...{ query, header, empty }}
        footer={
          !isWide &&
          lines.length > 0 && (
            <Text variant="caption" tone="muted">
              Open a line to see how it adds up.
            </Text>
          )
        }
        keyOf={({ key }) => key}
        tableHeader={isWide && <TableHeader columns={columns} />}
        renderRow={(line) =>
          isWide ? <WideRow {...{ line, figures, columns }} /> : narrowRow(line)
        }
      />
      <Sheet title={opened?.name ?? ''} visible={!!opened} onClose={() => setOpened(undefined)}>
        {opened && <Working line={opened} figures={figures} />}
      </Sheet>
    </>
  )
}
