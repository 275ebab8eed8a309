import Bell from 'lucide-react-native/icons/bell'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import type { Unseen } from '@coop/contracts'
import { RowGroup } from '@/components/ui/display/Card'
import { Text } from '@/components/ui/display/Text'
import { RowFrame } from '@/components/ui/lists/RowFrame'
import { useFormat } from '@/hooks/ui/useFormat'
import { newEntriesText } from '@/lib/newEntries'
import { colors } from '@/lib/theme'

export function NewEntries({ count, since }: Unseen): ReactElement {
  const format = useFormat()
  const day = since && format.dayOf(since)
  const when = day && (day === format.today() ? format.when(since) : format.day(day))
  return (
    <RowGroup>
      <RowFrame href="/activity" className="min-h-11 flex-row items-center gap-3 px-3.5 py-2">
        <Bell size={18} color={colors.link} />
        <Text className="flex-1">{newEntriesText(count) + (when ? ` since ${when}` : '')}</Text>
        <ChevronRight size={18} color={colors.muted} />
      </RowFrame>
    </RowGroup>
  )
}
