import { useState, type ReactElement, type ReactNode } from 'react'
import { RowGroup } from '../display/Card'
import type { Icon } from '../display/icon'
import { ListRow } from '../lists/ListRow'
import { Sheet } from './Sheet'

interface SheetRowProps {
  icon: Icon
  title: string
  subtitle: string
  /** Where it differs from the row's. */
  sheetTitle?: string
  children: (close: () => void) => ReactNode
}

/** A row in a card of its own, which opens a sheet. */
export function SheetRow({ sheetTitle, children, ...row }: SheetRowProps): ReactElement {
  const [open, setOpen] = useState(false)
  const close = (): void => setOpen(false)
  return (
    <>
      <RowGroup>
        <ListRow {...row} onPress={() => setOpen(true)} />
      </RowGroup>
      <Sheet title={sheetTitle ?? row.title} visible={open} onClose={close}>
        {children(close)}
      </Sheet>
    </>
  )
}
