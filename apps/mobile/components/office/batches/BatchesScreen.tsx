import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import FileUp from 'lucide-react-native/icons/file-up'
import Layers from 'lucide-react-native/icons/layers'
import Percent from 'lucide-react-native/icons/percent'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Batch, BatchKind } from '@coop/contracts'
import { Screen } from '@/components/layout'
import { ListRow, PagedList, Text, type Icon } from '@/components/ui'
import { useBatches } from '@/hooks/data/useInterest'
import { useFormat } from '@/hooks/ui/useFormat'
import { useSlimPane } from '@/hooks/ui/usePane'
import { movementsOf } from './BatchTotals'

const sources: Record<BatchKind, { icon: Icon; base: string }> = {
  import: { icon: FileUp, base: '/admin/imports' },
  sheet: { icon: CalendarCheck, base: '/admin/recovery' },
  interest: { icon: Percent, base: '/admin/interest' },
}

function BatchRow({ batch }: { batch: Batch }): ReactElement {
  const format = useFormat()
  const { icon, base } = sources[batch.kind]
  const { undoneAt, undoneBy, totals } = batch
  const undone = undoneAt && {
    label: `Undone by ${undoneBy}, ${format.when(undoneAt)}`,
    tone: 'warning' as const,
  }
  return (
    <>
      <ListRow
        icon={useSlimPane() ? undefined : icon}
        title={batch.title}
        subtitle={`${batch.postedBy} · ${format.when(batch.postedAt)}`}
        badge={undone || undefined}
        // A sheet may have been deleted since its posting was undone.
        href={undone && batch.kind === 'sheet' ? undefined : `${base}/${batch.sourceId}`}
      />
      {totals.length > 0 && (
        <View className="gap-1 px-3.5 pb-3">
          {totals.map((total) => (
            <View
              key={total.schemeId}
              accessible
              className="flex-row flex-wrap justify-between gap-x-3"
            >
              <Text variant="caption" tone="muted">
                {total.schemeName}
              </Text>
              <Text variant="caption" className="ml-auto shrink text-right">
                {movementsOf(total, format).join(', ')}
              </Text>
            </View>
          ))}
        </View>
      )}
    </>
  )
}

export function BatchesScreen(): ReactElement {
  return (
    <Screen
      title="Posted in bulk"
      subtitle="Imports, sheets and runs"
      back="/admin"
      scroll={false}
      narrow
    >
      <PagedList
        query={useBatches()}
        keyOf={({ id }) => id}
        renderRow={(batch) => <BatchRow batch={batch} />}
        empty={{
          icon: Layers,
          title: 'Nothing posted in bulk yet',
          message: 'Each import, posted recovery sheet and interest run will be listed here.',
        }}
      />
    </Screen>
  )
}
