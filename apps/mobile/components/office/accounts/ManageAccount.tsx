import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { HeldAccount } from '@coop/contracts'
import { accountRules, shownBalance, toMinor } from '@coop/domain'
import { isActive } from '@/components/member/accounts/accountLooks'
import { deleteOrOffer } from '@/components/office/admin/deleteOrOffer'
import { SheetButton } from '@/components/office/admin/SheetButton'
import { Button, confirm, toast } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useChangeAccount, useDeleteAccount } from '@/hooks/data/useOfficeAccounts'
import { AccountForm } from './AccountForm'
import { OFFICE_ACCOUNTS } from './OfficeAccountRow'

export function ReopenButton({ account }: { account: HeldAccount }): ReactElement {
  const change = useChangeAccount(account.id)
  const reopen = async (): Promise<void> => {
    if (await change.run({ status: 'active' })) toast(`${account.accountNo} reopened`)
  }
  return (
    <Button
      variant="secondary"
      icon={LockOpen}
      label="Reopen"
      accessibilityLabel="Reopen account"
      needsInternet
      busy={change.busy}
      onPress={() => void reopen()}
      className="grow"
    />
  )
}

function Endings({
  account,
  onClosed,
}: {
  account: HeldAccount
  onClosed?: () => void
}): ReactElement {
  const { id, accountNo: name, type, balance } = account
  const format = useFormat()
  const [change, remove] = [useChangeAccount(id), useDeleteAccount(id)]

  const close = async (): Promise<void> => {
    if (!(await change.run({ status: 'closed' }))) return
    onClosed?.()
    toast(`${name} closed`)
  }
  const left = format.money(shownBalance(type, balance))
  const leaving = accountRules[type].isSavings
    ? ` Its balance of ${left} will leave the member’s total.`
    : ` The ${left} that is still owed will no longer be collected.`
  const held = toMinor(balance) === 0 ? '' : leaving
  const askToClose = async (): Promise<void> => {
    const message = `${name} will take no transactions until it is reopened.${held}`
    const question = { title: 'Close this account?', message, confirmLabel: 'Close account' }
    if (await confirm({ ...question, destructive: true })) await close()
  }
  const instead = isActive(account) ? { label: 'Close instead', run: close, note: held } : undefined

  return (
    <View className="flex-row flex-wrap gap-3 border-t border-line pt-4">
      {instead && (
        <Button
          variant="secondary"
          icon={Lock}
          label="Close account"
          needsInternet
          busy={change.busy}
          onPress={() => void askToClose()}
          className="grow"
        />
      )}
      <Button
        variant="caution"
        icon={Trash}
        label="Delete account"
        needsInternet
        busy={remove.busy}
        onPress={() => void deleteOrOffer({ name, remove, list: OFFICE_ACCOUNTS, instead })}
        className="grow"
      />
    </View>
  )
}

/** Editing, closing and deleting are rare, so they keep out of the balance's way. */
export function ManageAccount({ account }: { account: HeldAccount }): ReactElement {
  const { memberId: id, memberName: fullName, membershipNo } = account
  return (
    <SheetButton title="Edit account" label="Edit" icon={Pencil} className="grow">
      {(done) => (
        <AccountForm
          account={account}
          holder={{ id, fullName, membershipNo }}
          onSaved={done}
          footer={(edited) => <Endings account={account} onClosed={edited ? undefined : done} />}
        />
      )}
    </SheetButton>
  )
}
