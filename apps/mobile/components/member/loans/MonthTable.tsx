import type { ReactElement } from 'react'
import { formatFigure, formatMonth, formatShortMonth, type Decimal, type Month } from '@coop/domain'
import { ListRow, Money, RowGroup, TableHeader, TableRow, Text, type Column } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useFormat } from '@/hooks/ui/useFormat'
import { useTextRoom } from '@/hooks/ui/usePane'
import { widthInEms } from '@/lib/textWidth'

const FONT_SIZE = 14
/** The gutters, the row's padding and the month's own column. */
const BESIDE_FIGURES = 136
const GAP = 12
const TITLE_WIDTH = 48

type MonthRow<Key extends string> = { month: Month } & Record<Key, Decimal>

interface MonthTableProps<Key extends string> {
  items: MonthRow<Key>[]
  /** Each figure's key and heading, in the order of the columns. */
  figures: readonly (readonly [Key, string])[]
  /** The figure that matters most. */
  main: NoInfer<Key>
}

/** Figures month by month: a table where they fit side by side, and otherwise a list. */
export function MonthTable<Key extends string>(props: MonthTableProps<Key>): ReactElement {
  const { items, figures, main } = props
  const { money } = useFormat()
  const { moneyStyle } = useIdentity().society
  const room = useTextRoom() - BESIDE_FIGURES
  // The currency's sign is the first thing to give way.
  const table = [money, (amount: Decimal) => formatFigure(amount, moneyStyle)]
    .map((write) => {
      const widths = figures.map(([key]) =>
        Math.max(TITLE_WIDTH, ...items.map((item) => widthInEms(write(item[key])) * FONT_SIZE))
      )
      return { write, widths, spare: widths.reduce((left, width) => left - width - GAP, room) }
    })
    .find(({ spare }) => spare >= 0)
  const wordsOf = (item: MonthRow<Key>, shown = figures): string[] =>
    shown.map(([key, title]) => `${title} ${money(item[key])}`)
  const labelOf = (item: MonthRow<Key>): string =>
    [formatMonth(item.month), ...wordsOf(item)].join(', ')

  if (!table) {
    const others = figures.filter(([key]) => key !== main)
    return (
      <RowGroup>
        {items.map((item) => {
          const [subtitle, note] = wordsOf(item, others)
          return (
            <ListRow
              key={item.month}
              {...{ subtitle, note }}
              label={labelOf(item)}
              title={formatMonth(item.month)}
              value={<Money strong amount={item[main]} />}
            />
          )
        })}
      </RowGroup>
    )
  }
  const columns: Column[] = [
    { title: 'Month' },
    ...figures.map(([, title], index): Column => {
      const width = Math.floor((table.widths[index] ?? 0) + table.spare / (figures.length + 1))
      return { title, align: 'right', width }
    }),
  ]
  return (
    <RowGroup>
      <TableHeader columns={columns} />
      {items.map((item) => (
        <TableRow
          key={item.month}
          label={labelOf(item)}
          columns={columns}
          cells={[
            formatShortMonth(item.month),
            ...figures.map(([key]) => (
              <Text key={key} strong={key === main} figures>
                {table.write(item[key])}
              </Text>
            )),
          ]}
        />
      ))}
    </RowGroup>
  )
}
