import { router } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { TransactionDetail } from '@coop/contracts'
import { SheetButton } from '@/components/office/admin/SheetButton'
import { Button, Notice } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useFormat } from '@/hooks/ui/useFormat'
import { DeleteForm, EditForm } from './correctionForms'
import { ReversalForm } from './ReversalForm'

interface Obstacle {
  message: string
  way?: { label: string; href: string }
}

/** Why a row can't be edited or deleted here, if it can't. */
function useObstacle(row: TransactionDetail): Obstacle | undefined {
  const { lockedThrough } = useIdentity().society
  const format = useFormat()
  const { account, sheetId, reversedById } = row
  if (account.status === 'closed') {
    return { message: `${account.accountNo} is closed. Reopen it to change its transactions.` }
  }
  if (lockedThrough && row.date <= lockedThrough) {
    return {
      message: `The books are locked through ${format.date(lockedThrough)}, so this can’t be edited or deleted.`,
    }
  }
  if (reversedById) return { message: 'To change this, first delete its reversal.' }
  if (!sheetId) return undefined
  const message = 'This came from a recovery sheet, and is changed through that sheet.'
  return { message, way: { label: 'Open the sheet', href: `/admin/recovery/${sheetId}` } }
}

function canBeReversed({ account, category, reversedById }: TransactionDetail): boolean {
  return account.status === 'active' && !reversedById && !['opening', 'reversal'].includes(category)
}

export function TransactionActions({ detail }: { detail: TransactionDetail }): ReactElement {
  const obstacle = useObstacle(detail)
  const way = obstacle?.way
  const leave = (close: () => void): void => {
    close()
    router.dismissTo(`/admin/accounts/${detail.account.id}`)
  }
  const reverse = canBeReversed(detail) && (
    <SheetButton title="Reverse transaction" label="Reverse" icon={Undo2} className="grow">
      {(close) => <ReversalForm row={detail} onDone={close} />}
    </SheetButton>
  )
  if (obstacle) {
    return (
      <>
        <Notice message={obstacle.message}>
          {way && (
            <Button variant="secondary" label={way.label} onPress={() => router.push(way.href)} />
          )}
        </Notice>
        {reverse && <View className="flex-row">{reverse}</View>}
      </>
    )
  }
  return (
    <View className="flex-row flex-wrap gap-3">
      <SheetButton title="Edit transaction" label="Edit" icon={Pencil} className="grow">
        {(close) => <EditForm latest={detail} onDone={close} />}
      </SheetButton>
      {reverse}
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
