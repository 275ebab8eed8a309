import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { InterestRun } from '@coop/contracts'
import { countOf, isCalendarDate } from '@coop/domain'
import { Button, DateInput, FieldFrame, NoData, Notice, Text } from '@/components/ui'
import { useRecalculate, useRecalculation } from '@/hooks/data/useInterest'
import { useFormat } from '@/hooks/ui/useFormat'
import { isPassing, messageOf } from '@/lib/errors'
import { RunLines } from './RunLines'

/** What later corrections have changed in a run, and a button that posts just that. */
export function Recalculation({
  run,
  onDone,
}: {
  run: InterestRun
  onDone: () => void
}): ReactElement {
  const format = useFormat()
  const [date, setDate] = useState(format.today)
  const query = useRecalculation(run.id, date, isCalendarDate(date))
  const post = useRecalculate(run.id)
  const { data: preview, error } = query
  const refusal = error && !isPassing(error) ? messageOf(error) : undefined
  const count = preview?.lines.length ?? 0
  const send = async (): Promise<void> => {
    if (await post.run({ date, expectedTotal: preview?.total })) onDone()
  }
  // The field stays in one place, so that typing a date never loses it.
  return (
    <>
      <View className="gap-3 px-4 pb-3">
        <Text tone="muted">
          If entries in these months were corrected after the run, some accounts earned more or less
          than they were paid. Only those differences are posted.
        </Text>
        <FieldFrame label="Date of the differences" error={refusal}>
          <DateInput
            label="Date of the differences"
            value={date}
            onChange={setDate}
            max={format.today()}
          />
        </FieldFrame>
        {!preview && !refusal && isCalendarDate(date) && <NoData query={query} />}
      </View>
      {preview && (
        <RunLines
          preview={preview}
          header={
            count > 0 ? (
              <Button
                label={`Post ${countOf(count, 'difference')}, ${format.money(preview.total)} in all`}
                needsInternet
                submits
                busy={post.busy}
                onPress={() => void send()}
              />
            ) : (
              <Notice kind="success" message="There is no difference to post." />
            )
          }
        />
      )}
    </>
  )
}
