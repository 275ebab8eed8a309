import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useOpen, useSlimPane } from '@/hooks/ui/usePane'
import { Button } from './Button'

interface AddButtonProps {
  label: string
  /** In full, for a screen reader: "New application". */
  name: string
  href: string
}

/** In a list's header: opens the form for a new item. */
export function AddButton({ label, name, href }: AddButtonProps): ReactElement {
  const open = useOpen()
  const icon = useSlimPane() ? undefined : Plus
  return (
    <Button
      icon={icon}
      label={label}
      accessibilityLabel={name}
      needsInternet
      onPress={() => open(href)}
    />
  )
}
