import { router } from 'expo-router'
import type { ReactElement } from 'react'
import type { RowDifference, UploadOutcome } from '@coop/contracts'
import { countOf, formatMonth } from '@coop/domain'
import { ANSWER_FIRST } from '@/components/office/batches/QuestionList'
import { Button, confirm, ListRow, Notice, SectionLabel } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { EffectSummary } from './EffectSummary'
import { SheetTotalsCard } from '@/components/member/recovery/SheetTotalsCard'
import { SchemeSums } from './SchemeSums'
import { ShortList } from './ShortList'

const changeBadges = {
  added: { label: 'Added', tone: 'credit' },
  changed: { label: 'Changed', tone: 'warning' },
  removed: { label: 'Removed', tone: 'debit' },
} as const

function DifferenceRow({
  change,
  accountNo,
  fullName,
  before,
  after,
  isPrepared,
}: RowDifference & { isPrepared: boolean }): ReactElement {
  const { money } = useFormat()
  const words = (row: RowDifference['after']): string | null =>
    row && `${money(row.recoveredAmount)} of ${money(row.dueAmount)}`
  // A prepared row has no answer yet, so nothing was recovered before.
  const [was, now] = [isPrepared && after ? null : words(before), words(after)]
  return (
    <ListRow
      title={`${accountNo} · ${fullName}`}
      subtitle={was && now ? `Was ${was}, now ${now}` : (was ?? now ?? '')}
      badge={changeBadges[change]}
    />
  )
}

const isSame = ({ replaces, differences }: UploadOutcome): boolean =>
  replaces?.unansweredRows === 0 && differences.count === 0

function Differences({ preview }: { preview: UploadOutcome }): ReactElement {
  const { differences, month, replaces } = preview
  if (isSame(preview)) {
    return (
      <Notice message={`This file has the same rows as the saved ${formatMonth(month)} sheet.`}>
        <Button
          variant="secondary"
          label="Open the sheet"
          onPress={() => router.dismissTo(`/admin/recovery/${replaces?.id}`)}
          className="self-start"
        />
      </Notice>
    )
  }
  return (
    <ShortList
      listing={differences}
      heading={
        <SectionLabel title={`${countOf(differences.count, 'difference')} from the saved sheet`} />
      }
      renderRow={(difference, index) => (
        <DifferenceRow key={index} {...difference} isPrepared={!replacesAnswers(preview)} />
      )}
    />
  )
}

/** A sheet that is only prepared has no answers to lose. */
const replacesAnswers = ({ replaces }: UploadOutcome): boolean =>
  replaces !== null && replaces.unansweredRows < replaces.rowCount

async function confirmReplacing(preview: UploadOutcome): Promise<boolean> {
  if (!replacesAnswers(preview)) return true
  return confirm({
    title: `Replace the ${formatMonth(preview.month)} sheet?`,
    message: preview.postedOn
      ? 'It has been posted, so the differences are applied to the accounts as corrections.'
      : 'The saved rows give way to those in this file.',
    confirmLabel: 'Replace',
    destructive: true,
  })
}

interface UploadPreviewProps {
  preview: UploadOutcome
  /** Whether every question has its answer. */
  isAnswered: boolean
  onSave: () => void
}

export function UploadPreview({ preview, isAnswered, onSave }: UploadPreviewProps): ReactElement {
  const month = formatMonth(preview.month)
  const label = replacesAnswers(preview) ? 'Replace sheet' : 'Save sheet'
  const badge = isSame(preview) ? 'Already saved' : 'Not saved yet'
  return (
    <>
      <SheetTotalsCard totals={preview} source={`for ${month}`} badge={badge} />
      {preview.notes.map((note) => (
        <Notice key={note} message={note} />
      ))}
      {preview.replaces && <Differences preview={preview} />}
      <SchemeSums schemes={preview.schemes} isAnswered />
      <EffectSummary effect={preview} />
      <Button
        label={isAnswered ? label : ANSWER_FIRST}
        needsInternet
        submits
        disabled={preview.blocked.count > 0 || !isAnswered}
        onPress={() => void confirmReplacing(preview).then((agreed) => agreed && onSave())}
        className="min-h-12"
      />
    </>
  )
}
