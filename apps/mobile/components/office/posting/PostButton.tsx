import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import type { HeldAccount } from '@coop/contracts'
import { SheetButton } from '@/components/office/admin/SheetButton'
import { useSlimPane } from '@/hooks/ui/usePane'
import { EntryForm } from './EntryForm'
import { usePostingForm } from './usePostingForm'

function PostForm({ account, onDone }: { account: HeldAccount; onDone: () => void }): ReactElement {
  return <EntryForm {...usePostingForm(account, onDone)} account={account} />
}

export function PostButton({ account }: { account: HeldAccount }): ReactElement {
  const icon = useSlimPane() ? undefined : Plus
  return (
    <SheetButton title="Post a transaction" label="Post" icon={icon} variant="primary">
      {(close) => <PostForm account={account} onDone={close} />}
    </SheetButton>
  )
}
