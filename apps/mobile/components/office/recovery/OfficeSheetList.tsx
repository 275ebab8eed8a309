import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import type { ReactElement } from 'react'
import type { OfficeSheet } from '@coop/contracts'
import { Screen, TwoPane } from '@/components/layout'
import { AddButton, PagedList } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useOfficeSheets } from '@/hooks/data/useOfficeSheets'
import { SheetListRow } from '@/components/member/recovery/SheetListRow'

const hrefOf = (sheet: OfficeSheet): string => `/admin/recovery/${sheet.id}`

function OfficeSheetRow({ sheet }: { sheet: OfficeSheet }): ReactElement {
  const format = useFormat()
  const { postedOn, waiting } = sheet
  return (
    <SheetListRow
      sheet={sheet}
      href={hrefOf(sheet)}
      tone={waiting ? 'warning' : 'link'}
      subtitle={postedOn ? `Posted ${format.day(postedOn)}` : undefined}
      badge={
        waiting ? { label: postedOn ? 'More to post' : 'To post', tone: 'warning' } : undefined
      }
    />
  )
}

function OfficeSheetList(): ReactElement {
  const sheets = useOfficeSheets()
  return (
    <Screen
      title="Recovery"
      scroll={false}
      back="/admin"
      actions={<AddButton label="Upload" name="Upload a sheet" href="/admin/recovery/new" />}
    >
      <PagedList
        query={sheets}
        keyOf={(sheet) => sheet.id}
        hrefOf={hrefOf}
        renderRow={(sheet) => <OfficeSheetRow sheet={sheet} />}
        empty={{
          icon: CalendarCheck,
          title: 'No recovery sheets yet',
          message: "Upload a month's salary deductions, check them, then post them to accounts.",
        }}
      />
    </Screen>
  )
}

export function OfficeSheetsLayout(): ReactElement {
  return <TwoPane base="/admin/recovery" list={<OfficeSheetList />} />
}
