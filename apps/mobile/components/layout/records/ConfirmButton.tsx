import { router } from 'expo-router'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { Button, confirm, type ButtonProps } from '@/components/ui'
import { useRecordPaths } from '@/hooks/ui/useRecordPaths'
import type { Write } from '@/hooks/data/useWrite'

interface Ending {
  title: string
  message: string
  write: Write<void, unknown>
}

interface ConfirmButtonProps extends Ending, Pick<ButtonProps, 'label' | 'icon'> {
  onDone?: () => void
}

/** For a write that cannot be undone: it asks first, with its own label as the answer. */
export function ConfirmButton(props: ConfirmButtonProps): ReactElement {
  const { title, message, write, onDone, ...button } = props
  const ask = async (): Promise<void> => {
    const agreed = await confirm({ title, message, confirmLabel: button.label, destructive: true })
    if (agreed && (await write.run())) onDone?.()
  }
  return (
    <Button
      {...button}
      variant="caution"
      needsInternet
      busy={write.busy}
      onPress={() => void ask()}
      className="grow"
    />
  )
}

export function DeleteButton(props: Ending): ReactElement {
  const { list } = useRecordPaths()
  return (
    <ConfirmButton {...props} icon={Trash} label="Delete" onDone={() => router.dismissTo(list)} />
  )
}
