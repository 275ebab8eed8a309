import Calculator from 'lucide-react-native/icons/calculator'
import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import type { EntryWorking, Transaction } from '@coop/contracts'
import { toDecimal, toMinor } from '@coop/domain'
import { MonthTable } from '@/components/member/loans/MonthTable'
import {
  Button,
  DetailRow,
  Money,
  Notice,
  QueryState,
  RowGroup,
  Sheet,
  Text,
} from '@/components/ui'
import { useWorking } from '@/hooks/data/useInterest'
import { useFormat } from '@/hooks/ui/useFormat'
import { wordsFor } from './workingWords'

const TITLE = 'How was this worked out?'

interface EntryProps {
  row: Transaction
  /** Of the account that the entry is in, which need not be the one that earned it. */
  accountNo: string
}

type WorkingProps = EntryProps & { working: EntryWorking }

/** Where the entry is not simply the total: paid into another account, or paid in parts. */
function Sums({ working, accountNo }: WorkingProps): ReactElement {
  const { total, paidBefore } = working
  const left = toMinor(total) - toMinor(paidBefore)
  return (
    <RowGroup>
      <DetailRow label={`Total for ${working.accountNo}`} value={<Money strong amount={total} />} />
      {working.accountNo !== accountNo && <DetailRow label="Paid into" value={accountNo} />}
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
  )
}

function Explanation(props: WorkingProps): ReactElement {
  const { working, row, accountNo } = props
  const format = useFormat()
  const words = wordsFor(working, accountNo, format)
  const figures = [
    ['balance', words.column],
    ['interest', row.category === 'dividend' ? 'Dividend' : 'Interest'],
  ] as const
  const left = toMinor(working.total) - toMinor(working.paidBefore)
  return (
    <>
      {Math.abs(left) !== toMinor(row.amount) && (
        <Notice
          kind="warning"
          message={`The office has since corrected this entry to ${format.money(row.amount)}.`}
        />
      )}
      {words.recalculated && <Notice message={words.recalculated} />}
      <Sums {...props} />
      <Text variant="large">{words.rule}</Text>
      {words.example && <Text tone="muted">{words.example}</Text>}
      {/* A keyboard needs somewhere to stand, to scroll the sheet. */}
      <View tabIndex={0}>
        <MonthTable items={working.months} figures={figures} main="interest" />
      </View>
      {words.rounding && (
        <Text variant="caption" tone="muted">
          {words.rounding}
        </Text>
      )}
    </>
  )
}

function WorkingOf(entry: EntryProps): ReactElement {
  return (
    <QueryState query={useWorking(entry.row.id)}>
      {({ working }) =>
        working ? (
          <Explanation working={working} {...entry} />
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
export function HowWorkedOut({ row, accountNo }: EntryProps): ReactNode {
  const [open, setOpen] = useState(false)
  if (row.category !== 'interest' && row.category !== 'dividend') return null
  return (
    <>
      <Button icon={Calculator} label={TITLE} onPress={() => setOpen(true)} />
      <Sheet title={TITLE} visible={open} onClose={() => setOpen(false)}>
        <WorkingOf row={row} accountNo={accountNo} />
      </Sheet>
    </>
  )
}
