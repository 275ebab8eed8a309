import { useState, type ReactElement, type ReactNode } from 'react'
import type { Listing } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { Button, RowGroup, Text } from '@/components/ui'

const SHOWN_AT_FIRST = 4

interface ShortListProps<Item> {
  listing: Listing<Item>
  /** Says what the rows are. */
  heading: ReactElement
  renderRow: (item: Item, index: number) => ReactElement
}

/** A few rows of a preview, so that the button under it stays within reach. */
export function ShortList<Item>({ listing, heading, renderRow }: ShortListProps<Item>): ReactNode {
  const [open, setOpen] = useState(false)
  const { count, items } = listing
  if (count === 0) return null
  const shown = open ? items : items.slice(0, SHOWN_AT_FIRST)
  return (
    <>
      {heading}
      <RowGroup>{shown.map(renderRow)}</RowGroup>
      {shown.length < items.length && (
        <Button
          variant="quiet"
          label={`Show ${countOf(items.length - shown.length, 'more row')}`}
          onPress={() => setOpen(true)}
        />
      )}
      {open && count > items.length && (
        <Text tone="muted">
          {countOf(count - items.length, 'more row is', 'more rows are')} not listed.
        </Text>
      )}
    </>
  )
}
