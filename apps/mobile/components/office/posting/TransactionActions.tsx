import { router } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { TransactionDetail } from '@coop/contracts'
import { SheetButton } from '@/components/office/admin/SheetButton'
import { Button, Notice } from '@/components/ui'
import { DeleteForm, EditForm } from './correctionForms'

export function TransactionActions({ detail }: { detail: TransactionDetail }): ReactElement {
  const { account, sheetId } = detail
  if (sheetId) {
    return (
      <Notice message="This came from a recovery sheet, and is changed through that sheet.">
        <Button
          variant="secondary"
          label="Open the sheet"
          onPress={() => router.push(`/admin/recovery/${sheetId}`)}
        />
      </Notice>
    )
  }
  if (account.status === 'closed') {
    return (
      <Notice message={`${account.accountNo} is closed. Reopen it to change its transactions.`} />
    )
  }
  const leave = (close: () => void): void => {
    close()
    router.dismissTo(`/admin/accounts/${account.id}`)
  }
  return (
    <View className="flex-row flex-wrap gap-3">
      <SheetButton title="Edit transaction" label="Edit" icon={Pencil} className="grow">
        {(close) => <EditForm latest={detail} onDone={close} />}
      </SheetButton>
      <SheetButton
        title="Delete transaction"
        label="Delete"
        icon={Trash}
        variant="caution"
        className="grow"
      >
        {(close) => <DeleteForm latest={detail} onDone={() => leave(close)} />}
      </SheetButton>
    </View>
  )
}
