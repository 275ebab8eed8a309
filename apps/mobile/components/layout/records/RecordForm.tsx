import { router } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Button } from '@/components/ui'
import { Form, type FormProps } from '@/components/ui/fields/Form'
import { UnsentFileError } from '@/hooks/data/useRecordSaver'
import { useRemoval } from '@/hooks/data/useRemoval'
import { useRecordPaths } from '@/hooks/ui/useRecordPaths'
import type { Question } from '@/store/overlays'

interface RecordFormProps<Input extends FieldValues, Output> extends Pick<
  FormProps<Input, Output>,
  'form' | 'submitLabel' | 'children'
> {
  /** Saves the text and then the files, and resolves to the record's id. */
  save: (values: Output) => Promise<string>
}

function questionAbout({ summary, saved }: UnsentFileError): Question {
  return {
    title: 'Leave without the file?',
    message: `${summary} Stay to finish${saved.takeBack ? ', or to take it back' : ''}.`,
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
  }
}

/** The form of a record that has files. If one fails, it offers to finish or to take the record back. */
export function RecordForm<Input extends FieldValues, Output>(
  props: RecordFormProps<Input, Output>
): ReactElement {
  const { save, submitLabel, ...rest } = props
  const { list, showSaved } = useRecordPaths()
  const [unsent, setUnsent] = useState<UnsentFileError>()
  const [takenBack, setTakenBack] = useState(false)
  const takeBack = unsent?.saved.takeBack
  const undo = useRemoval(async () => takeBack?.run(), { done: takeBack?.done })
  // After a render, by when the form has stopped asking before it is left.
  useEffect(() => {
    if (takenBack) router.dismissTo(list)
  }, [takenBack, list])

  const send = (values: Output): Promise<void> =>
    save(values).then(showSaved, (error: unknown) => {
      if (error instanceof UnsentFileError) setUnsent(error)
      throw error
    })
  const finishLabel = unsent?.refused ? 'Finish' : 'Retry upload'
  return (
    <Form
      {...rest}
      submitLabel={unsent ? finishLabel : submitLabel}
      onSubmit={send}
      askBeforeLeaving={!takenBack}
      leaveQuestion={unsent && questionAbout(unsent)}
      footer={
        takeBack && (
          <Button
            variant="caution"
            label={takeBack.label}
            needsInternet
            busy={undo.busy}
            disabled={rest.form.formState.isSubmitting}
            onPress={() => void undo.run().then(setTakenBack)}
          />
        )
      }
    />
  )
}
