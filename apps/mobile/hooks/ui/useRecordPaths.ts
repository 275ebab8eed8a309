import { router, useLocalSearchParams, usePathname } from 'expo-router'
import { use, useEffect, useRef } from 'react'
import { DetailOpenContext, usePane } from './usePane'
import { useStillOpen } from './useStillOpen'

/** The `[id]` in this screen's address. */
export function useRecordId(): string {
  return useLocalSearchParams<{ id: string }>().id
}

interface RecordPaths {
  list: string
  pathOf: (id: string) => string
  /** Leaves the record's form for the record. */
  showSaved: (id: string) => void
}

/** The addresses in a `TwoPane` folder that has `new`, `[id]` and `[id]/edit` under its list. */
export function useRecordPaths(): RecordPaths {
  const list = usePane()?.base ?? ''
  const stillOpen = useStillOpen()
  const pathOf = (id: string): string => `${list}/${id}`
  // Back to the record where the form was opened from it, and otherwise in the form's place.
  const showSaved = (id: string): void => {
    if (stillOpen()) router.dismissTo(pathOf(id))
  }
  return { list, pathOf, showSaved }
}

/** When a list turns to another `view`, the record beside it closes. A form stays open. */
export function useCloseOnChange(view: string | undefined): void {
  const pane = usePane()
  const detailOpen = use(DetailOpenContext)
  const isForm = /\/(new|edit|reply)$/.test(usePathname())
  const shown = useRef(view)
  useEffect(() => {
    if (shown.current === view) return
    shown.current = view
    if (pane?.split && detailOpen && !isForm) router.dismissTo(pane.base)
  })
}
