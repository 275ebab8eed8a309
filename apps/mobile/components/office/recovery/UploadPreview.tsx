import { router } from 'expo-router'
import type { ReactElement } from 'react'
import type { RowDifference, UploadOutcome } from '@coop/contracts'
import { countOf, formatMonth } from '@coop/domain'
import { Button, confirm, ListRow, Notice, SectionLabel } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { confirmDoubles } from './confirmDoubles'
import { EffectSummary } from './EffectSummary'
import { SheetTotalsCard } from '@/components/member/recovery/SheetTotalsCard'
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
}: RowDifference): ReactElement {
  const { money } = useFormat()
  const words = (row: RowDifference['after']): string | null =>
    row && `${money(row.recoveredAmount)} of ${money(row.dueAmount)}`
  const [was, now] = [words(before), words(after)]
  return (
    <ListRow
      title={`${accountNo} · ${fullName}`}
      subtitle={was && now ? `Was ${was}, now ${now}` : (was ?? now ?? '')}
      badge={changeBadges[change]}
    />
  )
}

function Differences({ preview }: { preview: UploadOutcome }): ReactElement {
  const { differences, month, replaces } = preview
  if (differences.count === 0) {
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
      renderRow={(difference, index) => <DifferenceRow key={index} {...difference} />}
    />
  )
}

async function confirmReplacing(preview: UploadOutcome): Promise<boolean> {
  if (!preview.replaces) return true
  const agreed = await confirm({
    title: `Replace the ${formatMonth(preview.month)} sheet?`,
    message: preview.postedOn
      ? 'It has been posted, so the differences are applied to the accounts as corrections.'
      : 'The saved rows give way to those in this file.',
    confirmLabel: 'Replace',
    destructive: true,
  })
  return agreed && confirmDoubles(preview)
}

interface UploadPreviewProps {
  preview: UploadOutcome
  onSave: () => void
}

export function UploadPreview({ preview, onSave }: UploadPreviewProps): ReactElement {
  const month = formatMonth(preview.month)
  const badge =
    preview.replaces && preview.differences.count === 0 ? 'Already saved' : 'Not saved yet'
  return (
    <>
      <SheetTotalsCard totals={preview} label={`Recovered for ${month}`} badge={badge} />
      {preview.notes.map((note) => (
        <Notice key={note} message={note} />
      ))}
      {preview.replaces && <Differences preview={preview} />}
      <EffectSummary effect={preview} />
      <Button
        label={preview.replaces ? 'Replace sheet' : 'Save sheet'}
        needsInternet
        submits
        disabled={preview.blocked.count > 0}
        onPress={() => void confirmReplacing(preview).then((agreed) => agreed && onSave())}
        className="min-h-12"
      />
    </>
  )
}
