import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { financialYearName, rangeOf, type Period } from '@coop/domain'
import { Button, confirm, Notice } from '@/components/ui'
import { useSetLock } from '@/hooks/data/useOffice'
import { useFormat } from '@/hooks/ui/useFormat'
import { useIsLocked } from '@/hooks/ui/useIsLocked'

/** For a financial year that is over, and whose figures can still change. */
export function LockOffer({ period }: { period: Period }): ReactNode {
  const isLocked = useIsLocked()
  const format = useFormat()
  const setLock = useSetLock()
  const { to: through = '' } = rangeOf(period)
  if (period.kind !== 'year' || through >= format.today()) return null
  const year = financialYearName(period.first)
  if (isLocked(through)) {
    return <Notice kind="success" message={`${year} is locked, so these figures cannot change.`} />
  }
  const lock = async (): Promise<void> => {
    const agreed = await confirm({
      title: `Lock the books through ${format.date(through)}?`,
      message:
        'Post the year’s interest first. Nobody can then add, change or delete an entry up to that day.',
      confirmLabel: 'Lock the books',
    })
    if (agreed) await setLock.run({ through })
  }
  return (
    <Notice message={`Finished with ${year}? Lock it, so that these figures cannot change.`}>
      <Button
        variant="secondary"
        className="self-start"
        icon={Lock}
        label={`Lock ${year}`}
        needsInternet
        busy={setLock.busy}
        onPress={() => void lock()}
      />
    </Notice>
  )
}
