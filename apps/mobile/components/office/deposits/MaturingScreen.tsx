import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { HeldAccount } from '@coop/contracts'
import { daysBetween } from '@coop/domain'
import { Screen } from '@/components/layout'
import { timeToMaturity } from '@/components/member/interest/MaturityCard'
import { officeAccountHref } from '@/components/office/accounts/OfficeAccountRow'
import { ListRow, Money, PagedList } from '@/components/ui'
import { useMaturing } from '@/hooks/data/useDeposits'
import { useFormat } from '@/hooks/ui/useFormat'
import { DepositActions } from './DepositActions'

function MaturingRow({ account }: { account: HeldAccount }): ReactElement {
  const format = useFormat()
  const { memberName, accountNo, maturesOn, maturityValue, balance } = account
  const days = daysBetween(format.today(), maturesOn ?? '')
  return (
    <>
      <ListRow
        href={officeAccountHref(account)}
        title={memberName}
        subtitle={`${accountNo} · ${timeToMaturity(days)}`}
        subtitleTone={days <= 0 ? 'warning' : undefined}
        value={<Money strong amount={maturityValue ?? balance} />}
        note={format.date(maturesOn ?? '')}
      />
      <View className="flex-row flex-wrap gap-2 px-3.5 pb-3">
        <DepositActions account={account} />
      </View>
    </>
  )
}

function MaturingList(): ReactElement {
  const query = useMaturing()
  const message =
    'A deposit with a term is listed here from 60 days before it matures, until it is paid out or renewed.'
  return (
    <PagedList
      query={query}
      keyOf={({ id }) => id}
      // A recycled row must not hand its open form to another deposit.
      renderRow={(account) => <MaturingRow key={account.id} account={account} />}
      empty={{ icon: CalendarCheck, title: 'Nothing matures soon', message }}
    />
  )
}

export function MaturingScreen(): ReactElement {
  return (
    <Screen title="Maturing soon" back="/admin" scroll={false} narrow>
      <MaturingList />
    </Screen>
  )
}
