import { useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import type { NewNewsItem, NewsItem } from '@coop/contracts'
import type { RemoteFile } from '@/lib/downloads'
import { formOf, isPicked, type FormFile } from '@/lib/pickedFile'
import { api } from './api'
import { useFileGuard, useGuardedUpdate } from './useGuardedUpdate'
import { useListedItem } from './useListedItem'
import { newsSource } from './useNewsAlerts'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { CHANGES_SAVED, unsent, useRecordSaver, type SavedPart } from './useRecordSaver'
import { useRemoval } from './useRemoval'
import { useWrite, type Write } from './useWrite'

export function useNewsList(): Paged<NewsItem> {
  return usePagedQuery(newsSource(useQueryClient()))
}

export function useNewsItem(id: string): UseQueryResult<NewsItem> {
  return useListedItem('news', id, api.news.get)
}

export function newsFile(id: string, attachmentId: string): RemoteFile {
  const getLink: RemoteFile['getLink'] = () => api.news.attachmentLink({ params: { id } })
  return { key: `news/${id}`, version: attachmentId, getLink }
}

type NewsDraft = NewNewsItem & { file: FormFile | null }

function published(id: string): SavedPart {
  const run = (): Promise<void> => api.news.remove({ params: { id } })
  return {
    news: 'The post is published',
    takeBack: { label: 'Delete the post', done: 'Deleted', run },
  }
}

/** Resolves to the item's id. */
export function useSaveNews(item?: NewsItem): Write<NewsDraft, string> {
  const guard = useGuardedUpdate(item)
  const isFileChanged = useFileGuard(item?.attachment?.id ?? null)
  const saveText = useRecordSaver<NewNewsItem, NewsItem>(
    {
      create: api.news.create,
      marks: ({ title, body }) => [title, body],
      update: ({ params, body }) => guard(body, (body) => api.news.update({ params, body })),
    },
    item?.id
  )
  return useWrite(
    async ({ file, ...body }: NewsDraft) => {
      const { id, attachment } = await saveText(body)
      const params = { id }
      if (!isFileChanged(file, attachment?.id ?? null)) return id
      if (!file) await api.news.detach({ params })
      if (file && isPicked(file)) {
        const saved = item ? CHANGES_SAVED : published(id)
        await api.news.attach({ params, form: formOf(file) }).catch(unsent(file.name, saved))
      }
      return id
    },
    { done: item ? 'Saved' : 'Published' }
  )
}

export function useDeleteNews(id: string): Write<void, void> {
  return useRemoval(() => api.news.remove({ params: { id } }), { done: 'Deleted' })
}
