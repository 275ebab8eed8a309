import { router, useLocalSearchParams } from 'expo-router'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactElement, ReactNode } from 'react'
import type { NewsItem } from '@coop/contracts'
import { AttachmentCard } from '@/components/files/AttachmentCard'
import { Screen } from '@/components/layout'
import { Card, ListRow, QueryState, RecordActions, RowGroup, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useIdentity } from '@/hooks/useIdentity'
import { newsFile, useDeleteNews, useNewsItem } from '@/hooks/useNews'
import { eventText, newsTypeNames } from './newsLooks'

function Article({ item }: { item: NewsItem }): ReactElement {
  const format = useFormat()
  const { timeZone } = useIdentity().society
  const { eventDate, attachment } = item
  return (
    <>
      <Card className="gap-3">
        <Text role="heading" aria-level={2} variant="headline" selectable>
          {item.title}
        </Text>
        <Text variant="caption" tone="muted">
          Published {format.dateTime(item.publishedAt)}
        </Text>
        <Text variant="large" selectable>
          {item.body}
        </Text>
      </Card>
      {eventDate !== null && (
        <RowGroup>
          <ListRow
            icon={CalendarDays}
            title={eventText(eventDate, timeZone, format)}
            subtitle="Event date"
          />
        </RowGroup>
      )}
      {attachment && (
        <AttachmentCard attachment={attachment} file={newsFile(item.id, attachment.id)} />
      )}
    </>
  )
}

function NewsDetail({
  id,
  back,
  children,
}: {
  id: string
  back: string
  children?: ReactNode
}): ReactElement {
  const query = useNewsItem(id)
  return (
    <Screen title={newsTypeNames[query.data?.type ?? 'news']} back={back} narrow>
      <QueryState query={query}>
        {(item) => (
          <>
            <Article item={item} />
            {children}
          </>
        )}
      </QueryState>
    </Screen>
  )
}

export function NewsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <NewsDetail id={id} back="/news" />
}

export function AdminNewsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <NewsDetail id={id} back="/admin/news">
      <RecordActions
        editHref={`/admin/news/${id}/edit`}
        icon={Trash}
        label="Delete"
        question={{ title: 'Delete this post?', message: 'Members will no longer see it.' }}
        write={useDeleteNews(id)}
        onDone={() => router.dismissTo('/admin/news')}
      />
    </NewsDetail>
  )
}
