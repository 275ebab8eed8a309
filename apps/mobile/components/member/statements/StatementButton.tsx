import Download from 'lucide-react-native/icons/download'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { Account } from '@coop/contracts'
import { formatRange, isInRange, type DateRange } from '@coop/domain'
import { DownloadCard } from '@/components/member/files/DownloadCard'
import { Button, IconButton, Sheet, Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useStatementFiles } from '@/hooks/data/useStatements'

interface StatementProps {
  account: Account
  range: DateRange
}

function StatementChoices({ account, range }: StatementProps): ReactElement {
  const { dateOrder } = useIdentity().society
  const today = useFormat().today()
  const endsLater = range.to !== undefined && range.to > today && isInRange(today, range)
  const files = useStatementFiles(account, range)
  return (
    <>
      <View className="gap-0.5">
        <Text variant="large" strong>
          {formatRange(endsLater ? { ...range, to: today } : range, dateOrder)}
        </Text>
        <Text tone="muted">{`${account.schemeName} · ${account.accountNo}`}</Text>
      </View>
      <DownloadCard file={files.pdf} title="PDF" subtitle="To print or share" />
      <DownloadCard
        file={files.csv}
        title="CSV"
        subtitle="For a spreadsheet"
        icon={FileSpreadsheet}
      />
      <Text variant="caption" tone="muted">
        A statement has every transaction of the period chosen in History.
      </Text>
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
