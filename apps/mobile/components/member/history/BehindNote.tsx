import type { ReactElement } from 'react'
import { Notice } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import type { Loadable } from '@/hooks/data/useScreenData'

interface BehindNoteProps {
  /** "This history" */
  older: string
  /** "The balance above" */
  newer: string
  /** The older one's query. */
  query: Pick<Loadable, 'dataUpdatedAt' | 'isFetching'>
}

/** Stands between two parts of a screen that were read before and after a change. */
export function BehindNote({ older, newer, query }: BehindNoteProps): ReactElement {
  const saved = `${older} is from ${useFormat().when(query.dataUpdatedAt)}, and has changed since.`
  const advice = query.isFetching ? 'Updating it…' : `${newer} is newer.`
  return <Notice kind={query.isFetching ? 'info' : 'warning'} message={`${saved} ${advice}`} />
}
