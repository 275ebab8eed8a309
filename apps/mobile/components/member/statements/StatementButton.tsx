import Download from 'lucide-react-native/icons/download'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileText from 'lucide-react-native/icons/file-text'
import { useState, type ReactElement } from 'react'
import type { Account } from '@coop/contracts'
import { lifetimeOf, rangeOf, type DateRange, type Period } from '@coop/domain'
import { DownloadCard } from '@/components/member/files/DownloadCard'
import { Button, IconButton, Sheet, Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useStatementFiles } from '@/hooks/data/useStatements'
import { hasBegun, PeriodChips } from './PeriodChips'

interface StatementProps {
  account: Account
  range: DateRange
}

function StatementFiles({ account, range }: StatementProps): ReactElement {
  const files = useStatementFiles(account, range)
  return (
    <>
      <DownloadCard file={files.pdf} title="PDF" subtitle="To print or share" icon={FileText} />
      <DownloadCard
        file={files.csv}
        title="CSV"
        subtitle="For a spreadsheet"
        icon={FileSpreadsheet}
      />
    </>
  )
}

/** It opens on the period that History shows. */
function StatementChoices({ account, range: shown }: StatementProps): ReactElement {
  const [period, setPeriod] = useState<Period>({ kind: 'custom', ...shown })
  const lifetime = lifetimeOf(account, useFormat().today())
  const range = rangeOf(period)
  return (
    <>
      <Text tone="muted">{`${account.schemeName} · ${account.accountNo}`}</Text>
      <PeriodChips {...{ period, lifetime }} onChange={setPeriod} />
      {hasBegun(range, lifetime.to) && <StatementFiles {...{ account, range }} />}
    </>
  )
}

interface StatementButtonProps extends StatementProps {
  compact: boolean
  /** Beside a button that matters more. */
  secondary: boolean
}

/** Works offline too, for the statements that are saved. */
export function StatementButton(props: StatementButtonProps): ReactElement {
  const [open, setOpen] = useState(false)
  const Opener = props.compact ? IconButton : Button
  return (
    <>
      <Opener
        {...(props.secondary && { variant: 'secondary' })}
        icon={Download}
        label="Statement"
        onPress={() => setOpen(true)}
      />
      <Sheet title="Statement" visible={open} onClose={() => setOpen(false)}>
        <StatementChoices {...props} />
      </Sheet>
    </>
  )
}
