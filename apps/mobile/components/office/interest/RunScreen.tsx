import Calculator from 'lucide-react-native/icons/calculator'
import Percent from 'lucide-react-native/icons/percent'
import Undo from 'lucide-react-native/icons/undo-2'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { InterestRun } from '@coop/contracts'
import { Screen } from '@/components/layout'
import { ConfirmButton } from '@/components/layout/records'
import { OFFICE_ACCOUNTS } from '@/components/office/accounts/OfficeAccountRow'
import { BatchTotals } from '@/components/office/batches/BatchTotals'
import { Button, Notice, PagedList, QueryState, Sheet } from '@/components/ui'
import { useRun, useRunEntries, useUndoRun } from '@/hooks/data/useInterest'
import { useFormat } from '@/hooks/ui/useFormat'
import { useIsLocked } from '@/hooks/ui/useIsLocked'
import { useRecordId } from '@/hooks/ui/useRecordPaths'
import { Recalculation } from './Recalculation'
import { RunLineRow } from './RunLines'
import { RunSummary } from './RunSummary'
import { runCategoryNames, RUNS } from './runWords'

function Actions({ run }: { run: InterestRun }): ReactElement {
  const [recalculating, setRecalculating] = useState(false)
  const isLocked = useIsLocked()
  const undo = useUndoRun(run.id)
  const close = (): void => setRecalculating(false)
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="secondary"
        icon={Calculator}
        label="Recalculate"
        needsInternet
        onPress={() => setRecalculating(true)}
        className="grow"
      />
      {!isLocked(run.date) && (
        <ConfirmButton
          icon={Undo}
          label="Undo run"
          title="Undo this run?"
          message="Its entries are deleted, and each member sees that as a correction. These months can then be paid again."
          write={undo}
        />
      )}
      <Sheet title="Recalculate" visible={recalculating} onClose={close} scroll={false}>
        <Recalculation run={run} onDone={close} />
      </Sheet>
    </View>
  )
}

function Overview({ run }: { run: InterestRun }): ReactElement {
  const format = useFormat()
  const { postedBy, postedAt, undoneBy, undoneAt, totals } = run.batch
  const posted = `Posted by ${postedBy} on ${format.dateTime(postedAt)}.`
  return (
    <>
      <RunSummary run={run} />
      {undoneAt ? (
        <Notice
          kind="warning"
          message={`Undone by ${undoneBy} on ${format.dateTime(undoneAt)}.\n${posted}`}
        />
      ) : (
        <>
          <Notice kind="success" message={posted} />
          <BatchTotals totals={totals} />
          <Actions run={run} />
        </>
      )}
    </>
  )
}

export function RunScreen(): ReactElement {
  const id = useRecordId()
  const query = useRun(id)
  const title = query.data ? `${runCategoryNames[query.data.category]} run` : 'Run'
  return (
    <Screen title={title} back={RUNS} scroll={false}>
      <PagedList
        query={useRunEntries(id)}
        keyOf={(entry) => entry.transactionId}
        header={<QueryState query={query}>{(run) => <Overview run={run} />}</QueryState>}
        headingOf={() => 'Entries'}
        renderRow={(entry) => (
          <RunLineRow
            line={entry}
            href={`${OFFICE_ACCOUNTS}/${entry.accountId}/transactions/${entry.transactionId}`}
          />
        )}
        empty={{
          icon: Percent,
          title: 'No entries',
          message: 'Nothing from this run is in the accounts now.',
        }}
      />
    </Screen>
  )
}
