import { useState, type ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import type { Member } from '@coop/contracts'
import { FieldFrame, SelectButton, Sheet, useField, type FieldProps } from '@/components/ui'
import { MemberResults } from './MemberResults'

export type PickedMember = Pick<Member, 'id' | 'fullName' | 'membershipNo'>

interface MemberPickerProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The member whose id the form starts with. */
  initial?: PickedMember | null
  onPick?: (member: Member) => void
}

/** A form field that holds a member's id, chosen from a search. */
export function MemberPicker<Values extends FieldValues>(
  props: MemberPickerProps<Values>
): ReactElement {
  const { label, hint, optional, initial } = props
  const { field, error } = useField(props)
  const [picked, setPicked] = useState(initial)
  const [open, setOpen] = useState(false)
  const member = picked?.id === field.value ? picked : undefined
  const choose = (chosen: Member): void => {
    setPicked(chosen)
    props.onPick?.(chosen)
    field.onChange(chosen.id)
    setOpen(false)
  }
  return (
    <FieldFrame {...{ label, hint, optional, error }}>
      <SelectButton
        label={label}
        chosen={member ? `${member.fullName} · ${member.membershipNo}` : undefined}
        invalid={error !== undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet title="Choose a member" visible={open} onClose={() => setOpen(false)} scroll={false}>
        <MemberResults onChoose={choose} />
      </Sheet>
    </FieldFrame>
  )
}
