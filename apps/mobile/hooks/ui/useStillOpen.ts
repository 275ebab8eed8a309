import { useEffect, useRef } from 'react'

/** For work that ends late: tells whether this screen has been closed in the meantime. */
export function useStillOpen(): () => boolean {
  const open = useRef(true)
  useEffect(() => {
    open.current = true
    return () => {
      open.current = false
    }
  }, [])
  return () => open.current
}
