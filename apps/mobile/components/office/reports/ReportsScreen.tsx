import { useState, type ReactElement } from 'react'
import { rangeOf, type Period } from '@coop/domain'
import { Screen } from '@/components/layout'
import { hasBegun, PeriodChips } from '@/components/member/statements/PeriodChips'
import { Chips, SegmentedTabs } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useTextRoom } from '@/hooks/ui/usePane'
import { useYearChoices } from '@/hooks/ui/useYearChoices'
import { DayBookTab } from './DayBookTab'
import { MembersTab, SchemesTab } from './FigureTabs'
import { FilesTab } from './FilesTab'
import { LockOffer } from './LockOffer'

/** With less, the tabs' names would break inside a word. */
const ROOM_FOR_TABS = 310

const tabs = [
  { label: 'Schemes', Tab: SchemesTab },
  { label: 'Members', Tab: MembersTab },
  { label: 'Day book', Tab: DayBookTab },
  { label: 'Files', Tab: FilesTab },
] as const
const options = tabs.map((value) => ({ value, label: value.label }))

export function ReportsScreen(): ReactElement {
  const lifetime = { to: useFormat().today() }
  const [[, thisYear]] = useYearChoices(lifetime)
  const [period, setPeriod] = useState<Period>(thisYear)
  const [chosen, setTab] = useState<(typeof tabs)[number]>()
  const tab = chosen ?? tabs[0]
  const range = rangeOf(period)
  const begun = hasBegun(range, lifetime.to)
  const Switcher = useTextRoom() < ROOM_FOR_TABS ? Chips : SegmentedTabs
  const periods = <PeriodChips {...{ period, lifetime }} onChange={setPeriod} />
  const header = (
    <>
      {periods}
      <LockOffer period={period} />
      <Switcher
        label="Report"
        options={options}
        value={tab}
        onChange={setTab}
        autoFocus={!!chosen}
      />
    </>
  )
  return (
    <Screen
      title="Reports"
      subtitle="For the auditor, and the year’s end"
      back="/admin"
      scroll={!begun}
    >
      {begun ? <tab.Tab range={range} header={header} /> : periods}
    </Screen>
  )
}
