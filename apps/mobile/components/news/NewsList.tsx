import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Megaphone from 'lucide-react-native/icons/megaphone'
import Newspaper from 'lucide-react-native/icons/newspaper'
import type { ComponentProps, ReactElement } from 'react'
import type { NewsItem } from '@coop/contracts'
import { Screen, TwoPane } from '@/components/layout'
import { AddButton, PagedList } from '@/components/ui'
import { useNewsList } from '@/hooks/useNews'
import { NewsRow } from './NewsRow'

const icons = { news: Newspaper, event: CalendarDays, announcement: Megaphone }

interface NewsPanesProps extends Pick<ComponentProps<typeof Screen>, 'back' | 'actions'> {
  base: string
  emptyMessage: string
}

function NewsList({ base, emptyMessage, ...header }: NewsPanesProps): ReactElement {
  const news = useNewsList()
  const hrefOf = ({ id }: NewsItem): string => `${base}/${id}`
  return (
    <Screen title="News & Events" scroll={false} {...header}>
      <PagedList
        query={news}
        keyOf={(item) => item.id}
        hrefOf={hrefOf}
        empty={{ icon: Newspaper, title: 'No news yet', message: emptyMessage }}
        renderRow={(item) => <NewsRow item={item} href={hrefOf(item)} icon={icons[item.type]} />}
      />
    </Screen>
  )
}

function NewsPanes(props: NewsPanesProps): ReactElement {
  return <TwoPane base={props.base} list={<NewsList {...props} />} />
}

export function NewsLayout(): ReactElement {
  return <NewsPanes base="/news" emptyMessage="Announcements and events will show here." />
}

export function AdminNewsLayout(): ReactElement {
  return (
    <NewsPanes
      base="/admin/news"
      back="/admin"
      actions={<AddButton label="New" name="New post" href="/admin/news/new" />}
      emptyMessage="Choose New to tell the members something."
    />
  )
}
