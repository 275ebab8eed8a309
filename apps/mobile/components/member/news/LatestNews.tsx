import { router } from 'expo-router'
import type { ReactElement } from 'react'
import type { Headline } from '@coop/contracts'
import { RowGroup } from '@/components/ui/display/Card'
import { ListRow } from '@/components/ui/lists/ListRow'
import { SectionLabel } from '@/components/ui/display/SectionLabel'
import { useNewsAlerts } from '@/hooks/data/useNewsAlerts'
import { NewsRow } from './NewsRow'

const seeAll = { label: 'See all', onPress: () => router.navigate('/news') }

export function LatestNews({ news }: { news: Headline[] }): ReactElement {
  useNewsAlerts(news)
  return (
    <>
      <SectionLabel title="Latest news" action={news.length > 0 ? seeAll : undefined} />
      <RowGroup>
        {news.map((item) => (
          <NewsRow key={item.id} item={item} href={`/news/${item.id}`} />
        ))}
        {news.length === 0 && (
          <ListRow title="No news yet" subtitle="Announcements and events will show here." />
        )}
      </RowGroup>
    </>
  )
}
