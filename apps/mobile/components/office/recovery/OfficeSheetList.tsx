import { router } from 'expo-router'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import type { BehindPage, OfficeSheet } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { Screen, TwoPane } from '@/components/layout'
import { AddButton, ListRow, Money, PagedList, RowGroup } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useSlimPane } from '@/hooks/ui/usePane'
import { useBehind } from '@/hooks/data/useBehind'
import { useOfficeSheets } from '@/hooks/data/useOfficeSheets'
import { SheetListRow } from '@/components/member/recovery/SheetListRow'

const NEW_SHEET = '/admin/recovery/new'

const hrefOf = (sheet: OfficeSheet): string => `/admin/recovery/${sheet.id}`

function OfficeSheetRow({ sheet }: { sheet: OfficeSheet }): ReactElement {
  const format = useFormat()
  const { postedOn, waiting, unansweredRows } = sheet
  const isToPost = waiting && unansweredRows === 0
  const prepared = unansweredRows > 0 ? 'Waiting for payroll' : undefined
  return (
    <SheetListRow
      sheet={sheet}
      href={hrefOf(sheet)}
      tone={isToPost ? 'warning' : 'link'}
      subtitle={postedOn ? `Posted ${format.day(postedOn)}` : prepared}
      badge={
        isToPost ? { label: postedOn ? 'More to post' : 'To post', tone: 'warning' } : undefined
      }
    />
  )
}

function BehindLink({ count, total }: BehindPage): ReactElement {
  return (
    <RowGroup>
      <ListRow
        href="/admin/recovery/behind"
        icon={useSlimPane() ? undefined : TriangleAlert}
        tone="warning"
        title="Who is behind"
        subtitle={countOf(count, 'account')}
        value={<Money strong amount={total} />}
      />
    </RowGroup>
  )
}

function OfficeSheetList(): ReactElement {
  const sheets = useOfficeSheets()
  const behind = useBehind({ order: 'amount' }).firstPage
  return (
    <Screen
      title="Recovery"
      scroll={false}
      back="/admin"
      actions={<AddButton label="New" name="New sheet" href={NEW_SHEET} />}
    >
      <PagedList
        query={sheets}
        header={!!behind?.count && <BehindLink {...behind} />}
        keyOf={(sheet) => sheet.id}
        hrefOf={hrefOf}
        renderRow={(sheet) => <OfficeSheetRow sheet={sheet} />}
        empty={{
          icon: CalendarCheck,
          title: 'No recovery sheets yet',
          message: 'A sheet lists one month’s salary deductions. Prepare it here, or upload it.',
          action: { label: 'Start a month', onPress: () => router.push(NEW_SHEET) },
        }}
      />
    </Screen>
  )
}

export function OfficeSheetsLayout(): ReactElement {
  return <TwoPane base="/admin/recovery" list={<OfficeSheetList />} />
}
