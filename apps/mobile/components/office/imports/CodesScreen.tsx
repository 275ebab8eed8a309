import type { CodeBatches } from '@coop/contracts'
import { countOf } from '@coop/domain'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { Screen } from '@/components/layout'
import { Button, Card, confirm, EmptyState, QueryState, Text } from '@/components/ui'
import { useCodeBatches, useReissueCodes } from '@/hooks/data/useImports'
import { CodeBatchCard } from './CodeBatchCard'
import { IMPORTS } from './importGuides'

function Codes({ pendingMembers, batches }: CodeBatches): ReactElement {
  const reissue = useReissueCodes()
  const askAndReissue = async (): Promise<void> => {
    const agreed = await confirm({
      title: `Make ${countOf(pendingMembers, 'new code')}?`,
      message:
        'Codes already handed out stop working. Members with an e-mail address are sent their new one.',
      confirmLabel: 'Make new codes',
      destructive: true,
    })
    if (agreed) await reissue.run()
  }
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
        <Button
          variant="secondary"
          icon={KeyRound}
          label="Make new codes"
          busy={reissue.busy}
          needsInternet
          onPress={() => void askAndReissue()}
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
