import type { UseQueryResult } from '@tanstack/react-query'
import type { Director, DirectorMove, NewDirector } from '@coop/contracts'
import { formOf, isPicked, type FormFile } from '@/lib/pickedFile'
import { api } from './api'
import { useFileGuard, useGuardedUpdate } from './useGuardedUpdate'
import { useListedItem } from './useListedItem'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { CHANGES_SAVED, unsent, useRecordSaver, type SavedPart } from './useRecordSaver'
import { boardSource } from './useSavedLists'
import { useRemoval } from './useRemoval'
import { useWrite, type Write } from './useWrite'

const changes = [['board']]

export function useBoard(): Paged<Director> {
  return usePagedQuery(boardSource)
}

export function useDirector(id: string): UseQueryResult<Director> {
  return useListedItem('board', id, api.board.get)
}

type DirectorDraft = NewDirector & { file: FormFile | null }

function listed(id: string): SavedPart {
  const run = (): Promise<void> => api.board.remove({ params: { id } })
  return {
    news: 'The director is on the list',
    takeBack: { label: 'Delete the director', done: 'Deleted', run },
  }
}

/** Resolves to the director's id. */
export function useSaveDirector(director?: Director): Write<DirectorDraft, string> {
  const guard = useGuardedUpdate(director)
  const isFileChanged = useFileGuard(director?.photo ?? null)
  const saveText = useRecordSaver<NewDirector, Director>(
    {
      create: api.board.create,
      marks: (body) => [body.name, body.position],
      update: ({ params, body }) => guard(body, (body) => api.board.update({ params, body })),
    },
    director?.id
  )
  return useWrite(
    async ({ file, ...body }: DirectorDraft) => {
      const { id, photo } = await saveText(body)
      const params = { id }
      if (!isFileChanged(file, photo)) return id
      if (!file) await api.board.removePhoto({ params })
      if (file && isPicked(file)) {
        const saved = director ? CHANGES_SAVED : listed(id)
        await api.board.setPhoto({ params, form: formOf(file) }).catch(unsent(file.name, saved))
      }
      return id
    },
    { done: 'Saved', changes }
  )
}

export function useMoveDirector(id: string): Write<DirectorMove, void> {
  return useWrite((body: DirectorMove) => api.board.move({ params: { id }, body }), { changes })
}

export function useDeleteDirector(id: string): Write<void, void> {
  return useRemoval(() => api.board.remove({ params: { id } }), { done: 'Deleted', changes })
}
