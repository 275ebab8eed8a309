import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form'
import { View } from 'react-native'
import { ApiError } from '@coop/client'
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard'
import { useShowWhen } from '@/hooks/ui/useShowWhen'
import { useStillOpen } from '@/hooks/ui/useStillOpen'
import { dismissKeyboard } from '@/lib/device/keyboard'
import { isPassing, messageOf } from '@/lib/errors'
import { useOnline } from '@/store/connectivity'
import { toast, type Question } from '@/store/overlays'
import { useHoldItem } from './UntilEdited'
import { Button, type ButtonProps } from '../controls/Button'
import { Notice } from '../states/Notice'

interface FormLink {
  submit: () => void
  /** The fields on show, in order, each with a way to focus it if it takes typing. */
  fields: Map<string, (() => void) | undefined>
}

export const FormContext = createContext<FormLink | null>(null)

/** For `onSubmit` to give when its user has thought better of it, so that the text stays unsaved. */
export const NOT_SENT = Symbol('not sent')

export interface FormProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>
  /** If it rejects, the server's messages go to their fields, and any other above the button. */
  onSubmit: (values: Output) => Promise<unknown> | void
  submitLabel: string
  submitVariant?: ButtonProps['variant']
  /** Turn off for a form that sends nothing, such as a filter. */
  needsInternet?: boolean
  /** Turn off where nothing worth keeping is typed. */
  askBeforeLeaving?: boolean
  /** What to ask before leaving, where "Discard your changes?" would not be true. */
  leaveQuestion?: Question
  children?: ReactNode
  /** Under the submit button. */
  footer?: ReactNode
}

export function Form<Input extends FieldValues, Output>(
  props: FormProps<Input, Output>
): ReactElement {
  const { form, needsInternet = true, askBeforeLeaving = true, leaveQuestion } = props
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control })
  const [fields] = useState<FormLink['fields']>(() => new Map())
  const [failure, setFailure] = useState<string>()
  const [saved, setSaved] = useState(false)
  const [unanswered, setUnanswered] = useState(false)
  const sending = useRef(false)
  const stillOpen = useStillOpen()
  const blocked = !useOnline() && needsInternet

  const unsaved = askBeforeLeaving && (isDirty || leaveQuestion !== undefined) && !saved
  const idleRisk = leaveQuestion ?? (unanswered ? 'unanswered' : 'unsaved')
  const risk = isSubmitting ? 'sending' : idleRisk
  useLeaveGuard(unsaved ? risk : undefined)
  useHoldItem(unsaved || isSubmitting)
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setSaved(false),
      }),
    [form]
  )

  const showFailure = (error: unknown): void => {
    const faults = Object.entries(error instanceof ApiError ? error.fields : {})
    const onShow = faults.filter(([name]) => fields.has(name))
    onShow.forEach(([name, message], index) =>
      form.setError(name as Path<Input>, { message }, { shouldFocus: index === 0 })
    )
    if (onShow.length === 0) setFailure(faults[0]?.[1] ?? messageOf(error))
  }

  const send = async (values: Output): Promise<void> => {
    // It would hide a failure, and stay over the next screen.
    dismissKeyboard()
    try {
      if ((await props.onSubmit(values)) === NOT_SENT) return
      setSaved(true)
      setUnanswered(false)
    } catch (error) {
      setUnanswered(isPassing(error))
      if (stillOpen()) showFailure(error)
      else toast(messageOf(error), 'error')
    }
  }

  const submit = (): void => {
    if (blocked || sending.current) return
    sending.current = true
    setFailure(undefined)
    void form
      .handleSubmit(send)()
      .finally(() => (sending.current = false))
  }

  const unplaced = Object.entries(errors).find(([name]) => !fields.has(name))?.[1]?.message
  const message = failure ?? (typeof unplaced === 'string' ? unplaced : undefined)
  const end = useShowWhen(message)
  return (
    <FormContext value={{ submit, fields }}>
      <View className="w-full max-w-form gap-4">
        {props.children}
        <View ref={end} className="gap-4">
          {message !== undefined && <Notice kind="error" message={message} />}
          <Button
            label={props.submitLabel}
            variant={props.submitVariant}
            busy={isSubmitting}
            needsInternet={needsInternet}
            submits
            onPress={submit}
            className="min-h-12"
          />
        </View>
        {props.footer}
      </View>
    </FormContext>
  )
}
