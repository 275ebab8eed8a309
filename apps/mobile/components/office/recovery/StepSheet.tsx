import { router } from 'expo-router'
import type { ReactElement } from 'react'
import type { OfficeSheetDetail, RecoveryRow } from '@coop/contracts'
import { formatMonth, type CalendarDate } from '@coop/domain'
import { Button, Notice, Sheet } from '@/components/ui'
import { ExceptionsSheet } from './ExceptionsSheet'
import { RowForm } from './RowForm'
import { RowSheet } from './RowSheet'
import { PostingForm, RedatingForm, RemovalForm, UndoForm } from './StepForms'

export type Step =
  | { name: 'exceptions' | 'add' | 'post' | 'undo' | 'delete' }
  | { name: 'row'; row: RecoveryRow }
  | { name: 'redate'; from: CalendarDate }

export interface SheetPartProps {
  sheet: OfficeSheetDetail
  onStep: (step: Step | null) => void
}

/** Whatever the office has opened over a sheet. */
export function StepSheet({ sheet, step, onStep }: SheetPartProps & { step: Step }): ReactElement {
  const month = formatMonth(sheet.month)
  const close = (): void => onStep(null)
  const leave = (): void => {
    close()
    router.dismissTo('/admin/recovery')
  }
  const framed = (title: string, content: ReactElement): ReactElement => (
    <Sheet title={title} visible onClose={close}>
      {content}
    </Sheet>
  )
  // Its reply was lost, or a colleague was quicker.
  const alreadyDone = (message: string): ReactElement => (
    <>
      <Notice kind="success" message={message} />
      <Button label="Done" onPress={close} />
    </>
  )
  const form = { sheet, onDone: close }
  switch (step.name) {
    case 'exceptions':
      return (
        <ExceptionsSheet sheet={sheet} onClose={close} onDone={() => onStep({ name: 'post' })} />
      )
    case 'row':
      return <RowSheet sheet={sheet} row={step.row} onClose={close} />
    case 'add':
      return framed('Add a row', <RowForm sheet={sheet} onSaved={close} />)
    case 'post':
      return framed(
        `Post ${month}`,
        sheet.postedOn && !sheet.waiting ? (
          alreadyDone('This sheet has been posted. Nothing is left to credit.')
        ) : (
          <PostingForm {...form} />
        )
      )
    case 'redate':
      return framed('Change date', <RedatingForm {...form} from={step.from} />)
    case 'undo':
      return framed(
        `Undo the posting of ${month}?`,
        sheet.postedOn ? <UndoForm {...form} /> : alreadyDone('The posting has been undone.')
      )
    case 'delete':
      return framed(`Delete ${month}?`, <RemovalForm sheet={sheet} onDone={leave} />)
  }
}
