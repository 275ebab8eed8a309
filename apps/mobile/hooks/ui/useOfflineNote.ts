import { createContext, use, useEffect } from 'react'
import { messages } from '@coop/contracts'

export const OFFLINE_NOTE = `${messages.needsInternet} to send or download`

/** A screen or a sheet counts its buttons that are off for want of internet, to say why just once. */
export const ButtonsOffContext = createContext<
  ((change: (count: number) => number) => void) | null
>(null)

/** Asks for the note while it is `needed`, and tells whether it shows. */
export function useOfflineNote(needed: boolean): boolean {
  const setCount = use(ButtonsOffContext)
  useEffect(() => {
    if (!needed) return undefined
    setCount?.((count) => count + 1)
    return () => setCount?.((count) => count - 1)
  }, [needed, setCount])
  return needed && setCount !== null
}
