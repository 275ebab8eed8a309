import type { ReactElement } from 'react'
import type { Headline } from '@coop/contracts'
import type { Icon } from '@/components/ui/display/icon'
import { ListRow } from '@/components/ui/lists/ListRow'
import { useFormat } from '@/hooks/ui/useFormat'
import { useIdentity } from '@/hooks/data/useIdentity'
import { eventText, newsTypeNames } from './newsLooks'

interface NewsRowProps {
  item: Headline
  href: string
  icon?: Icon
}

export function NewsRow({ item, href, icon }: NewsRowProps): ReactElement {
  const format = useFormat()
  const { timeZone } = useIdentity().society
  const { title, type, publishedAt, eventDate } = item
  return (
    <ListRow
      {...{ title, href, icon }}
      subtitle={`${newsTypeNames[type]} · ${eventDate ? 'published ' : ''}${format.dateOf(publishedAt)}`}
      badge={eventDate ? { label: `On ${eventText(eventDate, timeZone, format)}` } : undefined}
    />
  )
}
