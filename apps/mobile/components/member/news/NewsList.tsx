import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Megaphone from 'lucide-react-native/icons/megaphone'
import Newspaper from 'lucide-react-native/icons/newspaper'
import type { ReactElement } from 'react'
import { TwoPane } from '@/components/layout'
import { RecordList, type ListHeader } from '@/components/layout/records'
import { AddButton } from '@/components/ui'
import { useNewsList } from '@/hooks/data/useNews'
import { NewsRow } from './NewsRow'

const icons = { news: Newspaper, event: CalendarDays, announcement: Megaphone }

function NewsList({
  whenEmpty,
  ...header
}: ListHeader & { title: string; whenEmpty: string }): ReactElement {
  return (
    <RecordList
      {...header}
      query={useNewsList()}
      empty={{ icon: Newspaper, title: 'No news yet', message: whenEmpty }}
      renderRow={(item, href) => <NewsRow item={item} href={href} icon={icons[item.type]} />}
    />
  )
}

export function NewsLayout(): ReactElement {
  const list = (
    <NewsList title="News & Events" whenEmpty="Announcements and events will show here." />
  )
  return <TwoPane base="/news" list={list} />
}

export function AdminNewsLayout(): ReactElement {
  const add = <AddButton label="New" name="New post" href="/admin/news/new" />
  const list = (
    <NewsList
      title="News"
      back="/admin"
      actions={add}
      whenEmpty="Choose New to tell the members something."
    />
  )
  return <TwoPane base="/admin/news" list={list} />
}
