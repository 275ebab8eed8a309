import type { UseQueryResult } from '@tanstack/react-query'
import type { Application, NewDecision, Page, Remark, ReviewFilter } from '@coop/contracts'
import type { RemoteFile } from '@/lib/downloads'
import { api } from './api'
import { useListedItem } from './useListedItem'
import { usePagedQuery, type Paged, type PagedSource } from './usePagedQuery'
import { ownApplicationsSource } from './useSavedLists'
import { useRemoval } from './useRemoval'
import { useWrite, type Write } from './useWrite'

/** The member's own, or for the board and the office, everyone's: all, or those of one status. */
export type ApplicationView = 'mine' | 'all' | ReviewFilter

function sourceOf(view: ApplicationView): PagedSource<Page<Application>> {
  if (view === 'mine') return ownApplicationsSource
  const status = view === 'all' ? undefined : view
  return {
    queryKey: ['applications', 'list', view],
    persist: true,
    fetchPage: ({ cursor, signal }) =>
      api.applications.review({ query: { cursor, status }, signal }),
  }
}

export function useApplications(view: ApplicationView): Paged<Application> {
  return usePagedQuery(sourceOf(view))
}

export function useApplication(id: string): UseQueryResult<Application> {
  return useListedItem('applications', id, api.applications.get)
}

export function applicationFile(id: string, attachmentId: string): RemoteFile {
  return {
    key: `attachment/${attachmentId}`,
    version: attachmentId,
    getLink: () => api.applications.attachmentLink({ params: { id, attachmentId } }),
  }
}

export function useWithdraw(id: string): Write<void, Application> {
  return useWrite(() => api.applications.withdraw({ params: { id } }), { done: 'Withdrawn' })
}

export function useDecide(id: string): Write<NewDecision, Application> {
  const decide = (body: NewDecision): Promise<Application> =>
    api.applications.decide({ params: { id }, body })
  return useWrite(decide, { done: 'Decision saved' })
}

export function useEditRemark(id: string): Write<Remark, Application> {
  const edit = (body: Remark): Promise<Application> =>
    api.applications.editRemark({ params: { id }, body })
  return useWrite(edit, { done: 'Remark saved' })
}

export function useDeleteApplication(id: string): Write<void, void> {
  return useRemoval(() => api.applications.remove({ params: { id } }), { done: 'Deleted' })
}
