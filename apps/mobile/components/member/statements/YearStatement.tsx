import FileBadge from 'lucide-react-native/icons/file-badge'
import type { ReactElement } from 'react'
import type { Account } from '@coop/contracts'
import { formatRange, rangeOf } from '@coop/domain'
import { DownloadCard } from '@/components/member/files/DownloadCard'
import { SheetRow, Text } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useYearStatementFile } from '@/hooks/data/useStatements'
import { useFormat } from '@/hooks/ui/useFormat'
import { useYearChoices } from '@/hooks/ui/useYearChoices'
import { soFar } from './PeriodChips'

interface YearStatementProps {
  /** One member's, and at least one. */
  accounts: Account[]
}

function Years({ accounts }: YearStatementProps): ReactElement {
  const { dateOrder } = useIdentity().society
  const today = useFormat().today()
  const [from] = accounts.map(({ balanceDate, openedOn }) => balanceDate ?? openedOn).sort()
  const fileOf = useYearStatementFile(accounts[0]?.memberId ?? '')
  return (
    <>
      <Text tone="muted">
        All the accounts in one PDF. Its first page is the interest certificate, for tax or a bank.
      </Text>
      {useYearChoices({ from }).map(([title, year]) => (
        <DownloadCard
          key={title}
          title={title}
          subtitle={formatRange(soFar(rangeOf(year), today), dateOrder)}
          file={fileOf(rangeOf(year))}
        />
      ))}
    </>
  )
}

export function YearStatement(props: YearStatementProps): ReactElement {
  return (
    <SheetRow
      icon={FileBadge}
      title="Statement of the year"
      subtitle="With the interest certificate"
    >
      {() => <Years {...props} />}
    </SheetRow>
  )
}
