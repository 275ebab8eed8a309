import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { notify } from '@/lib/device/notifications'
import { warn } from '@/lib/errors'
import { newEntriesText } from '@/lib/newEntries'
import { keptOffline } from '@/lib/queryClient'
import { useHome } from './useHome'

// The change last told of. It lives in the session's cache, so each sign-in starts without one.
const TOLD_KEY = ['entriesTold']

/** Raises a notice when a refresh brings new entries, except on a session's first load. */
export function useEntryAlerts(): void {
  const client = useQueryClient()
  const { data: home } = useHome()
  useEffect(() => {
    if (!home) return
    const told = client.getQueryData<string>(TOLD_KEY)
    const latest = home.activity[0]?.changedAt ?? ''
    if (told !== undefined && latest <= told) return
    client.setQueryDefaults(TOLD_KEY, keptOffline)
    client.setQueryData(TOLD_KEY, latest)
    if (told === undefined || home.unseen.count === 0) return
    // A locked phone shows its notices to anyone, so this names no amount and no account.
    const title = newEntriesText(home.unseen.count)
    notify([{ href: '/activity', title, body: 'Open the app to see what has changed.' }]).catch(
      warn
    )
  }, [client, home])
}
