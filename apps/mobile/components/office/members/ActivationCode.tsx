import type { ReactElement } from 'react'
import type { InvitedMember } from '@coop/contracts'
import { Card, DetailRow, Notice, RowGroup, Text } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useTextScale } from '@/hooks/ui/useTextScale'

/** All that a member needs to register. The server keeps only the code's hash. */
export function ActivationCode({ member }: { member: InvitedMember }): ReactElement {
  const { society } = useIdentity()
  // Large text is large enough already, and the code must stay on one line.
  const isLarge = useTextScale() > 1
  return (
    <>
      <Card className="items-center gap-1 py-5">
        <Text variant="caption" tone="muted" className="text-center">
          Activation code for {member.fullName}
        </Text>
        <Text
          selectable
          variant={isLarge ? 'title' : 'display'}
          className={isLarge ? 'tracking-normal' : 'tracking-widest'}
        >
          {member.activationCode}
        </Text>
        <Text variant="caption" tone="muted">
          It works once and lasts 30 days
        </Text>
      </Card>
      <RowGroup>
        <DetailRow label="Society code" value={society.code} />
        <DetailRow label="Membership number" value={member.membershipNo} />
      </RowGroup>
      <Notice
        kind="warning"
        message="Give these to the member now: the code is shown only this once. If it is lost, you can make a new one."
      />
    </>
  )
}
