import { useLocalSearchParams } from 'expo-router'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactElement, ReactNode } from 'react'
import type { Entry } from '@coop/contracts'
import { CorrectionRow, fieldsOf } from '@/components/member/history/CorrectionRow'
import { Screen } from '@/components/layout'
import { OFFICE_ACCOUNTS } from '@/components/office/accounts/OfficeAccountRow'
import { DetailRow, ListRow, QueryState, RowGroup, SectionLabel } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useCorrection } from '@/hooks/data/useOffice'
import { CORRECTIONS } from './CorrectionsLayout'

function EntryCard({ entry }: { entry: Entry | null }): ReactNode {
  const format = useFormat()
  if (!entry) return null
  return (
    <>
      <SectionLabel title="The entry as it was" />
      <RowGroup>
        {Object.entries(fieldsOf(entry, format, (text) => text ?? 'None')).map(([label, value]) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      </RowGroup>
    </>
  )
}

export function CorrectionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <Screen title="Correction" back={CORRECTIONS} narrow>
      <QueryState query={useCorrection(id)}>
        {(correction) => (
          <>
            <RowGroup>
              <CorrectionRow correction={correction} />
              {correction.accountId && (
                <ListRow
                  icon={Wallet}
                  title={`Account ${correction.accountNo}`}
                  subtitle={correction.memberName ?? undefined}
                  href={`${OFFICE_ACCOUNTS}/${correction.accountId}`}
                />
              )}
            </RowGroup>
            <EntryCard entry={correction.before} />
          </>
        )}
      </QueryState>
    </Screen>
  )
}
