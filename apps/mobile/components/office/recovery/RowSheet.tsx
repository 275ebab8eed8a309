import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { OfficeSheet, RecoveryRow } from '@coop/contracts'
import { isZero, joined } from '@/components/member/payments/paymentLooks'
import { Button, confirm, Notice, Sheet, Text } from '@/components/ui'
import { useRemoveRow } from '@/hooks/data/useSheetRowWrites'
import { useFormat } from '@/hooks/ui/useFormat'
import { RowForm } from './RowForm'

interface RowSheetProps {
  sheet: OfficeSheet
  row: RecoveryRow
  onClose: () => void
  onSaved?: () => void
}

function RowActions({ sheet, row, onClose, onSaved = onClose }: RowSheetProps): ReactElement {
  const removal = useRemoveRow(row)
  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: `Remove ${row.accountNo} from this sheet?`,
      message: sheet.postedOn
        ? 'What this row posted is taken back, and kept as a correction.'
        : 'Nothing will be due from this account for the month. If it was due but not deducted, type 0 instead.',
      confirmLabel: 'Remove',
      destructive: true,
    })
    if (agreed && (await removal.run())) onSaved()
  }
  const openAccount = (): void => {
    onClose()
    router.push(`/admin/accounts/${row.accountId}`)
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {row.accountId && !!sheet.postedOn && (
        <Button
          variant="secondary"
          label="Open the account"
          onPress={openAccount}
          className="grow"
        />
      )}
      {!row.isReversed && (
        <Button
          variant="caution"
          label="Remove row"
          needsInternet
          busy={removal.busy}
          onPress={() => void remove()}
          className="grow"
        />
      )}
    </View>
  )
}

export function RowSheet(props: RowSheetProps): ReactElement {
  const { sheet, row, onClose, onSaved = onClose } = props
  const { money } = useFormat()
  const arrears = !isZero(row.arrears) && `due includes ${money(row.arrears)} of arrears`
  const actions = <RowActions {...props} />
  return (
    <Sheet title={row.fullName} visible onClose={onClose}>
      <Text tone="muted">{joined(row.accountNo, row.schemeName, arrears)}</Text>
      {row.isReversed ? (
        <>
          <Notice message="This row’s credit was reversed, so it counts as nothing and cannot be changed." />
          {actions}
        </>
      ) : (
        <RowForm {...{ sheet, row, onSaved }} footer={actions} />
      )}
    </Sheet>
  )
}
