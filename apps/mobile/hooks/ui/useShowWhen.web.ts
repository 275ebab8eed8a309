import { useEffect, useRef, type Ref } from 'react'

/** Scrolls to an element when it gets a message: Enter sends a form whose end may be out of sight. */
export function useShowWhen(message: string | undefined): Ref<Element> {
  const element = useRef<Element>(null)
  useEffect(() => {
    if (message !== undefined) element.current?.scrollIntoView({ block: 'nearest' })
  }, [message])
  return element
}
