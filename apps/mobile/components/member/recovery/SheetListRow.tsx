import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ComponentProps, ReactElement } from 'react'
import type { RecoverySheet } from '@coop/contracts'
import { formatMonth } from '@coop/domain'
import { ListRow, Money } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useSlimPane } from '@/hooks/ui/usePane'

type SheetListRowProps = { sheet: RecoverySheet } & Pick<
  ComponentProps<typeof ListRow>,
  'href' | 'subtitle' | 'subtitleTone' | 'badge' | 'tone'
>

export function SheetListRow({ sheet, ...rest }: SheetListRowProps): ReactElement {
  const format = useFormat()
  const hasRows = sheet.rowCount > 0
  const isOpen = sheet.unansweredRows > 0
  const note = isOpen ? 'due' : `of ${format.money(sheet.dueAmount)}`
  const icon = rest.tone === 'warning' ? TriangleAlert : CalendarCheck
  return (
    <ListRow
      {...rest}
      icon={useSlimPane() ? undefined : icon}
      title={formatMonth(sheet.month)}
      value={
        hasRows ? (
          <Money strong amount={isOpen ? sheet.dueAmount : sheet.recoveredAmount} />
        ) : undefined
      }
      note={hasRows ? note : undefined}
    />
  )
}
