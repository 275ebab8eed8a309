import type { CodeBatches } from '@coop/contracts'
import { countOf } from '@coop/domain'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { Screen } from '@/components/layout'
import { ConfirmButton } from '@/components/layout/records'
import { Card, EmptyState, QueryState, Text } from '@/components/ui'
import { useCodeBatches, useReissueCodes } from '@/hooks/data/useImports'
import { CodeBatchCard } from './CodeBatchCard'
import { IMPORTS } from './importGuides'

function Codes({ pendingMembers, batches }: CodeBatches): ReactElement {
  const reissue = useReissueCodes()
  if (pendingMembers === 0) {
    const message = 'Members get a code when you add or import them.'
    return <EmptyState icon={KeyRound} title="Nobody is waiting to register" message={message} />
  }
  return (
    <>
      {batches.map((batch) => (
        <CodeBatchCard key={batch.id} batch={batch} />
      ))}
      <Card className="items-start gap-2">
        <Text variant="large" strong>
          {countOf(pendingMembers, 'member has', 'members have')} not registered
        </Text>
        <Text tone="muted">
          A code lasts 30 days. If the slips are lost or too old, make new codes for everyone who is
          still waiting. For one member, use their page under Members.
        </Text>
        <ConfirmButton
          icon={KeyRound}
          label="Make new codes"
          title={`Make ${countOf(pendingMembers, 'new code')}?`}
          message="Codes already handed out stop working. Members with an e-mail address are sent their new one."
          write={reissue}
        />
      </Card>
    </>
  )
}

export function CodesScreen(): ReactElement {
  return (
    <Screen title="Activation codes" back={IMPORTS} narrow>
      <QueryState query={useCodeBatches()}>{(codes) => <Codes {...codes} />}</QueryState>
    </Screen>
  )
}
