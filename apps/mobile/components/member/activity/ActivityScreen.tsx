import Bell from 'lucide-react-native/icons/bell'
import type { ReactElement } from 'react'
import type { ActivityEntry } from '@coop/contracts'
import { Screen } from '@/components/layout'
import { PagedList } from '@/components/ui'
import { useActivity } from '@/hooks/data/useActivity'
import { useHome } from '@/hooks/data/useHome'
import { useFormat } from '@/hooks/ui/useFormat'
import { ActivityRow } from './ActivityRow'
import { WaitingApplications } from './WaitingApplications'

export function ActivityScreen(): ReactElement {
  const { data: home } = useHome()
  const activity = useActivity()
  const format = useFormat()
  const today = format.today()
  const headingOf = ({ changedAt, version }: ActivityEntry): string => {
    const day = format.dayOf(changedAt)
    const when = day === today ? 'today' : `on ${format.date(day)}`
    return `${version > 1 ? 'Corrected' : 'Entered'} ${when}`
  }
  const waiting = home?.waitingApplications ?? []
  return (
    <Screen title="What's new" back="/" scroll={false} narrow>
      <PagedList
        query={home ? activity : { ...activity, items: undefined }}
        header={waiting.length > 0 && <WaitingApplications applications={waiting} />}
        keyOf={(row) => row.id}
        headingOf={headingOf}
        renderRow={(row) => <ActivityRow row={row} accounts={home?.accounts ?? []} />}
        empty={{
          icon: Bell,
          title: 'Nothing yet',
          message: 'Money in and out will show here once the office posts it.',
        }}
      />
    </Screen>
  )
}
