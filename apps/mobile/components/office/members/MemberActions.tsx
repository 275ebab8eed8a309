import KeyRound from 'lucide-react-native/icons/key-round'
import Trash from 'lucide-react-native/icons/trash'
import UserRoundCheck from 'lucide-react-native/icons/user-round-check'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { InvitedMember, Member } from '@coop/contracts'
import { deleteOrOffer } from '@/components/office/admin/deleteOrOffer'
import { Button, confirm, Sheet, toast } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useChangeMember, useDeleteMember, useNewActivationCode } from '@/hooks/data/useMembers'
import { messageOf } from '@/lib/errors'
import { ActivationCode } from './ActivationCode'

const renewals = {
  pending: {
    how: 'reissueCode',
    label: 'New activation code',
    message: 'Their earlier code will stop working.',
  },
  active: {
    how: 'resetSignIn',
    label: 'Reset sign-in',
    message:
      'They will be signed out everywhere, and must register again with a new activation code. Their accounts stay as they are.',
  },
} as const

const action = { needsInternet: true, className: 'grow' } as const

export function MemberActions({ member }: { member: Member }): ReactElement {
  const { id, fullName: name, status } = member
  const isSelf = useIdentity().member.id === id
  const [invited, setInvited] = useState<InvitedMember>()
  const [change, remove, newCode] = [
    useChangeMember(id),
    useDeleteMember(id),
    useNewActivationCode(id),
  ]
  // Resetting one's own sign-in would end the session before its code could be read.
  const renewal = status === 'disabled' || isSelf ? undefined : renewals[status]

  const renew = async ({ how, label, message }: NonNullable<typeof renewal>): Promise<void> => {
    const title = `${label} for ${name}?`
    if (!(await confirm({ title, message, confirmLabel: label, destructive: true }))) return
    await newCode.save(how).then(setInvited, (error) => toast(messageOf(error), 'error'))
  }
  const enable = async (): Promise<void> => {
    if (await change.run({ status: 'active' })) toast(`${name} enabled`)
  }
  const disable = async (): Promise<void> => {
    if (await change.run({ status: 'disabled' })) toast(`${name} disabled`)
  }
  const askToDisable = async (): Promise<void> => {
    const message = `${isSelf ? 'You' : 'They'} will be signed out, and can’t sign in until enabled again. The accounts stay as they are.`
    const question = { title: `Disable ${name}?`, message, confirmLabel: 'Disable' }
    if (await confirm({ ...question, destructive: true })) await disable()
  }
  const instead = status === 'disabled' ? undefined : { label: 'Disable instead', run: disable }

  return (
    <View className="flex-row flex-wrap gap-3">
      {renewal && (
        <Button
          {...action}
          variant="secondary"
          icon={KeyRound}
          label={renewal.label}
          busy={newCode.busy}
          onPress={() => void renew(renewal)}
        />
      )}
      <Button
        {...action}
        variant="secondary"
        icon={instead ? UserRoundX : UserRoundCheck}
        label={instead ? 'Disable' : 'Enable'}
        busy={change.busy}
        onPress={() => void (instead ? askToDisable() : enable())}
      />
      <Button
        {...action}
        variant="caution"
        icon={Trash}
        label="Delete member"
        busy={remove.busy}
        onPress={() => void deleteOrOffer({ name, remove, list: '/admin/members', instead })}
      />
      <Sheet title="New activation code" visible={!!invited} onClose={() => setInvited(undefined)}>
        {invited && <ActivationCode member={invited} />}
        <Button label="Done" onPress={() => setInvited(undefined)} />
      </Sheet>
    </View>
  )
}
