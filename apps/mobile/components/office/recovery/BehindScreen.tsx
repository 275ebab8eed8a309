import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { BehindAccount, BehindFilter } from '@coop/contracts'
import { countOf, formatShortMonth } from '@coop/domain'
import { Screen } from '@/components/layout'
import { DownloadButton } from '@/components/member/files/DownloadButton'
import { SchemeFilter } from '@/components/office/accounts/OfficeAccountsLayout'
import { Chips, Hero, ListRow, Money, PagedList, Stretch } from '@/components/ui'
import { behindLink, useBehind } from '@/hooks/data/useBehind'

const orders = [
  { value: 'amount', label: 'Largest first' },
  { value: 'age', label: 'Oldest first' },
] as const

function BehindRow({ account }: { account: BehindAccount }): ReactElement {
  const { accountId, accountNo, schemeName, fullName, behind, shortMonths } = account
  const oldest = formatShortMonth(account.oldestShortMonth)
  return (
    <ListRow
      href={`/admin/accounts/${accountId}`}
      title={fullName}
      subtitle={`${accountNo} · ${schemeName}`}
      value={<Money strong amount={behind} />}
      note={shortMonths > 1 ? `${shortMonths} months, from ${oldest}` : `for ${oldest}`}
    />
  )
}

export function BehindScreen(): ReactElement {
  const [filter, setFilter] = useState<BehindFilter>({ order: 'amount' })
  const accounts = useBehind(filter)
  const { firstPage } = accounts
  const file = {
    key: `behind-${filter.order}-${filter.schemeId ?? 'all'}`,
    getLink: () => behindLink(filter),
  }
  return (
    <Screen
      title="Who is behind"
      back="/admin/recovery"
      scroll={false}
      actions={!!firstPage?.count && <DownloadButton file={file} name="the list" />}
    >
      <PagedList
        query={accounts}
        keyOf={({ accountId }) => accountId}
        renderRow={(account) => <BehindRow account={account} />}
        empty={{ icon: CircleCheck, tone: 'credit', title: 'Everyone is up to date' }}
        header={
          <>
            {!!firstPage?.count && (
              <Hero
                label="Total behind"
                amount={firstPage.total}
                caption={countOf(firstPage.count, 'account')}
              />
            )}
            {(firstPage?.count !== 0 || !!filter.schemeId) && (
              <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
                <Stretch from={200}>
                  <SchemeFilter
                    value={filter.schemeId}
                    onChange={(schemeId) => setFilter({ ...filter, schemeId })}
                  />
                </Stretch>
                <Chips
                  label="Order"
                  options={orders}
                  value={filter.order}
                  onChange={(order) => setFilter({ ...filter, order })}
                />
              </View>
            )}
          </>
        }
      />
    </Screen>
  )
}
