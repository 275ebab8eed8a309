import { useState, type ReactElement } from 'react'
import type { Schedule } from '@coop/contracts'
import { countOf, formatFigure, formatMonth, formatShortMonth } from '@coop/domain'
import { Button, ListRow, Money, RowGroup, TableHeader, TableRow, Text } from '@/components/ui'
import type { Column } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useFormat } from '@/hooks/ui/useFormat'
import { useTextRoom } from '@/hooks/ui/usePane'
import { widthInEms } from '@/lib/textWidth'

const FONT_SIZE = 14
/** The gutters, the row's padding, the gaps and the month's own column. */
const BESIDE_FIGURES = 164
const TITLE_WIDTH = 48
const FIGURES = [
  ['interest', 'Interest'],
  ['due', 'To pay'],
  ['owedAfter', 'Left'],
] as const

interface ScheduleTableProps extends Pick<Schedule, 'items'> {
  shownAtFirst?: number
}

/** A table where its figures fit side by side, and otherwise a list. */
export function ScheduleTable({ items, shownAtFirst = 12 }: ScheduleTableProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false)
  const { money } = useFormat()
  const { moneyStyle } = useIdentity().society
  const room = useTextRoom() - BESIDE_FIGURES
  const figure = (amount: string): string => formatFigure(amount, moneyStyle)
  const widths = FIGURES.map(([key]) =>
    Math.max(TITLE_WIDTH, ...items.map((item) => widthInEms(figure(item[key])) * FONT_SIZE))
  )
  const spare = widths.reduce((left, width) => left - width, room)
  const fits = spare >= 0
  const columns: Column[] = [
    { title: 'Month' },
    ...FIGURES.map(([, title], index): Column => {
      const width = Math.floor((widths[index] ?? 0) + spare / (FIGURES.length + 1))
      return { title, align: 'right', width }
    }),
  ]
  const shown = showsAll ? items : items.slice(0, shownAtFirst)

  const rowOf = (item: Schedule['items'][number]): ReactElement => {
    const { month, interest, due, owedAfter } = item
    const parts = `Interest ${money(interest)} · ${money(owedAfter)} left`
    const row = { label: `${formatMonth(month)}, ${money(due)} to pay, ${parts}` }
    if (!fits) {
      const value = <Money strong amount={due} />
      return (
        <ListRow key={month} {...row} title={formatMonth(month)} subtitle={parts} value={value} />
      )
    }
    const figures = FIGURES.map(([key]) => (
      <Text key={key} strong={key === 'due'} style={{ fontVariant: ['tabular-nums'] }}>
        {figure(item[key])}
      </Text>
    ))
    return (
      <TableRow
        key={month}
        {...row}
        columns={columns}
        cells={[formatShortMonth(month), ...figures]}
      />
    )
  }
  return (
    <>
      <RowGroup>
        {fits && <TableHeader columns={columns} />}
        {shown.map(rowOf)}
      </RowGroup>
      {shown.length < items.length && (
        <Button
          variant="quiet"
          label={`Show ${countOf(items.length - shown.length, 'more month')}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  )
}
