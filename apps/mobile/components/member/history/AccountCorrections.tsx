import { router } from 'expo-router'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { Screen } from '@/components/layout'
import { Button, PagedList } from '@/components/ui'
import { useRecentHistory } from '@/hooks/data/useRecentHistory'
import { useAccountCorrections } from '@/hooks/data/useTransaction'
import { CorrectionRow } from './CorrectionRow'

export interface AccountAddress {
  /** The list's address, under which the account, its rows and its corrections lie. */
  base: string
  accountId: string
}

export function CorrectionsLink({ base, accountId }: AccountAddress): ReactElement {
  const onPress = (): void => router.push(`${base}/${accountId}/corrections`)
  return <Button variant="secondary" label="Corrections" onPress={onPress} />
}

export function AccountCorrections({ base, accountId }: AccountAddress): ReactElement {
  const { account, isOwn } = useRecentHistory(accountId)
  const corrections = useAccountCorrections(accountId, isOwn)
  return (
    <Screen
      title="Corrections"
      subtitle={account && `${account.schemeName} · ${account.accountNo}`}
      back={`${base}/${accountId}`}
      scroll={false}
      narrow
    >
      <PagedList
        query={corrections}
        keyOf={(correction) => correction.id}
        renderRow={(correction) => <CorrectionRow correction={correction} />}
        empty={{
          icon: CircleCheck,
          title: 'No corrections',
          message: 'If the office edits or deletes a transaction, it is recorded here.',
        }}
      />
    </Screen>
  )
}
