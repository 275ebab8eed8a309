import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react'

const HoldContext = createContext<((held: boolean) => void) | null>(null)

/** For a `Form` to say that it has work in it which a fresh start would lose. */
export function useHoldItem(held: boolean): void {
  const setHeld = use(HoldContext)
  useEffect(() => setHeld?.(held), [setHeld, held])
}

interface UntilEditedProps<Item> {
  item: Item
  children: (item: Item) => ReactNode
}

/** A form may open on a saved copy. This starts it afresh on each newer one, while it is untouched. */
export function UntilEdited<Item>({ item, children }: UntilEditedProps<Item>): ReactElement {
  const [held, setHeld] = useState(false)
  const [start, setStart] = useState({ item, count: 0 })
  if (!held && item !== start.item) setStart({ item, count: start.count + 1 })
  return (
    <HoldContext key={start.count} value={setHeld}>
      {children(item)}
    </HoldContext>
  )
}
