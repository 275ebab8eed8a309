import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { HeldAccount } from '@coop/contracts'
import { toMinor } from '@coop/domain'
import { isActive } from '@/components/accounts/accountLooks'
import { deleteOrOffer } from '@/components/admin/deleteOrOffer'
import { SheetButton } from '@/components/admin/SheetButton'
import { Button, confirm, toast } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useChangeAccount, useDeleteAccount } from '@/hooks/useOfficeAccounts'
import { AccountForm } from './AccountForm'
import { OFFICE_ACCOUNTS } from './OfficeAccountRow'

export function ManageAccount({ account }: { account: HeldAccount }): ReactElement {
  const { id, accountNo: name, balance, membershipNo } = account
  const holder = { id: account.memberId, fullName: account.memberName, membershipNo }
  const format = useFormat()
  const [change, remove] = [useChangeAccount(id), useDeleteAccount(id)]
  const active = isActive(account)

  const reopen = async (): Promise<void> => {
    if (await change.run({ status: 'active' })) toast(`${name} reopened`)
  }
  const close = async (): Promise<void> => {
    if (await change.run({ status: 'closed' })) toast(`${name} closed`)
  }
  const held =
    toMinor(balance) === 0
      ? ''
      : ` Its balance of ${format.money(balance)} will leave the member’s total.`
  const askToClose = async (): Promise<void> => {
    const message = `It will take no transactions until it is reopened.${held}`
    const question = { title: `Close ${name}?`, message, confirmLabel: 'Close account' }
    if (await confirm({ ...question, destructive: true })) await close()
  }
  const instead = active ? { label: 'Close instead', run: close, note: held } : undefined

  return (
    <View className="flex-row flex-wrap gap-2">
      <SheetButton title="Edit account" label="Edit" icon={Pencil} className="grow">
        {(done) => <AccountForm account={account} holder={holder} onSaved={done} />}
      </SheetButton>
      <Button
        variant="secondary"
        icon={active ? Lock : LockOpen}
        label={active ? 'Close' : 'Reopen'}
        accessibilityLabel={active ? 'Close account' : 'Reopen account'}
        needsInternet
        busy={change.busy}
        onPress={() => void (active ? askToClose() : reopen())}
        className="grow"
      />
      <Button
        variant="caution"
        icon={Trash}
        label="Delete"
        accessibilityLabel="Delete account"
        needsInternet
        busy={remove.busy}
        onPress={() => void deleteOrOffer({ name, remove, list: OFFICE_ACCOUNTS, instead })}
        className="grow"
      />
    </View>
  )
}
