import Calculator from 'lucide-react-native/icons/calculator'
import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import type { EntryWorking, Transaction } from '@coop/contracts'
import { formatMonthSpan, lastDayOf, monthName, toDecimal, toMinor } from '@coop/domain'
import {
  Button,
  DetailRow,
  Money,
  Notice,
  QueryState,
  RowGroup,
  Sheet,
  TableHeader,
  TableRow,
  Text,
} from '@/components/ui'
import { useWorking } from '@/hooks/data/useInterest'
import { useFormat } from '@/hooks/ui/useFormat'
import type { Formats } from '@/lib/format'
import { wordsFor } from './workingWords'

const TITLE = 'How was this worked out?'

/** One month's sum in full, for a reader who wants to check it on a calculator. */
function exampleOf({ basis, months, ratePercent }: EntryWorking, format: Formats): string | null {
  const first = months.find(({ interest }) => toMinor(interest) > 0)
  if (!first || basis === 'monthly_deposit') return null
  const days = Number(lastDayOf(first.month).slice(8))
  const share = basis === 'daily' ? `× ${days} days ÷ 365` : '÷ 12'
  const sum = `${format.money(first.balance)} × ${Number(ratePercent)}% ${share}`
  return `For ${monthName(first.month)}: ${sum}, which comes to ${format.money(first.interest)} after rounding.`
}

function Months({ working }: { working: EntryWorking }): ReactElement {
  const columns = [
    { title: 'Month', width: 68 },
    { title: wordsFor(working).column, align: 'right' },
    { title: 'Interest', width: 84, align: 'right' },
  ] as const
  return (
    <RowGroup>
      <TableHeader columns={columns} />
      {working.months.map(({ month, balance, interest }) => (
        <TableRow
          key={month}
          columns={columns}
          cells={[
            formatMonthSpan({ fromMonth: month, toMonth: month }),
            <Money key="balance" amount={balance} />,
            <Money key="interest" amount={interest} />,
          ]}
        />
      ))}
    </RowGroup>
  )
}

function Explanation({ working, row }: { working: EntryWorking; row: Transaction }): ReactElement {
  const format = useFormat()
  const { total, paidBefore, roundTo, months } = working
  const left = toMinor(total) - toMinor(paidBefore)
  const example = exampleOf(working, format)
  const rounding = roundTo === '1.00' ? 'to a whole amount' : 'once'
  return (
    <>
      <Text variant="large">{wordsFor(working).rule}</Text>
      {example !== null && <Text tone="muted">{example}</Text>}
      {/* A keyboard needs somewhere to stand, to scroll the sheet. */}
      <View tabIndex={0}>
        <Months working={working} />
      </View>
      <RowGroup>
        <DetailRow
          label={`Total for ${working.accountNo}`}
          value={<Money strong amount={total} />}
        />
        {toMinor(paidBefore) !== 0 && (
          <DetailRow label="Credited earlier" value={<Money amount={paidBefore} />} />
        )}
        {toMinor(paidBefore) !== 0 && (
          <DetailRow
            label={left < 0 ? 'Taken back by this entry' : 'Added by this entry'}
            value={<Money strong amount={toDecimal(Math.abs(left))} />}
          />
        )}
      </RowGroup>
      {months.length > 1 && (
        <Text variant="caption" tone="muted">
          {`The total is rounded ${rounding}, and the last month takes the difference.`}
        </Text>
      )}
      {Math.abs(left) !== toMinor(row.amount) && (
        <Notice
          kind="warning"
          message={`The office has since corrected this entry to ${format.money(row.amount)}.`}
        />
      )}
    </>
  )
}

function WorkingOf({ row }: { row: Transaction }): ReactElement {
  return (
    <QueryState query={useWorking(row.id)}>
      {({ working }) =>
        working ? (
          <Explanation working={working} row={row} />
        ) : (
          <Text variant="large">
            The office entered this figure itself, so the app has no working for it. Use “Ask about
            this entry” if you would like it explained.
          </Text>
        )
      }
    </QueryState>
  )
}

/** For an interest or dividend entry: the rule in a sentence, and the sums month by month. */
export function HowWorkedOut({ row }: { row: Transaction }): ReactNode {
  const [open, setOpen] = useState(false)
  if (row.category !== 'interest' && row.category !== 'dividend') return null
  return (
    <>
      <Button icon={Calculator} label={TITLE} onPress={() => setOpen(true)} />
      <Sheet title={TITLE} visible={open} onClose={() => setOpen(false)}>
        <WorkingOf row={row} />
      </Sheet>
    </>
  )
}
