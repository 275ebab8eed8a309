import type { ReactElement } from 'react'
import type { Write } from '@/hooks/useWrite'
import { confirm } from '@/store/overlays'
import { Button, type ButtonProps } from './Button'

interface ConfirmButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'className'> {
  question: { title: string; message: string }
  write: Write<void, unknown>
  onDone?: () => void
}

/** For a write that cannot be undone: it asks first, with its own label as the answer. */
export function ConfirmButton(props: ConfirmButtonProps): ReactElement {
  const { question, write, onDone, ...button } = props
  const ask = async (): Promise<void> => {
    const agreed = await confirm({ ...question, confirmLabel: button.label, destructive: true })
    if (agreed && (await write.run())) onDone?.()
  }
  return (
    <Button
      {...button}
      variant="caution"
      needsInternet
      busy={write.busy}
      onPress={() => void ask()}
    />
  )
}
