import Clock from 'lucide-react-native/icons/clock'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Application } from '@coop/contracts'
import type { ApplicationStatus } from '@coop/domain'
import { Card, IconTile, Text, type Icon } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import type { Tone } from '@/lib/theme'
import { statusLooks } from './applicationLooks'

interface Step {
  label: string
  icon: Icon
  tone: Tone
  caption: string
  remark?: string | null
}

const stepsAhead: Partial<Record<ApplicationStatus, string[]>> = {
  submitted: ['Review by the office', 'Decision'],
  under_review: ['Decision'],
  info_requested: ["The member's reply", 'Decision'],
}

function TrackerStep({ step, isLast }: { step: Step; isLast: boolean }): ReactElement {
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        <IconTile icon={step.icon} tone={step.tone} size={32} />
        {!isLast && <View className="my-1 w-0.5 grow rounded-full bg-line" />}
      </View>
      <View className={`flex-1 gap-0.5 ${isLast ? 'pb-0' : 'pb-4'}`}>
        <Text strong tone={step.tone === 'muted' ? 'muted' : 'ink'}>
          {step.label}
        </Text>
        <Text variant="caption" tone="muted">
          {step.caption}
        </Text>
        {!!step.remark && <Text selectable>{step.remark}</Text>}
      </View>
    </View>
  )
}

/** What has happened to an application, and what is still to come. */
export function StatusTracker({ application }: { application: Application }): ReactElement {
  const format = useFormat()
  const past = application.history.map(({ status, remark, changedAt, changedBy }): Step => {
    return {
      ...statusLooks[status],
      remark,
      caption: `${format.dateTime(changedAt)} · ${changedBy}`,
    }
  })
  const ahead = (stepsAhead[application.status] ?? []).map((label): Step => {
    return { label, icon: Clock, tone: 'muted', caption: 'To come' }
  })
  return (
    <Card>
      {[...past, ...ahead].map((step, index, steps) => (
        <TrackerStep key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  )
}
