import { router } from 'expo-router'
import Percent from 'lucide-react-native/icons/percent'
import type { ReactElement } from 'react'
import type { InterestRun } from '@coop/contracts'
import { formatMonthSpan } from '@coop/domain'
import { Screen, TwoPane } from '@/components/layout'
import { AddButton, ListRow, Money, PagedList } from '@/components/ui'
import { useRuns } from '@/hooks/data/useInterest'
import { useSchemes } from '@/hooks/data/useSchemes'
import { RUNS } from './runWords'

const hrefOf = ({ id }: InterestRun): string => `${RUNS}/${id}`

function RunList(): ReactElement {
  const schemes = useSchemes().data
  return (
    <Screen
      title="Interest"
      subtitle="and dividends"
      back="/admin"
      scroll={false}
      actions={<AddButton label="New" name="New run" href={`${RUNS}/new`} />}
    >
      <PagedList
        query={useRuns()}
        keyOf={({ id }) => id}
        hrefOf={hrefOf}
        renderRow={(run) => (
          <ListRow
            href={hrefOf(run)}
            title={schemes?.find(({ id }) => id === run.schemeId)?.name ?? run.batch.title}
            subtitle={formatMonthSpan(run)}
            note={`${Number(run.ratePercent)}% ${run.category}`}
            badge={run.batch.undoneAt ? { label: 'Undone', tone: 'warning' } : undefined}
            value={<Money strong amount={run.total} />}
          />
        )}
        empty={{
          icon: Percent,
          title: 'Nothing paid yet',
          message:
            'A run works out the interest or dividend of every account in a scheme. You see the figures before anything is posted.',
          action: { label: 'Start a run', onPress: () => router.push(`${RUNS}/new`) },
        }}
      />
    </Screen>
  )
}

export function RunsLayout(): ReactElement {
  return <TwoPane base={RUNS} list={<RunList />} />
}
