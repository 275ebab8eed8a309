import Percent from 'lucide-react-native/icons/percent'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { NewRun, RunOutcome } from '@coop/contracts'
import { accountRules, countOf } from '@coop/domain'
import { Screen } from '@/components/layout'
import { BatchTotals } from '@/components/office/batches/BatchTotals'
import { Button, EmptyState, NoData, Notice, QueryState } from '@/components/ui'
import { previewRun, usePostRun, useRuns } from '@/hooks/data/useInterest'
import { useSchemes } from '@/hooks/data/useSchemes'
import { useRecordPaths } from '@/hooks/ui/useRecordPaths'
import { isPassing, isRefusal, messageOf } from '@/lib/errors'
import { RunForm } from './RunForm'
import { RunLines } from './RunLines'
import { RunSummary } from './RunSummary'
import { RUNS } from './runWords'

interface PreviewProps {
  asked: NewRun
  preview: RunOutcome
  onLookAgain: (run: NewRun) => Promise<void>
  onChange: () => void
}

function Preview({ asked, preview, onLookAgain, onChange }: PreviewProps): ReactElement {
  const post = usePostRun()
  const { showSaved } = useRecordPaths()
  const [failure, setFailure] = useState<unknown>()
  const entries = preview.totals.reduce((sum, scheme) => sum + scheme.entries, 0)
  const send = async (): Promise<void> => {
    try {
      showSaved((await post.save({ ...asked, expectedTotal: preview.total })).id ?? '')
    } catch (error) {
      // The try before got no answer, and was posted.
      if (isPassing(failure) && isRefusal(error, 'already_exists'))
        return showSaved(String(error.current.id))
      setFailure(error)
      if (isRefusal(error, 'stale_version')) await onLookAgain(asked).catch(setFailure)
    }
  }
  const header = (
    <>
      <RunSummary run={preview} />
      {asked.payToSchemeId !== asked.schemeId && <BatchTotals totals={preview.totals} />}
      {failure !== undefined && <Notice kind="error" message={messageOf(failure)} />}
      <Notice
        message={
          entries > 0
            ? 'This is a preview. Nothing is posted yet.'
            : 'No account has anything to be paid for these months.'
        }
      />
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          label="Change the terms"
          disabled={post.busy}
          onPress={onChange}
          className="grow"
        />
        {entries > 0 && (
          <Button
            label={`Post ${countOf(entries, 'entry', 'entries')}`}
            needsInternet
            submits
            busy={post.busy}
            onPress={() => void send()}
            className="grow"
          />
        )}
      </View>
    </>
  )
  return <RunLines preview={preview} header={header} />
}

export function NewRunScreen(): ReactElement {
  const query = useSchemes()
  const runs = useRuns()
  const [asked, setAsked] = useState<NewRun>()
  const [preview, setPreview] = useState<RunOutcome>()
  const look = async (run: NewRun): Promise<void> => {
    setAsked(run)
    setPreview(await previewRun(run))
  }
  if (asked && preview) {
    return (
      <Screen key="preview" title="New run" back={RUNS} scroll={false}>
        <Preview
          asked={asked}
          preview={preview}
          onLookAgain={look}
          onChange={() => setPreview(undefined)}
        />
      </Screen>
    )
  }
  return (
    <Screen title="New run" back={RUNS} narrow>
      <QueryState query={query}>
        {(all) => {
          const [first, ...rest] = all.filter(
            (scheme) => accountRules[scheme.type].isSavings && scheme.activeAccounts > 0
          )
          if (!runs.items) return <NoData query={runs} />
          if (first) {
            return (
              <RunForm
                schemes={[first, ...rest]}
                runs={runs.items}
                earlier={asked}
                onPreview={look}
              />
            )
          }
          return (
            <EmptyState
              icon={Percent}
              title="No savings accounts yet"
              message="Open or import accounts first. Then pay their interest here."
            />
          )
        }}
      </QueryState>
    </Screen>
  )
}
