import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import type { ReactElement } from 'react'
import type { OwnSheet } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { Screen, TwoPane } from '@/components/layout'
import { isZero, outstandingWords } from '@/components/member/payments/paymentLooks'
import { PagedList } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useSheets } from '@/hooks/data/useRecovery'
import type { Formats } from '@/lib/format'
import { SheetListRow } from './SheetListRow'

const hrefOf = (sheet: OwnSheet): string => `/recovery/${sheet.id}`

function summaryOf(sheet: OwnSheet, format: Formats): string {
  if (sheet.rowCount === 0) return 'You are not on this sheet'
  if (sheet.unansweredRows > 0) return 'To be deducted'
  // One account can be short while another is ahead, and only both explain the totals.
  const gaps: string[] = []
  // A later month may have made it up, so it is not called outstanding here.
  if (!isZero(sheet.shortfall)) gaps.push(`Was ${format.money(sheet.shortfall)} short`)
  if (!isZero(sheet.advance)) gaps.push(outstandingWords(`-${sheet.advance}`, format))
  if (sheet.leftOut.length > 0) gaps.push(`${countOf(sheet.leftOut.length, 'account')} left out`)
  return gaps.join('\n') || 'Recovered in full'
}

function RecoveryList(): ReactElement {
  const sheets = useSheets()
  const format = useFormat()
  // The board sees everyone's totals, in which nearly every month has someone short.
  const isOwn = useIdentity().member.role === 'member'
  const wasShort = (sheet: OwnSheet): boolean =>
    isOwn && sheet.outstandingRows > 0 && sheet.unansweredRows === 0
  return (
    <Screen title="Recovery sheets" scroll={false} back="/more">
      <PagedList
        query={sheets}
        keyOf={(sheet) => sheet.id}
        hrefOf={hrefOf}
        renderRow={(sheet) => (
          <SheetListRow
            sheet={sheet}
            href={hrefOf(sheet)}
            subtitle={summaryOf(sheet, format)}
            {...(wasShort(sheet) && { tone: 'warning', subtitleTone: 'warning' })}
          />
        )}
        empty={{
          icon: CalendarCheck,
          title: 'No recovery sheets yet',
          message:
            "Each month's salary deductions will show here once the office has entered them.",
        }}
      />
    </Screen>
  )
}

export function RecoveryLayout(): ReactElement {
  return <TwoPane base="/recovery" list={<RecoveryList />} />
}
