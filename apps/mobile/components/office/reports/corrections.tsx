import { useLocalSearchParams } from 'expo-router'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactElement, ReactNode } from 'react'
import type { Correction, Entry } from '@coop/contracts'
import { CorrectionRow, fieldsOf } from '@/components/member/history/CorrectionRow'
import { Screen, TwoPane } from '@/components/layout'
import { OFFICE_ACCOUNTS } from '@/components/office/accounts/OfficeAccountRow'
import { DetailRow, ListRow, PagedList, QueryState, RowGroup, SectionLabel } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useCorrection, useSocietyCorrections } from '@/hooks/data/useOffice'

const BASE = '/admin/corrections'

const hrefOf = ({ id }: Correction): string => `${BASE}/${id}`

function CorrectionList(): ReactElement {
  return (
    <Screen title="Corrections" back="/admin" scroll={false}>
      <PagedList
        query={useSocietyCorrections()}
        keyOf={(correction) => correction.id}
        hrefOf={hrefOf}
        renderRow={(correction) => (
          <CorrectionRow showAccount correction={correction} href={hrefOf(correction)} />
        )}
        empty={{
          icon: CircleCheck,
          title: 'No corrections',
          message:
            'Every edited or deleted transaction, and every undone import, is recorded here.',
        }}
      />
    </Screen>
  )
}

export function CorrectionsLayout(): ReactElement {
  return <TwoPane base={BASE} list={<CorrectionList />} />
}

function EntryCard({ title, entry }: { title: string; entry: Entry | null }): ReactNode {
  const format = useFormat()
  if (!entry) return null
  return (
    <>
      <SectionLabel title={title} />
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
    <Screen title="Correction" back={BASE} narrow>
      <QueryState query={useCorrection(id)}>
        {(correction) => (
          <>
            <RowGroup>
              <CorrectionRow correction={correction} />
              {correction.accountId && (
                <ListRow
                  icon={Wallet}
                  title={`Account ${correction.accountNo}`}
                  href={`${OFFICE_ACCOUNTS}/${correction.accountId}`}
                />
              )}
            </RowGroup>
            <EntryCard title="Before" entry={correction.before} />
            <EntryCard title="After" entry={correction.after} />
          </>
        )}
      </QueryState>
    </Screen>
  )
}
