import { useState, type ReactElement, type ReactNode } from 'react'
import { Button, Sheet, type ButtonProps } from '@/components/ui'

interface SheetButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** The sheet's title, and the button's name for a screen reader. */
  title: string
  children: (close: () => void) => ReactNode
}

/** A button that opens a form in a sheet. */
export function SheetButton({ title, children, ...button }: SheetButtonProps): ReactElement {
  const [open, setOpen] = useState(false)
  const close = (): void => setOpen(false)
  return (
    <>
      <Button
        variant="secondary"
        accessibilityLabel={title}
        needsInternet
        {...button}
        onPress={() => setOpen(true)}
      />
      <Sheet title={title} visible={open} onClose={close}>
        {children(close)}
      </Sheet>
    </>
  )
}
