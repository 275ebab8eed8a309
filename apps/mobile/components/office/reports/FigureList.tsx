import { useState, type ReactElement, type ReactNode } from 'react'
import {
  figureColumns,
  sumDecimals,
  type Book,
  type FigureColumn,
  type Figures,
} from '@coop/domain'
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
const MOST_PADDING = 32
/** For the names, and the margins of the screen and the card. */
const ROOM_BESIDE_AMOUNTS = 220

interface LineProps {
  line: FigureLine
  figures: FigureColumn[]
}

/** The opening and the closing, with all that came between them as one figure. */
function inBrief(figures: FigureColumn[]): FigureColumn[] {
  const [opening, closing] = [figures[0], figures.at(-1)]
  if (!opening || !closing) return figures
  const of = (line: Figures): string =>
    sumDecimals([closing.of(line), sumDecimals([opening.of(line)], -1)])
  return [opening, { heading: 'Change', of }, closing]
}

interface WideRowProps extends LineProps {
  columns: Column[]
  onPress?: () => void
}

function WideRow({ line, figures, columns, onPress }: WideRowProps): ReactElement {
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
  return <TableRow {...{ columns, cells, onPress }} label={[name, ...said].join(', ')} />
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

/** Shows every figure, three of them or only the closing, as room allows. A line opens the rest. */
export function FigureList({ book, title, query, header, empty }: FigureListProps): ReactElement {
  const format = useFormat()
  const [opened, setOpened] = useState<FigureLine>()
  const lines = query.items ?? []
  const figures = figureColumns(book, lines)
  const room = useTextRoom() - ROOM_BESIDE_AMOUNTS
  const widthOf = ({ heading, of }: FigureColumn): number => {
    const texts = [heading, ...lines.map((line) => format.money(of(line)))]
    return Math.ceil(TEXT_SIZE * texts.reduce((most, text) => Math.max(most, widthInEms(text)), 0))
  }
  const spareBeside = (some: FigureColumn[]): number =>
    some.reduce((left, figure) => left - widthOf(figure) - CELL_GAP, room)
  const shown = [figures, inBrief(figures)].find((some) => spareBeside(some) >= 0)
  const padding = shown ? Math.min(MOST_PADDING, spareBeside(shown) / (shown.length + 3)) : 0
  const amounts = (shown ?? []).map((figure): Column => ({
    title: figure.heading,
    width: widthOf(figure) + padding,
    align: 'right',
  }))
  const columns = [{ title }, ...amounts]
  const opens = shown !== figures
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
          opens &&
          lines.length > 0 && (
            <Text variant="caption" tone="muted">
              Open a line to see how it adds up.
            </Text>
          )
        }
        keyOf={({ key }) => key}
        tableHeader={shown && <TableHeader columns={columns} />}
        renderRow={(line) =>
          shown ? (
            <WideRow
              {...{ line, columns }}
              figures={shown}
              onPress={opens ? () => setOpened(line) : undefined}
            />
          ) : (
            narrowRow(line)
          )
        }
      />
      <Sheet title={opened?.name ?? ''} visible={!!opened} onClose={() => setOpened(undefined)}>
        {opened && <Working line={opened} figures={figures} />}
      </Sheet>
    </>
  )
}
