import { useState, type ReactElement, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import { amountOrZeroField, reasonField } from '@coop/contracts'
import type { Answers, OfficeSheet, RecoveryRow, SheetOutcome } from '@coop/contracts'
import { AccountPicker } from '@/components/office/accounts/AccountPicker'
import { areAnswered, QuestionList } from '@/components/office/batches/QuestionList'
import { AmountField, FieldFrame, Form, NOT_SENT, Notice, TextField } from '@/components/ui'
import { useSaveRow } from '@/hooks/data/useSheetRowWrites'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { EXCESS_LABEL, SavingsChoice } from './SavingsChoice'

const NO_ANSWER = 'Enter an amount, or 0 if nothing was recovered'

const amountOrEmpty = z
  .string()
  .transform((text) => text || undefined)
  .pipe(amountOrZeroField.optional())

const rowSchema = z.object({
  accountId: z.string().min(1, 'Choose an account'),
  recoveredAmount: amountOrEmpty,
  dueAmount: amountOrEmpty,
  interest: amountOrEmpty,
  excessAccountId: z.string().optional(),
  reason: reasonField,
})

interface RowFormProps {
  sheet: OfficeSheet
  /** Left out to add a row. */
  row?: RecoveryRow
  onSaved: () => void
  footer?: ReactNode
}

/** One row's figures. On a posted sheet, saving corrects the account by the difference. */
export function RowForm({ sheet, row, onSaved, footer }: RowFormProps): ReactElement {
  const form = useZodForm(rowSchema, {
    accountId: row ? (row.accountId ?? row.accountNo) : '',
    recoveredAmount: row?.answered ? row.recoveredAmount : '',
    dueAmount: row?.dueAmount ?? '',
    interest: row?.interest ?? '',
    excessAccountId: row?.excessAccountId ?? undefined,
    reason: '',
  })
  const { control } = form
  const { save, preview } = useSaveRow(sheet.id, row)
  const [seen, setSeen] = useState<SheetOutcome>()
  const [answers, setAnswers] = useState<Answers>({})
  const excessAccountId = useWatch({ control, name: 'excessAccountId' })
  const [blocked] = seen?.blocked.items ?? []
  const overpaid = blocked?.needsDeposit ? blocked : excessAccountId && row
  const isPosted = sheet.postedOn !== null

  const submit = async (values: z.output<typeof rowSchema>): Promise<unknown> => {
    const entry = {
      ...values,
      answers,
      // What is due follows a changed interest, unless it was typed over too.
      dueAmount: values.dueAmount === row?.dueAmount ? undefined : values.dueAmount,
      interest: values.interest === row?.interest ? undefined : values.interest,
    }
    const changesDemand = row && !row.answered && (entry.dueAmount ?? entry.interest)
    if (row && !entry.recoveredAmount && !changesDemand) {
      form.setError('recoveredAmount', { message: NO_ANSWER }, { shouldFocus: true })
      return NOT_SENT
    }
    if (isPosted) {
      const outcome = await preview(entry)
      setSeen(outcome)
      if (outcome.blocked.count > 0 || !areAnswered(outcome.questions, answers)) return NOT_SENT
    }
    return save(entry).then(onSaved)
  }
  return (
    <Form form={form} onSubmit={submit} submitLabel={row ? 'Save' : 'Add row'} footer={footer}>
      {!row && <AccountPicker control={control} name="accountId" label="Account" />}
      <AmountField
        control={control}
        name="recoveredAmount"
        label="Recovered"
        optional={!row && !isPosted}
        autoFocus={!!row}
        selectTextOnFocus
        emptyError={NO_ANSWER}
        hint={`Type 0 if nothing was deducted.${isPosted ? ' The account is corrected by the difference.' : ''}`}
      />
      <AmountField
        control={control}
        name="dueAmount"
        label="Due"
        optional={!row}
        hint={row ? undefined : 'Leave it empty to take it from the account’s terms.'}
      />
      {row?.accountType === 'loan' && (
        <AmountField control={control} name="interest" label="Interest for the month" />
      )}
      {isPosted && <TextField control={control} name="reason" label="Reason" optional />}
      {blocked && <Notice kind="error" message={blocked.message} />}
      {!!overpaid && (
        <FieldFrame label={EXCESS_LABEL}>
          <SavingsChoice
            memberId={overpaid.memberId}
            value={excessAccountId}
            onChange={(id) => form.setValue('excessAccountId', id, { shouldDirty: true })}
          />
        </FieldFrame>
      )}
      <QuestionList questions={seen?.questions ?? []} answers={answers} onChange={setAnswers} />
    </Form>
  )
}
