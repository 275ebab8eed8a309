import CalendarDays from 'lucide-react-native/icons/calendar-days'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { NewsItem } from '@coop/contracts'
import { AttachmentCard } from '@/components/member/files/AttachmentCard'
import { DeleteButton, RecordActions, RecordScreen, useRecordId } from '@/components/layout/records'
import { Card, IconTile, Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useIdentity } from '@/hooks/data/useIdentity'
import { newsFile, useDeleteNews, useNewsItem } from '@/hooks/data/useNews'
import { eventText, newsTypeNames } from './newsLooks'

const LONG_TITLE = 60

function Article({ item }: { item: NewsItem }): ReactElement {
  const format = useFormat()
  const { timeZone } = useIdentity().society
  const { eventDate, attachment } = item
  return (
    <>
      <Card className="gap-3">
        <Text
          role="heading"
          aria-level={2}
          variant={item.title.length > LONG_TITLE ? 'title' : 'headline'}
          selectable
        >
          {item.title}
        </Text>
        {eventDate !== null && (
          <View accessible className="flex-row items-center gap-3">
            <IconTile icon={CalendarDays} />
            <View className="flex-1">
              <Text strong>{eventText(eventDate, timeZone, format)}</Text>
              <Text variant="caption" tone="muted">
                Event date
              </Text>
            </View>
          </View>
        )}
        <Text variant="large" selectable>
          {item.body}
        </Text>
        <Text variant="caption" tone="muted">
          Published {format.dateTime(item.publishedAt)}
        </Text>
      </Card>
      {attachment && (
        <AttachmentCard attachment={attachment} file={newsFile(item.id, attachment.id)} />
      )}
    </>
  )
}

export function NewsScreen({ actions }: { actions?: ReactNode }): ReactElement {
  const query = useNewsItem(useRecordId())
  return (
    <RecordScreen title={newsTypeNames[query.data?.type ?? 'news']} query={query}>
      {(item) => (
        <>
          <Article item={item} />
          {actions}
        </>
      )}
    </RecordScreen>
  )
}

export function AdminNewsScreen(): ReactElement {
  const actions = (
    <RecordActions>
      <DeleteButton
        title="Delete this post?"
        message="Members will no longer see it."
        write={useDeleteNews(useRecordId())}
      />
    </RecordActions>
  )
  return <NewsScreen actions={actions} />
}
