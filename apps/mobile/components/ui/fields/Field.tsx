import { use, useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react'
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
} from 'react-hook-form'
import { View } from 'react-native'
import { useAnnouncement } from '@/hooks/ui/useAnnouncement'
import { FormContext } from './Form'
import { Text } from '../display/Text'

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>
  name: Path<Values>
  label: string
  hint?: string
  /** Adds "(optional)" to the label. */
  optional?: boolean
}

/** Binds a control to its form, which then knows that this field can show its own error. */
export function useField<Values extends FieldValues>(
  { control, name }: Pick<FieldProps<Values>, 'control' | 'name'>,
  focus?: () => void
): { field: ControllerRenderProps<Values>; error: string | undefined } {
  const { field, fieldState } = useController({ control, name })
  const fields = use(FormContext)?.fields
  const announce = useEffectEvent(() => fields?.set(name, focus))
  useEffect(() => {
    announce()
    return () => void fields?.delete(name)
  }, [fields, name])
  return { field, error: fieldState.error?.message }
}

interface FieldFrameProps {
  label?: string
  hint?: string
  optional?: boolean
  error?: string
  children: ReactNode
}

/** A label above a control, and its error or hint below. */
export function FieldFrame(props: FieldFrameProps): ReactElement {
  const { label, hint, optional, error, children } = props
  useAnnouncement(error)
  return (
    <View className="gap-1.5">
      {label !== undefined && (
        <Text strong>
          {label}
          {optional && <Text tone="muted"> (optional)</Text>}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" tone="debit">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  )
}
