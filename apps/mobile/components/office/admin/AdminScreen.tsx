import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import type { Overview } from '@coop/contracts'
import { accountRules, countOf } from '@coop/domain'
import { Screen } from '@/components/layout'
import { BooksLock } from '@/components/office/society/BooksLock'
import { Button, Hero, QueryState } from '@/components/ui'
import { useBreakpoint } from '@/hooks/ui/useBreakpoint'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useOverview } from '@/hooks/data/useOffice'
import { Columns } from './Columns'
import { SchemeTotals } from './SchemeTotals'
import { SectionTiles } from './SectionTiles'
import { ServerNotices } from './ServerNotices'
import { Waiting } from './Waiting'

function Figures({ overview }: { overview: Overview }): ReactElement {
  const savings = overview.schemes.filter(({ type }) => accountRules[type].isSavings)
  const owes = savings.length < overview.schemes.length
  const active = savings.reduce((sum, scheme) => sum + scheme.activeAccounts, 0)
  return (
    <>
      <Hero
        label={owes ? 'Total savings' : 'Total in all accounts'}
        amount={overview.total}
        badge={countOf(active, 'active account')}
        figures={owes ? [{ label: 'Owed on loans', amount: overview.owed }] : undefined}
      />
      <Waiting overview={overview} />
      <ServerNotices />
    </>
  )
}

export function AdminScreen(): ReactElement {
  const { society } = useIdentity()
  const { isWide } = useBreakpoint()
  const overview = useOverview()
  const schemes = overview.data?.schemes ?? []
  return (
    <Screen
      title="Admin"
      subtitle={isWide ? society.name : undefined}
      back={isWide ? undefined : '/more'}
      actions={
        <Button
          icon={Plus}
          label={isWide ? 'Post transactions' : 'Post'}
          accessibilityLabel="Post transactions"
          onPress={() => router.push('/admin/post')}
        />
      }
    >
      <Columns
        left={<QueryState query={overview}>{(data) => <Figures overview={data} />}</QueryState>}
        right={
          <>
            <SectionTiles />
            {schemes.length > 0 && <BooksLock />}
          </>
        }
        underLeft={schemes.length > 0 && <SchemeTotals schemes={schemes} />}
      />
    </Screen>
  )
}
